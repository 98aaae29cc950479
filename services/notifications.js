import {
	addNotificationResponseReceivedListener,
	AndroidImportance,
	cancelAllScheduledNotificationsAsync,
	cancelScheduledNotificationAsync,
	clearLastNotificationResponse,
	dismissAllNotificationsAsync,
	getAllScheduledNotificationsAsync,
	getLastNotificationResponse,
	getPermissionsAsync,
	requestPermissionsAsync,
	SchedulableTriggerInputTypes,
	scheduleNotificationAsync,
	setNotificationChannelAsync,
	setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

const FOREGROUND_BEHAVIOR = {
	shouldShowBanner: true,
	shouldShowList: true,
	// Android shows no banner for a silent notification.
	shouldPlaySound: true,
	shouldSetBadge: false,
};

async function createChannel() {
	if (Platform.OS !== 'android') return;
	await setNotificationChannelAsync(CHANNEL_ID, {
		name: 'Deadline reminders',
		importance: AndroidImportance.HIGH,
	});
}

/** Replaces the scheduled notification that has the same id. fireDate must be in the future. */
async function schedule(id, fireDate, body, title) {
	await createChannel();
	await scheduleNotificationAsync({
		identifier: id,
		content: { title, body, sound: true },
		// A trigger without `type` fires immediately.
		trigger: { type: SchedulableTriggerInputTypes.DATE, date: fireDate, channelId: CHANNEL_ID },
	});
}

function cancel(id) {
	return cancelScheduledNotificationAsync(id);
}

async function cancelAll() {
	await cancelAllScheduledNotificationsAsync();
	await dismissAllNotificationsAsync();
}

async function getScheduledIds() {
	const requests = await getAllScheduledNotificationsAsync();
	return requests.map((request) => request.identifier);
}

async function getPermission() {
	const { status, granted, canAskAgain } = await getPermissionsAsync();
	if (status === 'granted') return 'granted';
	// Android 13+ reports status 'denied' before the first prompt, so canAskAgain decides. It
	// reports `granted` with status 'denied' when notifications are disabled, which no prompt changes.
	return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function requestPermission() {
	// Android 13+ shows the prompt only after a channel exists.
	await createChannel();
	const { status } = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
	return status === 'granted' ? 'granted' : 'denied';
}

/**
 * Calls listener(id) once for each tap, synchronously for the tap that launched the app.
 * Also enables the display of notifications while the app is in the foreground.
 */
function addResponseListener(listener) {
	setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

	// The launch response can arrive both as the last response and as an event.
	let handledResponseKey = null;
	function handleResponse({ notification }) {
		const { identifier } = notification.request;
		const responseKey = `${identifier}@${notification.date}`;
		// Otherwise the next subscriber would receive this response as its launch response.
		clearLastNotificationResponse();
		if (responseKey === handledResponseKey) return;
		handledResponseKey = responseKey;
		listener(identifier);
	}

	const subscription = addNotificationResponseReceivedListener(handleResponse);
	const launchResponse = getLastNotificationResponse();
	if (launchResponse) handleResponse(launchResponse);
	return () => subscription.remove();
}

export function createNotificationsService() {
	return {
		schedule,
		cancel,
		cancelAll,
		getScheduledIds,
		getPermission,
		requestPermission,
		addResponseListener,
	};
}
