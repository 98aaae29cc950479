// The fixture is what version 1 stored on users' phones, so it never changes. A later format adds
// a migration and a fixture of its own.
import { screen } from 'expo-router/testing-library';

import { createAppStore } from '@/store/createAppStore';
import { getCountdownLabel } from '@/test/countdownQueries';
import { createTestEnvironment } from '@/test/createTestEnvironment';
import storedStateV1 from '@/test/fixtures/storedStateV1.json';
import { pressControl } from '@/test/interactions';
import { renderApp, settleApp } from '@/test/renderApp';
import { getMatchingFakeValues } from '@/test/storedState';

// redux-persist stores each top-level value as JSON text. The fixture omits that layer of escapes.
const storedText = JSON.stringify(
	Object.fromEntries(
		Object.entries(storedStateV1).map(([key, value]) => [key, JSON.stringify(value)]),
	),
);

it('loads every record and field', async () => {
	jest.useFakeTimers();

	const { store } = createAppStore(createTestEnvironment({ storedText }).services);
	await jest.runAllTimersAsync();

	expect(store.getState()).toEqual({
		...storedStateV1,
		session: expect.objectContaining({ loadStatus: 'loaded' }),
	});
});

it('opens on the interrupted expense form, above the Dashboard', async () => {
	await renderApp({ storedText, fakeValues: getMatchingFakeValues(storedStateV1) });
	await settleApp();
	expect(screen.getByLabelText('Amount')).toHaveDisplayValue('$480.00');

	await pressControl('Close');
	await pressControl('Discard');

	expect(getCountdownLabel()).toMatch(/^30 days left .* \$554\.50 at risk/);
});
