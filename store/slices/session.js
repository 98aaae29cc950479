import { createSlice } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

import { expenseDeleted, expenseSaved } from '@/store/actions';
import { NewerVersionError } from '@/store/migrations';
import { planYearSaved } from '@/store/slices/planYears';

function getLoadStatus(error) {
	if (!error) return 'loaded';
	return error instanceof NewerVersionError ? 'newerVersion' : 'unreadable';
}

// State that lasts for one launch and is never stored.
export const sessionSlice = createSlice({
	name: 'session',
	initialState: {
		loadStatus: 'loading',
		hasWriteFailed: false,
		today: null,
		timeZone: null,
		deviceCurrencyCode: null,
		// A null selectedPlanYearId selects the plan year whose deadline comes next.
		selectedPlanYearId: null,
		isPurchasePending: false,
		// null until the reminders listener has read it.
		notificationPermission: null,
		toast: null,
	},
	reducers: {
		sessionUpdated(session, { payload: changes }) {
			Object.assign(session, changes);
		},
		clockRead(session, { payload: { today, timeZone } }) {
			// A phone resumes the app for days, so a new day counts as opening it again.
			if (today !== session.today) session.selectedPlanYearId = null;
			Object.assign(session, { today, timeZone });
		},
		planYearSelected(session, { payload: planYearId }) {
			session.selectedPlanYearId = planYearId;
		},
		/** payload: { message, tone }, where tone is 'success', 'info' or 'error'. */
		toastShown(session, { payload: toast }) {
			session.toast = toast;
		},
		toastHidden(session) {
			session.toast = null;
		},
	},
	// A change can move a plan year's deadline; selecting that year keeps the change on screen.
	extraReducers: (builder) =>
		builder
			.addCase(REHYDRATE, (session, { err }) => {
				session.loadStatus = getLoadStatus(err);
			})
			.addCase(planYearSaved, (session, { payload: planYear }) => {
				session.selectedPlanYearId = planYear.id;
			})
			.addCase(expenseSaved, (session, { payload: { expense } }) => {
				session.selectedPlanYearId = expense.planYearId;
			})
			.addCase(expenseDeleted, (session, { payload: expense }) => {
				session.selectedPlanYearId = expense.planYearId;
			}),
});

export const { sessionUpdated, clockRead, planYearSelected, toastShown, toastHidden } =
	sessionSlice.actions;
