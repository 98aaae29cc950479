import { createSlice } from '@reduxjs/toolkit';

import { isUnfiled } from '@/lib/countdown';
import {
	balanceReconciled,
	categoryDeleted,
	expenseDeleted,
	expenseSaved,
	planYearDeleted,
} from '@/store/actions';
import {
	moveRecordsToOtherCategory,
	removePlanYearRecords,
	removeRecords,
	updateRecords,
	upsertRecord,
} from '@/store/records';

// The administrator's figure reflects every paid expense, so a later edit must not move remaining.
function markPaidExpensesInBalance(expenses, { payload: planYearId }) {
	return updateRecords(
		expenses,
		(expense) => expense.planYearId === planYearId && !isUnfiled(expense),
		{ isInBalance: true },
	);
}

export const expensesSlice = createSlice({
	name: 'expenses',
	initialState: [],
	reducers: {},
	extraReducers: (builder) =>
		builder
			.addCase(expenseSaved, (expenses, { payload }) => upsertRecord(expenses, payload.expense))
			.addCase(expenseDeleted, (expenses, { payload }) =>
				removeRecords(expenses, ({ id }) => id === payload.id),
			)
			.addCase(balanceReconciled, markPaidExpensesInBalance)
			.addCase(planYearDeleted, removePlanYearRecords)
			.addCase(categoryDeleted, moveRecordsToOtherCategory),
});
