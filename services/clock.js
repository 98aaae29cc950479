import { getCalendars } from 'expo-localization';

import { toCalendarDate } from '@/lib/dates';

export function createClockService() {
	return {
		getNow: () => new Date(),
		// Uses the engine's cached offset, which is current at launch and needs no time zone data.
		getLaunchDate: () => toCalendarDate(new Date()),
		// Each call queries the operating system. timeZone is nullable only in a browser.
		getTimeZone: () => getCalendars()[0].timeZone,
	};
}
