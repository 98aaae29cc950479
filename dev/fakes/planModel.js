import { waitForDelay } from './waitForDelay';

const STEP_COUNT = 3;
// 'slow' answers only after the app's timeout.
const SLOW_DELAY_MS = 30_000;

function buildSteps({ budget, daysLeft, categories }) {
	return Array.from({ length: STEP_COUNT }, (_, index) => {
		const category = categories[index % categories.length];
		return {
			title: `Shop for ${category.name.toLowerCase()}`,
			categoryId: category.id,
			cost: Math.floor(budget / STEP_COUNT),
			dayOffset: Math.floor((daysLeft * (index + 1)) / (STEP_COUNT + 1)),
		};
	});
}

export function createPlanModelFake(fakeState) {
	return {
		isAvailable: async () => fakeState.get().planModel !== 'unavailable',
		async generate(input) {
			const { planModel } = fakeState.get();
			if (planModel === 'failing') throw new Error('planModel is failing');
			if (planModel === 'slow') await waitForDelay(SLOW_DELAY_MS);
			return buildSteps(planModel === 'invalid' ? { ...input, budget: input.budget * 2 } : input);
		},
	};
}
