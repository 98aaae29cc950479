import { formatDate } from '@/lib/dates';
import { formatAmount, formatShortAmount } from '@/lib/money';
import { formatCount } from '@/lib/text';

function describeSpendRate({ requiredSpendRate, daysLeft }, currencyCode) {
	const amountText = formatShortAmount(requiredSpendRate.amount, currencyCode);
	if (requiredSpendRate.period !== 'total') {
		return `Spend about ${amountText} a ${requiredSpendRate.period} to lose nothing.`;
	}
	return daysLeft === 0
		? `Last day. Spend ${amountText} today to lose nothing.`
		: `Spend ${amountText} by tomorrow to lose nothing.`;
}

function describeUnfiledTotal(
	{ unfiledTotal, claimsDeadline, isClaimsDeadlinePassed },
	currencyCode,
) {
	const amountText = formatAmount(unfiledTotal, currencyCode);
	if (isClaimsDeadlinePassed) return `${amountText} was not claimed in time.`;
	return claimsDeadline
		? `Claim ${amountText} by ${formatDate(claimsDeadline, 'short')} to keep it.`
		: `You still need to claim ${amountText}.`;
}

function describeSafeBalance({ carryoverAmount, spentTotal, isDeadlinePassed }, currencyCode) {
	if (carryoverAmount > 0) {
		return `All ${formatAmount(carryoverAmount, currencyCode)} left ${isDeadlinePassed ? 'carried' : 'carries'} over.`;
	}
	if (spentTotal === 0) return 'Your balance is zero, so there is nothing to lose.';
	return currencyCode === 'USD'
		? 'You have used every dollar. Nicely done.'
		: 'You have used it all. Nicely done.';
}

/** Returns the countdown card's advice as { kind, text }; kind is 'spend', 'claim' or 'done'. */
export function describeAdvice(countdown, currencyCode) {
	if (countdown.requiredSpendRate) {
		return { kind: 'spend', text: describeSpendRate(countdown, currencyCode) };
	}
	if (countdown.unfiledTotal > 0) {
		return { kind: 'claim', text: describeUnfiledTotal(countdown, currencyCode) };
	}
	if (countdown.atRisk === 0 && countdown.otherUnfiledTotal > 0) {
		const amountText = formatAmount(countdown.otherUnfiledTotal, currencyCode);
		return { kind: 'claim', text: `You still need to claim ${amountText} for another plan year.` };
	}
	if (countdown.atRisk === 0) {
		return { kind: 'done', text: describeSafeBalance(countdown, currencyCode) };
	}
	const text = countdown.isClaimsDeadlinePassed
		? `Final result. Claims closed on ${formatDate(countdown.claimsDeadline, 'short')}.`
		: `Care you got by ${formatDate(countdown.deadline, 'short')} may still count.`;
	return { kind: 'claim', text };
}

/** Returns "$570.00 at risk", or "$570.00 lost" after the deadline. */
export function describeAtRisk({ atRisk, isDeadlinePassed }, currencyCode) {
	return `${formatAmount(atRisk, currencyCode)} ${isDeadlinePassed ? 'lost' : 'at risk'}`;
}

export function describeDaysLeft({ daysLeft, isDeadlinePassed }) {
	return isDeadlinePassed ? 'Deadline passed' : `${formatCount(daysLeft, 'day')} left`;
}

/** Returns the countdown card as a screen reader announces it. */
export function describeCountdown(countdown, currencyCode) {
	const deadlineText = formatDate(countdown.deadline, 'long');
	const preposition = countdown.isDeadlinePassed ? 'on' : 'until';
	return `${describeDaysLeft(countdown)} ${preposition} ${deadlineText}, with ${describeAtRisk(countdown, currencyCode)}. ${describeAdvice(countdown, currencyCode).text}`;
}

export function describeRule({ planYear, countdown }, currencyCode) {
	const { isDeadlinePassed, carryoverAmount } = countdown;
	if (planYear.ruleType === 'grace') {
		return `Your grace period ${isDeadlinePassed ? 'ended on' : 'runs until'} ${formatDate(planYear.graceEnd, 'medium')}.`;
	}
	if (planYear.ruleType === 'none') return 'No grace period and no carryover.';
	return isDeadlinePassed
		? `${formatAmount(carryoverAmount, currencyCode)} carried over to the next plan year.`
		: `Up to ${formatAmount(planYear.carryoverCap, currencyCode)} carries over to next year.`;
}

/** Returns "Ends Dec 31, 2026" or "Ended Dec 31, 2026". */
export function describePlanYearEnd({ planYearEnd }, today) {
	return `${today > planYearEnd ? 'Ended' : 'Ends'} ${formatDate(planYearEnd, 'medium')}`;
}

/** Returns "the plan year ending Dec 31, 2026". */
export function describePlanYear({ planYearEnd }) {
	return `the plan year ending ${formatDate(planYearEnd, 'medium')}`;
}

export function describeClaimsTime({ claimsDeadline, claimsDaysLeft, isClaimsDeadlinePassed }) {
	if (claimsDeadline === null) return 'File with your administrator to get it back';
	const dateText = formatDate(claimsDeadline, 'short');
	if (isClaimsDeadlinePassed) return `Claims closed on ${dateText}`;
	if (claimsDaysLeft === 0) return `Today, ${dateText}, is the last day to file`;
	return `${formatCount(claimsDaysLeft, 'day')} to file, by ${dateText}`;
}
