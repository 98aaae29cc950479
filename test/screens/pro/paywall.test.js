import { screen } from 'expo-router/testing-library';

import { BILLING_TIMEOUT_MS } from '@/constants/billing';
import { pressControl } from '@/test/interactions';
import { advanceTime } from '@/test/renderApp';
import { changeFakeValues, renderFreeApp, renderProApp } from '@/test/renderTier';

const BUY_BUTTON = 'Buy Pro · $4.99';
const FEATURE_TITLES =
	/^(Step-by-step spending plan|Unlimited expenses|All widgets|Reminders|Contribution calculator)$/;

function renderPaywall(fakeValues) {
	return renderFreeApp({ url: '/paywall', fakeValues });
}

const isPro = (app) => app.getStoredState().entitlement.isPro;

describe('the price', () => {
	it('is loading until billing answers', async () => {
		await renderPaywall({ billingConnection: 'slow' });
		expect(screen.getByRole('button', { name: 'Getting the price…' })).toBeBusy();

		await advanceTime(3000);

		expect(screen.getByRole('button', { name: BUY_BUTTON })).toBeOnTheScreen();
	});

	it('is unavailable after BILLING_TIMEOUT_MS', async () => {
		await renderPaywall({ billingConnection: 'unresponsive' });

		await advanceTime(BILLING_TIMEOUT_MS);

		expect(screen.getByText('Couldn’t reach the store')).toBeOnTheScreen();
	});

	it('loads on a retry', async () => {
		const app = await renderPaywall({ billingConnection: 'offline' });
		await changeFakeValues(app, { billingConnection: 'online' });

		await pressControl('Try again');

		expect(screen.getByRole('button', { name: BUY_BUTTON })).toBeOnTheScreen();
	});
});

describe('buying', () => {
	it('unlocks Pro and caches the entitlement in both storages', async () => {
		const app = await renderPaywall();

		await pressControl(BUY_BUTTON);

		const expectedEntitlement = { isPro: true, transactionId: 'fake-transaction' };
		expect(screen.getByText('Pro is unlocked')).toBeOnTheScreen();
		expect(app.getStoredState().entitlement).toMatchObject(expectedEntitlement);
		expect(app.fakeState.get().cachedEntitlement).toMatchObject(expectedEntitlement);
	});

	it.each([
		['cancelled', /^Purchase cancelled/],
		['failed', /^The purchase didn’t go through/],
	])('shows a toast and stays free when %s', async (buyOutcome, expectedMessage) => {
		const app = await renderPaywall({ buyOutcome });

		await pressControl(BUY_BUTTON);

		expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
		expect(isPro(app)).toBe(false);
	});

	it('waits for the purchase sheet beyond BILLING_TIMEOUT_MS', async () => {
		const app = await renderPaywall();
		await changeFakeValues(app, { billingConnection: 'unresponsive' });

		await pressControl(BUY_BUTTON);
		await advanceTime(BILLING_TIMEOUT_MS);
		expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeBusy();
		await advanceTime(2 * BILLING_TIMEOUT_MS);

		expect(screen.getByText('Pro is unlocked')).toBeOnTheScreen();
	});

	it('stays free and says so while pending', async () => {
		const app = await renderPaywall({ buyOutcome: 'pending' });

		await pressControl(BUY_BUTTON);

		expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
		expect(isPro(app)).toBe(false);
	});

	it('unlocks when a pending purchase is approved', async () => {
		const app = await renderPaywall({ buyOutcome: 'pending' });
		await pressControl(BUY_BUTTON);

		await changeFakeValues(app, { receiptStatus: 'owned' });

		expect(screen.getByText('Pro is unlocked')).toBeOnTheScreen();
	});

	it('is not offered to a user who has Pro', async () => {
		await renderProApp({ url: '/paywall' });

		expect(screen.getByText('You already have Pro')).toBeOnTheScreen();
		expect(screen.queryByRole('button', { name: BUY_BUTTON })).toBeNull();
	});
});

describe('restoring', () => {
	async function restoreWithAnswer(receiptStatus) {
		const app = await renderPaywall();
		jest.spyOn(app.services.billing, 'restore').mockResolvedValue(receiptStatus);
		await pressControl('Restore purchase');
		return app;
	}

	it('unlocks an owned purchase', async () => {
		const app = await restoreWithAnswer({ status: 'owned', transactionId: 'earlier' });

		expect(screen.getByText('Your purchase is restored.')).toBeOnTheScreen();
		expect(isPro(app)).toBe(true);
	});

	it.each([
		['notOwned', /^No purchase to restore/],
		['pending', /still waiting for approval/],
		['revoked', /^This purchase was refunded/],
		['cancelled', /^Restore cancelled/],
		['unavailable', /^Couldn’t reach the store\./],
	])('explains the status %s and stays free', async (status, expectedMessage) => {
		const app = await restoreWithAnswer({ status });

		expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
		expect(isPro(app)).toBe(false);
	});

	it('times out the status query after BILLING_TIMEOUT_MS', async () => {
		const app = await renderPaywall();
		await changeFakeValues(app, { billingConnection: 'unresponsive' });

		await pressControl('Restore purchase');
		await advanceTime(BILLING_TIMEOUT_MS);

		expect(screen.getByText(/^Couldn’t reach the store\./)).toBeOnTheScreen();
	});
});

describe.each([
	['/plan', 'Step-by-step spending plan', 'Go to your plan'],
	['/reminders', 'Reminders', 'Go to reminders'],
	['/calculator', 'Contribution calculator', 'Open the calculator'],
	['/widgets', 'All widgets', 'See your widgets'],
])('opened from %s', (url, featureTitle, continueLabel) => {
	it('leads with that feature and continues there', async () => {
		const app = await renderFreeApp({ url });
		await pressControl('Unlock with Pro');
		expect(screen.getAllByText(FEATURE_TITLES)[0]).toHaveTextContent(featureTitle);

		await pressControl(BUY_BUTTON);
		await pressControl(continueLabel);

		expect(app.getPathname()).toBe(url);
		expect(screen.queryByRole('button', { name: 'Unlock with Pro' })).toBeNull();
	});
});
