import { getCountdown, getLatestGraceEnd } from '@/lib/countdown';
import { addCalendarDays } from '@/lib/dates';
import { buildExpense, buildPlanYear } from '@/test/builders';

const GRACE_RULE = { ruleType: 'grace', graceEnd: '2027-03-15' };
const CARRYOVER_RULE = { ruleType: 'carryover', carryoverCap: 64000 };
const UNFILED_BALANCE = buildExpense({ amount: 80000, claimStatus: 'unfiled' });

/** Defaults to a balance of 80000 and a planYearEnd of 2026-12-31. */
function buildCountdown({ expenses = [], today = '2026-12-01', ...planYearOverrides } = {}) {
	return getCountdown({ planYear: buildPlanYear(planYearOverrides), expenses, today });
}

function getDateBeforeDeadline(dayCount) {
	return addCalendarDays('2026-12-31', -dayCount);
}

describe('days', () => {
	it('counts calendar days to planYearEnd', () => {
		expect(buildCountdown()).toMatchObject({ deadline: '2026-12-31', daysLeft: 30 });
	});

	it('counts to graceEnd under the grace rule', () => {
		const countdown = buildCountdown({ ...GRACE_RULE, today: '2027-01-10' });

		expect(countdown).toMatchObject({ deadline: '2027-03-15', daysLeft: 64 });
	});

	it('ignores graceEnd under another rule', () => {
		expect(buildCountdown({ graceEnd: '2027-03-15' }).deadline).toBe('2026-12-31');
	});

	it.each([
		['2026-12-31', false],
		['2027-01-01', true],
	])('on %s has daysLeft 0 and isDeadlinePassed %s', (today, isDeadlinePassed) => {
		expect(buildCountdown({ today })).toMatchObject({ daysLeft: 0, isDeadlinePassed });
	});

	it.each([
		['2026-12-31', false],
		['2027-01-01', true],
		['2027-03-15', true],
		['2027-03-16', false],
	])('on %s has isInGracePeriod %s', (today, isInGracePeriod) => {
		expect(buildCountdown({ ...GRACE_RULE, today })).toMatchObject({ isInGracePeriod });
	});

	it.each([
		['2027-01-10', 80, false],
		['2027-03-31', 0, false],
		['2027-04-01', null, true],
	])('on %s has claimsDaysLeft %s', (today, claimsDaysLeft, isClaimsDeadlinePassed) => {
		const countdown = buildCountdown({ claimsDeadline: '2027-03-31', today });

		expect(countdown).toMatchObject({ claimsDaysLeft, isClaimsDeadlinePassed });
	});
});

describe('amounts', () => {
	it('subtracts expenses from balance', () => {
		const countdown = buildCountdown({ expenses: [buildExpense({ amount: 12000 })] });

		expect(countdown).toMatchObject({ spentTotal: 12000, remaining: 68000, atRisk: 68000 });
	});

	it('subtracts carryoverCap from remaining', () => {
		expect(buildCountdown(CARRYOVER_RULE)).toMatchObject({ carryoverAmount: 64000, atRisk: 16000 });
	});

	it('carries over all of remaining when it is below carryoverCap', () => {
		const expenses = [buildExpense({ amount: 30000 })];

		const countdown = buildCountdown({ ...CARRYOVER_RULE, expenses });

		expect(countdown).toMatchObject({ carryoverAmount: 50000, atRisk: 0 });
	});

	it('ignores carryoverCap under another rule', () => {
		expect(buildCountdown({ carryoverCap: 64000 }).atRisk).toBe(80000);
	});

	it('totals only expenses dated after the deadline in lateTotal', () => {
		const expenses = [
			buildExpense({ amount: 1000, date: '2026-12-31' }),
			buildExpense({ amount: 2000, date: '2027-01-01' }),
		];

		expect(buildCountdown({ expenses })).toMatchObject({ spentTotal: 3000, lateTotal: 2000 });
	});

	it('totals only unfiled expenses in unfiledTotal', () => {
		const expenses = [
			buildExpense({ amount: 1000, claimStatus: 'filed' }),
			buildExpense({ amount: 2000, claimStatus: 'unfiled' }),
		];

		expect(buildCountdown({ expenses }).unfiledTotal).toBe(2000);
	});
});

describe('urgencyLevel', () => {
	it.each([
		[31, 'low'],
		[30, 'medium'],
		[8, 'medium'],
		[7, 'high'],
		[0, 'high'],
		[-1, 'expired'],
	])('at %i days before the deadline is %s', (dayCount, urgencyLevel) => {
		const countdown = buildCountdown({ today: getDateBeforeDeadline(dayCount) });

		expect(countdown).toMatchObject({ urgencyLevel });
	});

	it('is none when atRisk is 0 and no claim is unfiled', () => {
		expect(buildCountdown({ balance: 0 }).urgencyLevel).toBe('none');
	});

	it.each([
		['2027-03-31', 'low'],
		['2027-01-12', 'high'],
		['2027-01-09', 'expired'],
		[null, 'medium'],
	])('with only an unfiled claim and claimsDeadline %s is %s', (claimsDeadline, urgencyLevel) => {
		const expenses = [UNFILED_BALANCE];

		const countdown = buildCountdown({ claimsDeadline, expenses, today: '2027-01-10' });

		expect(countdown).toMatchObject({ urgencyLevel });
	});
});

describe('requiredSpendRate', () => {
	it.each([
		[45, 57000, { amount: 8900, period: 'week' }],
		[14, 80000, { amount: 40000, period: 'week' }],
		[13, 80000, { amount: 6200, period: 'day' }],
		[5, 68000, { amount: 13600, period: 'day' }],
		[5, 40, { amount: 40, period: 'day' }],
		[1, 68050, { amount: 68050, period: 'total' }],
		[0, 68050, { amount: 68050, period: 'total' }],
		[-1, 80000, null],
		[30, 0, null],
	])('at %i days with %i cents at risk is %j', (dayCount, balance, expectedRate) => {
		const countdown = buildCountdown({ balance, today: getDateBeforeDeadline(dayCount) });

		expect(countdown.requiredSpendRate).toEqual(expectedRate);
	});
});

describe('getLatestGraceEnd', () => {
	it.each([
		['2026-12-31', '2027-03-15'],
		['2027-06-30', '2027-09-15'],
		['2027-11-30', '2028-02-15'],
		['2028-02-29', '2028-05-15'],
		['2027-07-01', '2027-10-15'],
	])('maps planYearEnd %s to %s', (planYearEnd, expectedGraceEnd) => {
		expect(getLatestGraceEnd(planYearEnd)).toBe(expectedGraceEnd);
	});
});
