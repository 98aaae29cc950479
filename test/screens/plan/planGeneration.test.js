import { screen } from 'expo-router/testing-library';

import { MAX_PLAN_STEP_COUNT } from '@/constants/limits';
import { sumAmounts } from '@/lib/money';
import { PLAN_MODEL_TIMEOUT_MS } from '@/store/thunks/plan';
import { buildPlanStep, buildPlanYear } from '@/test/builders';
import { openTab, pressControl } from '@/test/interactions';
import { eraseAllData, logExpense } from '@/test/recordInteractions';
import { advanceTime } from '@/test/renderApp';
import { renderProApp } from '@/test/renderTier';
import { buildBuiltInCategories } from '@/test/sliceBuilders';

async function buildPlan({ planModel = 'unavailable', state } = {}) {
	const app = await renderProApp({ url: '/plan', state, fakeValues: { planModel } });
	await pressControl('Build my plan');
	return app;
}

async function regeneratePlan(planSteps, state) {
	const app = await renderProApp({ url: '/plan', state: { planSteps, ...state } });
	await pressControl('Regenerate');
	return app.getStoredState().planSteps;
}

describe('the model', () => {
	it.each([
		['available', 'Built on-device'],
		['unavailable', 'Built with rules'],
		['invalid', 'Built with rules'],
		['failing', 'Built with rules'],
	])('when %s gives a plan labelled "%s"', async (planModel, expectedLabel) => {
		await buildPlan({ planModel });

		expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
	});

	it('shows progress, then falls back to the rules at the timeout', async () => {
		await buildPlan({ planModel: 'slow' });
		expect(screen.getByText('Building your plan')).toBeOnTheScreen();

		await advanceTime(PLAN_MODEL_TIMEOUT_MS);

		expect(screen.getByText('Built with rules')).toBeOnTheScreen();
	});

	it('changes nothing with a late answer', async () => {
		const app = await buildPlan({ planModel: 'slow' });
		await advanceTime(PLAN_MODEL_TIMEOUT_MS);
		const { planSteps } = app.getStoredState();

		await advanceTime(PLAN_MODEL_TIMEOUT_MS);

		expect(app.getStoredState().planSteps).toEqual(planSteps);
	});

	it('does not plan money that was spent while it ran', async () => {
		const app = await buildPlan({ planModel: 'slow' });

		await openTab('Home');
		await logExpense('500');
		await advanceTime(PLAN_MODEL_TIMEOUT_MS);

		expect(sumAmounts(app.getStoredState().planSteps, 'estCost')).toBe(30000);
	});

	it('stores no step when the data was erased while it ran', async () => {
		const app = await buildPlan({ planModel: 'slow' });

		await openTab('Settings');
		await eraseAllData();
		await advanceTime(PLAN_MODEL_TIMEOUT_MS);

		expect(app.getStoredState().planSteps).toEqual([]);
	});
});

it('plans only the categories marked planned', async () => {
	const categories = buildBuiltInCategories((id) => (id === 'dental' ? 'planned' : 'none'));

	const app = await buildPlan({ state: { categories } });

	expect(app.getStoredState().planSteps).toMatchObject([{ categoryId: 'dental' }]);
});

describe('regenerating', () => {
	it('replaces only the open generated steps', async () => {
		const keptSteps = [
			buildPlanStep({ id: 'manual', source: 'manual', estCost: 1000 }),
			buildPlanStep({ id: 'done', status: 'done' }),
			buildPlanStep({ id: 'skipped', status: 'skipped' }),
		];
		const replacedSteps = [
			buildPlanStep({ id: 'rules' }),
			buildPlanStep({ id: 'model', source: 'model' }),
		];

		const planSteps = await regeneratePlan([...keptSteps, ...replacedSteps]);

		expect(planSteps.filter(({ id }) => !id.startsWith('fake-'))).toEqual(keptSteps);
	});

	it('plans only what the kept open steps do not cover', async () => {
		const planSteps = await regeneratePlan([buildPlanStep({ source: 'manual', estCost: 50000 })]);

		expect(sumAmounts(planSteps.slice(1), 'estCost')).toBe(30000);
	});

	it('says when the kept steps cover everything', async () => {
		await regeneratePlan([buildPlanStep({ source: 'manual', estCost: 80000 })]);

		expect(screen.getByText('Your own steps already cover what is left.')).toBeOnTheScreen();
	});

	describe('beside another plan year', () => {
		const planYears = [buildPlanYear(), buildPlanYear({ id: 'next', planYearEnd: '2027-12-31' })];
		const buildOtherStep = (id) => buildPlanStep({ id, planYearId: 'next' });

		it('keeps the steps of that year', async () => {
			const planSteps = await regeneratePlan([buildPlanStep(), buildOtherStep('a')], { planYears });

			expect(planSteps).toContainEqual(buildOtherStep('a'));
		});

		it('changes nothing when the result would exceed MAX_PLAN_STEP_COUNT', async () => {
			const storedSteps = Array.from({ length: MAX_PLAN_STEP_COUNT }, (_, index) =>
				index === 0 ? buildPlanStep() : buildOtherStep(`step-${index}`),
			);

			const planSteps = await regeneratePlan(storedSteps, { planYears });

			expect(screen.getByText(/^Spendby holds up to \d+ steps/)).toBeOnTheScreen();
			expect(planSteps).toEqual(storedSteps);
		});
	});
});
