import { screen } from 'expo-router/testing-library';

import { buildExpense } from '@/test/builders';
import { getFigure } from '@/test/countdownQueries';
import { chooseOption, fillField, openTab, pressControl } from '@/test/interactions';
import { buildCarryoverYear, NEW_YEAR, renderPlanYear } from '@/test/planYearSetup';
import { renderApp } from '@/test/renderApp';

const NOTICE_TITLE = 'Your carryover changed';

describe('after the next plan year is added', () => {
	beforeEach(async () => {
		await renderPlanYear({ planYear: buildCarryoverYear(90000, 68000), url: '/add-plan-year' });
		await fillField('Balance', '1,500');
		await chooseOption('Neither');
		await pressControl('Save');
	});

	it('offers no correction while the carryover is as counted', () => {
		expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
	});

	it('offers the correction when an expense lowers the carryover', async () => {
		await pressControl('Log expense');
		await fillField('Amount', '400');
		await chooseOption('Dental');
		await pressControl('Save');
		await openTab('Home');

		expect(
			screen.getByText(/^It is now \$500\.00, not \$680\.00\. .* \$180\.00\?$/),
		).toBeOnTheScreen();
	});
});

describe('when $680 was counted and $500 carried over', () => {
	const options = {
		today: '2027-01-10',
		state: {
			planYears: [
				buildCarryoverYear(90000, 68000, { countedCarryover: 68000 }),
				{ ...NEW_YEAR, balance: 218000 },
			],
			expenses: [buildExpense({ amount: 40000 })],
		},
	};

	it('lowers the new year’s balance once on Update balance', async () => {
		await renderApp(options);

		await pressControl('Update balance');

		expect(getFigure('Remaining')).toBe('$2,000.00');
		expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
	});

	it('stays on the new year with its balance on "It’s already right"', async () => {
		await renderApp(options);

		await pressControl('It’s already right');

		expect(getFigure('Remaining')).toBe('$2,180.00');
		expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
	});
});
