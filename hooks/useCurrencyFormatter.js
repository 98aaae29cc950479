import { useSelector } from 'react-redux';

import { formatAmount, formatShortAmount } from '@/lib/money';
import { selectCurrencyCode } from '@/store/selectors/settings';

export function useCurrencyFormatter() {
	const currencyCode = useSelector(selectCurrencyCode);
	return {
		currencyCode,
		formatAmount: (amount) => formatAmount(amount, currencyCode),
		formatShortAmount: (amount) => formatShortAmount(amount, currencyCode),
	};
}
