import { MAX_STEP_TITLE_LENGTH } from '@/constants/limits';
import {
	MAX_MODEL_PLAN_PERCENT,
	MAX_MODEL_STEP_COUNT,
	MIN_MODEL_STEP_COUNT,
} from '@/constants/planRules';
import { addCalendarDays, countDaysBetween } from '@/lib/dates';
import { sumAmounts } from '@/lib/money';
import { collapseWhitespace, countCharacters } from '@/lib/text';

const LETTER_PATTERN = /\p{L}/u;
const AMOUNT_PATTERN = /\p{Sc}|\d ?(?:dollars?|bucks|usd)\b|\busd ?\d/iu;

function isIntegerInRange(value, min, max) {
	return Number.isInteger(value) && value >= min && value <= max;
}

function parseTitle(rawTitle) {
	if (typeof rawTitle !== 'string') return null;

	const title = collapseWhitespace(rawTitle);
	const isValid =
		LETTER_PATTERN.test(title) &&
		countCharacters(title) <= MAX_STEP_TITLE_LENGTH &&
		// The title is copied to a calendar event, which must not disclose an amount.
		!AMOUNT_PATTERN.test(title);
	return isValid ? title : null;
}

function parseStep(rawStep, { today, deadline, categories }) {
	const { title: rawTitle, categoryId, cost, dayOffset } = rawStep ?? {};
	const title = parseTitle(rawTitle);
	const isValid =
		title !== null &&
		categories.some((category) => category.id === categoryId) &&
		isIntegerInRange(cost, 1, Number.MAX_SAFE_INTEGER) &&
		isIntegerInRange(dayOffset, 0, countDaysBetween(today, deadline));
	if (!isValid) return null;

	return { title, categoryId, estCost: cost * 100, targetDate: addCalendarDays(today, dayOffset) };
}

/**
 * Validates untrusted model output, expected as [{ title, categoryId, cost, dayOffset }] with cost
 * in whole currency units. `categories` are the candidates that the prompt offered.
 * Returns [{ title, categoryId, estCost, targetDate }] by date, or null if any part is invalid.
 */
export function parseModelSteps(rawSteps, { remaining, today, deadline, categories }) {
	if (!Array.isArray(rawSteps)) return null;
	if (!isIntegerInRange(rawSteps.length, MIN_MODEL_STEP_COUNT, MAX_MODEL_STEP_COUNT)) return null;

	const steps = Array.from(rawSteps, (rawStep) =>
		parseStep(rawStep, { today, deadline, categories }),
	);
	if (!steps.every(Boolean)) return null;
	if (sumAmounts(steps, 'estCost') * 100 > remaining * MAX_MODEL_PLAN_PERCENT) return null;

	return steps.sort((first, second) => countDaysBetween(second.targetDate, first.targetDate));
}
