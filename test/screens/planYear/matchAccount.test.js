import { screen } from 'expo-router/testing-library';

import { buildExpense, buildPlanYear } from '@/test/builders';
import { getCountdownLabel, getFigure } from '@/test/countdownQueries';
import { chooseOption, fillField, openTab, pressControl, toggleSwitch } from '@/test/interactions';
import { buildCarryoverYear, buildUnfiledExpense, renderPlanYear } from '@/test/planYearSetup';

function renderEditSheet(options) {
	return renderPlanYear({
		url: '/plan-year',
		expenses: [buildExpense({ amount: 12000 })],
		...options,
	});
}

async function matchAccount(amountText) {
	await pressControl('Match my account');
	await fillField('Account balance today', amountText);
	await pressControl('Save');
}

it('makes remaining equal to the account balance and keeps the expenses', async () => {
	await renderEditSheet();

	await matchAccount('500');
	await pressControl('Close');

	expect(['Spent', 'Remaining'].map(getFigure)).toEqual(['$120.00', '$500.00']);
});

it('replaces a balance that was typed into the form beneath', async () => {
	await renderEditSheet();
	await fillField('Balance', '999');

	await matchAccount('680');

	expect(screen.getByLabelText('Balance')).toHaveDisplayValue('$800.00');
});

it('keeps the other unsaved changes of the form beneath', async () => {
	await renderEditSheet();
	await chooseOption('Grace period');

	await matchAccount('500');
	await pressControl('Save');

	expect(getCountdownLabel()).toContain('until March 15, 2027, with $500.00 at risk');
});

it('raises the cap to the entered cap with the balance', async () => {
	await renderEditSheet({ planYear: buildCarryoverYear(50000, 68000) });

	await matchAccount('900');
	await pressControl('Close');

	expect(getCountdownLabel()).toContain('$220.00 at risk');
});

it('refuses an amount that takes the balance above the maximum', async () => {
	await renderEditSheet();

	await matchAccount('1,000,000');

	expect(screen.getByRole('alert')).toHaveTextContent('Enter $999,880.00 or less.');
});

it('says that it subtracts unfiled claims, and shows the arithmetic', async () => {
	await renderEditSheet({
		planYear: buildPlanYear({ balance: 100000 }),
		expenses: [buildUnfiledExpense(60000)],
	});

	await pressControl('Match my account');
	await fillField('Account balance today', '900');

	expect(screen.getByText(/\$600\.00 you still need to claim, so .* subtracts/)).toBeOnTheScreen();
	expect(['Your account', 'Still to claim', 'Remaining'].map(getFigure)).toEqual([
		'$900.00',
		'− $600.00',
		'$300.00',
	]);
});

describe('an expense that was logged before a match to $500.00', () => {
	beforeEach(async () => {
		await renderEditSheet();
		await matchAccount('500');
		await pressControl('Close');
		await openTab('Expenses');
		await pressControl(/^Dental/);
	});

	it('leaves remaining as matched when it is deleted', async () => {
		await pressControl('Delete expense');
		await pressControl('Delete');
		await openTab('Home');

		expect(getFigure('Remaining')).toBe('$500.00');
	});

	it('is subtracted once it is marked as unfiled', async () => {
		await toggleSwitch(/I still need to file a claim/);
		await pressControl('Save');
		await openTab('Home');

		expect(getFigure('Remaining')).toBe('$380.00');
	});
});
