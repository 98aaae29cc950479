import { screen } from 'expo-router/testing-library';

import { getWidgetContent } from '@/lib/widgetSnapshot';
import { buildExpense, buildPlanYear } from '@/test/builders';
import { getCountdownLabel } from '@/test/countdownQueries';
import { chooseOption, fillField, openTab, pressControl, toggleSwitch } from '@/test/interactions';
import { buildUnfiledExpense, GRACE_YEAR, NEW_YEAR, renderPlanYear } from '@/test/planYearSetup';
import { DEFAULT_TODAY, renderApp } from '@/test/renderApp';
import { PRO_ENTITLEMENT } from '@/test/storedState';

const CLAIM_SWITCH_NAME = /^I still need to file a claim/;
const PLAN_YEAR = buildPlanYear({ balance: 60000, claimsDeadline: '2027-03-31' });
const UNFILED_EXPENSE = buildUnfiledExpense(60000, { note: 'Crown' });

describe('the expense form', () => {
	it('has the claim switch off by default', async () => {
		await renderPlanYear({ url: '/expense' });

		expect(screen.getByRole('switch', { name: CLAIM_SWITCH_NAME })).not.toBeChecked();
	});

	it('asks for the claims deadline with the first unfiled claim', async () => {
		const app = await renderPlanYear({ url: '/expense' });
		await fillField('Amount', '600');
		await chooseOption('Dental');

		await toggleSwitch(CLAIM_SWITCH_NAME);
		await pressControl('Mar 31, 2027');
		await pressControl('Save');

		expect(app.getStoredState()).toMatchObject({
			expenses: [{ claimStatus: 'unfiled' }],
			planYears: { 'plan-year-1': { claimsDeadline: '2027-03-31' } },
		});
	});

	it('does not ask for a claims deadline that is stored', async () => {
		await renderPlanYear({ planYear: PLAN_YEAR, url: '/expense' });

		await toggleSwitch(CLAIM_SWITCH_NAME);

		expect(screen.queryByText('File claims by')).not.toBeOnTheScreen();
	});
});

describe('with the whole balance in an unfiled claim', () => {
	const options = { planYear: PLAN_YEAR, expenses: [UNFILED_EXPENSE] };

	it('names the total and the claims deadline instead of saying that all is well', async () => {
		await renderPlanYear(options);

		expect(getCountdownLabel()).toMatch(
			/\$0\.00 at risk\. Claim \$600\.00 by Mar 31 to keep it\.$/,
		);
		expect(screen.getByText('120 days to file, by Mar 31')).toBeOnTheScreen();
	});

	it('names the total in the widgets', async () => {
		const { services } = await renderPlanYear(options);

		expect(getWidgetContent(services.widgets.getSnapshot(), DEFAULT_TODAY).amount).toMatchObject({
			text: '$600.00',
			caption: 'to claim',
		});
	});

	it('names the total in the final result', async () => {
		await renderPlanYear({ ...options, today: '2027-04-01' });

		expect(getCountdownLabel()).toContain('$600.00 was not claimed in time.');
	});

	it('opens the list filtered to unfiled claims', async () => {
		const cardExpense = buildExpense({ id: 'expense-2', note: 'Paid by card' });
		await renderPlanYear({ ...options, expenses: [UNFILED_EXPENSE, cardExpense] });

		await pressControl(/^\$600\.00 to claim/);

		expect(screen.getByText(/Crown/)).toBeOnTheScreen();
		expect(screen.queryByText(/Paid by card/)).not.toBeOnTheScreen();
	});

	it('removes the claim from the Dashboard after one tap in the list', async () => {
		await renderPlanYear({ ...options, url: '/expenses' });

		await pressControl('Mark filed');
		await openTab('Home');

		expect(screen.queryByText(/to claim/)).not.toBeOnTheScreen();
		expect(getCountdownLabel()).toContain('You have used every dollar.');
	});

	it('reminds 14 days and 1 day before the claims deadline with Pro', async () => {
		const { services } = await renderApp({
			url: '/reminders',
			state: { planYears: [PLAN_YEAR], expenses: [UNFILED_EXPENSE], entitlement: PRO_ENTITLEMENT },
		});

		await toggleSwitch(/^Claims deadline/);

		const body = 'You still have $600.00 to claim by Mar 31.';
		expect(services.notifications.listScheduled()).toMatchObject([
			{ body, fireDate: new Date('2027-03-17T09:00-04:00') },
			{ body, fireDate: new Date('2027-03-30T09:00-04:00') },
		]);
	});
});

describe('with an unfiled claim in the old year', () => {
	const state = { planYears: [PLAN_YEAR, NEW_YEAR], expenses: [UNFILED_EXPENSE] };
	const today = '2027-01-10';
	const newYearUrl = `/?planYearId=${NEW_YEAR.id}`;

	it('opens on the old year until its claims deadline', async () => {
		await renderApp({ state, today });

		expect(getCountdownLabel()).toMatch(/^Deadline passed on December 31, 2026/);
	});

	it('shows the claim on the new year’s Dashboard, and opens the old year’s list', async () => {
		await renderApp({ state, today, url: newYearUrl });
		expect(getCountdownLabel()).toContain('until December 31, 2027');

		await pressControl(/^\$600\.00 to claim/);

		expect(screen.getByText(/Crown/)).toBeOnTheScreen();
	});
});

describe('with the old year spent and an unfiled claim in the new year', () => {
	const options = {
		today: '2027-01-10',
		fakeValues: { notificationPermission: 'granted' },
		state: {
			planYears: [GRACE_YEAR, NEW_YEAR],
			expenses: [
				buildExpense({ id: 'expense-2', amount: GRACE_YEAR.balance }),
				buildUnfiledExpense(9000, { planYearId: NEW_YEAR.id, date: '2027-01-05' }),
			],
			entitlement: PRO_ENTITLEMENT,
			reminders: { settings: [{ offsetDays: 1, enabled: true }], isClaimsEnabled: false },
		},
	};

	it('names the claim in the old year’s countdown instead of saying that all is well', async () => {
		await renderApp(options);

		expect(getCountdownLabel()).toMatch(/\$0\.00 at risk\. .* \$90\.00 for another plan year\.$/);
	});

	it('names the claim in the old year’s reminder instead of saying that all is well', async () => {
		const { services } = await renderApp(options);

		const [{ body }] = services.notifications.listScheduled();
		expect(body).toBe('$0.00 is at risk. You still have $90.00 to claim.');
	});
});
