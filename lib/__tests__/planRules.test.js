import { BUILT_IN_CATEGORIES } from '@/constants/categories';
import { addCalendarDays } from '@/lib/dates';
import { sumAmounts } from '@/lib/money';
import { generateRulesPlan, isAboveCostBand, listCandidateCategories } from '@/lib/planRules';
import { buildCategory } from '@/test/builders';

const TODAY = '2026-11-16';
const CUSTOM_CATEGORY = { id: 'hearing', name: 'Hearing' };

function buildChecklist({ planned = [], done = [] } = {}) {
	return [...BUILT_IN_CATEGORIES, CUSTOM_CATEGORY].map((category) => {
		if (planned.includes(category.id)) return buildCategory({ ...category, state: 'planned' });
		return buildCategory({ ...category, state: done.includes(category.id) ? 'done' : 'none' });
	});
}

function generatePlan({ remaining = 30000, daysLeft = 20, ...categoryStates } = {}) {
	const deadline = addCalendarDays(TODAY, daysLeft);
	const categories = buildChecklist(categoryStates);
	return generateRulesPlan({ remaining, today: TODAY, deadline, categories });
}

function getCostsByCategory(steps) {
	return Object.fromEntries(steps.map((step) => [step.categoryId, step.estCost]));
}

describe('listCandidateCategories', () => {
	it('returns only the planned categories when there are any', () => {
		const candidates = listCandidateCategories(buildChecklist({ planned: ['otc', 'hearing'] }));

		expect(candidates.map(({ id }) => id)).toEqual(['otc', 'hearing']);
	});

	it('returns every category that is not done when none is planned', () => {
		const categories = buildChecklist({ done: ['vision'] });

		expect(listCandidateCategories(categories)).toEqual(categories.slice(1));
	});

	it('sorts the priority categories first and keeps the others in checklist order', () => {
		const categories = ['hearing', 'sunscreen', 'doctorVisits', 'vision'].map((id) =>
			buildCategory({ id }),
		);

		const candidateIds = listCandidateCategories(categories).map(({ id }) => id);

		expect(candidateIds).toEqual(['vision', 'sunscreen', 'hearing', 'doctorVisits']);
	});
});

describe('isAboveCostBand', () => {
	it.each([
		['sunscreen', 6000, false],
		['sunscreen', 6001, true],
		['hearing', 20000, false],
		['hearing', 20001, true],
	])('for %s at %i cents returns %s', (categoryId, estCost, isExpected) => {
		expect(isAboveCostBand({ categoryId, estCost })).toBe(isExpected);
	});
});

describe('generateRulesPlan', () => {
	it('plans 30000 cents over 20 days in five evenly spaced steps', () => {
		const steps = generatePlan({ remaining: 30000, daysLeft: 20 });

		expect(steps.map((step) => [step.targetDate, step.categoryId, step.estCost])).toEqual([
			['2026-11-19', 'vision', 13000],
			['2026-11-23', 'dental', 10500],
			['2026-11-26', 'prescriptions', 2000],
			['2026-11-30', 'firstAid', 2500],
			['2026-12-03', 'otc', 2000],
		]);
	});

	it.each([
		['remaining is 0', { remaining: 0 }],
		['the deadline has passed', { daysLeft: -1 }],
		['every category is done', { done: buildChecklist().map(({ id }) => id) }],
	])('returns no steps when %s', (_, input) => {
		expect(generatePlan(input)).toEqual([]);
	});

	it.each([0, 2, 3])('dates every step today when daysLeft is %i', (daysLeft) => {
		const targetDates = generatePlan({ daysLeft }).map((step) => step.targetDate);

		expect(targetDates).toEqual(Array(5).fill(TODAY));
	});

	it('skips a category whose band minimum does not fit', () => {
		const steps = generatePlan({ remaining: 4500 });

		expect(getCostsByCategory(steps)).toEqual({ prescriptions: 2500, firstAid: 2000 });
	});

	it.each([40, 800, 850])('plans all of %i cents in one step', (remaining) => {
		expect(getCostsByCategory(generatePlan({ remaining }))).toEqual({ prescriptions: remaining });
	});

	it('rounds the total down to whole currency units', () => {
		expect(sumAmounts(generatePlan({ remaining: 125340 }), 'estCost')).toBe(125300);
	});

	it('assigns the amount above the bands to vision and dental', () => {
		expect(getCostsByCategory(generatePlan({ remaining: 340000 }))).toEqual({
			vision: 153500,
			dental: 153500,
			prescriptions: 15000,
			firstAid: 8000,
			otc: 10000,
		});
	});

	it('plans vision below its band to keep sunscreen inside its own', () => {
		const steps = generatePlan({ remaining: 9000, planned: ['vision', 'sunscreen'] });

		expect(getCostsByCategory(steps)).toEqual({ vision: 7500, sunscreen: 1500 });
	});

	it('replaces the fifth supply with a category that can take the excess', () => {
		const planned = ['prescriptions', 'firstAid', 'otc', 'sunscreen', 'familyCare', 'hearing'];

		const steps = generatePlan({ remaining: 200000, planned });

		expect(steps.at(-1)).toMatchObject({ categoryId: 'hearing', estCost: 161000 });
	});

	it('exceeds the bands of supplies when only supplies are planned', () => {
		const steps = generatePlan({ remaining: 50000, planned: ['otc', 'sunscreen'] });

		expect(steps.map(isAboveCostBand)).toEqual([true, true]);
	});

	it.each([
		[500, 'Put the rest toward contact solution'],
		[3000, 'Buy contact solution or reading glasses'],
		[12000, 'Get an eye exam'],
		[48000, 'Eye exam and new glasses'],
	])('titles a vision step of %i cents "%s"', (remaining, expectedTitle) => {
		expect(generatePlan({ remaining, planned: ['vision'] })[0].title).toBe(expectedTitle);
	});

	it.each([
		[7, 'Get an eye exam'],
		[6, 'Buy contacts or spare glasses'],
	])('titles a vision step with %i days left "%s"', (daysLeft, expectedTitle) => {
		const [step] = generatePlan({ remaining: 12000, daysLeft, planned: ['vision'] });

		expect(step.title).toBe(expectedTitle);
	});

	it('names a custom category in its title', () => {
		expect(generatePlan({ planned: ['hearing'] })[0].title).toBe('Spend on Hearing');
	});
});
