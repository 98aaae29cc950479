import { screen } from 'expo-router/testing-library';

import { buildPlanStep } from '@/test/builders';
import { fillField, pressControl } from '@/test/interactions';
import { deleteOpenExpense, fillExpense, logExpense } from '@/test/recordInteractions';
import { changeFakeValues, renderFreeApp, renderProApp } from '@/test/renderTier';
import { buildExpenses } from '@/test/sliceBuilders';

const BUY_BUTTON = /^Buy Pro/;

function renderWithExpenses(expenseCount, url) {
	return renderFreeApp({ url, state: { expenses: buildExpenses(expenseCount) } });
}

describe('the expense limit', () => {
	it('allows the fifth expense', async () => {
		await renderWithExpenses(4);

		await logExpense();

		expect(screen.getByText('5 of 5 free expenses')).toBeOnTheScreen();
	});

	it('holds through a deep link', async () => {
		await renderWithExpenses(5, '/expense');

		expect(screen.getByText(/You’ve used your 5 free expenses/)).toBeOnTheScreen();
		expect(screen.queryByLabelText('Amount')).toBeNull();
	});

	it('offers Match my account', async () => {
		const app = await renderWithExpenses(5, '/expense');

		await pressControl('Match my account');

		expect(app.getPathname()).toBe('/match-account');
	});

	it('continues to the form after the purchase', async () => {
		const app = await renderWithExpenses(5, '/expense');

		await pressControl(BUY_BUTTON);
		await pressControl('Log your expense');
		await fillExpense();
		await pressControl('Save');

		expect(app.getStoredState().expenses).toHaveLength(6);
	});

	it('allows editing above the limit', async () => {
		const app = await renderWithExpenses(7, '/expense?id=expense-0');

		await fillField('Amount', '9');
		await pressControl('Save');

		expect(app.getStoredState().expenses[0].amount).toBe(900);
	});

	it('frees a slot when an expense is deleted', async () => {
		const app = await renderWithExpenses(5, '/expense?id=expense-0');

		await deleteOpenExpense();
		await logExpense('45');

		expect(app.getStoredState().expenses.at(-1).amount).toBe(4500);
	});
});

describe('losing Pro while the expense form is open', () => {
	async function saveAfterRefund() {
		const app = await renderProApp({ url: '/expense', state: { expenses: buildExpenses(5) } });
		await fillExpense('45');
		await changeFakeValues(app, { receiptStatus: 'revoked' });
		await pressControl('Save');
		return app;
	}

	it('opens the Paywall on save', async () => {
		const app = await saveAfterRefund();

		expect(app.getPathname()).toBe('/paywall');
		expect(app.getStoredState().expenses).toHaveLength(5);
	});

	it('returns to the typed values after the purchase', async () => {
		const app = await saveAfterRefund();

		await pressControl(BUY_BUTTON);
		await pressControl('Log your expense');
		await pressControl('Save');

		expect(app.getStoredState().expenses.at(-1).amount).toBe(4500);
	});
});

describe('deep links to Pro routes', () => {
	it.each(['/plan', '/reminders', '/calculator'])('locks the screen %s', async (url) => {
		await renderFreeApp({ url, state: { planSteps: [buildPlanStep()] } });

		expect(screen.getByRole('button', { name: 'Unlock with Pro' })).toBeOnTheScreen();
		expect(screen.queryByRole('button', { name: /^(Add|Mark done|More actions)/ })).toBeNull();
		expect(screen.queryByRole('switch')).toBeNull();
	});

	it.each(['/step', '/step?id=plan-step-1', '/calculator-line'])(
		'shows the Paywall instead of the form %s',
		async (url) => {
			await renderFreeApp({ url, state: { planSteps: [buildPlanStep()] } });

			expect(screen.getByRole('button', { name: BUY_BUTTON })).toBeOnTheScreen();
			expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
		},
	);

	it('opens the Paywall for an unknown feature', async () => {
		await renderFreeApp({ url: '/paywall?feature=unknown' });

		expect(screen.getByRole('button', { name: BUY_BUTTON })).toBeOnTheScreen();
	});
});
