import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useShowToast } from '@/hooks/useShowToast';
import { selectIsPurchasePending } from '@/store/selectors/access';
import { buyPro, fetchPrice } from '@/store/thunks/billing';

const PURCHASE_TOASTS = {
	cancelled: ['info', 'Purchase cancelled. You weren’t charged.'],
	failed: ['error', 'The purchase didn’t go through. Please try again.'],
};

/** `price` is { status, text }, where status is 'loading', 'loaded' or 'unavailable'. */
export function usePurchase() {
	const dispatch = useDispatch();
	const showToast = useShowToast();
	const [price, setPrice] = useState({ status: 'loading' });
	// The App Store reports a pending purchase only as the result of buy().
	const [isResultPending, setIsResultPending] = useState(false);
	const isPending = useSelector(selectIsPurchasePending) || isResultPending;

	useEffect(() => {
		if (price.status !== 'loading') return;
		dispatch(fetchPrice()).then(
			(text) => setPrice({ status: 'loaded', text }),
			() => setPrice({ status: 'unavailable' }),
		);
	}, [dispatch, price.status]);

	const [startPurchase, isBuying] = useExclusiveAction(async () => {
		const status = await dispatch(buyPro());
		setIsResultPending(status === 'pending');
		if (PURCHASE_TOASTS[status]) showToast(...PURCHASE_TOASTS[status]);
	});

	return {
		price,
		isPending,
		isBuying,
		startPurchase,
		reloadPrice: () => setPrice({ status: 'loading' }),
	};
}
