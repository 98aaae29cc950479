import { createSelector } from '@reduxjs/toolkit';

import { OTHER_CATEGORY_ID } from '@/constants/categories';

const isOtherCategory = ({ id }) => id === OTHER_CATEGORY_ID;

/** Returns the checklist order: built-in categories, custom ones, then Other. */
export const selectCategories = createSelector([(state) => state.categories], (categories) => [
	...categories.filter((category) => !isOtherCategory(category)),
	...categories.filter(isOtherCategory),
]);

export function selectCategoryById(state, categoryId) {
	return state.categories.find(({ id }) => id === categoryId) ?? null;
}
