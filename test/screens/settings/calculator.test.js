import { screen } from 'expo-router/testing-library';

import { DISCLAIMER } from '@/constants/disclaimer';
import { buildExpense, buildPlanYear } from '@/test/builders';
import { chooseOption, fillField, pressControl } from '@/test/interactions';
import { chooseMenuItem } from '@/test/recordInteractions';
import { settleApp } from '@/test/renderApp';
import { renderProApp } from '@/test/renderTier';

const BRACES_LINE = { id: 'line-1', label: 'Braces', amount: 400000 };

function renderCalculator({ lines = [BRACES_LINE], ...state } = {}) {
	const calculator = { lines, annualLimit: null, payPeriods: 26 };
	return renderProApp({ url: '/calculator', state: { calculator, ...state } });
}

describe('lines', () => {
	it('adds a line and shows the amount per paycheck', async () => {
		await renderCalculator({ lines: [] });

		await pressControl(/Add expense/);
		await fillField('What is it for?', 'Glasses');
		await fillField('Amount', '1000');
		await pressControl('Save');

		expect(screen.getByText('Glasses')).toBeOnTheScreen();
		expect(screen.getByText('$38.46')).toBeOnTheScreen();
	});

	it('requires a label and an amount', async () => {
		await renderProApp({ url: '/calculator-line' });

		await pressControl('Save');

		expect(screen.getByText('Say what it is for.')).toBeOnTheScreen();
		expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
	});

	it('edits a line', async () => {
		const app = await renderCalculator();

		await chooseMenuItem('Braces', 'Edit');
		await fillField('Amount', '2500');
		await pressControl('Save');

		expect(app.getStoredState().calculator.lines).toEqual([{ ...BRACES_LINE, amount: 250000 }]);
	});

	it('deletes a line', async () => {
		const app = await renderCalculator();

		await chooseMenuItem('Braces', 'Delete');

		expect(app.getStoredState().calculator.lines).toEqual([]);
	});
});

describe('the annual limit', () => {
	it('takes the IRS figure of the next plan year in one tap', async () => {
		await renderCalculator();

		await pressControl('Use the 2027 IRS limit, $3,500');

		expect(screen.getByLabelText('Annual limit')).toHaveDisplayValue('$3,500.00');
	});

	it('caps the suggestion and says what does not fit', async () => {
		await renderCalculator();

		await fillField('Annual limit', '3400');

		expect(screen.getByText('$3,400.00')).toBeOnTheScreen();
		expect(screen.getByText(/^\$600\.00 of your expected expenses doesn’t fit/)).toBeOnTheScreen();
	});

	it('offers no IRS figure for a year that has none yet', async () => {
		await renderCalculator({ planYears: [buildPlanYear({ planYearEnd: '2029-06-30' })] });

		expect(screen.queryByRole('button', { name: /IRS limit/ })).toBeNull();
	});
});

describe('pay periods', () => {
	it('are saved with the limit', async () => {
		const app = await renderCalculator();
		await fillField('Annual limit', '2400');
		await chooseOption('Other');
		await fillField('Paychecks a year', '48');
		await settleApp();

		await app.relaunch('/calculator');

		expect(screen.getByLabelText('Paychecks a year')).toHaveDisplayValue('48');
		expect(screen.getByText('$50.00')).toBeOnTheScreen();
	});

	it.each(['0', '54', '2.5'])('refuse %s', async (payPeriodsText) => {
		const app = await renderCalculator();
		await chooseOption('Other');

		await fillField('Paychecks a year', payPeriodsText);
		await settleApp();

		expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 53.');
		expect(app.getStoredState().calculator.payPeriods).toBe(26);
	});
});

describe('starting from this year’s spending', () => {
	const expenses = [
		buildExpense({ id: 'a', date: '2026-11-12', amount: 12000 }),
		buildExpense({ id: 'b', date: '2026-03-02', amount: 3000 }),
		buildExpense({ id: 'c', date: '2026-06-15', amount: 5000, categoryId: 'vision' }),
	];

	it('fills one line for each category and names the dates', async () => {
		const app = await renderCalculator({ lines: [], expenses });

		await pressControl(/Mar 2, 2026 to Nov 12, 2026/);

		expect(app.getStoredState().calculator.lines).toMatchObject([
			{ label: 'Dental', amount: 15000 },
			{ label: 'Vision', amount: 5000 },
		]);
	});

	it('keeps existing lines unless the user agrees to replace them', async () => {
		const app = await renderCalculator({ expenses });

		await pressControl(/Start from this year’s spending/);
		await pressControl('Cancel');

		expect(app.getStoredState().calculator.lines).toEqual([BRACES_LINE]);
	});
});

it('mentions an expected carryover', async () => {
	await renderCalculator({
		planYears: [buildPlanYear({ ruleType: 'carryover', carryoverCap: 64000 })],
	});

	expect(screen.getByText(/^\$640\.00 is set to carry over/)).toBeOnTheScreen();
});

it('shows the disclaimer', async () => {
	await renderCalculator();

	expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
});
