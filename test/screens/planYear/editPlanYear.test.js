import { screen } from 'expo-router/testing-library';

import { buildExpense, buildPlanStep, buildPlanYear } from '@/test/builders';
import { getCountdownLabel, getFigure } from '@/test/countdownQueries';
import { chooseOption, fillField, pickDate, pressControl } from '@/test/interactions';
import { buildCarryoverYear, openEditPlanYear, renderPlanYear } from '@/test/planYearSetup';
import { renderApp } from '@/test/renderApp';
import { PRO_ENTITLEMENT } from '@/test/storedState';

const EDIT_URL = '/plan-year';

it('opens from the balance with the stored values', async () => {
	await renderPlanYear({ planYear: buildCarryoverYear(80000, 64000) });

	await openEditPlanYear();

	expect(screen.getByLabelText('Balance')).toHaveDisplayValue('$800.00');
	expect(screen.getByLabelText('Plan year end, December 31, 2026')).toBeOnTheScreen();
	expect(screen.getByRole('radio', { name: 'Carryover' })).toBeChecked();
	expect(screen.getByLabelText('Carryover cap')).toHaveDisplayValue('$640.00');
});

it('lowers the cap with the balance and remembers the entered cap', async () => {
	const app = await renderPlanYear({ planYear: buildCarryoverYear(80000, 64000), url: EDIT_URL });

	await fillField('Balance', '500');
	await pressControl('Save');

	expect(Object.values(app.getStoredState().planYears)).toMatchObject([
		{ balance: 50000, carryoverCap: 50000, enteredCarryoverCap: 64000 },
	]);
});

it('reschedules the reminders and rewrites the widget snapshot', async () => {
	const { services } = await renderApp({
		url: EDIT_URL,
		state: {
			planYears: [buildPlanYear()],
			entitlement: PRO_ENTITLEMENT,
			reminders: { settings: [{ offsetDays: 1, enabled: true }], isClaimsEnabled: false },
		},
		fakeValues: { notificationPermission: 'granted' },
	});

	await chooseOption('Grace period');
	await pressControl('Save');

	expect(services.notifications.listScheduled()).toMatchObject([
		{ fireDate: new Date('2027-03-14T09:00-04:00') },
	]);
	expect(services.widgets.getSnapshot().deadline).toBe('2027-03-15');
});

describe('claims deadline', () => {
	it('is set in one tap', async () => {
		const app = await renderPlanYear({ url: EDIT_URL });

		await pressControl('Mar 31, 2027');
		await pressControl('Save');

		expect(app.getStoredState().planYears['plan-year-1'].claimsDeadline).toBe('2027-03-31');
	});

	it('can be cleared', async () => {
		const planYear = buildPlanYear({ claimsDeadline: '2027-03-31' });
		const app = await renderPlanYear({ planYear, url: EDIT_URL });

		await pressControl('Clear');
		await pressControl('Save');

		expect(app.getStoredState().planYears[planYear.id].claimsDeadline).toBeNull();
	});

	it('is refused before the deadline', async () => {
		await renderPlanYear({ url: EDIT_URL });

		await pickDate('File claims by', '2026-12-30');
		await pressControl('Save');

		expect(screen.getByRole('alert')).toHaveTextContent(/Dec 31, 2026, or a later date/);
	});
});

describe('closing', () => {
	beforeEach(() => renderPlanYear({ url: EDIT_URL }));

	it('asks nothing without changes', async () => {
		await pressControl('Close');

		expect(getCountdownLabel()).toContain('$800.00 at risk');
	});

	it('keeps the typed text on Keep editing', async () => {
		await fillField('Balance', '900');

		await pressControl('Close');
		await pressControl('Keep editing');

		expect(screen.getByLabelText('Balance')).toHaveDisplayValue('900');
	});

	it('saves nothing on Discard', async () => {
		await fillField('Balance', '900');

		await pressControl('Close');
		await pressControl('Discard');

		expect(getCountdownLabel()).toContain('$800.00 at risk');
	});
});

describe('balance − spent = remaining', () => {
	it('is absent without expenses', async () => {
		await renderPlanYear({ url: EDIT_URL });

		expect(screen.queryByText('Match my account')).not.toBeOnTheScreen();
	});

	it('follows the typed balance', async () => {
		await renderPlanYear({ expenses: [buildExpense({ amount: 12000 })], url: EDIT_URL });

		await fillField('Balance', '900');

		expect(['Balance', 'Spent', 'Remaining'].map(getFigure)).toEqual([
			'$900.00',
			'− $120.00',
			'$780.00',
		]);
	});
});

describe('Delete plan year', () => {
	const state = {
		planYears: [buildPlanYear()],
		expenses: [buildExpense({ receiptPath: 'receipt-1.jpg' })],
		planSteps: [buildPlanStep()],
	};

	it('erases the plan year, its expenses, steps and receipts, and returns to Welcome', async () => {
		const app = await renderApp({ state, url: EDIT_URL });

		await pressControl('Delete plan year');
		await pressControl('Delete');

		const { planYears, expenses, planSteps } = app.getStoredState();
		expect([planYears, expenses, planSteps]).toEqual([{}, [], []]);
		expect(await app.services.receipts.listReceipts()).toEqual([]);
		expect(app.getPathname()).toBe('/welcome');
	});

	it('returns to Welcome from a form with unsaved changes', async () => {
		const app = await renderApp({ state, url: EDIT_URL });
		await fillField('Balance', '900');

		await pressControl('Delete plan year');
		await pressControl('Delete');

		expect(app.getPathname()).toBe('/welcome');
	});

	it('erases nothing on Cancel', async () => {
		const app = await renderApp({ state, url: EDIT_URL });

		await pressControl('Delete plan year');
		await pressControl('Cancel');

		expect(app.getStoredState().expenses).toEqual(state.expenses);
	});
});
