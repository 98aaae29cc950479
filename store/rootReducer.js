import { combineSlices } from '@reduxjs/toolkit';

import { allDataErased } from '@/store/actions';
import { calculatorSlice } from '@/store/slices/calculator';
import { categoriesSlice } from '@/store/slices/categories';
import { entitlementSlice } from '@/store/slices/entitlement';
import { expenseDraftSlice } from '@/store/slices/expenseDraft';
import { expensesSlice } from '@/store/slices/expenses';
import { planStepsSlice } from '@/store/slices/planSteps';
import { planYearsSlice } from '@/store/slices/planYears';
import { remindersSlice } from '@/store/slices/reminders';
import { sessionSlice } from '@/store/slices/session';
import { settingsSlice } from '@/store/slices/settings';

export const STORED_SLICES = [
	planYearsSlice,
	expensesSlice,
	categoriesSlice,
	planStepsSlice,
	remindersSlice,
	calculatorSlice,
	entitlementSlice,
	settingsSlice,
	expenseDraftSlice,
];

const combinedReducer = combineSlices(...STORED_SLICES, sessionSlice);

export function rootReducer(state, action) {
	if (!allDataErased.match(action)) return combinedReducer(state, action);
	// The entitlement stays until billing answers again, so that erasing offline keeps Pro.
	return combinedReducer({ session: state.session, entitlement: state.entitlement }, action);
}
