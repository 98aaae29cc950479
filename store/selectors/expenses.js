import { createSelector } from '@reduxjs/toolkit';

import { sumExpensesByCategory } from '@/lib/expenses';
import { selectCategories } from '@/store/selectors/categories';
import { selectSelectedSummary } from '@/store/selectors/planYears';

export const selectExpenseDraft = (state) => state.expenseDraft;

export function selectExpenseById(state, expenseId) {
	return state.expenses.find(({ id }) => id === expenseId) ?? null;
}

export const selectCategoryTotals = createSelector(
	[selectSelectedSummary, selectCategories],
	(summary, categories) => sumExpensesByCategory(summary?.expenses ?? [], categories),
);

export function selectCategoryTotal(state, categoryId) {
	return selectCategoryTotals(state).find(({ category }) => category.id === categoryId)?.total ?? 0;
}
