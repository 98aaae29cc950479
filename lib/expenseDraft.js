import { previewExpenseChange } from '@/lib/expenses';
import { findNextSummary, findSummaryForDate, summarizePlanYears } from '@/lib/planYears';

function shouldAskIsInBalance({ planYear, date, isUnfiled, previousExpense }) {
	// The administrator's balance cannot reflect a claim that has not been filed.
	if (isUnfiled) return false;
	if (previousExpense?.planYearId === planYear.id) {
		if (previousExpense.isInBalance) return true;
		if (previousExpense.date < planYear.balanceDate) return false;
	}
	return date < planYear.balanceDate;
}

function findDraftSummary({ draft, summaries, previousExpense, today }) {
	if (draft.planYearId) return summaries.find(({ planYear }) => planYear.id === draft.planYearId);
	// The edited expense must not count against the money that could pay for it.
	const otherSummaries = summarizePlanYears({
		planYears: summaries.map(({ planYear }) => planYear),
		expenses: summaries.flatMap(({ expenses }) =>
			expenses.filter(({ id }) => id !== previousExpense?.id),
		),
		today,
	});
	return summaries[otherSummaries.indexOf(findSummaryForDate(otherSummaries, draft.date))];
}

/**
 * Derives the consequences of an expense that is being entered.
 * `draft` is { amount, date, planYearId, isUnfiled, isInBalance }. A null planYearId follows the
 * date, and `amount` is 0 while the field is empty.
 */
export function evaluateExpenseDraft({ draft, summaries, previousExpense, today }) {
	const summary = findDraftSummary({ draft, summaries, previousExpense, today });
	const { planYear } = summary;
	const asksIsInBalance = shouldAskIsInBalance({ ...draft, planYear, previousExpense });
	const isInBalance = asksIsInBalance && draft.isInBalance === true;
	const expense = { planYearId: planYear.id, amount: draft.amount, date: draft.date, isInBalance };
	const countdown = previewExpenseChange({ summary, previousExpense, expense, today });

	const isInGracePeriod = draft.date > planYear.planYearEnd && draft.date <= countdown.deadline;
	const nextSummary = isInGracePeriod ? findNextSummary(summaries, planYear) : null;
	const uncoveredAmount = isInBalance ? 0 : Math.min(draft.amount, countdown.overspentAmount);
	const canSplit = nextSummary !== null && uncoveredAmount < draft.amount;
	return {
		summary,
		countdown,
		asksIsInBalance,
		isInBalance,
		uncoveredAmount,
		// In a grace period, the next plan year pays the part that this one cannot.
		nextPlanYear: nextSummary?.planYear ?? null,
		excessAmount: canSplit ? uncoveredAmount : 0,
	};
}
