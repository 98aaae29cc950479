import { z } from 'zod';

import { MAX_BALANCE, MAX_NAME_LENGTH, MAX_PAY_PERIODS } from '@/constants/limits';
import { createAmountSchema, createTextSchema } from '@/schemas/fields';

const PAY_PERIODS_MESSAGE = `Enter a whole number from 1 to ${MAX_PAY_PERIODS}.`;

export function createCalcLineSchema({ currencyCode }) {
	return z.object({
		label: createTextSchema({ maxLength: MAX_NAME_LENGTH, emptyMessage: 'Say what it is for.' }),
		amount: createAmountSchema({ maxAmount: MAX_BALANCE, currencyCode, isPositive: true }),
	});
}

/** An empty field clears annualLimit. */
export function createAnnualLimitSchema({ currencyCode }) {
	return z.preprocess(
		(amountText) => amountText.trim() || null,
		createAmountSchema({ maxAmount: MAX_BALANCE, currencyCode, isPositive: true }).nullable(),
	);
}

export const payPeriodsSchema = z
	.string()
	.trim()
	.regex(/^\d+$/, PAY_PERIODS_MESSAGE)
	.transform(Number)
	.refine((payPeriods) => payPeriods >= 1 && payPeriods <= MAX_PAY_PERIODS, PAY_PERIODS_MESSAGE);
