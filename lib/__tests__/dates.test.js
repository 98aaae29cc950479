/** @jest-environment ./test/timeZoneEnvironment.js */
import {
	addCalendarDays,
	addCalendarMonths,
	addCalendarYears,
	countDaysBetween,
	formatDate,
	getCalendarDate,
	getMonthEnd,
	getYear,
	getZonedInstant,
} from '@/lib/dates';

const LOS_ANGELES = 'America/Los_Angeles';
const AUCKLAND = 'Pacific/Auckland';
const SANTIAGO = 'America/Santiago';

// Offsets are in minutes west of UTC, as Date.getTimezoneOffset returns them.
const PROCESS_TIME_ZONES = [
	{ processTimeZone: LOS_ANGELES, januaryOffset: 480, julyOffset: 420 },
	{ processTimeZone: AUCKLAND, januaryOffset: -780, julyOffset: -720 },
	{ processTimeZone: SANTIAGO, januaryOffset: 180, julyOffset: 240 },
];

// Every date of 2027 and 2028: four daylight saving changes in each zone, and February 29.
const CONSECUTIVE_DATES = Array.from({ length: 731 }, (_, index) =>
	new Date(Date.UTC(2027, 0, 1 + index)).toISOString().slice(0, 10),
);

describe.each(PROCESS_TIME_ZONES)(
	'with the process in $processTimeZone',
	({ processTimeZone, januaryOffset, julyOffset }) => {
		beforeAll(() => global.setProcessTimeZone(processTimeZone));

		it("uses the zone's standard and daylight saving offsets", () => {
			expect(new Date(2027, 0, 15).getTimezoneOffset()).toBe(januaryOffset);
			expect(new Date(2027, 6, 15).getTimezoneOffset()).toBe(julyOffset);
		});

		it('adds one day to every date of two years', () => {
			const nextDates = CONSECUTIVE_DATES.slice(0, -1).map((date) => addCalendarDays(date, 1));

			expect(nextDates).toEqual(CONSECUTIVE_DATES.slice(1));
		});

		it('subtracts one day from every date of two years', () => {
			const previousDates = CONSECUTIVE_DATES.slice(1).map((date) => addCalendarDays(date, -1));

			expect(previousDates).toEqual(CONSECUTIVE_DATES.slice(0, -1));
		});

		it('counts the days to every date of two years', () => {
			const dayCounts = CONSECUTIVE_DATES.map((date) => countDaysBetween('2027-01-01', date));

			expect(dayCounts).toEqual(CONSECUTIVE_DATES.map((_, index) => index));
		});

		it('returns a negative count when endDate is earlier', () => {
			expect(countDaysBetween('2028-03-01', '2028-02-28')).toBe(-2);
		});

		it.each([
			['2026-12-15', 3, '2027-03-15'],
			['2027-01-31', 1, '2027-02-28'],
			['2028-01-31', 1, '2028-02-29'],
			['2027-10-05', -1, '2027-09-05'],
		])('addCalendarMonths(%s, %i) returns %s', (date, monthCount, expectedDate) => {
			expect(addCalendarMonths(date, monthCount)).toBe(expectedDate);
		});

		it.each([
			['2026-12-31', 1, '2027-12-31'],
			['2027-02-28', 1, '2028-02-29'],
			['2028-02-29', 1, '2029-02-28'],
			['2028-02-28', -1, '2027-02-28'],
		])('addCalendarYears(%s, %i) returns %s', (date, yearCount, expectedDate) => {
			expect(addCalendarYears(date, yearCount)).toBe(expectedDate);
		});

		it.each([
			['2027-02-01', '2027-02-28'],
			['2028-02-01', '2028-02-29'],
			['2027-09-05', '2027-09-30'],
		])('getMonthEnd(%s) returns %s', (date, expectedDate) => {
			expect(getMonthEnd(date)).toBe(expectedDate);
		});

		it('returns the year of January 1', () => {
			expect(getYear('2027-01-01')).toBe(2027);
		});

		it.each([
			['short', 'Mar 1'],
			['medium', 'Mar 1, 2027'],
			['long', 'March 1, 2027'],
			['weekday', 'Mon, Mar 1'],
			['monthDay', 'March 1'],
			['month', 'March'],
			['monthYear', 'March 2027'],
		])('formats the first of a month in the %s style', (style, expectedText) => {
			expect(formatDate('2027-03-01', style)).toBe(expectedText);
		});

		it.each([
			['2027-01-01T07:59:59Z', LOS_ANGELES, '2026-12-31'],
			['2027-01-01T08:00:00Z', LOS_ANGELES, '2027-01-01'],
			['2028-02-28T10:59:59Z', AUCKLAND, '2028-02-28'],
			['2028-02-28T11:00:00Z', AUCKLAND, '2028-02-29'],
			['2027-09-05T03:59:59Z', SANTIAGO, '2027-09-04'],
			['2027-09-05T04:00:00Z', SANTIAGO, '2027-09-05'],
		])('getCalendarDate(%s, %s) returns %s', (instantText, timeZone, expectedDate) => {
			expect(getCalendarDate(new Date(instantText), timeZone)).toBe(expectedDate);
		});

		it.each([
			['2027-03-13', LOS_ANGELES, '2027-03-13T17:00:00.000Z'],
			['2027-03-14', LOS_ANGELES, '2027-03-14T16:00:00.000Z'],
			['2027-11-07', LOS_ANGELES, '2027-11-07T17:00:00.000Z'],
			['2027-04-03', AUCKLAND, '2027-04-02T20:00:00.000Z'],
			['2027-04-04', AUCKLAND, '2027-04-03T21:00:00.000Z'],
			['2027-09-26', AUCKLAND, '2027-09-25T20:00:00.000Z'],
			['2027-09-05', SANTIAGO, '2027-09-05T12:00:00.000Z'],
		])('resolves 09:00 on %s in %s to %s', (date, timeZone, expectedInstant) => {
			expect(getZonedInstant(date, '09:00', timeZone).toISOString()).toBe(expectedInstant);
		});

		it('resolves a midnight that daylight saving skips to 01:00 on the same date', () => {
			const instant = getZonedInstant('2027-09-05', '00:00', SANTIAGO);

			expect(instant.toISOString()).toBe('2027-09-05T04:00:00.000Z');
		});

		it.each([LOS_ANGELES, AUCKLAND, SANTIAGO])(
			'resolves every midnight in %s to the first instant of its date',
			(timeZone) => {
				const mismatchedDates = CONSECUTIVE_DATES.filter((date) => {
					const midnight = getZonedInstant(date, '00:00', timeZone);
					const dateBefore = getCalendarDate(new Date(midnight.getTime() - 1000), timeZone);
					return getCalendarDate(midnight, timeZone) !== date || dateBefore >= date;
				});

				expect(mismatchedDates).toEqual([]);
			},
		);
	},
);
