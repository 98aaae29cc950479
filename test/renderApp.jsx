import { act, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { ServicesContext } from '@/context/ServicesContext';
import { getZonedInstant } from '@/lib/dates';
import { createTestEnvironment, TEST_TIME_ZONE } from '@/test/createTestEnvironment';

export const DEFAULT_TODAY = '2026-12-01';

// Longer than every listener's debounce, and shorter than a toast.
const SETTLE_DURATION_MS = 1200;

export function advanceTime(durationMs) {
	return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets storage writes, widgets, reminders and animations finish. */
export function settleApp() {
	return advanceTime(SETTLE_DURATION_MS);
}

export function setClock(date, time = '12:00') {
	jest.setSystemTime(getZonedInstant(date, time, TEST_TIME_ZONE));
}

async function mountApp(environment, url) {
	const appStateListeners = new Set();
	jest.spyOn(AppState, 'addEventListener').mockImplementation((eventName, listener) => {
		appStateListeners.add(listener);
		return { remove: () => appStateListeners.delete(listener) };
	});
	const { getPathname } = renderRouter('./app', {
		initialUrl: url,
		wrapper: ({ children }) => (
			<ServicesContext value={environment.services}>{children}</ServicesContext>
		),
	});
	await advanceTime(0);
	await settleApp();

	return {
		...environment,
		getPathname,
		async setAppState(appState) {
			await act(async () => appStateListeners.forEach((listener) => listener(appState)));
			await settleApp();
		},
		/** Starts the app again on the same storage and fakes. */
		async relaunch(relaunchUrl = '/') {
			screen.unmount();
			return mountApp(environment, relaunchUrl);
		},
	};
}

/** Renders the routes on fake services. Other options go to createTestEnvironment. */
export function renderApp({ url = '/', today = DEFAULT_TODAY, time, ...environmentOptions } = {}) {
	jest.useFakeTimers();
	setClock(today, time);
	return mountApp(createTestEnvironment(environmentOptions), url);
}
