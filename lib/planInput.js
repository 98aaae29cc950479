import { sumAmounts } from '@/lib/money';
import { listCandidateCategories } from '@/lib/planRules';
import { isOpenStep, isReplaceableStep } from '@/lib/planSteps';

/** Returns the input of both plan generators: what the steps that regenerating keeps leave to plan. */
export function buildPlanInput({ countdown, planSteps, categories, today }) {
	const keptSteps = planSteps.filter((planStep) => !isReplaceableStep(planStep));
	const coveredAmount = sumAmounts(keptSteps.filter(isOpenStep), 'estCost');
	const candidates = listCandidateCategories(categories);
	// A category with a kept step is planned again only when no other candidate is left.
	const unusedCandidates = candidates.filter(
		(category) => !keptSteps.some((planStep) => planStep.categoryId === category.id),
	);
	return {
		remaining: Math.max(0, countdown.remaining - coveredAmount),
		today,
		deadline: countdown.deadline,
		categories: unusedCandidates.length > 0 ? unusedCandidates : candidates,
	};
}

/** Returns why no plan can be generated, or null when one can. */
export function getPlanBlocker(countdown, categories) {
	if (countdown.isDeadlinePassed) return 'deadlinePassed';
	if (countdown.remaining === 0) return 'nothingLeft';
	return categories.every((category) => category.state === 'done') ? 'categoriesDone' : null;
}
