import { createSlice } from '@reduxjs/toolkit';

import { DEADLINE_REMINDER_OFFSETS } from '@/constants/reminders';

function createReminders(enabled) {
	return {
		settings: DEADLINE_REMINDER_OFFSETS.map((offsetDays) => ({ offsetDays, enabled })),
		isClaimsEnabled: enabled,
	};
}

export const remindersSlice = createSlice({
	name: 'reminders',
	initialState: createReminders(false),
	reducers: {
		deadlineReminderToggled({ settings }, { payload }) {
			settings.find(({ offsetDays }) => offsetDays === payload.offsetDays).enabled =
				payload.enabled;
		},
		claimsReminderToggled(reminders, { payload }) {
			reminders.isClaimsEnabled = payload.enabled;
		},
		allRemindersEnabled: () => createReminders(true),
	},
});

export const { deadlineReminderToggled, claimsReminderToggled, allRemindersEnabled } =
	remindersSlice.actions;
