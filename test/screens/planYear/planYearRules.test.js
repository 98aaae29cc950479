import { screen } from 'expo-router/testing-library';

import { getCountdownLabel, getFigure } from '@/test/countdownQueries';
import { chooseOption, fillField, pickDate, pressControl } from '@/test/interactions';
import { openEditPlanYear } from '@/test/planYearSetup';
import { renderApp } from '@/test/renderApp';

async function renderWelcome(balanceText, ruleLabel) {
	const app = await renderApp();
	await fillField('Balance', balanceText);
	await chooseOption(ruleLabel);
	return app;
}

it('explains the three rules and what to ask the administrator', async () => {
	await renderApp();

	await pressControl('Not sure?');

	expect(screen.getByText(/^Up to two and a half more months/)).toBeOnTheScreen();
	expect(screen.getByText(/^Money up to a cap moves to next year/)).toBeOnTheScreen();
	expect(screen.getByText(/^Whatever is left when the plan year ends/)).toBeOnTheScreen();
	expect(screen.getByText('Ask your administrator')).toBeOnTheScreen();
});

describe('grace period', () => {
	beforeEach(() => renderWelcome('800', 'Grace period'));

	it('prefills the latest grace end', () => {
		expect(screen.getByLabelText('Grace period end, March 15, 2027')).toBeOnTheScreen();
	});

	it('moves the prefilled grace end with the plan year end', async () => {
		await pressControl('Jun 30, 2027');

		expect(screen.getByLabelText('Grace period end, September 15, 2027')).toBeOnTheScreen();
	});

	it('keeps a grace end that the user chose when the plan year end changes', async () => {
		await pickDate('Grace period end', '2027-02-28');

		await pickDate('Plan year end', '2027-01-31');

		expect(screen.getByLabelText('Grace period end, February 28, 2027')).toBeOnTheScreen();
	});

	it('cautions that a later date is usually the claims deadline, and still saves it', async () => {
		await pickDate('Grace period end', '2027-03-31');
		expect(screen.getByText(/usually the deadline to file claims/)).toBeOnTheScreen();

		await pressControl('Start countdown');

		expect(getCountdownLabel()).toContain('until March 31, 2027');
	});

	it('restores the latest grace end from the caution', async () => {
		await pickDate('Grace period end', '2027-03-31');

		await pressControl('Use Mar 15, 2027');

		expect(screen.getByLabelText('Grace period end, March 15, 2027')).toBeOnTheScreen();
	});

	it('refuses a grace end on the plan year end', async () => {
		await pickDate('Grace period end', '2026-12-31');

		await pressControl('Start countdown');

		expect(screen.getByRole('alert')).toHaveTextContent(/must end after the plan year ends/);
	});

	it('clears that error when an earlier plan year end resolves it', async () => {
		await pickDate('Grace period end', '2026-12-31');
		await pressControl('Start countdown');

		await pickDate('Plan year end', '2026-12-15');

		expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
	});
});

describe('carryover', () => {
	it('sets the IRS maximum in one tap', async () => {
		await renderWelcome('800', 'Carryover');

		await pressControl('Use the 2026 maximum, $680');

		expect(getFigure('at risk')).toBe('$120.00');
	});

	it('offers the maximum of the year in which the plan year begins', async () => {
		await renderWelcome('800', 'Carryover');

		await pressControl('Jun 30, 2027');

		expect(screen.getByText('Use the 2026 maximum, $680')).toBeOnTheScreen();
	});

	it('requires a cap', async () => {
		await renderWelcome('800', 'Carryover');

		await pressControl('Start countdown');

		expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount.');
	});

	it('ignores an unreadable cap after another rule is chosen', async () => {
		await renderWelcome('800', 'Carryover');
		await fillField('Carryover cap', 'abc');

		await chooseOption('Neither');
		await pressControl('Start countdown');

		expect(getCountdownLabel()).toContain('$800.00 at risk');
	});
});

describe('a cap above the balance', () => {
	beforeEach(async () => {
		await renderWelcome('500', 'Carryover');
		await fillField('Carryover cap', '680');
	});

	it('says that the whole balance carries over', () => {
		expect(screen.getByText('Your whole balance carries over')).toBeOnTheScreen();
	});

	it('is refused as typed', async () => {
		await pressControl('Start countdown');

		expect(screen.getByRole('alert')).toHaveTextContent('The cap can’t be more than your balance.');
	});

	it('is set to the balance in one tap', async () => {
		await pressControl('Set the cap to $500.00');

		expect(screen.getByLabelText('Carryover cap')).toHaveDisplayValue('$500.00');
	});

	it('applies again when the balance rises above it', async () => {
		await pressControl('Set the cap to $500.00');
		await pressControl('Start countdown');

		await openEditPlanYear();
		await fillField('Balance', '900');
		await pressControl('Save');

		expect(getCountdownLabel()).toContain('$220.00 at risk');
	});
});
