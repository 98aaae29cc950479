import { createSelector } from '@reduxjs/toolkit';

import { findCurrentSummary, summarizePlanYears } from '@/lib/planYears';
import { selectToday } from '@/store/selectors/session';

export const selectPlanYears = createSelector([(state) => state.planYears], (planYears) =>
	Object.values(planYears),
);

export const selectHasPlanYear = (state) => selectPlanYears(state).length > 0;

export const selectSummaries = createSelector(
	[selectPlanYears, (state) => state.expenses, selectToday],
	(planYears, expenses, today) => summarizePlanYears({ planYears, expenses, today }),
);

export function selectSummaryById(state, planYearId) {
	return selectSummaries(state).find(({ planYear }) => planYear.id === planYearId) ?? null;
}

/** Returns null only when there is no plan year. */
export function selectSelectedSummary(state) {
	return (
		selectSummaryById(state, state.session.selectedPlanYearId) ??
		findCurrentSummary(selectSummaries(state), selectToday(state))
	);
}
