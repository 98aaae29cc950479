import { sumAmounts } from '@/lib/money';

/** annualLimit is null until the user enters it. */
export function calculateContribution({ lines, annualLimit, payPeriods }) {
	const linesTotal = sumAmounts(lines);
	const suggestedAmount = Math.min(linesTotal, annualLimit ?? linesTotal);
	return {
		linesTotal,
		suggestedAmount,
		amountOverLimit: linesTotal - suggestedAmount,
		paycheckAmount: Math.round(suggestedAmount / payPeriods),
	};
}
