import { buildExpense, buildPlanYear } from '@/test/builders';
import { chooseOption, pressControl } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

/** Ended December 31, 2026, with $200.00 left in a grace period to March 15. */
export const GRACE_YEAR = buildPlanYear({
	balance: 20000,
	ruleType: 'grace',
	graceEnd: '2027-03-15',
});

/** Follows buildPlanYear's default year, with $1,500.00. */
export const NEW_YEAR = buildPlanYear({
	id: 'plan-year-2',
	balance: 150000,
	balanceDate: '2027-01-01',
	planYearEnd: '2027-12-31',
});

export function buildCarryoverYear(balance, enteredCarryoverCap, overrides) {
	return buildPlanYear({
		balance,
		ruleType: 'carryover',
		carryoverCap: Math.min(balance, enteredCarryoverCap),
		enteredCarryoverCap,
		...overrides,
	});
}

export function buildUnfiledExpense(amount, overrides) {
	return buildExpense({ amount, claimStatus: 'unfiled', ...overrides });
}

/** Renders the app with one plan year. Other options go to renderApp. */
export function renderPlanYear({ planYear = buildPlanYear(), expenses = [], ...options } = {}) {
	return renderApp({ state: { planYears: [planYear], expenses }, ...options });
}

export function openEditPlanYear() {
	return pressControl(/^Balance \$/);
}

export async function switchPlanYear(optionName) {
	await pressControl(/Switch plan year$/);
	await chooseOption(optionName);
}
