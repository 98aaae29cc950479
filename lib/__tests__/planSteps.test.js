import { getPlanSource, listOptionalStepIds, summarizePlan } from '@/lib/planSteps';
import { buildPlanStep } from '@/test/builders';

describe('summarizePlan', () => {
	const countdown = { remaining: 10000, deadline: '2026-12-31' };

	it.each([
		[9499, 'underPlanned'],
		[9500, null],
		[11000, null],
		[11001, 'overPlanned'],
	])('gives estCost %i of remaining 10000 the staleReason %s', (estCost, expectedReason) => {
		expect(summarizePlan([buildPlanStep({ estCost })], countdown).staleReason).toBe(expectedReason);
	});

	it.each([
		[{ status: 'done', expenseId: null }, 0],
		[{ status: 'done', expenseId: 'expense-1' }, 10000],
		[{ status: 'skipped' }, 10000],
	])('leaves for the step %j an unplannedAmount of %i', (fields, expectedAmount) => {
		const planSteps = [buildPlanStep({ estCost: 10000, ...fields })];

		expect(summarizePlan(planSteps, countdown).unplannedAmount).toBe(expectedAmount);
	});
});

describe('getPlanSource', () => {
	it.each([
		[['model', 'rules', 'manual'], 'rules'],
		[['rules', 'model'], 'model'],
		[['manual'], 'manual'],
	])('reads the sources %j as %s', (sources, expectedSource) => {
		expect(getPlanSource(sources.map((source) => buildPlanStep({ source })))).toBe(expectedSource);
	});
});

describe('listOptionalStepIds', () => {
	const planSteps = [
		buildPlanStep({ id: 'second', estCost: 10000, targetDate: '2026-12-20' }),
		buildPlanStep({ id: 'first', estCost: 10000, targetDate: '2026-12-10' }),
	];

	it.each([
		[0, ['first', 'second']],
		[10000, ['second']],
		[10001, []],
	])('lists for atRisk %i the steps %j', (atRisk, expectedIds) => {
		expect(listOptionalStepIds(planSteps, { atRisk, carryoverAmount: 64000 })).toEqual(expectedIds);
	});

	it('lists none without a carryover', () => {
		expect(listOptionalStepIds(planSteps, { atRisk: 100, carryoverAmount: 0 })).toEqual([]);
	});
});
