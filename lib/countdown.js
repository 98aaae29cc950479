import {
	HIGH_URGENCY_DAYS,
	MEDIUM_URGENCY_DAYS,
	RING_DAYS,
	SHORT_TERM_DAYS,
} from '@/constants/countdown';
import { addCalendarMonths, countDaysBetween } from '@/lib/dates';
import { sumAmounts } from '@/lib/money';

export function getDeadline(planYear) {
	return planYear.ruleType === 'grace' ? planYear.graceEnd : planYear.planYearEnd;
}

/** Returns day 15 of the third month after planYearEnd, the latest graceEnd that the IRS allows. */
export function getLatestGraceEnd(planYearEnd) {
	return addCalendarMonths(`${planYearEnd.slice(0, 7)}-15`, 3);
}

/** Returns the filled part of the countdown ring, from 0 to 1. */
export function getRingProgress(dayCount) {
	return Math.min(1, dayCount / RING_DAYS);
}

export function isUnfiled(expense) {
	return expense.claimStatus === 'unfiled';
}

function getUrgencyForDays(dayCount) {
	if (dayCount <= HIGH_URGENCY_DAYS) return 'high';
	return dayCount <= MEDIUM_URGENCY_DAYS ? 'medium' : 'low';
}

function getUrgencyLevel(countdown) {
	if (countdown.atRisk === 0 && countdown.unfiledTotal === 0) return 'none';
	if (!countdown.isDeadlinePassed) return getUrgencyForDays(countdown.daysLeft);
	if (countdown.atRisk > 0 || countdown.isClaimsDeadlinePassed) return 'expired';
	// Only unfiled claims remain. An unknown claimsDeadline could be near, so it is not 'low'.
	return countdown.claimsDaysLeft === null ? 'medium' : getUrgencyForDays(countdown.claimsDaysLeft);
}

function getRequiredSpendRate({ atRisk, daysLeft, isDeadlinePassed }) {
	if (atRisk === 0 || isDeadlinePassed) return null;
	if (daysLeft <= 1) return { amount: atRisk, period: 'total' };

	const period = daysLeft < SHORT_TERM_DAYS ? 'day' : 'week';
	const periodDays = period === 'day' ? 1 : 7;
	// Rounded up to a whole currency unit, so that the rate leaves nothing at risk.
	const roundedAmount = Math.ceil((atRisk * periodDays) / (daysLeft * 100)) * 100;
	return { amount: Math.min(roundedAmount, atRisk), period };
}

function getAmounts(planYear, expenses) {
	const deadline = getDeadline(planYear);
	const spentTotal = sumAmounts(expenses);
	const remaining = Math.max(0, planYear.balance - spentTotal);
	const carryoverAmount =
		planYear.ruleType === 'carryover' ? Math.min(remaining, planYear.carryoverCap) : 0;
	return {
		spentTotal,
		remaining,
		carryoverAmount,
		atRisk: remaining - carryoverAmount,
		overspentAmount: Math.max(0, spentTotal - planYear.balance),
		lateTotal: sumAmounts(expenses.filter((expense) => expense.date > deadline)),
		unfiledTotal: sumAmounts(expenses.filter(isUnfiled)),
	};
}

function getDays(planYear, today) {
	const deadline = getDeadline(planYear);
	const claimsDeadline = planYear.claimsDeadline ?? null;
	const isClaimsDeadlinePassed = claimsDeadline !== null && today > claimsDeadline;
	const canFileClaims = claimsDeadline !== null && !isClaimsDeadlinePassed;
	return {
		deadline,
		daysLeft: Math.max(0, countDaysBetween(today, deadline)),
		isDeadlinePassed: today > deadline,
		isInGracePeriod: today > planYear.planYearEnd && today <= deadline,
		claimsDeadline,
		claimsDaysLeft: canFileClaims ? countDaysBetween(today, claimsDeadline) : null,
		isClaimsDeadlinePassed,
	};
}

/**
 * Derives every figure of one plan year. `expenses` are that plan year's.
 * After the deadline, daysLeft is 0 and atRisk is the amount lost.
 */
export function getCountdown({ planYear, expenses, today }) {
	const countdown = { ...getDays(planYear, today), ...getAmounts(planYear, expenses) };
	return {
		...countdown,
		urgencyLevel: getUrgencyLevel(countdown),
		requiredSpendRate: getRequiredSpendRate(countdown),
	};
}
