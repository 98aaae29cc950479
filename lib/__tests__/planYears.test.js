import {
	findCurrentSummary,
	findNextSummary,
	findSummaryForDate,
	getIrsLimits,
	getPlanYearStart,
	listCarryoverCorrections,
	listLikelyClaimsDeadlines,
	listLikelyPlanYearEnds,
	shouldOfferNextPlanYear,
	summarizePlanYears,
} from '@/lib/planYears';
import { buildExpense, buildPlanYear } from '@/test/builders';

const TODAY = '2027-01-10';
const OLD_YEAR = buildPlanYear({ id: 'old', balance: 20000, claimsDeadline: '2027-03-31' });
const GRACE_YEAR = { ...OLD_YEAR, ruleType: 'grace', graceEnd: '2027-03-15' };
const NEW_YEAR = buildPlanYear({ id: 'new', balance: 150000, planYearEnd: '2027-12-31' });

function buildSummaries(planYears, expenseOverrides) {
	const expenses = expenseOverrides
		? [buildExpense({ planYearId: 'old', ...expenseOverrides })]
		: [];
	return summarizePlanYears({ planYears, expenses, today: TODAY });
}

describe('summarizePlanYears', () => {
	it('sorts by planYearEnd', () => {
		const summaries = buildSummaries([NEW_YEAR, OLD_YEAR]);

		expect(summaries.map(({ planYear }) => planYear.id)).toEqual(['old', 'new']);
	});

	it('counts an expense only in its own plan year', () => {
		const summaries = buildSummaries([GRACE_YEAR, NEW_YEAR], { amount: 15000 });

		expect(summaries.map(({ countdown }) => countdown.atRisk)).toEqual([5000, 150000]);
	});
});

describe('getPlanYearStart', () => {
	it.each([
		['2026-12-31', '2026-01-01'],
		['2027-06-30', '2026-07-01'],
		['2028-02-29', '2027-03-01'],
		['2029-02-28', '2028-03-01'],
	])('maps planYearEnd %s to %s', (planYearEnd, expectedStart) => {
		expect(getPlanYearStart(planYearEnd)).toBe(expectedStart);
	});
});

describe('getIrsLimits', () => {
	it.each([
		['2024-12-31', 2024, 320000, 64000],
		['2025-12-31', 2025, 330000, 66000],
		['2026-12-31', 2026, 340000, 68000],
		['2027-06-30', 2026, 340000, 68000],
		['2027-12-31', 2027, 350000, 70000],
	])(
		'maps planYearEnd %s to the %i limits',
		(planYearEnd, year, contributionLimit, carryoverLimit) => {
			expect(getIrsLimits(planYearEnd)).toEqual({ year, contributionLimit, carryoverLimit });
		},
	);

	it('returns null for a year outside the table', () => {
		expect(getIrsLimits('2023-12-31')).toBeNull();
	});
});

describe('findCurrentSummary', () => {
	it.each([
		['2027-03-15', 'old'],
		['2027-03-16', 'new'],
		['2028-06-01', 'new'],
	])('on %s returns the %s plan year', (today, expectedId) => {
		const summaries = buildSummaries([GRACE_YEAR, NEW_YEAR]);

		expect(findCurrentSummary(summaries, today).planYear.id).toBe(expectedId);
	});

	it.each([
		['unfiled', '2027-03-31', 'old'],
		['unfiled', '2027-04-01', 'new'],
		['filed', '2027-03-31', 'new'],
	])(
		'with a claim that is %s, on %s returns the %s plan year',
		(claimStatus, today, expectedId) => {
			const summaries = buildSummaries([OLD_YEAR, NEW_YEAR], { claimStatus });

			expect(findCurrentSummary(summaries, today).planYear.id).toBe(expectedId);
		},
	);

	it('returns null when there is no plan year', () => {
		expect(findCurrentSummary([], TODAY)).toBeNull();
	});
});

describe('findSummaryForDate', () => {
	it.each([
		['2026-12-31', 'old'],
		['2027-03-15', 'old'],
		['2027-03-16', 'new'],
		['2028-01-01', 'new'],
	])('assigns %s to the %s plan year', (date, expectedId) => {
		const summaries = buildSummaries([GRACE_YEAR, NEW_YEAR]);

		expect(findSummaryForDate(summaries, date).planYear.id).toBe(expectedId);
	});

	it('assigns a date in the grace period to the new plan year once remaining is 0', () => {
		const summaries = buildSummaries([GRACE_YEAR, NEW_YEAR], { amount: 20000 });

		expect(findSummaryForDate(summaries, TODAY).planYear.id).toBe('new');
	});
});

