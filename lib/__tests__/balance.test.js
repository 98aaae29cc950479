import { applyBalance, applyExpenseChange, getReconciledBalance } from '@/lib/balance';
import { buildExpense, buildPlanYear } from '@/test/builders';

describe('applyBalance', () => {
	const planYear = buildPlanYear({
		ruleType: 'carryover',
		carryoverCap: 50000,
		enteredCarryoverCap: 68000,
	});

	it.each([
		[30000, 30000],
		[68000, 68000],
		[90000, 68000],
	])('at a balance of %d sets carryoverCap to %d', (balance, carryoverCap) => {
		expect(applyBalance(planYear, balance)).toEqual({ ...planYear, balance, carryoverCap });
	});

	it('raises a negative balance to 0', () => {
		expect(applyBalance(planYear, -100)).toMatchObject({ balance: 0, carryoverCap: 0 });
	});

	it('sets carryoverCap to null for another ruleType', () => {
		expect(applyBalance({ ...planYear, ruleType: 'none' }, 90000).carryoverCap).toBeNull();
	});
});

describe('getReconciledBalance', () => {
	it('adds only the part of spentTotal that the administrator has paid', () => {
		expect(getReconciledBalance(50000, { spentTotal: 30000, unfiledTotal: 10000 })).toBe(70000);
	});
});

describe('applyExpenseChange', () => {
	const planYear = buildPlanYear({ balance: 80000 });
	const expense = buildExpense({ amount: 12000, isInBalance: true });

	it.each([
		['is added', null, expense, 92000],
		['is deleted', expense, null, 68000],
		['gets a higher amount', expense, { ...expense, amount: 15000 }, 83000],
		['loses isInBalance', expense, { ...expense, isInBalance: false }, 68000],
		['moves to another plan year', expense, { ...expense, planYearId: 'plan-year-2' }, 68000],
	])('adjusts balance when an isInBalance expense %s', (change, previousExpense, next, balance) => {
		expect(applyExpenseChange(planYear, { previousExpense, expense: next }).balance).toBe(balance);
	});

	it('returns the same planYear for an expense without isInBalance', () => {
		const expenseChange = { previousExpense: null, expense: buildExpense() };

		expect(applyExpenseChange(planYear, expenseChange)).toBe(planYear);
	});
});
