import { addCalendarDays } from '@/lib/dates';
import { categoriesSlice } from '@/store/slices/categories';
import { buildExpense, buildPlanStep, buildPlanYear } from '@/test/builders';

/** Returns record builders whose dates are day offsets from `today`. Amounts are cents. */
export function createSampleBuilders(today) {
	const getDate = (dayOffset) => addCalendarDays(today, dayOffset);
	let recordCount = 0;

	return {
		getDate,
		buildYear: (endOffset, balance, overrides) =>
			buildPlanYear({
				planYearEnd: getDate(endOffset),
				balanceDate: getDate(endOffset - 360),
				balance,
				...overrides,
			}),
		buildPurchase: (dayOffset, amount, categoryId, overrides) =>
			buildExpense({
				id: `expense-${++recordCount}`,
				date: getDate(dayOffset),
				amount,
				categoryId,
				...overrides,
			}),
		buildStep: (dayOffset, estCost, categoryId, title, overrides) =>
			buildPlanStep({
				id: `plan-step-${++recordCount}`,
				targetDate: getDate(dayOffset),
				estCost,
				categoryId,
				title,
				...overrides,
			}),
		buildCategories: (getState) =>
			categoriesSlice
				.getInitialState()
				.map((category) => ({ ...category, state: getState(category.id) ?? 'none' })),
	};
}
