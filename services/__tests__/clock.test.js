/** @jest-environment ./test/timeZoneEnvironment.js */
import { getCalendars } from 'expo-localization';

import { getZonedInstant } from '@/lib/dates';
import { createClockService } from '@/services/clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const clock = createClockService();

afterEach(() => {
	jest.useRealTimers();
});

describe('getTimeZone', () => {
	it('follows a change of the device time zone', () => {
		getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);
		clock.getTimeZone();

		getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);

		expect(clock.getTimeZone()).toBe('Asia/Tokyo');
	});

	it.each([
		['GMT+05:30', 'Asia/Kolkata', '2026-12-01T09:00:00+05:30'],
		['GMT-10:00', 'Pacific/Honolulu', '2026-12-01T09:00:00-10:00'],
	])('falls back to the UTC offset when Intl rejects %s', (timeZone, engineZone, expectedTime) => {
		global.setProcessTimeZone(engineZone);
		getCalendars.mockReturnValue([{ timeZone }]);

		const instant = getZonedInstant('2026-12-01', '09:00', clock.getTimeZone());

		expect(instant).toEqual(new Date(expectedTime));
	});
});

describe('getLaunchDate', () => {
	it.each([
		['America/Los_Angeles', '2027-01-01T02:00:00Z', '2026-12-31'],
		['Pacific/Auckland', '2026-12-31T12:00:00Z', '2027-01-01'],
	])('returns the local date in %s', (engineZone, now, expectedDate) => {
		global.setProcessTimeZone(engineZone);
		jest.useFakeTimers({ now: new Date(now) });

		expect(clock.getLaunchDate()).toBe(expectedDate);
	});
});
