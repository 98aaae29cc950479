import * as fc from 'fast-check';

import { BUILT_IN_CATEGORIES } from '@/constants/categories';
import { MAX_BALANCE, MAX_NAME_LENGTH, MAX_STEP_TITLE_LENGTH } from '@/constants/limits';
import { addCalendarDays, countDaysBetween } from '@/lib/dates';
import { sumAmounts } from '@/lib/money';
import { getCostBand } from '@/lib/planCosts';
import { generateRulesPlan, isAboveCostBand, listCandidateCategories } from '@/lib/planRules';
import { countCharacters } from '@/lib/text';
import { buildCategory } from '@/test/builders';

const PROPERTY_OPTIONS = { seed: 20261231, numRuns: 1000 };
const TODAY = '2027-01-10';
const CHECKLIST = [...BUILT_IN_CATEGORIES, { id: 'custom', name: '🦷'.repeat(MAX_NAME_LENGTH) }];

// A uniform distribution up to MAX_BALANCE would almost never produce a realistic amount.
const remainingArbitrary = fc.oneof(
	...[2_000, 15_000, 60_000, 350_000, MAX_BALANCE].map((max) => fc.integer({ min: 1, max })),
);

const categoriesArbitrary = fc
	.record({
		candidates: fc.subarray(CHECKLIST, { minLength: 1 }),
		states: fc.constantFrom(['planned', 'none'], ['planned', 'done'], ['none', 'done']),
	})
	.map(({ candidates, states: [candidateState, otherState] }) =>
		CHECKLIST.map((category) =>
			buildCategory({
				...category,
				state: candidates.includes(category) ? candidateState : otherState,
			}),
		),
	);

function assertProperty(predicate, daysLeftArbitrary = fc.oneof(fc.nat(10), fc.nat(450))) {
	fc.assert(
		fc.property(
			remainingArbitrary,
			daysLeftArbitrary,
			categoriesArbitrary,
			(remaining, daysLeft, categories) => {
				const deadline = addCalendarDays(TODAY, daysLeft);
				const steps = generateRulesPlan({ remaining, today: TODAY, deadline, categories });
				predicate({ steps, remaining, daysLeft, candidates: listCandidateCategories(categories) });
			},
		),
		PROPERTY_OPTIONS,
	);
}

describe('generateRulesPlan', () => {
	it('returns 1 to 5 steps', () => {
		assertProperty(({ steps }) => {
			expect([1, 2, 3, 4, 5]).toContain(steps.length);
		});
	});

	it('uses each candidate at most once, in priority order', () => {
		assertProperty(({ steps, candidates }) => {
			const stepIds = steps.map((step) => step.categoryId);

			expect(stepIds).toEqual(candidates.map(({ id }) => id).filter((id) => stepIds.includes(id)));
		});
	});

	it('totals 95% to 100% of remaining', () => {
		assertProperty(({ steps, remaining }) => {
			const total = sumAmounts(steps, 'estCost');

			expect(total).toBeLessThanOrEqual(remaining);
			expect(total * 100).toBeGreaterThanOrEqual(remaining * 95);
		});
	});

	it('uses whole currency units when remaining is at least 2000 cents', () => {
		assertProperty(({ steps, remaining }) => {
			fc.pre(remaining >= 2000);

			expect(steps.filter((step) => step.estCost % 100 !== 0)).toEqual([]);
		});
	});

	it('has no step below 1500 cents unless it is the only step', () => {
		assertProperty(({ steps }) => {
			const minCost = steps.length === 1 ? 1 : 1500;

			expect(steps.filter((step) => step.estCost < minCost)).toEqual([]);
		});
	});

	it('keeps supplies within their bands when another candidate can take the excess', () => {
		assertProperty(({ steps, candidates }) => {
			fc.pre(candidates.some(({ id }) => !getCostBand(id).isSupply));
			const supplySteps = steps.filter((step) => getCostBand(step.categoryId).isSupply);

			expect(supplySteps.filter(isAboveCostBand)).toEqual([]);
		});
	});

	it('exceeds a band only when every step has reached its band maximum', () => {
		assertProperty(({ steps }) => {
			fc.pre(steps.some(isAboveCostBand));

			expect(steps.filter((step) => step.estCost < getCostBand(step.categoryId).max)).toEqual([]);
		});
	});

	it('dates the last step 3 days before the deadline, or today', () => {
		assertProperty(({ steps, daysLeft }) => {
			expect(countDaysBetween(TODAY, steps.at(-1).targetDate)).toBe(Math.max(0, daysLeft - 3));
		});
	});

	it('spaces the steps from today with intervals that differ by at most one day', () => {
		assertProperty(({ steps }) => {
			const intervals = steps.map((step, index) =>
				countDaysBetween(steps[index - 1]?.targetDate ?? TODAY, step.targetDate),
			);

			expect(Math.min(...intervals)).toBeGreaterThanOrEqual(0);
			expect(Math.max(...intervals) - Math.min(...intervals)).toBeLessThanOrEqual(1);
		});
	});

	it('keeps titles within MAX_STEP_TITLE_LENGTH', () => {
		assertProperty(({ steps }) => {
			const titleLengths = steps.map((step) => countCharacters(step.title));

			expect(Math.max(...titleLengths)).toBeLessThanOrEqual(MAX_STEP_TITLE_LENGTH);
		});
	});

	it('puts no amount in a title', () => {
		assertProperty(({ steps }) => {
			expect(steps.filter((step) => /[\d$]/.test(step.title))).toEqual([]);
		});
	});

	it('names no appointment with under a week left', () => {
		const appointmentPattern = /exam|cleaning|crown|visit|checkup|session|see your/i;

		assertProperty(({ steps }) => {
			expect(steps.filter((step) => appointmentPattern.test(step.title))).toEqual([]);
		}, fc.nat(6));
	});
});
