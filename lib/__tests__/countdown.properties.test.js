import * as fc from 'fast-check';

import { MAX_BALANCE } from '@/constants/limits';
import { getCountdown } from '@/lib/countdown';
import { addCalendarDays } from '@/lib/dates';
import { buildExpense, buildPlanYear } from '@/test/builders';

const PROPERTY_OPTIONS = { seed: 20261231, numRuns: 500 };
const MILLISECONDS_PER_DAY = 86_400_000;

const expenseArbitrary = fc
	.integer({ min: 1, max: 200_000 })
	.map((amount) => buildExpense({ amount }));

const inputArbitrary = fc
	.record({
		balance: fc.oneof(fc.nat(400_000), fc.nat(MAX_BALANCE)),
		ruleType: fc.constantFrom('none', 'grace', 'carryover'),
		enteredCap: fc.nat(70_000),
		graceDayCount: fc.integer({ min: 1, max: 75 }),
		planYearEnd: fc.nat(1100).map((dayCount) => addCalendarDays('2026-01-01', dayCount)),
		daysToEnd: fc.oneof(fc.integer({ min: -20, max: 20 }), fc.integer({ min: -450, max: 450 })),
		expenses: fc.array(expenseArbitrary, { maxLength: 4 }),
	})
	.map(({ balance, ruleType, enteredCap, graceDayCount, planYearEnd, daysToEnd, expenses }) => ({
		planYear: buildPlanYear({
			balance,
			ruleType,
			planYearEnd,
			graceEnd: ruleType === 'grace' ? addCalendarDays(planYearEnd, graceDayCount) : null,
			carryoverCap: ruleType === 'carryover' ? Math.min(enteredCap, balance) : null,
		}),
		expenses,
		today: addCalendarDays(planYearEnd, -daysToEnd),
	}));

function assertProperty(predicate) {
	fc.assert(fc.property(inputArbitrary, predicate), PROPERTY_OPTIONS);
}

describe('getCountdown', () => {
	it('splits balance into spent, at risk and carried over', () => {
		assertProperty((input) => {
			const { spentTotal, overspentAmount, atRisk, carryoverAmount } = getCountdown(input);

			expect(spentTotal - overspentAmount + atRisk + carryoverAmount).toBe(input.planYear.balance);
		});
	});

	it('returns atRisk as the part of remaining above carryoverCap', () => {
		assertProperty((input) => {
			const { remaining, atRisk } = getCountdown(input);

			expect(atRisk).toBe(Math.max(0, remaining - (input.planYear.carryoverCap ?? 0)));
		});
	});

	it('lowers atRisk by the amount of a new expense, to no less than 0', () => {
		fc.assert(
			fc.property(inputArbitrary, expenseArbitrary, (input, expense) => {
				const expectedAtRisk = Math.max(0, getCountdown(input).atRisk - expense.amount);

				const { atRisk } = getCountdown({ ...input, expenses: [...input.expenses, expense] });

				expect(atRisk).toBe(expectedAtRisk);
			}),
			PROPERTY_OPTIONS,
		);
	});

	it('agrees with a day count in UTC', () => {
		assertProperty((input) => {
			const { deadline, daysLeft, isDeadlinePassed } = getCountdown(input);
			const dayCount = (Date.parse(deadline) - Date.parse(input.today)) / MILLISECONDS_PER_DAY;

			expect(daysLeft).toBe(Math.max(0, dayCount));
			expect(isDeadlinePassed).toBe(dayCount < 0);
		});
	});

	it('returns a requiredSpendRate that covers atRisk by the deadline', () => {
		assertProperty((input) => {
			const { requiredSpendRate, daysLeft, atRisk } = getCountdown(input);
			fc.pre(requiredSpendRate !== null);
			const periodCount = { total: 1, day: daysLeft, week: daysLeft / 7 }[requiredSpendRate.period];

			expect(Math.round(requiredSpendRate.amount * periodCount)).toBeGreaterThanOrEqual(atRisk);
		});
	});
});
