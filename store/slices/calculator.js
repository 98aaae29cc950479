import { createSlice } from '@reduxjs/toolkit';

import { removeRecords, upsertRecord } from '@/store/records';

export const calculatorSlice = createSlice({
	name: 'calculator',
	initialState: { lines: [], annualLimit: null, payPeriods: 26 },
	reducers: {
		calcLineSaved(calculator, { payload: line }) {
			calculator.lines = upsertRecord(calculator.lines, line);
		},
		calcLineDeleted(calculator, { payload: lineId }) {
			calculator.lines = removeRecords(calculator.lines, ({ id }) => id === lineId);
		},
		calculatorUpdated(calculator, { payload: changes }) {
			Object.assign(calculator, changes);
		},
	},
});

export const { calcLineSaved, calcLineDeleted, calculatorUpdated } = calculatorSlice.actions;
