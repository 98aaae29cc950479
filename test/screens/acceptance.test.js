import { screen } from 'expo-router/testing-library';

import { sumAmounts } from '@/lib/money';
import { buildExpense, buildPlanStep, buildPlanYear } from '@/test/builders';
import { getCountdownLabel } from '@/test/countdownQueries';
import {
	chooseOption,
	fillField,
	openTab,
	pickDate,
	pressControl,
	toggleSwitch,
} from '@/test/interactions';
import { openEditPlanYear, renderPlanYear } from '@/test/planYearSetup';
import { renderApp } from '@/test/renderApp';
import { PRO_ENTITLEMENT } from '@/test/storedState';

// Every test starts on December 1, 2026.
const YEAR_WITH_20_DAYS_LEFT = buildPlanYear({ balance: 30000, planYearEnd: '2026-12-21' });

function renderProApp(slices, options) {
	const state = { entitlement: PRO_ENTITLEMENT, planYears: [buildPlanYear()], ...slices };
	return renderApp({ state, ...options });
}

it('1. First setup: shows 30 days left and $800.00 at risk', async () => {
	await renderApp();

	await fillField('Balance', '800.00');
	await pickDate('Plan year end', '2026-12-31');
	await chooseOption('Neither');
	await pressControl('Start countdown');

	expect(getCountdownLabel()).toMatch(/^30 days left .* \$800\.00 at risk/);
});

it('2. Carryover: a $640.00 cap leaves $160.00 at risk', async () => {
	await renderPlanYear();

	await openEditPlanYear();
	await chooseOption('Carryover');
	await fillField('Carryover cap', '640.00');
	await pressControl('Save');

	expect(getCountdownLabel()).toContain('$160.00 at risk');
});

it('3. Grace period: a grace end 40 days after a plan year end in 10 days leaves 50', async () => {
	await renderPlanYear({ planYear: buildPlanYear({ planYearEnd: '2026-12-11' }) });

	await openEditPlanYear();
	await chooseOption('Grace period');
	await pickDate('Grace period end', '2027-01-20');
	await pressControl('Save');

	expect(getCountdownLabel()).toMatch(/^50 days left/);
});

it('4. Logging lowers the risk: to $680.00 on the Dashboard and in the widget snapshot', async () => {
	const app = await renderPlanYear();

	await pressControl('Log expense');
	await fillField('Amount', '120.00');
	await chooseOption('Dental');
	await pressControl('Save');
	await openTab('Home');

	expect(getCountdownLabel()).toContain('$680.00 at risk');
	expect(app.services.widgets.getSnapshot().atRisk).toBe(68000);
});

it('5. Free expense limit: opens the Paywall and saves no sixth expense', async () => {
	const expenses = [1, 2, 3, 4, 5].map((number) => buildExpense({ id: `expense-${number}` }));
	const app = await renderPlanYear({ expenses });

	await pressControl('Log expense');

	expect(screen.getByRole('button', { name: /^Buy Pro/ })).toBeOnTheScreen();
	expect(screen.queryByLabelText('Amount')).not.toBeOnTheScreen();
	expect(app.getStoredState().expenses).toEqual(expenses);
});

it('6. Rules fallback: builds 3 to 5 steps before the deadline for at most $330.00', async () => {
	const app = await renderProApp(
		{ planYears: [YEAR_WITH_20_DAYS_LEFT] },
		{ url: '/plan', fakeValues: { planModel: 'unavailable' } },
	);

	await pressControl('Build my plan');

	const { planSteps } = app.getStoredState();
	expect(screen.getByText('Built with rules')).toBeOnTheScreen();
	expect(screen.getAllByText('Add to calendar')).toHaveLength(planSteps.length);
	expect([3, 4, 5]).toContain(planSteps.length);
	expect(planSteps.filter(({ targetDate }) => targetDate >= '2026-12-21')).toEqual([]);
	expect(sumAmounts(planSteps, 'estCost')).toBeLessThanOrEqual(33000);
});

