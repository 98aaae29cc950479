import { getAdjacentPlanYearValues, getStoredPlanYearValues } from '@/schemas/planYearFormValues';
import { buildPlanYear } from '@/test/builders';

describe('getStoredPlanYearValues', () => {
	it('returns a null graceEnd, which follows planYearEnd, for the latest grace end', () => {
		const planYear = buildPlanYear({ ruleType: 'grace', graceEnd: '2027-03-15' });

		expect(getStoredPlanYearValues(planYear, 'USD').graceEnd).toBeNull();
	});

	it('keeps any other graceEnd', () => {
		const planYear = buildPlanYear({ ruleType: 'grace', graceEnd: '2027-02-15' });

		expect(getStoredPlanYearValues(planYear, 'USD').graceEnd).toBe('2027-02-15');
	});

	it('fills carryoverCap from enteredCarryoverCap', () => {
		const planYear = buildPlanYear({
			ruleType: 'carryover',
			carryoverCap: 50000,
			enteredCarryoverCap: 68000,
		});

		expect(getStoredPlanYearValues(planYear, 'USD').carryoverCap).toBe('$680.00');
	});
});

describe('getAdjacentPlanYearValues', () => {
	it.each([
		[1, { planYearEnd: '2027-12-31', graceEnd: '2028-02-29', claimsDeadline: '2028-03-31' }],
		[-1, { planYearEnd: '2025-12-31', graceEnd: '2026-02-28', claimsDeadline: '2026-03-31' }],
	])('shifts every date by a yearCount of %d', (yearCount, expectedDates) => {
		const planYear = buildPlanYear({
			ruleType: 'grace',
			graceEnd: '2027-02-28',
			claimsDeadline: '2027-03-31',
		});

		expect(getAdjacentPlanYearValues(planYear, yearCount, 'USD')).toMatchObject(expectedDates);
	});

	it('keeps ruleType and clears the amounts', () => {
		const planYear = buildPlanYear({ ruleType: 'carryover', carryoverCap: 68000 });

		expect(getAdjacentPlanYearValues(planYear, 1, 'USD')).toMatchObject({
			ruleType: 'carryover',
			balance: '',
			carryoverCap: '',
		});
	});
});
