import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';

import { appBackgrounded, appForegrounded, appStarted } from '@/store/actions';
import { calendarListener } from '@/store/listeners/calendar';
import { remindersListener } from '@/store/listeners/reminders';
import { storageListener } from '@/store/listeners/storage';
import { toastListener } from '@/store/listeners/toast';
import { widgetsListener } from '@/store/listeners/widgets';
import { selectLoadStatus } from '@/store/selectors/session';

const isLifecycleAction = isAnyOf(appStarted, appForegrounded, appBackgrounded);

/**
 * Runs `reconcile` debounceMs after a lifecycle action or a change of any `inputSelectors` value.
 * Runs never overlap, and each reads the latest state.
 */
function startReconciling(listeners, { inputSelectors, debounceMs, reconcile }) {
	let previousRun = Promise.resolve();

	listeners.startListening({
		predicate: (action, state, previousState) =>
			selectLoadStatus(previousState) === 'loaded' &&
			(isLifecycleAction(action) ||
				inputSelectors.some((selectInput) => selectInput(state) !== selectInput(previousState))),
		async effect(action, { cancelActiveListeners, delay, dispatch }) {
			cancelActiveListeners();
			// Android suspends JavaScript timers in the background.
			if (!appBackgrounded.match(action)) await delay(debounceMs);
			const run = previousRun.then(() => dispatch(reconcile()));
			// The middleware reports a failure; the next trigger is the retry.
			previousRun = run.catch(() => {});
			await run;
		},
	});
}

export function createListeners() {
	const listeners = createListenerMiddleware();
	for (const listener of [storageListener, widgetsListener, remindersListener, calendarListener]) {
		startReconciling(listeners, listener);
	}
	listeners.startListening(toastListener);
	return listeners;
}
