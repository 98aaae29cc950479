// A planYearSummary is { planYear, expenses, countdown }. Lists of them are sorted by planYearEnd.
import { NEXT_PLAN_YEAR_OFFER_DAYS } from '@/constants/countdown';
import { IRS_LIMITS } from '@/constants/irsLimits';
import { getCountdown } from '@/lib/countdown';
import {
	addCalendarDays,
	addCalendarMonths,
	addCalendarYears,
	countDaysBetween,
	getMonthEnd,
	getYear,
} from '@/lib/dates';
import { sumAmounts } from '@/lib/money';

/** Adds otherUnfiledTotal, the cents that other plan years can still claim, to summary's countdown. */
function addOtherUnfiledTotal(summary, summaries) {
	const { countdown } = summary;
	const otherCountdowns = summaries
		.filter((other) => other !== summary && !other.countdown.isClaimsDeadlinePassed)
		.map((other) => other.countdown);
	const otherUnfiledTotal = sumAmounts(otherCountdowns, 'unfiledTotal');
	// The urgencyLevel 'none' means that all is well, which an unfiled claim contradicts.
	const urgencyLevel =
		countdown.urgencyLevel === 'none' && otherUnfiledTotal > 0 ? 'low' : countdown.urgencyLevel;
	return { ...summary, countdown: { ...countdown, otherUnfiledTotal, urgencyLevel } };
}

export function summarizePlanYears({ planYears, expenses, today }) {
	const summaries = [...planYears]
		.sort((first, second) => (first.planYearEnd < second.planYearEnd ? -1 : 1))
		.map((planYear) => {
			const ownExpenses = expenses.filter((expense) => expense.planYearId === planYear.id);
			const countdown = getCountdown({ planYear, expenses: ownExpenses, today });
			return { planYear, expenses: ownExpenses, countdown };
		});
	return summaries.map((summary) => addOtherUnfiledTotal(summary, summaries));
}

/** Assumes a plan year of twelve months. */
export function getPlanYearStart(planYearEnd) {
	return addCalendarDays(addCalendarYears(planYearEnd, -1), 1);
}

/** Returns { year, contributionLimit, carryoverLimit }, or null for a year outside IRS_LIMITS. */
export function getIrsLimits(planYearEnd) {
	const year = getYear(getPlanYearStart(planYearEnd));
	return IRS_LIMITS[year] ? { year, ...IRS_LIMITS[year] } : null;
}

/** Returns claimsDeadline while a claim is unfiled, and deadline otherwise. */
function getActionDeadline({ deadline, claimsDeadline, unfiledTotal }) {
	return unfiledTotal > 0 && claimsDeadline !== null ? claimsDeadline : deadline;
}

/** Returns the summary whose action deadline comes next, or the latest one when all have passed. */
export function findCurrentSummary(summaries, today) {
	const upcomingSummaries = summaries
		.filter(({ countdown }) => getActionDeadline(countdown) >= today)
		.sort((first, second) =>
			countDaysBetween(getActionDeadline(second.countdown), getActionDeadline(first.countdown)),
		);
	return upcomingSummaries[0] ?? summaries.at(-1) ?? null;
}

/** Returns the summary of the plan year that pays for care on `date`. */
export function findSummaryForDate(summaries, date) {
	const payingSummary = summaries.find(
		({ planYear, countdown }) =>
			date <= planYear.planYearEnd || (date <= countdown.deadline && countdown.remaining > 0),
	);
	return payingSummary ?? summaries.at(-1);
}

export function findNextSummary(summaries, planYear) {
	return summaries.find((summary) => summary.planYear.planYearEnd > planYear.planYearEnd) ?? null;
}

export function shouldOfferNextPlanYear({ summaries, planYear, today }) {
	return (
		findNextSummary(summaries, planYear) === null &&
		countDaysBetween(today, planYear.planYearEnd) <= NEXT_PLAN_YEAR_OFFER_DAYS
	);
}

/** Lists plan years whose carryoverAmount differs from the amount in the next year's balance. */
export function listCarryoverCorrections(summaries) {
	return summaries.flatMap(({ planYear, countdown }) => {
		const nextSummary = findNextSummary(summaries, planYear);
		const { countedCarryover } = planYear;
		if (!nextSummary || countedCarryover === null) return [];
		if (countedCarryover === countdown.carryoverAmount) return [];
		return [
			{
				planYear,
				nextPlanYear: nextSummary.planYear,
				countedCarryover,
				carryoverAmount: countdown.carryoverAmount,
			},
		];
	});
}

/** Returns the planYearEnd dates offered in one tap. */
export function listLikelyPlanYearEnds(today) {
	const year = getYear(today);
	const nextJuneEnd = today <= `${year}-06-30` ? `${year}-06-30` : `${year + 1}-06-30`;
	// Grace and run-out periods of a calendar plan year commonly last until April 30.
	const previousYearEnds = today <= `${year}-04-30` ? [`${year - 1}-12-31`] : [];
	return [...previousYearEnds, `${year}-12-31`, nextJuneEnd];
}

/** Returns the claimsDeadline dates offered in one tap: three and four months after planYearEnd. */
export function listLikelyClaimsDeadlines(planYearEnd, deadline) {
	return [3, 4]
		.map((monthCount) => getMonthEnd(addCalendarMonths(planYearEnd, monthCount)))
		.filter((date) => date >= deadline);
}
