import { createSlice } from '@reduxjs/toolkit';

import { writeRetried } from '@/store/actions';

export const settingsSlice = createSlice({
	name: 'settings',
	// A null currencyCode follows the device.
	initialState: { currencyCode: null, appearance: 'system' },
	reducers: {
		settingsUpdated(settings, { payload: changes }) {
			Object.assign(settings, changes);
		},
	},
	// redux-persist writes the whole state whenever the reference of one slice changes.
	extraReducers: (builder) => builder.addCase(writeRetried, (settings) => ({ ...settings })),
});

export const { settingsUpdated } = settingsSlice.actions;
