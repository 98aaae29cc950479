import { useDispatch, useSelector } from 'react-redux';

import { Notice } from '@/components/ui/Notice';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { describePlanYear } from '@/lib/countdownText';
import { listCarryoverCorrections } from '@/lib/planYears';
import { selectSummaries } from '@/store/selectors/planYears';
import { applyCarryoverCorrection, markCarryoverCounted } from '@/store/thunks/planYears';

function CarryoverCorrectionNotice({ correction }) {
	const dispatch = useDispatch();
	const { formatAmount } = useCurrencyFormatter();
	const { planYear, nextPlanYear, countedCarryover, carryoverAmount } = correction;
	const direction = carryoverAmount < countedCarryover ? 'Lower' : 'Raise';
	const differenceText = formatAmount(Math.abs(carryoverAmount - countedCarryover));
	return (
		<Notice
			tone="warning"
			icon="swap-horizontal"
			title="Your carryover changed"
			message={`It is now ${formatAmount(carryoverAmount)}, not ${formatAmount(countedCarryover)}. ${direction} the balance of ${describePlanYear(nextPlanYear)} by ${differenceText}?`}
			actions={[
				{ label: 'Update balance', onPress: () => dispatch(applyCarryoverCorrection(correction)) },
				{ label: 'It’s already right', onPress: () => dispatch(markCarryoverCounted(planYear.id)) },
			]}
		/>
	);
}

/** Says where the figures above may differ from what the plan will pay. */
export function DashboardNotices({ countdown }) {
	const { formatAmount } = useCurrencyFormatter();
	const corrections = listCarryoverCorrections(useSelector(selectSummaries));
	return (
		<>
			{corrections.map((correction) => (
				<CarryoverCorrectionNotice key={correction.planYear.id} correction={correction} />
			))}
			{countdown.lateTotal > 0 && (
				<Notice
					tone="warning"
					message={`${formatAmount(countdown.lateTotal)} of what you spent is dated after the deadline. Your plan may refuse it.`}
				/>
			)}
			{countdown.overspentAmount > 0 && (
				<Notice
					message={`You spent ${formatAmount(countdown.overspentAmount)} more than your balance. This plan year won’t cover that part.`}
				/>
			)}
		</>
	);
}
