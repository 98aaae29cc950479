import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationsService } from '@/services/notifications';

jest.mock('expo-notifications', () => ({
	AndroidImportance: { HIGH: 6 },
	SchedulableTriggerInputTypes: { DATE: 'date' },
	addNotificationResponseReceivedListener: jest.fn(),
	cancelAllScheduledNotificationsAsync: jest.fn(),
	cancelScheduledNotificationAsync: jest.fn(),
	clearLastNotificationResponse: jest.fn(),
	dismissAllNotificationsAsync: jest.fn(),
	getAllScheduledNotificationsAsync: jest.fn(),
	getLastNotificationResponse: jest.fn(),
	getPermissionsAsync: jest.fn(),
	requestPermissionsAsync: jest.fn(),
	scheduleNotificationAsync: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	setNotificationHandler: jest.fn(),
}));

const FIRE_DATE = new Date('2026-12-24T14:00:00Z');
const notifications = createNotificationsService();

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('scheduling', () => {
	it('sends a date trigger with the channel id', async () => {
		await notifications.schedule('year-7', FIRE_DATE, '$80 is at risk.', '7 days left');

		expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
			identifier: 'year-7',
			content: { title: '7 days left', body: '$80 is at risk.', sound: true },
			trigger: { type: 'date', date: FIRE_DATE, channelId: 'reminders' },
		});
	});

	it('creates the channel of the trigger on Android', async () => {
		jest.replaceProperty(Platform, 'OS', 'android');

		await notifications.schedule('year-7', FIRE_DATE, 'Body', 'Title');

		expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
			'reminders',
			expect.anything(),
		);
	});

	it('lists the scheduled ids', async () => {
		Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'year-7' }]);

		expect(await notifications.getScheduledIds()).toEqual(['year-7']);
	});

	it('removes scheduled and delivered notifications in cancelAll', async () => {
		await notifications.cancelAll();

		expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
		expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
	});
});

describe('permission', () => {
	it.each([
		['granted', 'an accepted prompt', { status: 'granted', granted: true, canAskAgain: true }],
		[
			'undetermined',
			'a new iOS install',
			{ status: 'undetermined', granted: false, canAskAgain: true },
		],
		[
			'undetermined',
			'a new Android 13 install',
			{ status: 'denied', granted: false, canAskAgain: true },
		],
		['denied', 'a final refusal', { status: 'denied', granted: false, canAskAgain: false }],
		[
			'denied',
			'disabled Android notifications',
			{ status: 'denied', granted: true, canAskAgain: true },
		],
	])('is %s for %s', async (expectedPermission, _description, response) => {
		Notifications.getPermissionsAsync.mockResolvedValue(response);

		expect(await notifications.getPermission()).toBe(expectedPermission);
	});

	it('reports a refused request as denied although Android allows a second prompt', async () => {
		Notifications.requestPermissionsAsync.mockResolvedValue({
			status: 'denied',
			canAskAgain: true,
		});

		expect(await notifications.requestPermission()).toBe('denied');
	});

	it('is requested on Android after the channel exists', async () => {
		jest.replaceProperty(Platform, 'OS', 'android');
		const calls = [];
		Notifications.setNotificationChannelAsync.mockImplementation(async () => calls.push('channel'));
		Notifications.requestPermissionsAsync.mockImplementation(async () => {
			calls.push('request');
			return { status: 'granted' };
		});

		await notifications.requestPermission();

		expect(calls).toEqual(['channel', 'request']);
	});
});

describe('addResponseListener', () => {
	const RESPONSE = { notification: { date: 1000, request: { identifier: 'year-7' } } };
	let lastResponse;
	let nativeListeners;
	let listener;

	function emitResponse(response) {
		lastResponse = response;
		nativeListeners.forEach((nativeListener) => nativeListener(response));
	}

	beforeEach(() => {
		lastResponse = null;
		nativeListeners = new Set();
		listener = jest.fn();
		Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
		Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
		Notifications.addNotificationResponseReceivedListener.mockImplementation((nativeListener) => {
			nativeListeners.add(nativeListener);
			return { remove: () => nativeListeners.delete(nativeListener) };
		});
	});

	it('passes the id of a tapped notification', () => {
		notifications.addResponseListener(listener);

		emitResponse(RESPONSE);

		expect(listener.mock.calls).toEqual([['year-7']]);
	});

	it('passes the id of the tap that launched the app', () => {
		lastResponse = RESPONSE;

		notifications.addResponseListener(listener);

		expect(listener.mock.calls).toEqual([['year-7']]);
	});

	it('ignores an event that repeats the launch tap', () => {
		lastResponse = RESPONSE;
		notifications.addResponseListener(listener);

		emitResponse(RESPONSE);

		expect(listener).toHaveBeenCalledTimes(1);
	});

	it('does not replay a handled tap to a later subscriber', () => {
		lastResponse = RESPONSE;
		notifications.addResponseListener(jest.fn());

		notifications.addResponseListener(listener);

		expect(listener).not.toHaveBeenCalled();
	});

	it('stops after unsubscribe', () => {
		const unsubscribe = notifications.addResponseListener(listener);

		unsubscribe();
		emitResponse(RESPONSE);

		expect(listener).not.toHaveBeenCalled();
	});

	it('enables display in the foreground', async () => {
		notifications.addResponseListener(listener);

		const [handler] = Notifications.setNotificationHandler.mock.lastCall;
		expect(await handler.handleNotification()).toMatchObject({
			shouldShowBanner: true,
			shouldShowList: true,
		});
	});
});
