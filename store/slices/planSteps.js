import { createSlice } from '@reduxjs/toolkit';

import { isReplaceableStep } from '@/lib/planSteps';
import { categoryDeleted, expenseDeleted, expenseSaved, planYearDeleted } from '@/store/actions';
import {
	moveRecordsToOtherCategory,
	removePlanYearRecords,
	removeRecords,
	updateRecords,
	upsertRecord,
} from '@/store/records';

export const planStepsSlice = createSlice({
	name: 'planSteps',
	initialState: [],
	reducers: {
		planStepSaved: (planSteps, { payload }) => upsertRecord(planSteps, payload),
		planStepUpdated: (planSteps, { payload }) =>
			updateRecords(planSteps, ({ id }) => id === payload.id, payload),
		planStepDeleted: (planSteps, { payload: planStepId }) =>
			removeRecords(planSteps, ({ id }) => id === planStepId),
		planGenerated: (planSteps, { payload }) => [
			...removeRecords(
				planSteps,
				(planStep) => planStep.planYearId === payload.planYearId && isReplaceableStep(planStep),
			),
			...payload.planSteps,
		],
	},
	extraReducers: (builder) =>
		builder
			.addCase(expenseSaved, (planSteps, { payload }) => {
				const planStep = planSteps.find(({ id }) => id === payload.planStepId);
				if (planStep) planStep.expenseId = payload.expense.id;
			})
			.addCase(expenseDeleted, (planSteps, { payload }) =>
				updateRecords(planSteps, ({ expenseId }) => expenseId === payload.id, { expenseId: null }),
			)
			.addCase(planYearDeleted, removePlanYearRecords)
			.addCase(categoryDeleted, moveRecordsToOtherCategory),
});

export const { planStepSaved, planStepUpdated, planStepDeleted, planGenerated } =
	planStepsSlice.actions;
