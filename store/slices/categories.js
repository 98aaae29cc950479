import { createSlice } from '@reduxjs/toolkit';

import { BUILT_IN_CATEGORIES } from '@/constants/categories';
import { categoryDeleted } from '@/store/actions';
import { removeRecords, updateRecords, upsertRecord } from '@/store/records';

export const categoriesSlice = createSlice({
	name: 'categories',
	initialState: BUILT_IN_CATEGORIES.map((category) => ({
		...category,
		builtIn: true,
		state: 'none',
	})),
	reducers: {
		categorySaved: (categories, { payload }) => upsertRecord(categories, payload),
		categoryStateChanged: (categories, { payload }) =>
			updateRecords(categories, ({ id }) => id === payload.id, { state: payload.state }),
		checklistReset: (categories) => updateRecords(categories, () => true, { state: 'none' }),
	},
	extraReducers: (builder) =>
		builder.addCase(categoryDeleted, (categories, { payload: categoryId }) =>
			removeRecords(categories, ({ id }) => id === categoryId),
		),
});

export const { categorySaved, categoryStateChanged, checklistReset } = categoriesSlice.actions;
