import { selectIsPro } from '@/store/selectors/access';
import {
	selectDueReminders,
	selectNotificationPermission,
	selectReminders,
} from '@/store/selectors/reminders';
import { selectTimeZone } from '@/store/selectors/session';
import { selectCurrencyCode } from '@/store/selectors/settings';
import { sessionUpdated } from '@/store/slices/session';

function reconcileReminders() {
	return async (dispatch, getState, { clock, notifications }) => {
		const notificationPermission = await notifications.getPermission();
		dispatch(sessionUpdated({ notificationPermission }));

		const scheduledIds = await notifications.getScheduledIds();
		const dueReminders =
			notificationPermission === 'granted' ? selectDueReminders(getState(), clock.getNow()) : [];
		const staleIds = scheduledIds.filter((id) => !dueReminders.some((due) => due.id === id));
		await Promise.all([
			...staleIds.map((id) => notifications.cancel(id)),
			// Scheduling an existing id replaces it, which refreshes its text.
			...dueReminders.map(({ id, fireDate, body, title }) =>
				notifications.schedule(id, fireDate, body, title),
			),
		]);
	};
}

export const remindersListener = {
	inputSelectors: [
		(state) => state.planYears,
		(state) => state.expenses,
		selectReminders,
		selectIsPro,
		selectCurrencyCode,
		selectTimeZone,
		selectNotificationPermission,
	],
	// Waits out the navigation transition that follows a save.
	debounceMs: 500,
	reconcile: reconcileReminders,
};
