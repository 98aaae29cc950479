import { screen } from 'expo-router/testing-library';

import { buildExpense, buildPlanYear } from '@/test/builders';
import { chooseOption, fillField, pickDate, pressControl } from '@/test/interactions';
import { deleteOpenExpense, fillExpense } from '@/test/recordInteractions';
import { renderFreeApp } from '@/test/renderTier';

const QUESTION = 'Was this already taken out of your balance?';
const BALANCE_DATE = '2026-11-20';

async function fillExpenseDated(date) {
	const planYears = [buildPlanYear({ balanceDate: BALANCE_DATE })];
	const app = await renderFreeApp({ url: '/expense', state: { planYears } });
	await fillExpense('120');
	await pickDate('Date', date);
	return app;
}

function openExpenseInBalance() {
	return renderFreeApp({
		url: '/expense?id=expense-1',
		state: {
			planYears: [buildPlanYear({ balance: 92000, balanceDate: BALANCE_DATE })],
			expenses: [buildExpense({ isInBalance: true })],
		},
	});
}

function getBalance(app) {
	return app.getStoredState().planYears['plan-year-1'].balance;
}

it('does not ask about a purchase on the day the balance was entered', async () => {
	await fillExpenseDated(BALANCE_DATE);

	expect(screen.queryByText(QUESTION)).toBeNull();
});

it('requires an answer for an earlier purchase', async () => {
	const app = await fillExpenseDated('2026-11-19');

	await pressControl('Save');

	expect(screen.getByText(QUESTION)).toBeOnTheScreen();
	expect(screen.getByRole('alert')).toHaveTextContent(/^Choose one/);
	expect(app.getStoredState().expenses).toEqual([]);
});

it('raises the balance by an amount that is already in it', async () => {
	const app = await fillExpenseDated('2026-11-19');

	await chooseOption('Yes, already out');
	await pressControl('Save');

	expect(getBalance(app)).toBe(92000);
	expect(screen.getByText('Saved. $800.00 at risk.')).toBeOnTheScreen();
});

it('subtracts an amount that is not in the balance', async () => {
	await fillExpenseDated('2026-11-19');

	await chooseOption('No, subtract it');
	await pressControl('Save');

	expect(screen.getByText('Saved. $680.00 at risk.')).toBeOnTheScreen();
});

it('ignores the answer once the date moves past the balance date', async () => {
	const app = await fillExpenseDated('2026-11-19');
	await chooseOption('Yes, already out');

	await pickDate('Date', '2026-11-25');
	await pressControl('Save');

	expect(getBalance(app)).toBe(80000);
});

it('keeps the money at risk when the amount of such an expense is edited', async () => {
	await openExpenseInBalance();

	await fillField('Amount', '150');
	await pressControl('Save');

	expect(screen.getByText('Saved. $800.00 at risk.')).toBeOnTheScreen();
});

it('lowers the balance again when such an expense is deleted', async () => {
	const app = await openExpenseInBalance();

	await deleteOpenExpense();

	expect(getBalance(app)).toBe(80000);
});
