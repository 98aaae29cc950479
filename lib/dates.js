// A calendar date is a YYYY-MM-DD string, so dates compare with < and >.
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';

const DATE_PATTERNS = {
	short: 'MMM d',
	medium: 'MMM d, yyyy',
	long: 'MMMM d, yyyy',
	weekday: 'EEE, MMM d',
	monthDay: 'MMMM d',
	month: 'MMMM',
	monthYear: 'MMMM yyyy',
};

export function toCalendarDate(localDate) {
	return format(localDate, 'yyyy-MM-dd');
}

// timeZone is explicit because Hermes caches the device's offset until the app restarts.
export function getCalendarDate(instant, timeZone) {
	return toCalendarDate(toZonedTime(instant, timeZone));
}

/** Returns the instant at which clocks in timeZone show `time` (HH:mm) on `date`. */
export function getZonedInstant(date, time, timeZone) {
	const instant = fromZonedTime(`${date}T${time}`, timeZone);
	// Where daylight saving skips midnight, fromZonedTime returns 23:00 on the previous date.
	return getCalendarDate(instant, timeZone) < date ? addHours(instant, 1) : instant;
}

export function addCalendarDays(date, dayCount) {
	return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function addCalendarMonths(date, monthCount) {
	return toCalendarDate(addMonths(parseISO(date), monthCount));
}

/** Shifts by whole years. The last day of February stays the last day of February. */
export function addCalendarYears(date, yearCount) {
	const shiftedDate = addCalendarMonths(date, yearCount * 12);
	return date === getMonthEnd(date) ? getMonthEnd(shiftedDate) : shiftedDate;
}

export function getMonthEnd(date) {
	return toCalendarDate(lastDayOfMonth(parseISO(date)));
}

export function getYear(date) {
	return Number(date.slice(0, 4));
}

/** Returns calendar days from startDate to endDate; negative when endDate is earlier. */
export function countDaysBetween(startDate, endDate) {
	return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** `style` is a key of DATE_PATTERNS. */
export function formatDate(date, style) {
	return format(parseISO(date), DATE_PATTERNS[style]);
}
