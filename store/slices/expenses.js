import { createSlice } from '@reduxjs/toolkit';

import { categoryDeleted, expenseDeleted, expenseSaved, planYearDeleted } from '@/store/actions';
import {
	moveRecordsToOtherCategory,
	removePlanYearRecords,
	removeRecords,
	upsertRecord,
} from '@/store/records';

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
			.addCase(planYearDeleted, removePlanYearRecords)
			.addCase(categoryDeleted, moveRecordsToOtherCategory),
});
