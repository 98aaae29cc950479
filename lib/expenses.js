import { applyExpenseChange } from '@/lib/balance';
import { getCountdown } from '@/lib/countdown';

/** Returns the countdown of summary's plan year after `expense` replaces `previousExpense`. */
export function previewExpenseChange({ summary, previousExpense, expense, today }) {
	const otherExpenses = summary.expenses.filter(({ id }) => id !== previousExpense?.id);
	return getCountdown({
		planYear: applyExpenseChange(summary.planYear, { previousExpense, expense }),
		expenses: expense ? [...otherExpenses, expense] : otherExpenses,
		today,
	});
}

function compareNewestFirst(first, second) {
	if (first.date !== second.date) return first.date < second.date ? 1 : -1;
	return first.createdAt < second.createdAt ? 1 : -1;
}

/** Returns [{ month, total, expenses }], newest first. `month` is the month's first date. */
export function groupExpensesByMonth(expenses) {
	const groups = [];
	for (const expense of [...expenses].sort(compareNewestFirst)) {
		const month = `${expense.date.slice(0, 7)}-01`;
		if (groups.at(-1)?.month !== month) groups.push({ month, total: 0, expenses: [] });
		const group = groups.at(-1);
		group.total += expense.amount;
		group.expenses.push(expense);
	}
	return groups;
}

/** Returns [{ category, total }] for the categories that have expenses, largest total first. */
export function sumExpensesByCategory(expenses, categories) {
	const totals = new Map();
	for (const { categoryId, amount } of expenses) {
		totals.set(categoryId, (totals.get(categoryId) ?? 0) + amount);
	}
	return categories
		.filter((category) => totals.has(category.id))
		.map((category) => ({ category, total: totals.get(category.id) }))
		.sort((first, second) => second.total - first.total);
}
