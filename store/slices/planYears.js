import { createSlice } from '@reduxjs/toolkit';

import { applyExpenseChange } from '@/lib/balance';
import { expenseDeleted, expenseSaved, planYearDeleted } from '@/store/actions';

function adjustBalances(planYears, expenseChange) {
	for (const planYear of Object.values(planYears)) {
		planYears[planYear.id] = applyExpenseChange(planYear, expenseChange);
	}
}

export const planYearsSlice = createSlice({
	name: 'planYears',
	initialState: {},
	reducers: {
		planYearSaved(planYears, { payload: planYear }) {
			planYears[planYear.id] = planYear;
		},
		carryoverCounted(planYears, { payload: { planYearId, carryoverAmount } }) {
			planYears[planYearId].countedCarryover = carryoverAmount;
		},
	},
	extraReducers: (builder) =>
		builder
			.addCase(planYearDeleted, (planYears, { payload: planYearId }) => {
				delete planYears[planYearId];
			})
			.addCase(expenseSaved, (planYears, { payload }) => adjustBalances(planYears, payload))
			.addCase(expenseDeleted, (planYears, { payload: previousExpense }) =>
				adjustBalances(planYears, { previousExpense, expense: null }),
			),
});

export const { planYearSaved, carryoverCounted } = planYearsSlice.actions;
