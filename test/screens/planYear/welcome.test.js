import { fireEvent, screen } from 'expo-router/testing-library';

import { DISCLAIMER } from '@/constants/disclaimer';
import { getCountdownLabel, getFigure } from '@/test/countdownQueries';
import { fillField, pickDate, pressControl } from '@/test/interactions';
import { advanceTime, renderApp, settleApp } from '@/test/renderApp';

it('opens on a fresh install, with the disclaimer', async () => {
	const app = await renderApp();

	expect(app.getPathname()).toBe('/welcome');
	expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
});

it('replaces a linked screen while there is no plan year', async () => {
	const app = await renderApp({ url: '/expense' });

	expect(app.getPathname()).toBe('/welcome');
});

it('starts the countdown with one typed number and one tap', async () => {
	await renderApp();

	await fillField('Balance', '800');
	await pressControl('Start countdown');

	expect(getCountdownLabel()).toMatch(/^30 days left until December 31, 2026, with \$800\.00/);
});

it('keeps the plan year across a relaunch', async () => {
	const app = await renderApp();
	await fillField('Balance', '800');
	await pressControl('Start countdown');

	await app.relaunch();

	expect(getCountdownLabel()).toMatch(/^30 days left .* \$800\.00 at risk/);
});

it('creates one plan year on a double tap', async () => {
	const app = await renderApp();
	await fillField('Balance', '800');
	const button = screen.getByRole('button', { name: 'Start countdown' });

	fireEvent.press(button);
	fireEvent.press(button);
	await settleApp();
	await settleApp();

	expect(Object.keys(app.getStoredState().planYears)).toHaveLength(1);
});

describe('balance', () => {
	it('previews the days left and the money at risk', async () => {
		await renderApp();

		await fillField('Balance', '1.200,50');

		expect(getFigure('days left')).toBe('30');
		expect(getFigure('at risk')).toBe('$1,200.50');
	});

	it('formats pasted text on blur', async () => {
		await renderApp();
		await fillField('Balance', ' 1 200.00 ');

		fireEvent(screen.getByLabelText('Balance'), 'blur');
		await advanceTime(0);

		expect(screen.getByLabelText('Balance')).toHaveDisplayValue('$1,200.00');
	});

	it.each([
		['', 'Enter an amount.'],
		['-5', 'An amount can’t be negative.'],
		['12.345', /^That could mean two amounts/],
		['1000000.01', 'Enter $1,000,000.00 or less.'],
	])('refuses %p and keeps the text', async (amountText, message) => {
		await renderApp();

		await fillField('Balance', amountText);
		await pressControl('Start countdown');

		expect(screen.getByRole('alert')).toHaveTextContent(message);
		expect(screen.getByLabelText('Balance')).toHaveDisplayValue(amountText);
	});
});

describe('plan year end', () => {
	it('offers the end of last year in January, and accepts that past date', async () => {
		await renderApp({ today: '2027-01-10' });
		await fillField('Balance', '300');

		await pressControl('Dec 31, 2026');
		await pressControl('Start countdown');

		expect(getCountdownLabel()).toMatch(/^Deadline passed .* \$300\.00 lost/);
	});

	it('takes any other date from the calendar', async () => {
		await renderApp();

		await pickDate('Plan year end', '2027-02-28');

		expect(getFigure('days left')).toBe('89');
	});

	it('ends the calendar three years from today', async () => {
		await renderApp();
		await pressControl(/^Plan year end,/);

		for (let index = 0; index < 4; index += 1) fireEvent.press(screen.getByLabelText('Next year'));

		expect(screen.getByLabelText('December 1, 2029')).toBeEnabled();
		expect(screen.getByLabelText('December 2, 2029')).toBeDisabled();
	});
});
