import { buildPlanInput } from '@/lib/planInput';
import { buildCategory, buildPlanStep } from '@/test/builders';

function buildInput(planSteps) {
	return buildPlanInput({
		countdown: { remaining: 80000, deadline: '2026-12-31' },
		categories: [buildCategory({ id: 'vision' }), buildCategory({ id: 'dental' })],
		today: '2026-12-01',
		planSteps,
	});
}

const listCategoryIds = ({ categories }) => categories.map(({ id }) => id);

it.each([
	[{ source: 'manual', estCost: 30000 }, 50000],
	[{ source: 'manual', estCost: 90000 }, 0],
	[{ source: 'manual', status: 'skipped' }, 80000],
	[{ source: 'rules' }, 80000],
])('leaves beside the step %j a remaining of %i', (fields, expectedAmount) => {
	expect(buildInput([buildPlanStep(fields)]).remaining).toBe(expectedAmount);
});

it('omits the category of a kept step', () => {
	const planSteps = [buildPlanStep({ categoryId: 'vision', status: 'skipped' })];

	expect(listCategoryIds(buildInput(planSteps))).toEqual(['dental']);
});

it('offers every candidate again when each has a kept step', () => {
	const planSteps = ['vision', 'dental'].map((categoryId) =>
		buildPlanStep({ categoryId, status: 'done' }),
	);

	expect(listCategoryIds(buildInput(planSteps))).toEqual(['vision', 'dental']);
});
