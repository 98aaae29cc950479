import { FREE_EXPENSE_LIMIT, MAX_EXPENSE_COUNT } from '@/constants/limits';

/**
 * Returns what the tier allows. `expenseSlotCount` is how many more expenses can be stored, across
 * all plan years. Stored records stay visible and editable on both tiers.
 */
export function getAccess({ isPro, expenseCount }) {
	const expenseLimit = isPro ? MAX_EXPENSE_COUNT : FREE_EXPENSE_LIMIT;
	return { isPro, expenseCount, expenseSlotCount: Math.max(0, expenseLimit - expenseCount) };
}
