import { useDispatch } from 'react-redux';

import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useShowToast } from '@/hooks/useShowToast';
import { restorePro } from '@/store/thunks/billing';

const RESTORE_TOASTS = {
	owned: ['success', 'Your purchase is restored.'],
	pending: ['info', 'Your purchase is still waiting for approval.'],
	revoked: ['info', 'This purchase was refunded. Your records are all still here.'],
	notOwned: ['info', 'No purchase to restore on this store account.'],
	cancelled: ['info', 'Restore cancelled.'],
	unavailable: ['error', 'Couldn’t reach the store. Check your connection and try again.'],
};

/** Returns [restorePurchase, isRestoring]. */
export function useRestorePurchase() {
	const dispatch = useDispatch();
	const showToast = useShowToast();
	return useExclusiveAction(async () => {
		const status = await dispatch(restorePro());
		showToast(...RESTORE_TOASTS[status]);
	});
}
