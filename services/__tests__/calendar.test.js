import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { createCalendarService } from '@/services/calendar';

jest.mock('expo-calendar/legacy');

const DETAILS = { title: 'Book an eye exam', date: '2026-12-31' };
const COMMON_FIELDS = { title: 'Book an eye exam', allDay: true, availability: 'free' };
const WRITABLE_CALENDAR = { id: 'writable', allowsModifications: true, isVisible: true };

function createCalendar({ platform = Platform.OS, timeZone = 'UTC' } = {}) {
	jest.replaceProperty(Platform, 'OS', platform);
	return createCalendarService({ getTimeZone: () => timeZone });
}

beforeEach(() => {
	jest.resetAllMocks();
	Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: true });
	Calendar.getCalendarPermissionsAsync.mockResolvedValue({ granted: true });
	Calendar.getCalendarsAsync.mockResolvedValue([WRITABLE_CALENDAR]);
	Calendar.getDefaultCalendarAsync.mockResolvedValue({ id: 'default' });
	Calendar.createEventAsync.mockResolvedValue('event-1');
	Calendar.getEventAsync.mockResolvedValue({ id: 'event-1', notes: null, location: null });
});

afterEach(() => jest.restoreAllMocks());

describe('createEvent', () => {
	it('resolves to the event id', async () => {
		expect(await createCalendar().createEvent(DETAILS)).toEqual({
			status: 'created',
			eventId: 'event-1',
		});
	});

	it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
		'sends UTC midnight to the next UTC midnight on Android in %s',
		async (timeZone) => {
			await createCalendar({ platform: 'android', timeZone }).createEvent(DETAILS);

			expect(Calendar.createEventAsync).toHaveBeenCalledWith('writable', {
				...COMMON_FIELDS,
				startDate: new Date('2026-12-31T00:00:00Z'),
				endDate: new Date('2027-01-01T00:00:00Z'),
				timeZone: 'UTC',
				endTimeZone: 'UTC',
			});
		},
	);

	it.each([
		['America/Los_Angeles', '2026-12-31T12:00:00-08:00'],
		['Pacific/Auckland', '2026-12-31T12:00:00+13:00'],
	])('sends local noon without a zone on iOS in %s', async (timeZone, expectedInstant) => {
		await createCalendar({ platform: 'ios', timeZone }).createEvent(DETAILS);

		expect(Calendar.createEventAsync).toHaveBeenCalledWith('default', {
			...COMMON_FIELDS,
			startDate: new Date(expectedInstant),
			endDate: new Date(expectedInstant),
		});
	});

	it('lists event calendars only', async () => {
		await createCalendar().createEvent(DETAILS);

		expect(Calendar.getCalendarsAsync).toHaveBeenCalledWith('event');
	});

	it('prefers the visible primary calendar on Android', async () => {
		Calendar.getCalendarsAsync.mockResolvedValue([
			{ ...WRITABLE_CALENDAR, id: 'hidden', isPrimary: true, isVisible: false },
			WRITABLE_CALENDAR,
			{ ...WRITABLE_CALENDAR, id: 'primary', isPrimary: true },
		]);

		await createCalendar({ platform: 'android' }).createEvent(DETAILS);

		expect(Calendar.createEventAsync).toHaveBeenCalledWith('primary', expect.anything());
	});

	it('reports noCalendar when every calendar is read-only', async () => {
		Calendar.getCalendarsAsync.mockResolvedValue([{ id: 'holidays', allowsModifications: false }]);

		expect(await createCalendar().createEvent(DETAILS)).toEqual({ status: 'noCalendar' });
	});
});

describe('an existing event', () => {
	it('is updated in full, keeping the fields that the user added', async () => {
		const userFields = {
			notes: 'Bring card',
			location: 'Main St',
			alarms: [{ relativeOffset: -60 }],
		};
		Calendar.getEventAsync.mockResolvedValue({ id: 'event-1', title: 'Old title', ...userFields });

		const result = await createCalendar({ platform: 'ios' }).updateEvent('event-1', DETAILS);

		expect(result).toEqual({ status: 'updated' });
		expect(Calendar.updateEventAsync).toHaveBeenCalledWith('event-1', {
			...COMMON_FIELDS,
			...userFields,
			startDate: new Date('2026-12-31T12:00:00Z'),
			endDate: new Date('2026-12-31T12:00:00Z'),
		});
	});

	it('is deleted', async () => {
		expect(await createCalendar().deleteEvent('event-1')).toEqual({ status: 'deleted' });
		expect(Calendar.deleteEventAsync).toHaveBeenCalledWith('event-1');
	});

	it('is not missing', async () => {
		expect(await createCalendar().isEventMissing('event-1')).toBe(false);
	});
});

describe.each(['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'])('a removed event (%s)', (code) => {
	beforeEach(() => {
		Calendar.getEventAsync.mockRejectedValue({ code });
		Calendar.deleteEventAsync.mockRejectedValue({ code: 'E_EVENT_NOT_DELETED' });
	});

	it('makes updateEvent report missing', async () => {
		expect(await createCalendar().updateEvent('event-1', DETAILS)).toEqual({ status: 'missing' });
	});

	it('counts as deleted', async () => {
		expect(await createCalendar().deleteEvent('event-1')).toEqual({ status: 'deleted' });
	});

	it('is missing', async () => {
		expect(await createCalendar().isEventMissing('event-1')).toBe(true);
	});
});

describe('a failed lookup', () => {
	beforeEach(() => {
		Calendar.getEventAsync.mockRejectedValue(new Error('Provider error'));
	});

	it('makes updateEvent reject', async () => {
		await expect(createCalendar().updateEvent('event-1', DETAILS)).rejects.toThrow(
			'Provider error',
		);
	});

	it('does not count as a missing event', async () => {
		expect(await createCalendar().isEventMissing('event-1')).toBe(false);
	});
});

describe('without permission', () => {
	beforeEach(() => {
		Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });
		Calendar.getCalendarPermissionsAsync.mockResolvedValue({ granted: false });
	});

	it.each([
		['createEvent', [DETAILS]],
		['updateEvent', ['event-1', DETAILS]],
		['deleteEvent', ['event-1']],
	])('%s reports denied', async (method, methodArguments) => {
		expect(await createCalendar()[method](...methodArguments)).toEqual({ status: 'denied' });
	});

	it('isEventMissing is false and does not prompt', async () => {
		expect(await createCalendar().isEventMissing('event-1')).toBe(false);
		expect(Calendar.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
	});
});
