import { screen } from 'expo-router/testing-library';

import * as countdownText from '@/lib/countdownText';
import { buildExpense } from '@/test/builders';
import { getCountdownLabel } from '@/test/countdownQueries';
import { pressControl } from '@/test/interactions';
import { openEditPlanYear, renderPlanYear } from '@/test/planYearSetup';
import { advanceTime, renderApp } from '@/test/renderApp';

describe('an unknown link', () => {
	const url = '/no/such/screen';

	it('says that the link leads nowhere', async () => {
		await renderPlanYear({ url });

		expect(screen.getByText('That link leads nowhere')).toBeOnTheScreen();
	});

	it('leads back to the Dashboard', async () => {
		await renderPlanYear({ url });

		await pressControl('Back to Spendby');

		expect(getCountdownLabel()).toContain('$800.00 at risk');
	});

	it('leads back to Welcome when there is no plan year', async () => {
		const app = await renderApp({ url });

		await pressControl('Back to Spendby');

		expect(app.getPathname()).toBe('/welcome');
	});
});

describe('a render error', () => {
	const RENDER_ERROR = new Error('describePlanYear failed');
	// Of the screens in these tests, only this one calls describePlanYear while it renders.
	const url = '/match-account';
	// Longer than the storage fake's slow read.
	const LONG_WAIT_MS = 30_000;

	beforeEach(() => {
		// React logs each error that a boundary catches.
		jest.spyOn(console, 'error').mockImplementation(() => {});
		jest.spyOn(countdownText, 'describePlanYear').mockImplementation(() => {
			throw RENDER_ERROR;
		});
	});

	afterEach(() => jest.restoreAllMocks());

	it('says that something went wrong', async () => {
		await renderPlanYear({ url });

		expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
	});

	it('leads back to the Dashboard from a screen that a link opened', async () => {
		await renderPlanYear({ url });

		await pressControl('Back to Spendby');

		expect(getCountdownLabel()).toContain('$800.00 at risk');
	});

	it('leads back to the Dashboard from a screen that the user opened', async () => {
		await renderPlanYear({ expenses: [buildExpense({ amount: 12000 })] });
		await openEditPlanYear();
		await pressControl('Match my account');

		await pressControl('Back to Spendby');

		expect(getCountdownLabel()).toContain('$680.00 at risk');
	});

	it('leads back to the Dashboard when the stored state takes time to read', async () => {
		const app = await renderPlanYear({ url });
		app.fakeState.set({ storage: 'slowRead' });

		await pressControl('Back to Spendby');
		await advanceTime(LONG_WAIT_MS);

		expect(getCountdownLabel()).toContain('$800.00 at risk');
	});
});
