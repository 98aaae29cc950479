import { expenseSaved } from '@/store/actions';
import { selectAccess } from '@/store/selectors/access';
import { selectExpenseById } from '@/store/selectors/expenses';
import { updatePlanYear } from '@/store/thunks/planYears';

/**
 * Stores the expense form. `excess` ({ planYearId, amount }) becomes a second expense.
 * Returns false, and stores nothing, when the tier has too few expense slots.
 */
export function saveExpense({ expenseId, planStepId, fields, excess, claimsDeadline }) {
	return (dispatch, getState, { clock, ids }) => {
		const previousExpense = selectExpenseById(getState(), expenseId);
		const newExpenseCount = Number(!previousExpense) + Number(Boolean(excess));
		if (newExpenseCount > selectAccess(getState()).expenseSlotCount) return false;

		const createExpense = () => ({ id: ids.createId(), createdAt: clock.getNow().toISOString() });
		if (excess) {
			const excessExpense = { ...createExpense(), ...fields, ...excess };
			dispatch(expenseSaved({ expense: excessExpense, previousExpense: null }));
		}
		if (claimsDeadline) dispatch(updatePlanYear(fields.planYearId, { claimsDeadline }));
		const expense = { ...(previousExpense ?? createExpense()), ...fields };
		dispatch(expenseSaved({ expense, previousExpense, planStepId }));
		return true;
	};
}

export function markClaimFiled(expense) {
	return expenseSaved({ expense: { ...expense, claimStatus: 'filed' }, previousExpense: expense });
}
