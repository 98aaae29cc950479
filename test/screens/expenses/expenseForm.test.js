import { fireEvent, screen } from 'expo-router/testing-library';

import { MAX_EXPENSE_COUNT, MAX_TOTAL_NOTE_LENGTH } from '@/constants/limits';
import { buildExpense } from '@/test/builders';
import { fillField, openTab, pickDate, pressControl } from '@/test/interactions';
import { fillExpense, logExpense } from '@/test/recordInteractions';
import { settleApp } from '@/test/renderApp';
import { renderFreeApp, renderProApp } from '@/test/renderTier';
import { buildExpenses } from '@/test/sliceBuilders';

async function renderFilledForm(amountText) {
	const app = await renderFreeApp();
	await pressControl('Log expense');
	await fillExpense(amountText);
	return app;
}

describe('logging', () => {
	it('takes one number and three taps from the Dashboard, and dates the expense today', async () => {
		const app = await renderFreeApp();

		await logExpense('120');

		expect(app.getPathname()).toBe('/expenses');
		expect(app.getStoredState().expenses).toMatchObject([
			{ amount: 12000, categoryId: 'dental', date: '2026-12-01', note: null },
		]);
	});

	it('shows what the money at risk becomes', async () => {
		await renderFilledForm('120');

		expect(screen.getByText('At risk drops to $680.00')).toBeOnTheScreen();
	});

	it('names every missing field', async () => {
		await renderFreeApp({ url: '/expense' });

		await pressControl('Save');

		expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
		expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
	});

	it.each([
		['0', 'Enter an amount above zero.'],
		['100000.01', 'Enter $100,000.00 or less.'],
	])('refuses the amount %s', async (amountText, expectedMessage) => {
		const app = await renderFilledForm(amountText);

		await pressControl('Save');

		expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
		expect(app.getStoredState().expenses).toEqual([]);
	});

	it('notes an amount above what remains, and saves it', async () => {
		const app = await renderFilledForm('950');
		expect(screen.getByText(/\$150\.00 more than you have left/)).toBeOnTheScreen();

		await pressControl('Save');

		expect(app.getStoredState().expenses).toMatchObject([{ amount: 95000 }]);
	});

	it('stores one expense after a double tap on Save', async () => {
		const app = await renderFilledForm();
		const saveButton = screen.getByRole('button', { name: 'Save' });

		fireEvent.press(saveButton);
		fireEvent.press(saveButton);
		await settleApp();

		expect(app.getStoredState().expenses).toHaveLength(1);
	});

	it('states the limit instead of opening the form at MAX_EXPENSE_COUNT', async () => {
		await renderProApp({ state: { expenses: buildExpenses(MAX_EXPENSE_COUNT) } });

		await pressControl('Log expense');

		expect(screen.getByText(/^Spendby holds up to [\d,]+ expenses$/)).toBeOnTheScreen();
	});
});

describe('a date after the deadline', () => {
	it('warns in the form', async () => {
		await renderFilledForm();

		await pickDate('Date', '2027-01-01');

		expect(screen.getByText(/after your deadline, Dec 31, 2026/)).toBeOnTheScreen();
	});

	it('saves, and is marked in the list and on the Dashboard', async () => {
		await renderFilledForm('120');
		await pickDate('Date', '2027-01-01');

		await pressControl('Save');

		expect(screen.getByText('After the deadline')).toBeOnTheScreen();
		await openTab('Home');
		expect(screen.getByText(/^\$120\.00 of what you spent.*may refuse it/)).toBeOnTheScreen();
	});
});

describe('the note', () => {
	it('holds 200 characters outside the Basic Multilingual Plane', async () => {
		const app = await renderFilledForm();

		await fillField('Note', '𠮷'.repeat(200));
		await pressControl('Save');

		expect(app.getStoredState().expenses[0].note).toBe('𠮷'.repeat(200));
	});

	it('refuses 201 characters without cutting the text', async () => {
		await renderFilledForm();

		await fillField('Note', 'a'.repeat(201));
		await pressControl('Save');

		expect(screen.getByText('Use 200 characters or fewer. This has 201.')).toBeOnTheScreen();
		expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(201));
	});

	it('is refused when all notes together reach their limit', async () => {
		const note = 'a'.repeat(200);
		const expenses = buildExpenses(MAX_TOTAL_NOTE_LENGTH / note.length).map((expense) => ({
			...expense,
			note,
		}));
		await renderProApp({ url: '/expense', state: { expenses } });
		await fillExpense('12');

		await fillField('Note', 'Copay');
		await pressControl('Save');

		expect(screen.getByText(/Your notes have filled the space/)).toBeOnTheScreen();
	});
});

describe('closing', () => {
	it('does not ask when nothing was entered', async () => {
		const app = await renderFreeApp({ url: '/expense' });

		await pressControl('Close');

		expect(app.getPathname()).toBe('/');
	});

	it('keeps the typed amount after Keep editing', async () => {
		await renderFilledForm('45');

		await pressControl('Close');
		await pressControl('Keep editing');

		expect(screen.getByLabelText('Amount')).toHaveDisplayValue('45');
	});

	it('stores nothing after Discard', async () => {
		const app = await renderFilledForm();

		await pressControl('Close');
		await pressControl('Discard');

		expect(app.getPathname()).toBe('/');
		expect(app.getStoredState().expenses).toEqual([]);
	});
});

describe('a stored expense', () => {
	async function openStoredExpense() {
		const app = await renderFreeApp({ url: '/expenses', state: { expenses: [buildExpense()] } });
		await pressControl(/Dental/);
		return app;
	}

	it('is updated, not copied, by an edit', async () => {
		const app = await openStoredExpense();

		await fillField('Amount', '80');
		await pressControl('Save');

		expect(app.getStoredState().expenses).toEqual([buildExpense({ amount: 8000 })]);
	});

	it('says that a refund means lowering the amount', async () => {
		await openStoredExpense();

		expect(screen.getByText(/Refunded or denied\? Lower the amount/)).toBeOnTheScreen();
	});

	it('states the resulting money at risk before deleting', async () => {
		const app = await openStoredExpense();

		await pressControl('Delete expense');

		expect(screen.getByText('That leaves $800.00 at risk.')).toBeOnTheScreen();
		expect(app.getStoredState().expenses).toHaveLength(1);
	});

	it('is reported as missing when a link names an unknown id', async () => {
		await renderFreeApp({ url: '/expense?id=unknown' });

		expect(screen.getByText('That expense isn’t here')).toBeOnTheScreen();
	});
});
