import { screen } from 'expo-router/testing-library';

import { buildCategory, buildExpense, buildPlanStep, buildPlanYear } from '@/test/builders';
import { getCountdownLabel, getFigure } from '@/test/countdownQueries';
import { chooseOption, fillField, pickDate, pressControl, toggleSwitch } from '@/test/interactions';
import { buildCarryoverYear, GRACE_YEAR, NEW_YEAR, renderPlanYear } from '@/test/planYearSetup';
import { renderApp } from '@/test/renderApp';

const url = '/add-plan-year';

async function saveBalance(balanceText) {
	await fillField('Balance', balanceText);
	await pressControl('Save');
}

describe('Start next plan year', () => {
	it('is absent from the Dashboard 31 days before the plan year ends', async () => {
		await renderPlanYear({ today: '2026-11-30' });

		expect(screen.queryByText('Start next plan year')).not.toBeOnTheScreen();
	});

	it('is on the Dashboard 30 days before the plan year ends, despite a grace period', async () => {
		await renderPlanYear({ planYear: GRACE_YEAR, today: '2026-12-01' });

		expect(screen.getByText('Start next plan year')).toBeOnTheScreen();
	});

	it('is in Edit Plan Year at any time, and ends on the new year’s Dashboard', async () => {
		await renderPlanYear({ today: '2026-06-01', url: '/plan-year' });

		await pressControl('Start next plan year');
		await saveBalance('1,500');

		expect(getCountdownLabel()).toContain('December 31, 2027, with $1,500.00 at risk');
	});

	it('asks about unsaved changes in Edit Plan Year before it opens', async () => {
		await renderPlanYear({ url: '/plan-year' });
		await fillField('Balance', '900');

		await pressControl('Start next plan year');
		await pressControl('Discard');
		await saveBalance('1,500');

		expect(getCountdownLabel()).toContain('December 31, 2027, with $1,500.00 at risk');
	});

	it('prefills the dates and the rule', async () => {
		await renderPlanYear({ planYear: { ...GRACE_YEAR, claimsDeadline: '2027-04-30' }, url });

		expect(screen.getByLabelText('Plan year end, December 31, 2027')).toBeOnTheScreen();
		expect(screen.getByLabelText('Grace period end, March 15, 2028')).toBeOnTheScreen();
		expect(screen.getByLabelText('File claims by, April 30, 2028')).toBeOnTheScreen();
	});

	it('refuses the end date of another plan year', async () => {
		await renderPlanYear({ url });

		await pickDate('Plan year end', '2026-12-31');
		await saveBalance('1,500');

		expect(screen.getByRole('alert')).toHaveTextContent(/already have a plan year/);
	});
});

describe('after a year that carries over $680', () => {
	beforeEach(async () => {
		await renderPlanYear({ planYear: buildCarryoverYear(90000, 68000), url });
		await pressControl('Use the 2027 maximum, $700');
	});

	it('adds the carryover to the balance', async () => {
		await saveBalance('1,500');

		expect(getFigure('Remaining')).toBe('$2,180.00');
	});

	it('does not add it to a balance that includes it', async () => {
		await toggleSwitch(/^Add the \$680\.00 carryover/);
		await saveBalance('2,180');

		expect(getFigure('Remaining')).toBe('$2,180.00');
	});

	it('applies the new year’s own maximum cap', async () => {
		await saveBalance('1,500');

		expect(screen.getByText('Up to $700.00 carries over to next year.')).toBeOnTheScreen();
	});
});

describe('the records of the old year', () => {
	const state = {
		planYears: [buildPlanYear()],
		categories: [buildCategory({ id: 'dental', state: 'done' })],
		expenses: [buildExpense({ receiptPath: 'receipt-1.jpg' })],
		planSteps: [buildPlanStep({ categoryId: 'dental' })],
	};

	it('stay as they are', async () => {
		const app = await renderApp({ state, url });

		await saveBalance('1,500');

		const { categories, expenses, planSteps } = state;
		expect(app.getStoredState()).toMatchObject({ categories, expenses, planSteps });
		expect(await app.services.receipts.listReceipts()).toEqual(['receipt-1.jpg']);
	});

	it('lose only the checklist marks with Reset the checklist', async () => {
		const app = await renderApp({ state, url });

		await toggleSwitch(/^Reset the checklist/);
		await saveBalance('1,500');

		const { expenses, planSteps } = state;
		const categories = [{ id: 'dental', state: 'none' }];
		expect(app.getStoredState()).toMatchObject({ categories, expenses, planSteps });
	});
});

it('adds an earlier plan year and shows its grace period', async () => {
	await renderPlanYear({ planYear: NEW_YEAR, today: '2027-01-10', url: '/plan-year' });

	await pressControl(/^Add an earlier plan year/);
	await chooseOption('Grace period');
	await saveBalance('200');

	expect(getCountdownLabel()).toMatch(/^64 days left until March 15, 2027, with \$200\.00 at risk/);
});
