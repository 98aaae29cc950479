// A scenario returns stored slices, and optionally fakeValues, storedVersion or storedText.
import { STORAGE_VERSION } from '@/store/migrations';
import { remindersSlice } from '@/store/slices/reminders';
import { PRO_ENTITLEMENT } from '@/test/storedState';

import { COUNTDOWN_SCENARIOS } from './countdownScenarios';
import { STRESS_SCENARIOS } from './stressScenarios';

const CATEGORY_STATES = {
	vision: 'planned',
	dental: 'planned',
	prescriptions: 'planned',
	firstAid: 'planned',
	sunscreen: 'done',
};

function buildFree({ buildYear, buildPurchase, buildCategories }) {
	return {
		planYears: [buildYear(45, 160000, { ruleType: 'carryover', carryoverCap: 68000 })],
		categories: buildCategories((categoryId) => CATEGORY_STATES[categoryId]),
		expenses: [
			buildPurchase(-43, 2299, 'sunscreen', { note: 'SPF 50', receiptPath: 'sunscreen.jpg' }),
			buildPurchase(-26, 11201, 'vision', { note: 'Contacts', receiptPath: 'contacts.jpg' }),
			buildPurchase(-13, 3500, 'prescriptions'),
			buildPurchase(-4, 18000, 'dental', { note: 'Filling', receiptPath: 'filling.jpg' }),
		],
	};
}

function buildProWithoutPlan(builders) {
	return { ...buildFree(builders), entitlement: PRO_ENTITLEMENT };
}

function buildPro(builders) {
	const { buildStep } = builders;
	const { settings } = remindersSlice.getInitialState();
	return {
		...buildProWithoutPlan(builders),
		planSteps: [
			buildStep(9, 48000, 'vision', 'Eye exam and new glasses', { calendarEventId: 'event-1' }),
			buildStep(21, 54000, 'dental', 'Cleaning and dental work'),
			buildStep(31, 15000, 'prescriptions', 'Refill prescriptions'),
			buildStep(42, 8000, 'firstAid', 'Restock the first aid kit'),
		],
		reminders: {
			settings: settings.map(({ offsetDays }) => ({ offsetDays, enabled: offsetDays < 60 })),
			isClaimsEnabled: false,
		},
		calculator: {
			lines: [
				{ id: 'line-1', label: 'Glasses and exam', amount: 48000 },
				{ id: 'line-2', label: 'Dental care', amount: 60000 },
				{ id: 'line-3', label: 'Prescriptions', amount: 48000 },
			],
			annualLimit: 350000,
			payPeriods: 26,
		},
		fakeValues: { notificationPermission: 'granted' },
	};
}

function buildFreeLimit(builders) {
	const free = buildFree(builders);
	return { ...free, expenses: [...free.expenses, builders.buildPurchase(-1, 1899, 'otc')] };
}

function buildPlanInProgress(builders) {
	const { buildStep } = builders;
	return {
		...buildProWithoutPlan(builders),
		planSteps: [
			buildStep(-12, 15000, 'prescriptions', 'Refill prescriptions', { status: 'done' }),
			buildStep(-3, 48000, 'vision', 'Eye exam and new glasses'),
			buildStep(20, 8000, 'firstAid', 'Restock the first aid kit', { status: 'skipped' }),
		],
	};
}

function addPro(buildScenario) {
	return (builders) => ({ ...buildScenario(builders), entitlement: PRO_ENTITLEMENT });
}

export const SCENARIOS = {
	welcome: () => ({}),
	free: buildFree,
	'free-limit': buildFreeLimit,
	pro: buildPro,
	'pro-no-plan': buildProWithoutPlan,
	'pro-plan-in-progress': buildPlanInProgress,
	'pro-steps-done': (builders) => {
		const pro = buildPro(builders);
		return { ...pro, planSteps: pro.planSteps.map((step) => ({ ...step, status: 'done' })) };
	},
	'pro-categories-done': (builders) => ({
		...buildProWithoutPlan(builders),
		categories: builders.buildCategories(() => 'done'),
	}),
	'pro-all-spent': addPro(COUNTDOWN_SCENARIOS['all-spent']),
	'pro-deadline-passed': addPro(COUNTDOWN_SCENARIOS['unfiled-claim']),
	'pro-two-years': addPro(COUNTDOWN_SCENARIOS['two-years']),
	...COUNTDOWN_SCENARIOS,
	...STRESS_SCENARIOS,
	'corrupt-data': () => ({ storedText: '{"planYears":"{' }),
	'newer-version': (builders) => ({ ...buildFree(builders), storedVersion: STORAGE_VERSION + 1 }),
};
