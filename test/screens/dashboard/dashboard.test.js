import { screen } from 'expo-router/testing-library';

import { DISCLAIMER } from '@/constants/disclaimer';
import { buildExpense, buildPlanStep, buildPlanYear } from '@/test/builders';
import { getCountdownLabel, getFigure } from '@/test/countdownQueries';
import { pressControl } from '@/test/interactions';
import { buildCarryoverYear, renderPlanYear } from '@/test/planYearSetup';
import { renderApp } from '@/test/renderApp';
import { PRO_ENTITLEMENT } from '@/test/storedState';

describe('with $1,000.00, $120.00 spent and a $640.00 cap', () => {
	beforeEach(() =>
		renderPlanYear({
			planYear: buildCarryoverYear(100000, 64000),
			expenses: [buildExpense({ amount: 12000 })],
		}),
	);

	it.each([
		['the days left', '30'],
		['the deadline', 'Thu, Dec 31'],
		['the money at risk', '$240.00'],
		['the rule summary', 'Up to $640.00 carries over to next year.'],
		['the disclaimer', DISCLAIMER],
	])('shows %s', (description, text) => {
		expect(screen.getByText(text)).toBeOnTheScreen();
	});

	it('shows the spent and remaining totals', () => {
		expect(['Spent', 'Remaining'].map(getFigure)).toEqual(['$120.00', '$880.00']);
	});

	it('names the parts of the balance', () => {
		expect(screen.getByText('At risk')).toBeOnTheScreen();
		expect(screen.getByText('Carries over')).toBeOnTheScreen();
	});

	it('shows the arithmetic when the money at risk is tapped', async () => {
		await pressControl(/^30 days left/, 'group');

		expect(
			['Balance', 'Spent', 'Remaining', 'Carries over', 'Money at risk'].map(getFigure),
		).toEqual(['$1,000.00', '− $120.00', '$880.00', '− $640.00', '$240.00']);
	});
});

describe('with $800.00 at risk until December 31', () => {
	it.each([
		['2026-12-17', /^14 days left .* Spend about \$400 a week/],
		['2026-12-18', /^13 days left .* Spend about \$62 a day/],
		['2026-12-30', /^1 day left .* Spend \$800 by tomorrow/],
		['2026-12-31', /^0 days left .* Last day\. Spend \$800 today/],
	])('gives the spend rate on %s', async (today, expectedLabel) => {
		await renderPlanYear({ today });

		expect(getCountdownLabel()).toMatch(expectedLabel);
	});

	it('shows no tips with 14 days left', async () => {
		await renderPlanYear({ today: '2026-12-17' });

		expect(screen.queryByText('Before you spend')).not.toBeOnTheScreen();
	});

	it('shows the tips with 13 days left', async () => {
		await renderPlanYear({ today: '2026-12-18' });

		expect(screen.getByText(/Prepaying .* Online orders .* stockpiling/)).toBeOnTheScreen();
	});
});

describe('next step', () => {
	it('is an unlock prompt that opens the Paywall on the free tier', async () => {
		const app = await renderPlanYear();

		await pressControl(/^Get a step-by-step plan/);

		expect(app.getPathname()).toBe('/paywall');
	});

	it('is the earliest open step with Pro, and opens the plan', async () => {
		const planSteps = [
			buildPlanStep({ id: 'done', title: 'Exam', targetDate: '2026-12-02', status: 'done' }),
			buildPlanStep({ id: 'later', title: 'Refill', targetDate: '2026-12-20' }),
			buildPlanStep({ id: 'next', title: 'Glasses', targetDate: '2026-12-10' }),
		];
		const app = await renderApp({
			state: { planYears: [buildPlanYear()], planSteps, entitlement: PRO_ENTITLEMENT },
		});

		await pressControl(/^Glasses/);

		expect(app.getPathname()).toBe('/plan');
	});
});
