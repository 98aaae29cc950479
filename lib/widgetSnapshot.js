import { HIGH_URGENCY_DAYS, MEDIUM_URGENCY_DAYS, RING_DAYS } from '@/constants/countdown';
import { DAY_COUNT_TOKEN, LOCKED_PROMPT, SETUP_PROMPT } from '@/constants/widgets';
import { getRingProgress } from '@/lib/countdown';
import { addCalendarDays, countDaysBetween } from '@/lib/dates';
import { findNextPlanStep } from '@/lib/planSteps';
import { findCurrentSummary, summarizePlanYears } from '@/lib/planYears';
import { buildWidgetRange } from '@/lib/widgetRange';

// Days before a deadline on which a range can start: the urgency levels, the singular "1 day",
// the last day and the day after it.
const BOUNDARY_DAY_COUNTS = [MEDIUM_URGENCY_DAYS, HIGH_URGENCY_DAYS, 1, 0, -1];

// UTC offsets span 26 hours, so a time zone change can move the local date back by two days.
const MAX_DATE_SHIFT_DAYS = 2;

function listStartDates(summaries, today) {
	const firstDate = addCalendarDays(today, -MAX_DATE_SHIFT_DAYS);
	const boundaryDates = summaries
		.flatMap(({ countdown }) => [countdown.deadline, countdown.claimsDeadline])
		.filter((deadline) => deadline !== null && deadline >= firstDate)
		.flatMap((deadline) => BOUNDARY_DAY_COUNTS.map((count) => addCalendarDays(deadline, -count)))
		.filter((date) => date > firstDate);
	return [firstDate, ...new Set(boundaryDates.sort())];
}

function findClaimSummary(summaries, currentSummary) {
	if (currentSummary.countdown.unfiledTotal > 0) return currentSummary;
	return summaries.find(
		({ countdown }) => countdown.unfiledTotal > 0 && !countdown.isClaimsDeadlinePassed,
	);
}

function findNextStep({ planYear, countdown }, planSteps) {
	if (countdown.isDeadlinePassed) return null;
	return findNextPlanStep(planSteps.filter((planStep) => planStep.planYearId === planYear.id));
}

function buildRanges({ summaries, expenses, planSteps, currencyCode, today }) {
	const planYears = summaries.map(({ planYear }) => planYear);
	return listStartDates(summaries, today).map((startDate) => {
		const datedSummaries = summarizePlanYears({ planYears, expenses, today: startDate });
		const summary = findCurrentSummary(datedSummaries, startDate);
		const claimSummary = findClaimSummary(datedSummaries, summary);
		const nextStep = findNextStep(summary, planSteps);
		return { startDate, ...buildWidgetRange({ summary, claimSummary, nextStep, currencyCode }) };
	});
}

/**
 * Builds everything that the widgets show from `today` on. The record arrays cover all plan years,
 * and `now` is an ISO string. A non-null setupPrompt replaces every widget's content, and a
 * non-null lockedPrompt replaces that of the Pro widgets.
 */
export function buildWidgetSnapshot({
	planYears,
	expenses,
	planSteps,
	isPro,
	currencyCode,
	today,
	now,
}) {
	const summaries = summarizePlanYears({ planYears, expenses, today });
	const summary = findCurrentSummary(summaries, today);
	const visibleSteps = isPro ? planSteps : [];
	const nextStep = summary && findNextStep(summary, visibleSteps);

	return {
		deadline: summary?.countdown.deadline ?? null,
		remaining: summary?.countdown.remaining ?? 0,
		atRisk: summary?.countdown.atRisk ?? 0,
		nextStepTitle: nextStep?.title ?? null,
		nextStepDate: nextStep?.targetDate ?? null,
		updatedAt: now,
		ringDays: RING_DAYS,
		setupPrompt: summary ? null : SETUP_PROMPT,
		lockedPrompt: isPro ? null : LOCKED_PROMPT,
		ranges: summary
			? buildRanges({ summaries, expenses, planSteps: visibleSteps, currencyCode, today })
			: [],
	};
}

/**
 * Returns the range of `date` with its dayCount and ringProgress, or null for the setup prompt.
 * The iOS layout and the Android provider cannot import this function, so they repeat it.
 */
export function getWidgetContent({ ranges }, date) {
	const range = ranges.findLast(({ startDate }) => startDate <= date) ?? ranges[0];
	if (!range) return null;

	const dayCount = range.countdownDate ? countDaysBetween(date, range.countdownDate) : 0;
	return {
		...range,
		dayCount,
		ringProgress: getRingProgress(dayCount),
		detail: range.detail.replace(DAY_COUNT_TOKEN, dayCount),
		accessibilityLabel: range.accessibilityLabel.replace(DAY_COUNT_TOKEN, dayCount),
	};
}
