import { listReminders } from '@/lib/reminders';
import { selectIsPro } from '@/store/selectors/access';
import { selectSummaries } from '@/store/selectors/planYears';
import { selectTimeZone } from '@/store/selectors/session';
import { selectCurrencyCode } from '@/store/selectors/settings';

export const selectReminders = (state) => state.reminders;
export const selectNotificationPermission = (state) => state.session.notificationPermission;

export function selectEnabledReminderCount({ reminders }) {
	const enabledSettings = reminders.settings.filter(({ enabled }) => enabled);
	return enabledSettings.length + Number(reminders.isClaimsEnabled);
}

/** Returns the notifications that should be pending at `now`. */
export function selectDueReminders(state, now) {
	if (!selectIsPro(state)) return [];
	return listReminders({
		summaries: selectSummaries(state),
		reminders: selectReminders(state),
		currencyCode: selectCurrencyCode(state),
		timeZone: selectTimeZone(state),
		now,
	});
}
