import { z } from 'zod';

import { MAX_BALANCE } from '@/constants/limits';
import { applyBalance } from '@/lib/balance';
import { getDeadline, getLatestGraceEnd } from '@/lib/countdown';
import { formatDate } from '@/lib/dates';
import { formatAmount } from '@/lib/money';
import { addFieldIssue, createAmountSchema } from '@/schemas/fields';

/** Converts form values, with amounts already in cents, to the fields of a plan year. */
export function toPlanYearFields(values, carryoverIn) {
	const { planYearEnd, ruleType, claimsDeadline } = values;
	return applyBalance(
		{
			planYearEnd,
			ruleType,
			claimsDeadline,
			// A null graceEnd follows planYearEnd.
			graceEnd: ruleType === 'grace' ? (values.graceEnd ?? getLatestGraceEnd(planYearEnd)) : null,
			enteredCarryoverCap: ruleType === 'carryover' ? values.carryoverCap : null,
		},
		values.balance + (values.addsCarryover ? carryoverIn : 0),
	);
}

function checkDates(fields, otherPlanYearEnds, context) {
	if (otherPlanYearEnds.includes(fields.planYearEnd)) {
		addFieldIssue(context, 'planYearEnd', 'You already have a plan year that ends on this date.');
	}
	if (fields.graceEnd !== null && fields.graceEnd <= fields.planYearEnd) {
		addFieldIssue(context, 'graceEnd', 'The grace period must end after the plan year ends.');
	}
	const deadline = getDeadline(fields);
	if (fields.claimsDeadline !== null && fields.claimsDeadline < deadline) {
		const message = `Choose your deadline, ${formatDate(deadline, 'medium')}, or a later date.`;
		addFieldIssue(context, 'claimsDeadline', message);
	}
}

/** carryoverIn is the previous plan year's expected carryover, in cents. */
export function createPlanYearSchema({ currencyCode, otherPlanYearEnds, carryoverIn }) {
	const amountSchema = createAmountSchema({ maxAmount: MAX_BALANCE, currencyCode });
	const baseSchema = z.object({
		balance: amountSchema,
		addsCarryover: z.boolean(),
		planYearEnd: z.iso.date(),
		graceEnd: z.iso.date().nullable(),
		isCapLimitedToBalance: z.boolean(),
		claimsDeadline: z.iso.date().nullable(),
	});

	return z
		.discriminatedUnion('ruleType', [
			baseSchema.extend({ ruleType: z.enum(['none', 'grace']) }),
			baseSchema.extend({ ruleType: z.literal('carryover'), carryoverCap: amountSchema }),
		])
		.transform((values, context) => {
			const fields = toPlanYearFields(values, carryoverIn);
			checkDates(fields, otherPlanYearEnds, context);
			if (fields.balance > MAX_BALANCE) {
				const limitText = formatAmount(MAX_BALANCE, currencyCode);
				addFieldIssue(context, 'balance', `With the carryover, this is over ${limitText}.`);
			}
			if (fields.enteredCarryoverCap > fields.balance && !values.isCapLimitedToBalance) {
				addFieldIssue(context, 'carryoverCap', 'The cap can’t be more than your balance.');
			}
			return fields;
		});
}
