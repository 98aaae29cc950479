import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { format } from 'date-fns/format';
import { getCalendars } from 'expo-localization';

import { toCalendarDate } from '@/lib/dates';

/** Queries the operating system. Returns a zone name, or a UTC offset such as '+05:30'. */
function getTimeZone() {
	// timeZone is nullable only in a browser.
	const [{ timeZone }] = getCalendars();
	// Hermes's Intl rejects some identifiers that a device can report, such as 'GMT+05:30', and
	// every date calculation in such a zone throws.
	const isSupported = !Number.isNaN(getTimezoneOffset(timeZone));
	return isSupported ? timeZone : format(new Date(), 'xxx');
}

export function createClockService() {
	return {
		getNow: () => new Date(),
		// Uses the engine's cached offset, which is current at launch and needs no time zone data.
		getLaunchDate: () => toCalendarDate(new Date()),
		getTimeZone,
	};
}
