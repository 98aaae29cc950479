import { screen } from 'expo-router/testing-library';

import { getWidgetContent } from '@/lib/widgetSnapshot';
import { buildPlanYear } from '@/test/builders';
import { getCountdownLabel, getFigure } from '@/test/countdownQueries';
import {
	chooseOption,
	fillField,
	openTab,
	pickDate,
	pressControl,
	toggleSwitch,
} from '@/test/interactions';
import {
	buildCarryoverYear,
	buildUnfiledExpense,
	GRACE_YEAR,
	NEW_YEAR,
	renderPlanYear,
	switchPlanYear,
} from '@/test/planYearSetup';
import { renderApp } from '@/test/renderApp';

const today = '2027-01-10';

async function enterExpense(amountText) {
	await pressControl('Log expense');
	await fillField('Amount', amountText);
	await chooseOption('Doctor visits');
}

async function saveAndOpenDashboard() {
	await pressControl('Save');
	await openTab('Home');
}

it('shows $80 lost, $220 to claim and 80 days to file after an unfiled October visit', async () => {
	await renderPlanYear({
		today,
		planYear: buildPlanYear({ balance: 30000, balanceDate: today, claimsDeadline: '2027-03-31' }),
	});

	await enterExpense('220');
	await pickDate('Date', '2026-10-14');
	await toggleSwitch(/^I still need to file a claim/);
	await saveAndOpenDashboard();

	expect(getCountdownLabel()).toContain('$80.00 lost');
	expect(screen.getByText('$220.00 to claim')).toBeOnTheScreen();
	expect(screen.getByText('80 days to file, by Mar 31')).toBeOnTheScreen();
});

describe('with $200 left in a grace period and a new year of $1,500', () => {
	const options = { today, state: { planYears: [GRACE_YEAR, NEW_YEAR] } };

	it('leaves $50 at risk in the old year and $1,500 in the new after $150', async () => {
		await renderApp(options);

		await enterExpense('150');
		await saveAndOpenDashboard();

		expect(getCountdownLabel()).toContain('March 15, 2027, with $50.00 at risk');
		await switchPlanYear(/^Ends Dec 31, 2027/);
		expect(getCountdownLabel()).toContain('December 31, 2027, with $1,500.00 at risk');
	});

	it('counts down the new year in the widgets on March 16 without a launch', async () => {
		const app = await renderApp(options);

		await enterExpense('150');
		await pressControl('Save');

		const snapshot = app.services.widgets.getSnapshot();
		expect(
			['2027-03-15', '2027-03-16'].map((date) => getWidgetContent(snapshot, date)),
		).toMatchObject([
			{ dayCount: 0, amount: { text: '$50.00' } },
			{ dayCount: 290, amount: { text: '$1,500.00' } },
		]);
	});

	it('leaves $0 and $1,400 after $300 with its excess logged', async () => {
		await renderApp(options);

		await enterExpense('300');
		expect(screen.getByRole('switch', { name: /^Log the other \$100\.00/ })).toBeChecked();
		await saveAndOpenDashboard();

		expect(getCountdownLabel()).toContain('March 15, 2027, with $0.00 at risk');
		await switchPlanYear(/^Ends Dec 31, 2027/);
		expect(getCountdownLabel()).toContain('December 31, 2027, with $1,400.00 at risk');
	});

	it('does not log a declined excess when the expense is edited', async () => {
		const app = await renderApp(options);
		await enterExpense('300');
		await toggleSwitch(/^Log the other/);
		await pressControl('Save');

		await pressControl(/^Doctor visits/);
		await fillField('Note', 'Checkup');
		await pressControl('Save');

		expect(app.getStoredState().expenses).toMatchObject([{ amount: 30000, note: 'Checkup' }]);
	});
});

it('leaves $400 of $1,000 with $600 unfiled after matching an account of $1,000', async () => {
	await renderPlanYear({
		url: '/plan-year',
		planYear: buildPlanYear({ balance: 100000 }),
		expenses: [buildUnfiledExpense(60000)],
	});

	await pressControl('Match my account');
	await fillField('Account balance today', '1,000');
	await pressControl('Save');
	await pressControl('Close');

	expect(getFigure('Remaining')).toBe('$400.00');
});

it('loses $220 of $900 with a $680 cap, and accounts for $680 in the next year', async () => {
	await renderPlanYear({ today, planYear: buildCarryoverYear(90000, 68000) });
	expect(getCountdownLabel()).toContain('$220.00 lost');

	await pressControl('Start next plan year');
	await fillField('Balance', '1,500');

	expect(screen.getByRole('switch', { name: /^Add the \$680\.00 carryover/ })).toBeChecked();
	expect(screen.getByText(/The year starts with \$2,180\.00\./)).toBeOnTheScreen();
});