describe('findNextSummary', () => {
	it('returns the plan year that ends next', () => {
		expect(findNextSummary(buildSummaries([OLD_YEAR, NEW_YEAR]), OLD_YEAR).planYear.id).toBe('new');
	});

	it('returns null for the latest plan year', () => {
		expect(findNextSummary(buildSummaries([OLD_YEAR, NEW_YEAR]), NEW_YEAR)).toBeNull();
	});
});

describe('shouldOfferNextPlanYear', () => {
	it.each([
		['2026-11-30', false],
		['2026-12-01', true],
		['2027-02-01', true],
	])('on %s returns %s', (today, isExpected) => {
		const summaries = buildSummaries([OLD_YEAR]);

		expect(shouldOfferNextPlanYear({ summaries, planYear: OLD_YEAR, today })).toBe(isExpected);
	});

	it('returns false when the next plan year exists', () => {
		const summaries = buildSummaries([OLD_YEAR, NEW_YEAR]);

		expect(shouldOfferNextPlanYear({ summaries, planYear: OLD_YEAR, today: TODAY })).toBe(false);
	});
});

describe('listCarryoverCorrections', () => {
	const planYear = {
		...OLD_YEAR,
		balance: 90000,
		ruleType: 'carryover',
		carryoverCap: 68000,
		countedCarryover: 68000,
	};

	it('lists a plan year whose carryoverAmount differs from countedCarryover', () => {
		const summaries = buildSummaries([planYear, NEW_YEAR], { amount: 40000 });

		expect(listCarryoverCorrections(summaries)).toEqual([
			{ planYear, nextPlanYear: NEW_YEAR, countedCarryover: 68000, carryoverAmount: 50000 },
		]);
	});

	it.each([
		['carryoverAmount is unchanged', [planYear, NEW_YEAR], 22000],
		['there is no next plan year', [planYear], 40000],
		['countedCarryover is null', [{ ...planYear, countedCarryover: null }, NEW_YEAR], 40000],
	])('lists nothing when %s', (_, planYears, amount) => {
		expect(listCarryoverCorrections(buildSummaries(planYears, { amount }))).toEqual([]);
	});
});

describe('listLikelyPlanYearEnds', () => {
	it.each([
		['2027-04-30', ['2026-12-31', '2027-12-31', '2027-06-30']],
		['2027-05-01', ['2027-12-31', '2027-06-30']],
		['2027-07-01', ['2027-12-31', '2028-06-30']],
	])('on %s returns %j', (today, expectedDates) => {
		expect(listLikelyPlanYearEnds(today)).toEqual(expectedDates);
	});
});

describe('listLikelyClaimsDeadlines', () => {
	it.each([
		['2026-12-31', ['2027-03-31', '2027-04-30']],
		['2027-06-30', ['2027-09-30', '2027-10-31']],
		['2027-11-15', ['2028-02-29', '2028-03-31']],
	])('returns the ends of the third and fourth months after %s', (planYearEnd, expectedDates) => {
		expect(listLikelyClaimsDeadlines(planYearEnd, planYearEnd)).toEqual(expectedDates);
	});

	it('omits a date before the deadline', () => {
		expect(listLikelyClaimsDeadlines('2026-12-31', '2027-04-15')).toEqual(['2027-04-30']);
	});
});

describe('otherUnfiledTotal', () => {
	const planYears = [
		buildPlanYear({ claimsDeadline: '2027-03-31' }),
		buildPlanYear({ id: 'plan-year-2', balance: 0, planYearEnd: '2027-12-31' }),
	];
	const expenses = [buildExpense({ amount: 22000, claimStatus: 'unfiled' })];

	it('counts the unfiled claims of other plan years, and rules out urgencyLevel none', () => {
		const summaries = summarizePlanYears({ planYears, expenses, today: '2027-03-31' });

		expect(summaries.map(({ countdown }) => countdown)).toMatchObject([
			{ otherUnfiledTotal: 0 },
			{ otherUnfiledTotal: 22000, urgencyLevel: 'low' },
		]);
	});

	it('omits a plan year whose claimsDeadline has passed', () => {
		const [, { countdown }] = summarizePlanYears({ planYears, expenses, today: '2027-04-01' });

		expect(countdown).toMatchObject({ otherUnfiledTotal: 0, urgencyLevel: 'none' });
	});
});
