import { CURRENCIES, DEFAULT_CURRENCY_CODE } from '@/constants/currencies';

export const selectAppearance = (state) => state.settings.appearance;

export function selectCurrencyCode({ settings, session }) {
	const currencyCode = settings.currencyCode ?? session.deviceCurrencyCode;
	return currencyCode in CURRENCIES ? currencyCode : DEFAULT_CURRENCY_CODE;
}
