import { getCountdown } from '@/lib/countdown';
import {
	describeAdvice,
	describeClaimsTime,
	describePlanYearEnd,
	describeRule,
} from '@/lib/countdownText';
import { buildExpense, buildPlanYear } from '@/test/builders';

function buildSummary({ today, expenses = [], ...fields }) {
	const planYear = buildPlanYear(fields);
	return { planYear, countdown: getCountdown({ planYear, expenses, today }) };
}

describe('describeAdvice', () => {
	const carryoverFields = { ruleType: 'carryover', carryoverCap: 80000 };

	it('names unfiledTotal without a claimsDeadline', () => {
		const expenses = [buildExpense({ amount: 80000, claimStatus: 'unfiled' })];
		const { countdown } = buildSummary({ today: '2026-12-01', expenses });

		expect(describeAdvice(countdown, 'USD')).toEqual({
			kind: 'claim',
			text: 'You still need to claim $800.00.',
		});
	});

	it('names unfiledTotal when the rest carries over', () => {
		const expenses = [buildExpense({ amount: 10000, claimStatus: 'unfiled' })];
		const { countdown } = buildSummary({ today: '2026-12-01', expenses, ...carryoverFields });

		expect(describeAdvice(countdown, 'USD').text).toBe('You still need to claim $100.00.');
	});

	it('puts the carryover in the past tense after the deadline', () => {
		const { countdown } = buildSummary({ today: '2027-01-01', ...carryoverFields });

		expect(describeAdvice(countdown, 'USD').text).toBe('All $800.00 left carried over.');
	});

	it('does not mention dollars in another currency', () => {
		const expenses = [buildExpense({ amount: 80000 })];
		const { countdown } = buildSummary({ today: '2026-12-01', expenses });

		expect(describeAdvice(countdown, 'EUR').text).toBe('You have used it all. Nicely done.');
	});
});

describe('describeRule', () => {
	it.each([
		[{ ruleType: 'none' }, 'No grace period and no carryover.'],
		[{ ruleType: 'grace', graceEnd: '2027-03-15' }, 'Your grace period ended on Mar 15, 2027.'],
	])('describes %j after the deadline', (fields, expectedText) => {
		expect(describeRule(buildSummary({ today: '2027-03-16', ...fields }), 'USD')).toBe(
			expectedText,
		);
	});
});

describe('describePlanYearEnd', () => {
	it.each([
		['2026-12-31', 'Ends Dec 31, 2026'],
		['2027-01-01', 'Ended Dec 31, 2026'],
	])('on %s returns "%s"', (today, expectedText) => {
		expect(describePlanYearEnd(buildPlanYear(), today)).toBe(expectedText);
	});
});

describe('describeClaimsTime', () => {
	it.each([
		['2027-03-30', '2027-03-31', '1 day to file, by Mar 31'],
		['2027-03-31', '2027-03-31', 'Today, Mar 31, is the last day to file'],
		['2027-04-01', '2027-03-31', 'Claims closed on Mar 31'],
		['2027-04-01', null, 'File with your administrator to get it back'],
	])('on %s with claimsDeadline %s returns "%s"', (today, claimsDeadline, expectedText) => {
		const { countdown } = buildSummary({ today, claimsDeadline });

		expect(describeClaimsTime(countdown)).toBe(expectedText);
	});
});
