import assert from 'node:assert/strict';
import { after, describe } from 'node:test';

import {
	fillField,
	pressControl,
	VIEWPORTS,
	waitForCountdown,
	waitForText,
} from '../support/appPage.mjs';
import { closeBrowser, testApp } from '../support/appTest.mjs';

const NO_EXPENSES = '/?scenario=no-expenses';

async function enterExpense(page, amountText) {
	await pressControl(page, 'Log expense');
	await fillField(page, 'Amount', amountText);
	await pressControl(page, 'Dental', 'radio');
}

describe('expenses', () => {
	after(closeBrowser);

	testApp('lowers the money at risk', NO_EXPENSES, async (page) => {
		await enterExpense(page, '120');
		await pressControl(page, 'Save');
		await pressControl(page, 'Home', 'tab');

		await waitForCountdown(page, '21 days left', '$680.00 at risk');
	});

	testApp(
		'shows a new expense that the claims filter would hide',
		'/?scenario=unfiled-claim',
		async (page) => {
			await pressControl(page, /to claim/);
			await page.getByRole('radio', { name: /to claim/, checked: true }).waitFor();

			await enterExpense(page, '17');
			await pressControl(page, 'Save');

			await page.getByRole('button', { name: /^Dental.*\$17\.00/ }).waitFor();
		},
	);

	testApp('saves once on a double tap', NO_EXPENSES, async (page) => {
		await enterExpense(page, '120');

		await page.getByRole('button', { name: 'Save' }).dblclick();

		await waitForText(page, '1 of 5 free expenses');
	});

	testApp('logs an expense with a photo that opens in the viewer', NO_EXPENSES, async (page) => {
		await enterExpense(page, '69.84');
		await pressControl(page, 'Take photo');
		await waitForText(page, 'Receipt attached');
		await pressControl(page, 'Save');
		await waitForText(page, '1 of 5 free expenses');

		await pressControl(page, 'View receipt');

		await page.getByRole('img', { name: 'Receipt photo' }).waitFor();
	});

	testApp('zooms the receipt on a double tap', '/expenses?scenario=free', async (page) => {
		await pressControl(page, 'View receipt');
		await waitForText(page, 'double-tap to zoom');

		await page.mouse.dblclick(200, 400, { delay: 30 });

		await page.locator('[style*="scale(3)"]').waitFor();
	});

	testApp('keeps what was typed when closing is cancelled', NO_EXPENSES, async (page) => {
		await enterExpense(page, '120');
		await pressControl(page, 'Close');
		await pressControl(page, 'Keep editing');

		assert.equal(await page.getByRole('textbox', { name: 'Amount' }).inputValue(), '$120.00');
	});

	testApp(
		'scrolls to an invalid field',
		{ url: NO_EXPENSES, viewport: VIEWPORTS.small },
		async (page) => {
			await enterExpense(page, '');
			await page.getByText('I still need to file a claim').scrollIntoViewIfNeeded();

			await pressControl(page, 'Save');

			await page.waitForFunction(
				() => document.querySelector('[role=alert]')?.getBoundingClientRect().top > 0,
			);
		},
	);

	testApp(
		'renames a custom category from its menu',
		'/checklist?scenario=largest-values',
		async (page) => {
			await pressControl(page, 'More actions for Orthodontic');
			await pressControl(page, /Rename/, 'menuitem');
			await fillField(page, 'Name', 'Retainers');
			await pressControl(page, 'Save');

			await page.getByRole('radiogroup', { name: 'Retainers', exact: true }).waitFor();
		},
	);
});
