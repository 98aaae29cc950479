import { screen } from 'expo-router/testing-library';

import { addCalendarDays } from '@/lib/dates';
import { buildExpense, buildPlanYear } from '@/test/builders';
import { fillField, pressControl } from '@/test/interactions';
import { logExpense } from '@/test/recordInteractions';
import { renderFreeApp, renderProApp } from '@/test/renderTier';
import { buildExpenses } from '@/test/sliceBuilders';

const EXPENSES = [
	buildExpense({ id: 'a', date: '2026-10-03', amount: 1000, categoryId: 'vision' }),
	buildExpense({ id: 'b', date: '2026-11-20', amount: 2000 }),
	buildExpense({ id: 'c', date: '2026-11-02', amount: 4000 }),
];

/** Each row has its own note and receipt, so that it can be told from the others. */
function renderLongList(expenseCount) {
	const expenses = buildExpenses(expenseCount, (index) => ({
		date: addCalendarDays('2026-11-30', -Math.floor(index / 10)),
		note: `Purchase ${index}.`,
		receiptPath: `receipt-${index}.jpg`,
	}));
	const planYears = [buildPlanYear({ balance: 1_000_000 })];
	return renderProApp({ url: '/expenses', state: { planYears, expenses } });
}

function listTexts(pattern) {
	return screen.getAllByText(pattern).map(({ props }) => props.children);
}

it('invites the first purchase when it is empty', async () => {
	await renderFreeApp({ url: '/expenses' });

	expect(screen.getByText('No expenses yet. Log your first purchase.')).toBeOnTheScreen();
});

it('lists expenses newest first under their months', async () => {
	await renderFreeApp({ url: '/expenses', state: { expenses: EXPENSES } });

	expect(listTexts(/^(Oct|Nov)/)).toEqual(['November', 'Nov 20', 'Nov 2', 'October', 'Oct 3']);
});

it('splits the total by category, largest first', async () => {
	await renderFreeApp({ url: '/expenses', state: { expenses: EXPENSES } });

	expect(screen.getByText('$70.00')).toBeOnTheScreen();
	expect(listTexts(/^(Dental|Vision) \$/)).toEqual(['Dental $60.00', 'Vision $10.00']);
});

it('shows a new expense after the save', async () => {
	await renderFreeApp({ url: '/expenses', state: { expenses: EXPENSES } });

	await logExpense('7.50');

	expect(screen.getByRole('button', { name: /\$7\.50/ })).toHaveTextContent(/Dec 1/);
});

it('mounts as many rows with 2,000 expenses as with 200', async () => {
	await renderLongList(200);
	const expectedRowCount = listTexts(/Purchase \d+/).length;
	screen.unmount();

	await renderLongList(2000);

	expect(listTexts(/Purchase \d+/)).toHaveLength(expectedRowCount);
});

it('re-renders only the row that a save changes', async () => {
	const app = await renderLongList(5);
	// A row reads its thumbnail's URI on every render.
	const getThumbnailUri = jest.spyOn(app.services.receipts, 'getThumbnailUri');

	await pressControl(/Purchase 2\./);
	await fillField('Amount', '9');
	await pressControl('Save');

	expect(new Set(getThumbnailUri.mock.calls.flat())).toEqual(new Set(['receipt-2.jpg']));
});
