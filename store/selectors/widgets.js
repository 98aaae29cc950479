import { createSelector } from '@reduxjs/toolkit';

import { buildWidgetSnapshot } from '@/lib/widgetSnapshot';
import { selectIsPro } from '@/store/selectors/access';
import { selectAllPlanSteps } from '@/store/selectors/planSteps';
import { selectPlanYears } from '@/store/selectors/planYears';
import { selectToday } from '@/store/selectors/session';
import { selectCurrencyCode } from '@/store/selectors/settings';

/** Returns the arguments of buildWidgetSnapshot, except `now`. */
export const selectWidgetInput = createSelector(
	[
		selectPlanYears,
		(state) => state.expenses,
		selectAllPlanSteps,
		selectIsPro,
		selectCurrencyCode,
		selectToday,
	],
	(planYears, expenses, planSteps, isPro, currencyCode, today) => ({
		planYears,
		expenses,
		planSteps,
		isPro,
		currencyCode,
		today,
	}),
);

/** `now` is an ISO string. */
export const selectWidgetSnapshot = createSelector(
	[selectWidgetInput, (state, now) => now],
	(widgetInput, now) => buildWidgetSnapshot({ ...widgetInput, now }),
);
