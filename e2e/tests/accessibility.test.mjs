import assert from 'node:assert/strict';
import { after, describe } from 'node:test';

import axe from 'axe-core';

import { VIEWPORTS } from '../support/appPage.mjs';
import { closeBrowser, testApp } from '../support/appTest.mjs';
import { reachScreenState, SCREEN_STATES } from '../support/screenStates.mjs';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
	'[role=button], [role=tab], [role=radio], [role=switch], [role=menuitem], input, textarea';

// Together, the variants cover both appearances and both screen sizes.
const VARIANTS = [
	{ colorScheme: 'light', viewport: VIEWPORTS.regular },
	{ colorScheme: 'dark', viewport: VIEWPORTS.small },
];

async function listAxeViolations(page) {
	await page.evaluate(axe.source);
	const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
	return violations
		.filter(({ impact }) => ['serious', 'critical'].includes(impact))
		.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

function listSmallTargets(page) {
	return page
		.locator(CONTROL_SELECTOR)
		.evaluateAll(
			(controls, minSize) =>
				controls
					.filter(
						({ offsetWidth, offsetHeight }) =>
							offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minSize,
					)
					.map(
						(control) =>
							`target under ${minSize} points: ${control.ariaLabel ?? control.textContent}`,
					),
			MIN_TARGET_SIZE,
		);
}

function listTruncatedFigures(page) {
	return page
		.locator('[style*=tabular-nums]')
		.evaluateAll((figures) =>
			figures
				.filter(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth)
				.map((figure) => `truncated figure: ${figure.textContent}`),
		);
}

describe('accessibility', { concurrency: 3 }, () => {
	after(closeBrowser);

	for (const [name, [url, ...steps]] of Object.entries(SCREEN_STATES)) {
		for (const variant of VARIANTS) {
			testApp(
				`${name} has no defect in ${variant.colorScheme}`,
				{ url, ...variant },
				async (page) => {
					await reachScreenState(page, steps);

					const defects = [
						...(await listAxeViolations(page)),
						...(await listSmallTargets(page)),
						...(await listTruncatedFigures(page)),
					];

					assert.deepEqual(defects, []);
				},
			);
		}
	}
});
