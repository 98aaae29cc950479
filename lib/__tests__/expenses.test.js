import { groupExpensesByMonth, previewExpenseChange } from '@/lib/expenses';
import { buildExpense, buildPlanYear } from '@/test/builders';

describe('groupExpensesByMonth', () => {
	it('separates the same month of different years', () => {
		const expenses = ['2025-12-31', '2026-12-01', '2026-12-31'].map((date) =>
			buildExpense({ date, amount: 100 }),
		);

		expect(groupExpensesByMonth(expenses)).toMatchObject([
			{ month: '2026-12-01', total: 200 },
			{ month: '2025-12-01', total: 100 },
		]);
	});

	it('orders the expenses of one date by createdAt, latest first', () => {
		const earlier = buildExpense({ createdAt: '2026-11-12T09:00:00.000Z' });
		const later = buildExpense({ createdAt: '2026-11-12T17:00:00.000Z' });

		expect(groupExpensesByMonth([earlier, later])[0].expenses).toEqual([later, earlier]);
	});
});

describe('previewExpenseChange', () => {
	it('counts the edited amount instead of the stored one', () => {
		const previousExpense = buildExpense({ amount: 12000 });

		const { atRisk } = previewExpenseChange({
			summary: { planYear: buildPlanYear(), expenses: [previousExpense] },
			previousExpense,
			expense: buildExpense({ amount: 5000 }),
			today: '2026-12-01',
		});

		expect(atRisk).toBe(75000);
	});
});
