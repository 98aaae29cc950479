import { createSelector } from '@reduxjs/toolkit';

import { buildPlanInput } from '@/lib/planInput';
import { selectCategories } from '@/store/selectors/categories';
import { selectSummaryById } from '@/store/selectors/planYears';
import { selectToday } from '@/store/selectors/session';

export const selectAllPlanSteps = (state) => state.planSteps;

export const selectPlanSteps = createSelector(
	[selectAllPlanSteps, (state, planYearId) => planYearId],
	(planSteps, planYearId) => planSteps.filter((planStep) => planStep.planYearId === planYearId),
);

export function selectPlanStepById(state, planStepId) {
	return state.planSteps.find(({ id }) => id === planStepId) ?? null;
}

export function selectPlanInput(state, planYearId) {
	return buildPlanInput({
		countdown: selectSummaryById(state, planYearId).countdown,
		planSteps: selectPlanSteps(state, planYearId),
		categories: selectCategories(state),
		today: selectToday(state),
	});
}
