import { getLatestGraceEnd } from '@/lib/countdown';
import { addCalendarYears, getYear } from '@/lib/dates';
import { formatAmount } from '@/lib/money';

const BLANK_VALUES = {
	balance: '',
	addsCarryover: true,
	ruleType: 'none',
	graceEnd: null,
	carryoverCap: '',
	isCapLimitedToBalance: true,
	claimsDeadline: null,
};

export function getFirstPlanYearValues(today) {
	return { ...BLANK_VALUES, planYearEnd: `${getYear(today)}-12-31` };
}

export function getStoredPlanYearValues(planYear, currencyCode) {
	const { planYearEnd, ruleType, graceEnd, enteredCarryoverCap, claimsDeadline } = planYear;
	return {
		...BLANK_VALUES,
		balance: formatAmount(planYear.balance, currencyCode),
		planYearEnd,
		ruleType,
		graceEnd: graceEnd === getLatestGraceEnd(planYearEnd) ? null : graceEnd,
		carryoverCap: ruleType === 'carryover' ? formatAmount(enteredCarryoverCap, currencyCode) : '',
		claimsDeadline,
	};
}

/** Returns planYear's dates and rule shifted by yearCount. Each year has its own amounts. */
export function getAdjacentPlanYearValues(planYear, yearCount, currencyCode) {
	const values = getStoredPlanYearValues(planYear, currencyCode);
	const shiftDate = (date) => date && addCalendarYears(date, yearCount);
	return {
		...values,
		balance: '',
		carryoverCap: '',
		planYearEnd: shiftDate(values.planYearEnd),
		graceEnd: shiftDate(values.graceEnd),
		claimsDeadline: shiftDate(values.claimsDeadline),
	};
}
