import { z } from 'zod';

import { formatAmount, parseAmount } from '@/lib/money';
import { collapseWhitespace, countCharacters, normalizeText } from '@/lib/text';

function describeUnreadableAmount(amountText) {
	if (amountText.trim() === '') return 'Enter an amount.';
	if (/^[^\d]*[-−–(]/.test(amountText)) return 'An amount can’t be negative.';
	if (/\d[.,]\d{3,}\s*$/.test(amountText)) {
		return 'That could mean two amounts. Use at most two decimals, like 1200 or 12.50.';
	}
	return 'Enter one amount in digits, like 800 or 1,200.50.';
}

/** Parses typed text to cents, from 0 (or 1 cent with isPositive) to maxAmount. */
export function createAmountSchema({ maxAmount, currencyCode, isPositive = false }) {
	return z
		.string()
		.refine((amountText) => parseAmount(amountText) !== null, {
			error: (issue) => describeUnreadableAmount(issue.input),
		})
		.transform(parseAmount)
		.pipe(
			z
				.number()
				.min(isPositive ? 1 : 0, 'Enter an amount above zero.')
				.max(maxAmount, `Enter ${formatAmount(maxAmount, currencyCode)} or less.`),
		);
}

/** Normalizes whitespace and refuses text over maxLength. With emptyMessage, the text is required. */
export function createTextSchema({ maxLength, emptyMessage }) {
	return z
		.string()
		.transform(collapseWhitespace)
		.refine((text) => !emptyMessage || normalizeText(text) !== '', emptyMessage)
		.refine((text) => countCharacters(text) <= maxLength, {
			error: (issue) =>
				`Use ${maxLength} characters or fewer. This has ${countCharacters(issue.input)}.`,
		});
}

export const categoryIdSchema = z.string('Choose a category.');

/** Reports `message` at the form field `fieldName` from an object-level check. */
export function addFieldIssue(context, fieldName, message) {
	context.addIssue({ code: 'custom', path: [fieldName], message });
}
