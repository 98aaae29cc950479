import { screen } from 'expo-router/testing-library';

import { SLOW_LOAD_MS } from '@/components/shell/LoadGate';
import { STORAGE_VERSION } from '@/store/migrations';
import { buildExpense, buildPlanYear } from '@/test/builders';
import { getCountdownLabel } from '@/test/countdownQueries';
import { fillField, pressControl } from '@/test/interactions';
import { renderPlanYear } from '@/test/planYearSetup';
import { advanceTime, renderApp } from '@/test/renderApp';
import { serializeStoredState } from '@/test/storedState';

const STATE = { planYears: [buildPlanYear()] };
const VALID_TEXT = serializeStoredState(STATE);
const CORRUPT_TEXT = VALID_TEXT.slice(0, 100);
const UNREADABLE_TITLE = 'Spendby couldn’t open your data';
const WRITE_FAILURE_TITLE = 'Your latest changes aren’t saved';
// Longer than the storage fake's slow read.
const LONG_WAIT_MS = 30_000;

// Outside production, redux-persist logs each failed migration and write.
const EXPECTED_LOG_PATTERN = /^(redux-persist: migration error|Error storing data)$/;

beforeEach(() => {
	const logError = console.error;
	jest.spyOn(console, 'error').mockImplementation((message, ...details) => {
		if (!EXPECTED_LOG_PATTERN.test(message)) logError(message, ...details);
	});
});

afterEach(() => console.error.mockRestore());

async function startOver() {
	await pressControl('Start over');
	await pressControl('Erase and start over');
}

describe.each([
	{ fault: 'a read error', storedText: VALID_TEXT, storage: 'readError' },
	{ fault: 'corrupt JSON', storedText: CORRUPT_TEXT },
	{ fault: 'a row without a version', storedText: '{}' },
	{
		fault: 'a schema violation',
		storedText: serializeStoredState({ planYears: [buildPlanYear({ balance: '800' })] }),
	},
	{
		fault: 'a reference to a missing plan year',
		storedText: serializeStoredState({ expenses: [buildExpense()] }),
	},
	{
		fault: 'a newer version',
		storedText: serializeStoredState(STATE, STORAGE_VERSION + 1),
		title: 'Update Spendby to continue',
	},
])('after $fault', ({ storedText, storage = 'working', title = UNREADABLE_TITLE }) => {
	const options = { storedText, fakeValues: { storage, receiptPaths: ['receipt-1.jpg'] } };

	it('shows the recovery screen', async () => {
		await renderApp(options);

		expect(screen.getByText(title)).toBeOnTheScreen();
	});

	it('leaves the stored text, receipts and widgets as they are, also on Try again', async () => {
		const app = await renderApp(options);

		await pressControl('Try again');
		await advanceTime(LONG_WAIT_MS);

		expect(app.getStoredText()).toBe(storedText);
		expect(await app.services.receipts.listReceipts()).toEqual(['receipt-1.jpg']);
		expect(app.services.widgets.getSnapshot()).toBeNull();
	});
});

describe('a slow read', () => {
	const options = { storedText: VALID_TEXT, fakeValues: { storage: 'slowRead' } };

	it('shows the recovery screen and overwrites nothing', async () => {
		const app = await renderApp(options);

		await advanceTime(SLOW_LOAD_MS);

		expect(screen.getByText('This is taking longer than usual')).toBeOnTheScreen();
		expect(app.getStoredText()).toBe(VALID_TEXT);
	});

	it('opens the Dashboard when it finishes', async () => {
		await renderApp(options);
		await advanceTime(SLOW_LOAD_MS);

		await advanceTime(LONG_WAIT_MS);

		expect(getCountdownLabel()).toContain('$800.00 at risk');
	});

	it('does not restore the erased data when it finishes after Start over', async () => {
		const app = await renderApp(options);
		await advanceTime(SLOW_LOAD_MS);
		app.fakeState.set({ storage: 'working' });

		await startOver();
		await advanceTime(LONG_WAIT_MS);

		expect(app.getStoredState().planYears).toEqual({});
	});
});

describe('the recovery screen', () => {
	it('opens the Dashboard on Try again once the read succeeds', async () => {
		const app = await renderApp({ state: STATE, fakeValues: { storage: 'readError' } });
		app.fakeState.set({ storage: 'working' });

		await pressControl('Try again');

		expect(getCountdownLabel()).toContain('$800.00 at risk');
	});

	it('erases nothing when Start over is cancelled', async () => {
		const app = await renderApp({ storedText: CORRUPT_TEXT });

		await pressControl('Start over');
		await pressControl('Cancel');

		expect(app.getStoredText()).toBe(CORRUPT_TEXT);
	});

	it('opens Welcome and deletes the receipts on a confirmed Start over', async () => {
		const fakeValues = { receiptPaths: ['receipt-1.jpg'] };
		const app = await renderApp({ storedText: CORRUPT_TEXT, fakeValues });

		await startOver();

		expect(screen.getByRole('button', { name: 'Start countdown' })).toBeOnTheScreen();
		expect(await app.services.receipts.listReceipts()).toEqual([]);
	});

	it('says so when Start over cannot erase the stored text', async () => {
		const app = await renderApp({ storedText: CORRUPT_TEXT });
		jest.spyOn(app.services.storage, 'removeItem').mockRejectedValue(new Error('I/O error'));

		await startOver();

		expect(screen.getByText('Spendby couldn’t start over')).toBeOnTheScreen();
	});
});

describe('a failed write', () => {
	async function saveWithWriteError() {
		const app = await renderPlanYear({ url: '/plan-year' });
		app.fakeState.set({ storage: 'writeError' });
		await fillField('Balance', '900');
		await pressControl('Save');
		return app;
	}

	it('tells the user and keeps the change on screen', async () => {
		await saveWithWriteError();

		expect(screen.getByText(WRITE_FAILURE_TITLE)).toBeOnTheScreen();
		expect(getCountdownLabel()).toContain('$900.00 at risk');
	});

	it('keeps the notice when Try again fails too', async () => {
		await saveWithWriteError();

		await pressControl('Try again');

		expect(screen.getByText(WRITE_FAILURE_TITLE)).toBeOnTheScreen();
	});

	it('stores the change and removes the notice when Try again succeeds', async () => {
		const app = await saveWithWriteError();
		app.fakeState.set({ storage: 'working' });

		await pressControl('Try again');

		expect(app.getStoredState().planYears['plan-year-1'].balance).toBe(90000);
		expect(screen.queryByText(WRITE_FAILURE_TITLE)).not.toBeOnTheScreen();
	});

	it.each(['background', 'active'])('is retried when AppState becomes %s', async (appState) => {
		const app = await saveWithWriteError();
		app.fakeState.set({ storage: 'working' });

		await app.setAppState(appState);

		expect(app.getStoredState().planYears['plan-year-1'].balance).toBe(90000);
	});
});
