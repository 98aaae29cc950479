import { screen } from 'expo-router/testing-library';

import { DISCLAIMER } from '@/constants/disclaimer';
import { buildExpense, buildPlanStep, buildPlanYear } from '@/test/builders';
import { pressControl } from '@/test/interactions';
import { renderFreeApp, renderProApp } from '@/test/renderTier';
import { buildBuiltInCategories } from '@/test/sliceBuilders';

function renderPlan(state, today) {
	return renderProApp({ url: '/plan', state, today });
}

describe('without steps', () => {
	it('offers to build a plan, with the standing tip and the disclaimer', async () => {
		await renderPlan();

		expect(screen.getByRole('button', { name: 'Build my plan' })).toBeOnTheScreen();
		expect(screen.getByText(/bills you already paid this plan year/)).toBeOnTheScreen();
		expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
	});

	it.each([
		['Nothing left to spend', { expenses: [buildExpense({ amount: 80000 })] }, '2026-12-01'],
		['Every category is done', { categories: buildBuiltInCategories(() => 'done') }, '2026-12-01'],
		['The deadline has passed', {}, '2027-01-01'],
	])('says "%s" instead', async (expectedTitle, state, today) => {
		await renderPlan(state, today);

		expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
		expect(screen.queryByRole('button', { name: 'Build my plan' })).toBeNull();
	});
});

describe('with steps', () => {
	it('compares a current plan with what remains', async () => {
		await renderPlan({ planSteps: [buildPlanStep({ estCost: 78000 })] });

		expect(screen.getByText('of $800 planned')).toBeOnTheScreen();
		expect(screen.queryByText('This plan is out of date')).toBeNull();
	});

	it.each([
		[{ estCost: 48000 }, /^\$320 of what you have left isn’t in it/],
		[{ estCost: 100000 }, /^It is \$200 more than you have left/],
		[{ estCost: 80000, targetDate: '2027-01-05' }, /^A step falls after your deadline/],
	])('is out of date with the step %j', async (stepFields, expectedMessage) => {
		await renderPlan({ planSteps: [buildPlanStep(stepFields)] });

		expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
	});

	it('marks an open step as overdue from the day after its date', async () => {
		await renderPlan({
			planSteps: [
				buildPlanStep({ id: 'a', targetDate: '2026-11-29', status: 'done' }),
				buildPlanStep({ id: 'b', targetDate: '2026-11-30' }),
				buildPlanStep({ id: 'c', targetDate: '2026-12-01' }),
			],
		});

		expect(screen.getByText(/^Overdue/)).toHaveTextContent(/Nov 30/);
	});

	it('marks spending beyond the money at risk as optional with a carryover', async () => {
		await renderPlan({
			planYears: [buildPlanYear({ ruleType: 'carryover', carryoverCap: 64000 })],
			planSteps: [buildPlanStep(), buildPlanStep({ id: 'b', targetDate: '2026-12-20' })],
		});

		expect(screen.getByText(/only the first \$160 is at risk/)).toBeOnTheScreen();
		expect(screen.getAllByText(/^Optional/)).toHaveLength(1);
	});

	it('suggests more categories for a step above its cost band', async () => {
		await renderPlan({ planSteps: [buildPlanStep({ estCost: 80000 })] });

		expect(screen.getByText(/Plan more categories in the Checklist/)).toBeOnTheScreen();
	});

	it('says when all steps are done', async () => {
		await renderPlan({ planSteps: [buildPlanStep({ status: 'done' })] });

		expect(screen.getByText('All steps are done')).toBeOnTheScreen();
	});

	it('cannot be regenerated after the deadline', async () => {
		await renderPlan({ planSteps: [buildPlanStep()] }, '2027-01-01');

		expect(screen.getByText('The deadline has passed')).toBeOnTheScreen();
		expect(screen.queryByRole('button', { name: 'Regenerate' })).toBeNull();
	});
});

describe('on the Dashboard', () => {
	const planSteps = [
		buildPlanStep({ id: 'a', title: 'Later step', targetDate: '2026-12-20' }),
		buildPlanStep({ id: 'b', title: 'Done step', targetDate: '2026-12-02', status: 'done' }),
		buildPlanStep({ id: 'c', title: 'Earlier step' }),
	];

	it('links the earliest open step to the plan', async () => {
		const app = await renderProApp({ state: { planSteps } });

		await pressControl(/Earlier step/);

		expect(app.getPathname()).toBe('/plan');
	});

	it('links the unlock prompt to the Paywall on the free tier', async () => {
		const app = await renderFreeApp({ state: { planSteps } });

		await pressControl(/Get a step-by-step plan/);

		expect(app.getPathname()).toBe('/paywall');
	});
});
