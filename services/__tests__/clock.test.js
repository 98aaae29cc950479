import { getCalendars } from 'expo-localization';

import { createClockService } from '@/services/clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

it('follows a change of the device time zone', () => {
	const clock = createClockService();
	getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);
	clock.getTimeZone();

	getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);

	expect(clock.getTimeZone()).toBe('Asia/Tokyo');
});
