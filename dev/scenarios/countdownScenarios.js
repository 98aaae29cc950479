// One scenario for each state of the Dashboard.

function buildSingleYear(
	endOffset,
	{ balance = 80000, spentTotal = 12000, ...planYearFields } = {},
) {
	return ({ buildYear, buildPurchase }) => ({
		planYears: [buildYear(endOffset, balance, planYearFields)],
		expenses:
			spentTotal > 0 ? [buildPurchase(Math.min(endOffset, 0) - 12, spentTotal, 'dental')] : [],
	});
}

const CARRYOVER_RULE = { ruleType: 'carryover', carryoverCap: 68000 };

function buildPassedYear({ buildYear, buildPurchase, getDate }, { endOffset, expenseFields }) {
	return {
		planYears: [buildYear(endOffset, 80000, { claimsDeadline: getDate(endOffset + 90) })],
		expenses: [buildPurchase(endOffset - 40, 58500, 'vision', expenseFields)],
	};
}

export const COUNTDOWN_SCENARIOS = {
	'no-expenses': buildSingleYear(21, { spentTotal: 0 }),
	'five-days': buildSingleYear(5),
	'one-day': buildSingleYear(1),
	'last-day': buildSingleYear(0),
	'all-carries-over': buildSingleYear(45, { ...CARRYOVER_RULE, spentTotal: 30000 }),
	'all-spent': buildSingleYear(45, { spentTotal: 80000 }),
	overspent: buildSingleYear(45, { spentTotal: 92000 }),
	'zero-balance': buildSingleYear(45, { balance: 0, spentTotal: 0 }),
	'passed-with-carryover': buildSingleYear(-10, { ...CARRYOVER_RULE, balance: 102000 }),
	'passed-without-loss': buildSingleYear(-10, { spentTotal: 80000 }),
	'deadline-passed': (builders) => buildPassedYear(builders, { endOffset: -10 }),
	'final-result': (builders) =>
		buildPassedYear(builders, { endOffset: -100, expenseFields: { claimStatus: 'unfiled' } }),
	'grace-period': ({ buildYear, buildPurchase, getDate }) => ({
		planYears: [
			buildYear(-10, 80000, {
				ruleType: 'grace',
				graceEnd: getDate(64),
				claimsDeadline: getDate(80),
			}),
		],
		expenses: [buildPurchase(-30, 60000, 'dental')],
	}),
	'unfiled-claim': ({ buildYear, buildPurchase, getDate }) => ({
		planYears: [buildYear(-10, 33500, { claimsDeadline: getDate(80) })],
		expenses: [
			buildPurchase(-85, 22000, 'doctorVisits', { claimStatus: 'unfiled', note: 'Checkup' }),
			buildPurchase(-4, 3500, 'otc'),
		],
	}),
	'two-years': ({ buildYear, buildPurchase, getDate }) => ({
		planYears: [
			buildYear(-10, 80000, { ruleType: 'grace', graceEnd: getDate(64), countedCarryover: 0 }),
			buildYear(355, 150000, { id: 'plan-year-2' }),
		],
		expenses: [buildPurchase(-30, 60000, 'dental')],
	}),
	'carryover-changed': ({ buildYear, buildPurchase }) => ({
		planYears: [
			buildYear(-10, 90000, { ...CARRYOVER_RULE, countedCarryover: 68000 }),
			buildYear(355, 218000, { id: 'plan-year-2' }),
		],
		expenses: [buildPurchase(-30, 40000, 'vision', { claimStatus: 'unfiled' })],
	}),
};
