import { screen } from 'expo-router/testing-library';

import { BILLING_TIMEOUT_MS } from '@/constants/billing';
import { buildPlanStep } from '@/test/builders';
import { openTab, pressControl } from '@/test/interactions';
import { advanceTime } from '@/test/renderApp';
import { changeFakeValues, renderFreeApp, renderProApp } from '@/test/renderTier';
import { buildExpenses } from '@/test/sliceBuilders';
import { PRO_ENTITLEMENT } from '@/test/storedState';

const url = '/settings';

function getProStatus() {
	return screen.getByText(/^(Unlocked|Not unlocked|Waiting for approval)$/);
}

describe('at launch', () => {
	it.each([
		['owned', 'Unlocked'],
		['pending', 'Waiting for approval'],
	])('applies the status %s to the free tier', async (receiptStatus, expectedText) => {
		await renderFreeApp({ url, fakeValues: { receiptStatus } });

		expect(getProStatus()).toHaveTextContent(expectedText);
	});

	it.each(['revoked', 'notOwned'])('removes Pro for the status %s', async (receiptStatus) => {
		await renderProApp({ url, fakeValues: { receiptStatus } });

		expect(getProStatus()).toHaveTextContent('Not unlocked');
	});

	it('keeps Pro when billing is offline', async () => {
		await renderProApp({
			url,
			fakeValues: { receiptStatus: 'notOwned', billingConnection: 'offline' },
		});

		expect(getProStatus()).toHaveTextContent('Unlocked');
	});

	it('does not wait for billing, and ignores an answer after the timeout', async () => {
		await renderProApp({
			url,
			fakeValues: { receiptStatus: 'notOwned', billingConnection: 'unresponsive' },
		});
		expect(getProStatus()).toHaveTextContent('Unlocked');

		await advanceTime(4 * BILLING_TIMEOUT_MS);

		expect(getProStatus()).toHaveTextContent('Unlocked');
	});

	it('uses the secure copy when the stored state has no entitlement', async () => {
		await renderFreeApp({
			url,
			fakeValues: { cachedEntitlement: PRO_ENTITLEMENT, billingConnection: 'offline' },
		});

		expect(getProStatus()).toHaveTextContent('Unlocked');
	});

	it('ignores a secure copy that is older than a refund', async () => {
		const entitlement = {
			isPro: false,
			transactionId: null,
			verifiedAt: '2026-06-01T00:00:00.000Z',
		};

		await renderFreeApp({
			url,
			state: { entitlement },
			fakeValues: { cachedEntitlement: PRO_ENTITLEMENT, billingConnection: 'offline' },
		});

		expect(getProStatus()).toHaveTextContent('Not unlocked');
	});
});

describe('while the app runs', () => {
	it('keeps a purchase that completes during an older status query', async () => {
		const app = await renderFreeApp({ url: '/paywall' });
		let answerQuery;
		app.services.billing.getReceiptStatus = () => new Promise((resolve) => (answerQuery = resolve));
		await app.setAppState('active');

		await pressControl(/^Buy Pro/);
		answerQuery({ status: 'notOwned' });
		await advanceTime(0);

		expect(screen.getByText('Pro is unlocked')).toBeOnTheScreen();
	});

	it('removes Pro on a refund and keeps every record visible', async () => {
		const app = await renderProApp({
			url,
			state: {
				expenses: buildExpenses(7),
				planSteps: [buildPlanStep()],
				calculator: {
					lines: [{ id: 'line-1', label: 'Braces', amount: 90000 }],
					annualLimit: null,
					payPeriods: 26,
				},
			},
		});

		await changeFakeValues(app, { receiptStatus: 'revoked' });

		expect(getProStatus()).toHaveTextContent('Not unlocked');
		await openTab('Expenses');
		expect(screen.getAllByText('Nov 12')).toHaveLength(7);
		await openTab('Plan');
		expect(screen.getByText('Eye exam and new glasses')).toBeOnTheScreen();
		await openTab('Settings');
		await pressControl(/Contribution calculator/);
		expect(screen.getByText('Braces')).toBeOnTheScreen();
	});
});
