import { act, screen } from 'expo-router/testing-library';

import { buildExpense, buildPlanStep } from '@/test/builders';
import { getCountdownLabel } from '@/test/countdownQueries';
import { chooseOption, fillField, openTab, pickDate, pressControl } from '@/test/interactions';
import {
	GRACE_YEAR,
	NEW_YEAR,
	openEditPlanYear,
	renderPlanYear,
	switchPlanYear,
} from '@/test/planYearSetup';
import { renderApp, settleApp } from '@/test/renderApp';
import { PRO_ENTITLEMENT } from '@/test/storedState';

const NEW_YEAR_NAME = /^Ends Dec 31, 2027/;
const OLD_EXPENSE = buildExpense({ amount: 5000, note: 'Old filling', receiptPath: 'old.jpg' });
const NEW_EXPENSE = buildExpense({
	id: 'expense-2',
	planYearId: NEW_YEAR.id,
	date: '2027-01-05',
	note: 'New cleaning',
	receiptPath: 'new.jpg',
});
const NEW_STEP = buildPlanStep({ id: 'plan-step-2', planYearId: NEW_YEAR.id, title: 'New step' });

function renderTwoYears(options) {
	return renderApp({
		today: '2027-01-10',
		state: {
			planYears: [GRACE_YEAR, NEW_YEAR],
			expenses: [OLD_EXPENSE, NEW_EXPENSE],
			planSteps: [buildPlanStep({ title: 'Old step' }), NEW_STEP],
			entitlement: PRO_ENTITLEMENT,
			reminders: { settings: [{ offsetDays: 1, enabled: true }], isClaimsEnabled: false },
		},
		fakeValues: { notificationPermission: 'granted' },
		...options,
	});
}

describe('the switcher', () => {
	it('is absent with one plan year', async () => {
		await renderPlanYear();

		expect(screen.queryByLabelText(/Switch plan year$/)).not.toBeOnTheScreen();
	});

	it('is followed by Expenses', async () => {
		await renderTwoYears();

		await switchPlanYear(NEW_YEAR_NAME);
		await openTab('Expenses');

		expect(screen.getByText(/New cleaning/)).toBeOnTheScreen();
		expect(screen.queryByText(/Old filling/)).not.toBeOnTheScreen();
	});

	it('is followed by Plan', async () => {
		await renderTwoYears();

		await switchPlanYear(NEW_YEAR_NAME);
		await openTab('Plan');

		expect(screen.getByText('New step')).toBeOnTheScreen();
		expect(screen.queryByText('Old step')).not.toBeOnTheScreen();
	});

	it('leaves the widgets and the next launch on the year whose deadline comes next', async () => {
		const app = await renderTwoYears();
		await switchPlanYear(NEW_YEAR_NAME);
		expect(app.services.widgets.getSnapshot().deadline).toBe('2027-03-15');

		await app.relaunch();

		expect(getCountdownLabel()).toContain('until March 15, 2027');
	});
});

describe('reminders', () => {
	it('cover every year with a future deadline', async () => {
		const { services } = await renderTwoYears();

		expect(services.notifications.listScheduled()).toMatchObject([
			{ fireDate: new Date('2027-03-14T09:00-04:00') },
			{ fireDate: new Date('2027-12-30T09:00-05:00') },
		]);
	});

	it('open their own year when tapped', async () => {
		const { notifications } = (await renderTwoYears({ url: '/settings' })).services;

		await act(async () => notifications.tapNotification(notifications.listScheduled()[1].id));
		await settleApp();

		expect(getCountdownLabel()).toContain('until December 31, 2027');
	});
});

describe('the expense form', () => {
	const url = '/expense';

	it('names the old year in its grace period, and says that cards may differ', async () => {
		await renderTwoYears({ url });

		expect(screen.getByLabelText('Plan year, Ended Dec 31, 2026')).toBeOnTheScreen();
		expect(screen.getByText(/Some cards charge the new year/)).toBeOnTheScreen();
	});

	it('follows a date after the grace period to the new year', async () => {
		await renderTwoYears({ url });

		await pickDate('Date', '2027-03-16');

		expect(screen.getByLabelText('Plan year, Ends Dec 31, 2027')).toBeOnTheScreen();
	});

	it('saves to the year that the user chooses', async () => {
		const app = await renderTwoYears({ url });
		await fillField('Amount', '20');
		await chooseOption('Dental');

		await pressControl(/^Plan year,/);
		await chooseOption(NEW_YEAR_NAME);
		await pressControl('Save');

		expect(app.getStoredState().expenses.at(-1).planYearId).toBe(NEW_YEAR.id);
	});

	it('counts the expenses of every year against the free limit', async () => {
		const expenses = [1, 2, 3, 4, 5].map((number) => buildExpense({ id: `expense-${number}` }));

		await renderTwoYears({
			url,
			today: '2027-06-01',
			state: { planYears: [GRACE_YEAR, NEW_YEAR], expenses },
		});

		expect(screen.getByRole('button', { name: /^Buy Pro/ })).toBeOnTheScreen();
	});
});

it('leaves the other year whole, and on the Dashboard, when one is deleted', async () => {
	const app = await renderTwoYears();

	await openEditPlanYear();
	await pressControl('Delete plan year');
	await pressControl('Delete');

	const { planYears, expenses, planSteps } = app.getStoredState();
	expect(getCountdownLabel()).toContain('until December 31, 2027');
	expect([planYears, expenses, planSteps]).toEqual([
		{ [NEW_YEAR.id]: NEW_YEAR },
		[NEW_EXPENSE],
		[NEW_STEP],
	]);
	expect(await app.services.receipts.listReceipts()).toEqual(['new.jpg']);
});
