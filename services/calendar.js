// The package root's object API looks up iOS events by a different identifier than it returns.
import {
	Availability,
	createEventAsync,
	deleteEventAsync,
	EntityTypes,
	getCalendarPermissionsAsync,
	getCalendarsAsync,
	getDefaultCalendarAsync,
	getEventAsync,
	requestCalendarPermissionsAsync,
	updateEventAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { addCalendarDays, getZonedInstant } from '@/lib/dates';

// The iOS code and the Android code.
const EVENT_NOT_FOUND_CODES = ['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'];

function getAllDayRange(date, timeZone) {
	if (Platform.OS === 'android') {
		// Android stores all-day events at UTC midnight; local midnight shifts the date.
		return {
			startDate: new Date(`${date}T00:00:00Z`),
			endDate: new Date(`${addCalendarDays(date, 1)}T00:00:00Z`),
			timeZone: 'UTC',
			// expo-calendar defaults endTimeZone to the device's zone, not to timeZone.
			endTimeZone: 'UTC',
		};
	}
	// iOS covers every local day from startDate through endDate. Noon exists on every day, whereas
	// a daylight saving transition can skip midnight.
	const localNoon = getZonedInstant(date, '12:00', timeZone);
	return { startDate: localNoon, endDate: localNoon };
}

function buildEvent({ title, date }, timeZone) {
	return {
		title,
		allDay: true,
		availability: Availability.FREE,
		...getAllDayRange(date, timeZone),
	};
}

async function requestAccess() {
	const { granted } = await requestCalendarPermissionsAsync();
	return granted;
}

async function findWritableCalendar() {
	// Without an entity type, iOS also requires the reminders permission.
	const calendars = await getCalendarsAsync(EntityTypes.EVENT);
	const writableCalendars = calendars.filter((calendar) => calendar.allowsModifications);
	if (writableCalendars.length === 0) return null;
	if (Platform.OS === 'ios') return getDefaultCalendarAsync();
	// Android has no default calendar.
	const visibleCalendars = writableCalendars.filter((calendar) => calendar.isVisible);
	const primaryCalendar = visibleCalendars.find((calendar) => calendar.isPrimary);
	return primaryCalendar ?? visibleCalendars[0] ?? writableCalendars[0];
}

async function findEvent(eventId) {
	try {
		return await getEventAsync(eventId);
	} catch (error) {
		if (EVENT_NOT_FOUND_CODES.includes(error.code)) return null;
		throw error;
	}
}

export function createCalendarService(clock) {
	async function createEvent(details) {
		if (!(await requestAccess())) return { status: 'denied' };
		const calendar = await findWritableCalendar();
		if (!calendar) return { status: 'noCalendar' };
		const eventId = await createEventAsync(calendar.id, buildEvent(details, clock.getTimeZone()));
		return { status: 'created', eventId };
	}

	async function updateEvent(eventId, details) {
		if (!(await requestAccess())) return { status: 'denied' };
		const storedEvent = await findEvent(eventId);
		if (!storedEvent) return { status: 'missing' };
		await updateEventAsync(eventId, {
			...buildEvent(details, clock.getTimeZone()),
			// The user may have added these. An update clears all three on iOS when they are omitted,
			// and the alarms on Android.
			notes: storedEvent.notes ?? '',
			location: storedEvent.location ?? '',
			alarms: storedEvent.alarms ?? [],
		});
		return { status: 'updated' };
	}

	async function deleteEvent(eventId) {
		if (!(await requestAccess())) return { status: 'denied' };
		// On Android, deleting a missing event throws the same code as any other failure.
		if (await findEvent(eventId)) await deleteEventAsync(eventId);
		return { status: 'deleted' };
	}

	/** Never prompts. Resolves to false when the calendar cannot be read. */
	async function isEventMissing(eventId) {
		try {
			const { granted } = await getCalendarPermissionsAsync();
			return granted && (await findEvent(eventId)) === null;
		} catch {
			return false;
		}
	}

	return { createEvent, updateEvent, deleteEvent, isEventMissing };
}
