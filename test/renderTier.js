import { act } from 'expo-router/testing-library';

import { buildPlanYear } from '@/test/builders';
import { renderApp, settleApp } from '@/test/renderApp';
import { PRO_ENTITLEMENT } from '@/test/storedState';

/** Renders the free tier. Unless `state` has planYears, $800.00 is at risk with 30 days left. */
export function renderFreeApp({ state, ...options } = {}) {
	return renderApp({ ...options, state: { planYears: [buildPlanYear()], ...state } });
}

export function renderProApp({ state, ...options } = {}) {
	return renderFreeApp({ ...options, state: { entitlement: PRO_ENTITLEMENT, ...state } });
}

/** Changes the fakes' values while the app runs, as an event outside the app would. */
export async function changeFakeValues(app, changes) {
	await act(async () => app.fakeState.set(changes));
	await settleApp();
}
