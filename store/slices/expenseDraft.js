import { createSlice } from '@reduxjs/toolkit';

import { expenseFormClosed } from '@/store/actions';

// Holds the expense form while the image picker is open, when Android can destroy the activity.
export const expenseDraftSlice = createSlice({
	name: 'expenseDraft',
	initialState: null,
	reducers: {
		expenseDraftStored: (draft, { payload }) => payload,
		expenseDraftCleared: () => null,
	},
	extraReducers: (builder) => builder.addCase(expenseFormClosed, () => null),
});

export const { expenseDraftStored, expenseDraftCleared } = expenseDraftSlice.actions;
