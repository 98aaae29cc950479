import { after, describe } from 'node:test';

import {
	causeRenderError,
	fillField,
	pressControl,
	waitForCountdown,
	waitForText,
} from '../support/appPage.mjs';
import { closeBrowser, testApp } from '../support/appTest.mjs';

// The browser's clock starts on November 16, 2026.
async function enterPlanYear(page, planYearEndName) {
	await fillField(page, 'Balance', '800.00');
	await pressControl(page, 'Plan year end');
	if (planYearEndName.startsWith('November')) await pressControl(page, 'Previous month');
	await pressControl(page, planYearEndName);
}

describe('countdown', () => {
	after(closeBrowser);

	testApp('shows 30 days and $800.00 after the first setup', '/', async (page) => {
		await enterPlanYear(page, 'December 16, 2026');
		await pressControl(page, 'Start countdown');

		await waitForCountdown(page, '30 days left', '$800.00 at risk');
	});

	testApp('subtracts a $640.00 carryover cap', '/?scenario=no-expenses', async (page) => {
		await pressControl(page, 'Balance $800.00');
		await pressControl(page, 'Carryover', 'radio');
		await fillField(page, 'Carryover cap', '640.00');
		await pressControl(page, 'Save');

		await waitForCountdown(page, '21 days left', '$160.00 at risk');
	});

	testApp('counts to the end of the grace period', '/', async (page) => {
		await enterPlanYear(page, 'November 26, 2026');
		await pressControl(page, 'Grace period', 'radio');
		await pressControl(page, 'Grace period end');
		await pressControl(page, 'Previous month');
		await pressControl(page, 'January 5, 2027');
		await pressControl(page, 'Start countdown');

		await waitForCountdown(page, '50 days left', '$800.00 at risk');
	});

	testApp('keeps the plan year across a reload', '/', async (page) => {
		await fillField(page, 'Balance', '$1,200');
		await pressControl(page, 'Start countdown');
		await waitForText(page, 'Your FSA');

		await page.reload();

		await waitForCountdown(page, '45 days left', '$1,200.00 at risk');
	});

	testApp('formats a pasted amount on blur', '/', async (page) => {
		await fillField(page, 'Balance', '1.200,50');

		await page.getByRole('textbox', { name: 'Balance' }).blur();

		await page.locator('input[value="$1,200.50"]').waitFor();
	});

	testApp(
		'changes the count at local midnight',
		{ url: '/?scenario=free', startTime: '2026-11-16T23:50:00-05:00' },
		async (page) => {
			await waitForCountdown(page, '45 days left', '$570.00 at risk');

			await page.clock.runFor('10:00');

			await waitForCountdown(page, '44 days left', '$570.00 at risk');
		},
	);

	testApp('starts the next plan year from Edit plan year', '/?scenario=free', async (page) => {
		await pressControl(page, 'Balance $1,600.00');
		await pressControl(page, 'Start next plan year');
		await fillField(page, 'Balance', '1500');
		await pressControl(page, 'Use the 2027 maximum');
		await pressControl(page, 'Save');

		await waitForCountdown(page, '410 days left', '$1,480.00 at risk');
	});

	testApp(
		'returns to Welcome after deleting the only plan year',
		'/?scenario=free',
		async (page) => {
			await pressControl(page, 'Balance $1,600.00');
			await pressControl(page, 'Delete plan year');
			await pressControl(page, /^Delete$/);

			await waitForText(page, 'Start countdown');
		},
	);

	testApp('starts over from corrupt data', '/?scenario=corrupt-data', async (page) => {
		await pressControl(page, 'Start over');
		await pressControl(page, 'Erase and start over');

		await waitForText(page, 'Start countdown');
	});

	testApp(
		'leads back from a render error',
		'/?scenario=free&receiptStorage=throwing',
		async (page) => {
			await causeRenderError(page);

			await pressControl(page, 'Back to Spendby');

			await waitForCountdown(page, '45 days left', '$570.00 at risk');
		},
	);

	testApp('leads back from an unknown link', '/nowhere?scenario=free', async (page) => {
		await pressControl(page, 'Back to Spendby');

		await waitForCountdown(page, '45 days left', '$570.00 at risk');
	});
});
