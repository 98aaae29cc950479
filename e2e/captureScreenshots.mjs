// Usage: node e2e/captureScreenshots.mjs [NAME_PATTERN] [VARIANT_PATTERN]
// Writes screenshots/<viewport>-<colorScheme>/<name>.png.
import path from 'node:path';

import { openApp, VIEWPORTS } from './support/appPage.mjs';
import { launchBrowser, PROJECT_ROOT, serveExport } from './support/browser.mjs';
import { reachScreenState, SCREEN_STATES } from './support/screenStates.mjs';

const [namePattern, variantPattern] = [2, 3].map((index) => new RegExp(process.argv[index] ?? ''));
const states = Object.entries(SCREEN_STATES).filter(([name]) => namePattern.test(name));
const variants = Object.entries(VIEWPORTS)
	.flatMap(([viewportName, viewport]) =>
		['light', 'dark'].map((colorScheme) => ({
			variantName: `${viewportName}-${colorScheme}`,
			viewport,
			colorScheme,
		})),
	)
	.filter(({ variantName }) => variantPattern.test(variantName));

const server = await serveExport();
const browser = await launchBrowser();

async function captureVariant({ variantName, ...options }) {
	for (const [name, [url, ...steps]] of states) {
		const { page, problems } = await openApp(browser, server.origin, {
			url,
			deviceScaleFactor: 2,
			...options,
		});
		await reachScreenState(page, steps).catch((error) => problems.push(error.message));
		await page.screenshot({
			path: path.join(PROJECT_ROOT, 'screenshots', variantName, `${name}.png`),
		});
		await page.context().close();
		if (problems.length > 0) {
			console.error(`${variantName}/${name}: ${problems.join('\n')}`);
			process.exitCode = 1;
		}
	}
}

await Promise.all(variants.map(captureVariant));
await browser.close();
server.close();
console.log(`Captured ${states.length} states in ${variants.length} variants.`);
