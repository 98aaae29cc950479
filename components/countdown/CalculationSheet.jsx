import { AmountTable } from '@/components/ui/AmountTable';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Card } from '@/components/ui/Card';
import { DetailText } from '@/components/ui/Text';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { describeRule } from '@/lib/countdownText';

/** Returns the AmountTable rows of balance − spent = remaining. */
export function listRemainingRows(balance, { spentTotal, overspentAmount, remaining }) {
	return [
		{ label: 'Balance', amount: balance },
		{ label: 'Spent', amount: spentTotal, operator: '−' },
		overspentAmount > 0 && { label: 'Over your balance', amount: overspentAmount, operator: '+' },
		{ label: 'Remaining', amount: remaining, isResult: true },
	].filter(Boolean);
}

export function CalculationSheet({ summary, onClose }) {
	const { currencyCode } = useCurrencyFormatter();
	const { planYear, countdown } = summary;
	const { isDeadlinePassed, carryoverAmount, atRisk } = countdown;
	const rows = [
		...listRemainingRows(planYear.balance, countdown),
		{
			label: isDeadlinePassed ? 'Carried over' : 'Carries over',
			amount: carryoverAmount,
			operator: '−',
		},
		{ label: isDeadlinePassed ? 'Money lost' : 'Money at risk', amount: atRisk, isResult: true },
	];
	return (
		<BottomSheet title="How it adds up" onClose={onClose}>
			<Card className="p-4">
				<AmountTable rows={rows} />
			</Card>
			<DetailText className="px-1">{describeRule(summary, currencyCode)}</DetailText>
		</BottomSheet>
	);
}
