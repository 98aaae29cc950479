import { router } from 'expo-router';

import { PLAN_BLOCKERS } from '@/components/plan/planBlockers';
import { Notice } from '@/components/ui/Notice';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { getPlanSource, isAwaitingExpense, isOpenStep, summarizePlan } from '@/lib/planSteps';

/** Says what the existing plan needs, if anything. */
export function PlanStatusNotice({ planSteps, countdown, blocker }) {
	const { formatShortAmount } = useCurrencyFormatter();
	const { plannedTotal, unplannedAmount, staleReason } = summarizePlan(planSteps, countdown);

	if (blocker) {
		const { link, ...content } = PLAN_BLOCKERS[blocker];
		const action = { label: link.label, onPress: () => router.navigate(link.href) };
		return <Notice {...content} actions={[action]} />;
	}
	if (!planSteps.some(isOpenStep)) {
		const advice = planSteps.some(isAwaitingExpense)
			? 'Log what each one cost, so your money at risk is right.'
			: `${formatShortAmount(countdown.remaining)} is left. Regenerate to plan it.`;
		return <Notice icon="check-all" title="All steps are done" message={advice} />;
	}
	if (!staleReason) return null;

	// Only the rules always plan the whole amount, so another plan can be partial from the start.
	const isPartial = staleReason === 'underPlanned' && getPlanSource(planSteps) !== 'rules';
	const staleMessages = {
		afterDeadline: 'A step falls after your deadline. Edit it, or regenerate.',
		overPlanned: `It is ${formatShortAmount(plannedTotal - countdown.remaining)} more than you have left. Regenerate to fit it.`,
		underPlanned: `${formatShortAmount(unplannedAmount)} of what you have left isn’t in it. Regenerate, or add a step.`,
	};
	return (
		<Notice
			tone="warning"
			icon="update"
			title={isPartial ? 'Some money isn’t planned' : 'This plan is out of date'}
			message={staleMessages[staleReason]}
		/>
	);
}
