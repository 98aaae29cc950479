import { SwitchField } from '@/components/form/SwitchField';
import { Notice } from '@/components/ui/Notice';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { describePlanYear } from '@/lib/countdownText';

/** Notes an amount above what remains, and offers to log the excess in the next plan year. */
export function UncoveredAmountNotice({ control, evaluation, canSplit }) {
	const { formatAmount } = useCurrencyFormatter();
	const { uncoveredAmount, excessAmount, nextPlanYear } = evaluation;
	if (uncoveredAmount === 0) return null;

	if (excessAmount > 0 && canSplit) {
		return (
			<SwitchField
				control={control}
				name="logsExcess"
				title={`Log the other ${formatAmount(excessAmount)} in the new year`}
				detail={`The old year can’t cover it all. The rest falls on ${describePlanYear(nextPlanYear)}.`}
			/>
		);
	}
	const advice =
		excessAmount > 0
			? 'The rest falls on the new year, and you have no free expense left to log it. Use Match my account there.'
			: 'You can save it, but this plan year won’t cover that part.';
	return (
		<Notice
			message={`This is ${formatAmount(uncoveredAmount)} more than you have left. ${advice}`}
		/>
	);
}