it('7. Add to calendar: creates an event on the target date and shows "In calendar"', async () => {
	const planStep = buildPlanStep({ targetDate: '2026-12-10' });
	const app = await renderProApp(
		{ planSteps: [planStep] },
		{ url: '/plan', fakeValues: { calendar: 'granted' } },
	);

	await pressControl('Add to calendar');

	const [{ calendarEventId }] = app.getStoredState().planSteps;
	expect(app.fakeState.get().calendarEvents).toEqual({
		[calendarEventId]: { title: planStep.title, date: '2026-12-10' },
	});
	expect(screen.getByText('In calendar')).toBeOnTheScreen();
	expect(screen.queryByText('Add to calendar')).not.toBeOnTheScreen();
});

it('8. Reminders: schedules only those 14, 7 and 1 days before a deadline in 20 days', async () => {
	const app = await renderProApp({ planYears: [YEAR_WITH_20_DAYS_LEFT] }, { url: '/reminders' });

	for (const offsetDays of [60, 30, 14, 7, 1]) {
		await toggleSwitch(new RegExp(`^${offsetDays} days? before`));
	}
	await toggleSwitch(/^Claims deadline/);

	const body = expect.stringContaining('$300.00 is at risk');
	expect(app.services.notifications.listScheduled()).toMatchObject([
		{ title: '14 days left to use your FSA', body, fireDate: new Date('2026-12-07T09:00-05:00') },
		{ title: '7 days left to use your FSA', body, fireDate: new Date('2026-12-14T09:00-05:00') },
		{ title: '1 day left to use your FSA', body, fireDate: new Date('2026-12-20T09:00-05:00') },
	]);
});

it('9. Receipt permission denied: explains, links to settings and saves without a photo', async () => {
	const app = await renderPlanYear({ url: '/expense', fakeValues: { imagePicker: 'denied' } });
	const openSettings = jest.spyOn(app.services.system, 'openSettings');
	await fillField('Amount', '120');
	await chooseOption('Dental');

	await pressControl('Choose photo');
	expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
	await pressControl('Open settings');
	await pressControl('Save');

	expect(openSettings).toHaveBeenCalledTimes(1);
	expect(app.getStoredState().expenses).toMatchObject([{ amount: 12000, receiptPath: null }]);
});

it('10. Offline Pro: opens the plan after a purchase and an offline relaunch', async () => {
	const planStep = buildPlanStep();
	const state = { planYears: [buildPlanYear()], planSteps: [planStep] };
	const app = await renderApp({ state, url: '/paywall' });
	await pressControl(/^Buy Pro/);

	app.fakeState.set({ billingConnection: 'offline' });
	await app.relaunch();
	await openTab('Plan');

	expect(screen.getByText(planStep.title)).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Regenerate' })).toBeOnTheScreen();
});

it('11. Erase all data: returns to Welcome and clears records, files, reminders and widgets', async () => {
	const { services, ...app } = await renderProApp(
		{
			expenses: [buildExpense({ receiptPath: 'receipt-1.jpg' })],
			planSteps: [buildPlanStep()],
			reminders: { settings: [{ offsetDays: 7, enabled: true }], isClaimsEnabled: false },
		},
		{ url: '/settings', fakeValues: { notificationPermission: 'granted' } },
	);
	expect(services.notifications.listScheduled()).toHaveLength(1);

	await pressControl('Erase all data');
	await pressControl('Erase everything');

	const { planYears, expenses, planSteps } = app.getStoredState();
	expect(app.getPathname()).toBe('/welcome');
	expect([planYears, expenses, planSteps]).toEqual([{}, [], []]);
	expect(await services.receipts.listReceipts()).toEqual([]);
	expect(services.notifications.listScheduled()).toEqual([]);
	expect(services.widgets.getSnapshot()).toMatchObject({
		setupPrompt: { title: 'Set up your FSA' },
		ranges: [],
	});
});
