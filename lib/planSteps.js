import { MAX_MODEL_PLAN_PERCENT, MIN_PLAN_PERCENT } from '@/constants/planRules';
import { sumAmounts } from '@/lib/money';

export function isOpenStep(planStep) {
	return planStep.status === 'todo';
}

/** Returns whether regenerating the plan replaces planStep. */
export function isReplaceableStep(planStep) {
	return isOpenStep(planStep) && planStep.source !== 'manual';
}

export function isAwaitingExpense(planStep) {
	return planStep.status === 'done' && planStep.expenseId === null;
}

export function sortPlanSteps(planSteps) {
	return [...planSteps].sort(
		(first, second) =>
			Number(first.targetDate > second.targetDate) - Number(first.targetDate < second.targetDate),
	);
}

/** Returns the open step with the earliest targetDate, or null. */
export function findNextPlanStep(planSteps) {
	return sortPlanSteps(planSteps.filter(isOpenStep))[0] ?? null;
}

/** Returns 'model' or 'rules' for the latest generated steps, and 'manual' when there are none. */
export function getPlanSource(planSteps) {
	// Generated steps are appended, so the last one belongs to the latest generation.
	return planSteps.filter((planStep) => planStep.source !== 'manual').at(-1)?.source ?? 'manual';
}

/**
 * Compares the open steps with the countdown.
 * `staleReason` is 'afterDeadline', 'overPlanned', 'underPlanned' or null.
 */
export function summarizePlan(planSteps, { remaining, deadline }) {
	const openSteps = planSteps.filter(isOpenStep);
	const plannedTotal = sumAmounts(openSteps, 'estCost');
	const unloggedTotal = sumAmounts(planSteps.filter(isAwaitingExpense), 'estCost');
	const unplannedAmount = remaining - plannedTotal - unloggedTotal;

	let staleReason = null;
	if (openSteps.some((planStep) => planStep.targetDate > deadline)) {
		staleReason = 'afterDeadline';
	} else if (plannedTotal * 100 > remaining * MAX_MODEL_PLAN_PERCENT) {
		staleReason = 'overPlanned';
	} else if ((plannedTotal + unloggedTotal) * 100 < remaining * MIN_PLAN_PERCENT) {
		staleReason = 'underPlanned';
	}
	return { plannedTotal, unplannedAmount, staleReason };
}

/** Lists the ids of open steps that start after earlier steps have covered atRisk. */
export function listOptionalStepIds(planSteps, { atRisk, carryoverAmount }) {
	if (carryoverAmount === 0) return [];
	const openSteps = sortPlanSteps(planSteps.filter(isOpenStep));
	return openSteps
		.filter((planStep, index) => sumAmounts(openSteps.slice(0, index), 'estCost') >= atRisk)
		.map((planStep) => planStep.id);
}
