import { categoriesSlice } from '@/store/slices/categories';
import { remindersSlice } from '@/store/slices/reminders';
import { buildExpense } from '@/test/builders';

/** Returns expenseCount expenses of $1.00. getOverrides(index) changes each one. */
export function buildExpenses(expenseCount, getOverrides = () => ({})) {
	return Array.from({ length: expenseCount }, (_, index) =>
		buildExpense({ id: `expense-${index}`, amount: 100, ...getOverrides(index) }),
	);
}

/** Returns the built-in categories. getState(categoryId) gives each one's state. */
export function buildBuiltInCategories(getState = () => 'none') {
	return categoriesSlice
		.getInitialState()
		.map((category) => ({ ...category, state: getState(category.id) }));
}

export function buildReminders({ enabledOffsets = [], isClaimsEnabled = false }) {
	const settings = remindersSlice.getInitialState().settings.map(({ offsetDays }) => ({
		offsetDays,
		enabled: enabledOffsets.includes(offsetDays),
	}));
	return { settings, isClaimsEnabled };
}
