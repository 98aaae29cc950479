import * as fc from 'fast-check';

import { MAX_STEP_TITLE_LENGTH } from '@/constants/limits';
import { parseModelSteps } from '@/lib/planModelOutput';
import { buildCategory } from '@/test/builders';

const INPUT = {
	remaining: 30000,
	today: '2026-12-11',
	deadline: '2026-12-31',
	categories: [buildCategory({ id: 'vision' }), buildCategory({ id: 'otc' })],
};

function buildRawStep(overrides = {}) {
	return { title: 'Buy pain relief', categoryId: 'otc', cost: 50, dayOffset: 10, ...overrides };
}

/** Parses three raw steps; `overrides` apply to the first, and the other two cost 50 each. */
function parseWithOverrides(overrides) {
	return parseModelSteps([buildRawStep(overrides), buildRawStep(), buildRawStep()], INPUT);
}

describe('parseModelSteps', () => {
	it('converts cost to cents and dayOffset to a date, and drops other properties', () => {
		const [step] = parseWithOverrides({ cost: 120, dayOffset: 4, status: 'done' });

		expect(step).toEqual({
			title: 'Buy pain relief',
			categoryId: 'otc',
			estCost: 12000,
			targetDate: '2026-12-15',
		});
	});

	it('sorts steps by targetDate, from today to the deadline inclusive', () => {
		const rawSteps = [20, 0, 7].map((dayOffset) => buildRawStep({ dayOffset }));

		const targetDates = parseModelSteps(rawSteps, INPUT).map((step) => step.targetDate);

		expect(targetDates).toEqual(['2026-12-11', '2026-12-18', '2026-12-31']);
	});

	it('collapses whitespace in a title', () => {
		expect(parseWithOverrides({ title: ' Eye\n exam ' })[0].title).toBe('Eye exam');
	});

	it.each([3, 6])('accepts %i steps', (stepCount) => {
		expect(parseModelSteps(Array(stepCount).fill(buildRawStep()), INPUT)).toHaveLength(stepCount);
	});

	it.each([0, 2, 7])('rejects %i steps', (stepCount) => {
		expect(parseModelSteps(Array(stepCount).fill(buildRawStep({ cost: 1 })), INPUT)).toBeNull();
	});

	it.each([
		['a total of exactly 110% of remaining', { cost: 230 }],
		['a title of MAX_STEP_TITLE_LENGTH code points', { title: '𠮷'.repeat(MAX_STEP_TITLE_LENGTH) }],
		['a title with a number that is not an amount', { title: 'Buy SPF 50 sunscreen' }],
	])('accepts %s', (_, overrides) => {
		expect(parseWithOverrides(overrides)).toHaveLength(3);
	});

	it.each([
		['a total above 110% of remaining', { cost: 231 }],
		['a cost of 0', { cost: 0 }],
		['a negative cost', { cost: -5 }],
		['a fractional cost', { cost: 19.99 }],
		['a cost that is a string', { cost: '50' }],
		['a cost that is NaN', { cost: NaN }],
		['a date before today', { dayOffset: -1 }],
		['a date after the deadline', { dayOffset: 21 }],
		['a fractional dayOffset', { dayOffset: 1.5 }],
		['a missing dayOffset', { dayOffset: undefined }],
		['a category that was not offered', { categoryId: 'dental' }],
		['a blank title', { title: ' \u200b' }],
		['a title that is not a string', { title: ['Eye exam'] }],
		['a title above MAX_STEP_TITLE_LENGTH', { title: 'a'.repeat(MAX_STEP_TITLE_LENGTH + 1) }],
		['a title with a currency symbol', { title: 'Glasses for $200' }],
		['a title with an amount in dollars', { title: 'Spend 200 dollars on glasses' }],
	])('rejects %s', (_, overrides) => {
		expect(parseWithOverrides(overrides)).toBeNull();
	});

	it('rejects a null step', () => {
		expect(parseModelSteps([buildRawStep(), buildRawStep(), null], INPUT)).toBeNull();
	});

	it('returns null for arbitrary values without throwing', () => {
		const valueArbitrary = fc.oneof(fc.anything(), fc.array(fc.anything(), { minLength: 3 }));

		fc.assert(
			fc.property(valueArbitrary, (rawSteps) => {
				expect(parseModelSteps(rawSteps, INPUT)).toBeNull();
			}),
			{ seed: 20261231, numRuns: 300 },
		);
	});
});
