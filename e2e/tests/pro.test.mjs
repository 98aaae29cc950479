import { after, describe } from 'node:test';

import { fillField, pressControl, waitForText } from '../support/appPage.mjs';
import { closeBrowser, testApp } from '../support/appTest.mjs';

describe('Pro', () => {
	after(closeBrowser);

	testApp(
		'continues to the expense form after a purchase',
		'/?scenario=free-limit',
		async (page) => {
			await pressControl(page, 'Log expense');
			await pressControl(page, 'Buy Pro · $4.99');
			await pressControl(page, 'Log your expense');

			await page.getByRole('textbox', { name: 'Amount' }).waitFor();
		},
	);

	testApp('keeps a purchase across a reload', '/?scenario=free', async (page) => {
		await pressControl(page, 'Get a step-by-step plan');
		await pressControl(page, 'Buy Pro');
		await pressControl(page, 'Go to your plan');
		await waitForText(page, 'No plan yet');

		await page.reload();

		await waitForText(page, 'Build my plan');
	});

	testApp('generates a plan with the rules', '/plan?scenario=pro-no-plan', async (page) => {
		await pressControl(page, 'Build my plan');

		await waitForText(page, 'Built with rules');
	});

	testApp(
		'generates a plan with the model',
		'/plan?scenario=pro-no-plan&planModel=available',
		async (page) => {
			await pressControl(page, 'Build my plan');

			await waitForText(page, 'Built on-device');
		},
	);

	testApp('edits a step', '/plan?scenario=pro', async (page) => {
		await pressControl(page, 'More actions for Refill');
		await pressControl(page, /Edit/, 'menuitem');
		await fillField(page, 'Title', 'Refill the inhaler');
		await pressControl(page, 'Save');

		await page.getByRole('button', { name: 'More actions for Refill the inhaler' }).waitFor();
	});

	testApp('deletes a step from its menu', '/plan?scenario=pro', async (page) => {
		await pressControl(page, 'More actions for Refill');
		await pressControl(page, /Delete/, 'menuitem');
		await pressControl(page, 'Delete');

		await waitForText(page, '$1,100');
	});

	testApp('adds a step to the calendar', '/plan?scenario=pro-plan-in-progress', async (page) => {
		await pressControl(page, 'Add to calendar');

		await waitForText(page, 'In calendar');
	});

	testApp('stays erased after a reload', '/settings?scenario=pro', async (page) => {
		await pressControl(page, 'Erase all data');
		await pressControl(page, 'Erase everything');
		await pressControl(page, 'Remove event');
		await waitForText(page, 'Start countdown');

		await page.reload();

		await waitForText(page, 'Start countdown');
	});

	testApp('applies the dark appearance', '/settings?scenario=pro', async (page) => {
		await pressControl(page, 'Appearance');
		await pressControl(page, 'Dark', 'radio');

		await page.waitForFunction(
			() =>
				getComputedStyle(document.querySelector('[role=heading]')).color === 'rgb(255, 255, 255)',
		);
	});
});
