import { getCalendars } from 'expo-localization';

export function createClockService() {
	return {
		getNow: () => new Date(),
		// Each call queries the operating system. timeZone is nullable only in a browser.
		getTimeZone: () => getCalendars()[0].timeZone,
	};
}
