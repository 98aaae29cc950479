import { z } from 'zod';

import {
	MAX_BALANCE,
	MAX_EXPENSE_AMOUNT,
	MAX_NOTE_LENGTH,
	MAX_TOTAL_NOTE_LENGTH,
} from '@/constants/limits';
import { applyExpenseChange } from '@/lib/balance';
import { isUnfiled } from '@/lib/countdown';
import { formatDate } from '@/lib/dates';
import { evaluateExpenseDraft } from '@/lib/expenseDraft';
import { formatAmount } from '@/lib/money';
import {
	addFieldIssue,
	categoryIdSchema,
	createAmountSchema,
	createTextSchema,
} from '@/schemas/fields';

/** `source` is the edited expense, or the fields that prefill a new one. */
export function getExpenseValues(source, currencyCode) {
	return {
		amount: source.amount ? formatAmount(source.amount, currencyCode) : '',
		categoryId: source.categoryId ?? null,
		date: source.date,
		planYearId: source.planYearId ?? null,
		note: source.note ?? '',
		receiptPath: source.receiptPath ?? null,
		isUnfiled: isUnfiled(source),
		isInBalance: source.isInBalance || null,
		// Editing a stored expense does not split it unless the user asks.
		logsExcess: source.id === undefined,
		claimsDeadline: null,
	};
}

function getClaimStatus(values, previousExpense) {
	if (values.isUnfiled) return 'unfiled';
	return previousExpense && previousExpense.claimStatus !== 'none' ? 'filed' : 'none';
}

function sumOtherNoteLengths(summaries, previousExpense) {
	return summaries
		.flatMap(({ expenses }) => expenses)
		.filter(({ id, note }) => note !== null && id !== previousExpense?.id)
		.reduce((total, { note }) => total + note.length, 0);
}

/** Parses the form to the payload of saveExpense: { fields, excess, claimsDeadline }. */
export function createExpenseSchema({ currencyCode, summaries, previousExpense, canSplit, today }) {
	const valuesSchema = z.object({
		amount: createAmountSchema({ maxAmount: MAX_EXPENSE_AMOUNT, currencyCode, isPositive: true }),
		categoryId: categoryIdSchema,
		date: z.iso.date(),
		planYearId: z.string().nullable(),
		note: createTextSchema({ maxLength: MAX_NOTE_LENGTH }).refine(
			(note) =>
				note === '' ||
				note.length + sumOtherNoteLengths(summaries, previousExpense) <= MAX_TOTAL_NOTE_LENGTH,
			'Your notes have filled the space Spendby has for them. Shorten this one, or delete an old plan year.',
		),
		receiptPath: z.string().nullable(),
		isUnfiled: z.boolean(),
		isInBalance: z.boolean().nullable(),
		logsExcess: z.boolean(),
		claimsDeadline: z.iso.date().nullable(),
	});

	return valuesSchema.transform((values, context) => {
		const evaluation = evaluateExpenseDraft({ draft: values, summaries, previousExpense, today });
		const { planYear, countdown } = evaluation.summary;
		const excessAmount = canSplit && values.logsExcess ? evaluation.excessAmount : 0;
		const fields = {
			planYearId: planYear.id,
			amount: values.amount - excessAmount,
			categoryId: values.categoryId,
			date: values.date,
			note: values.note || null,
			receiptPath: values.receiptPath,
			claimStatus: getClaimStatus(values, previousExpense),
			isInBalance: evaluation.isInBalance,
		};
		const claimsDeadline =
			values.isUnfiled && !planYear.claimsDeadline ? values.claimsDeadline : null;

		if (evaluation.asksIsInBalance && values.isInBalance === null) {
			addFieldIssue(context, 'isInBalance', 'Choose one, so that it is counted only once.');
		}
		if (applyExpenseChange(planYear, { previousExpense, expense: fields }).balance > MAX_BALANCE) {
			const limitText = formatAmount(MAX_BALANCE, currencyCode);
			addFieldIssue(context, 'amount', `This would raise your balance above ${limitText}.`);
		}
		if (claimsDeadline !== null && claimsDeadline < countdown.deadline) {
			const message = `Choose ${formatDate(countdown.deadline, 'medium')} or a later date.`;
			addFieldIssue(context, 'claimsDeadline', message);
		}
		const excess =
			excessAmount > 0 ? { planYearId: evaluation.nextPlanYear.id, amount: excessAmount } : null;
		return { fields, excess, claimsDeadline };
	});
}
