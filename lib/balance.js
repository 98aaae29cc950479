/** Returns planYear with a new balance and the carryoverCap that the balance allows. */
export function applyBalance(planYear, balance) {
	const nonNegativeBalance = Math.max(0, balance);
	return {
		...planYear,
		balance: nonNegativeBalance,
		carryoverCap:
			planYear.ruleType === 'carryover'
				? Math.min(planYear.enteredCarryoverCap, nonNegativeBalance)
				: null,
	};
}

/**
 * Returns the balance at which remaining matches the administrator's accountBalance.
 * The administrator has not yet paid unfiled claims, so they stay subtracted.
 */
export function getReconciledBalance(accountBalance, { spentTotal, unfiledTotal }) {
	return accountBalance + spentTotal - unfiledTotal;
}

function getBalanceOffset(planYear, expense) {
	return expense?.isInBalance && expense.planYearId === planYear.id ? expense.amount : 0;
}

/**
 * Returns planYear after `expense` replaces `previousExpense`; either can be null.
 * An expense with isInBalance raises balance by its amount, so that it is subtracted only once.
 */
export function applyExpenseChange(planYear, { previousExpense, expense }) {
	const balanceChange =
		getBalanceOffset(planYear, expense) - getBalanceOffset(planYear, previousExpense);
	return balanceChange === 0 ? planYear : applyBalance(planYear, planYear.balance + balanceChange);
}
