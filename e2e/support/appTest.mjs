import assert from 'node:assert/strict';
import { it } from 'node:test';

import { openApp } from './appPage.mjs';
import { launchBrowser, serveExport } from './browser.mjs';

const server = await serveExport();
const browser = await launchBrowser();

export async function closeBrowser() {
	await browser.close();
	server.close();
}

/**
 * Declares a test that runs on a new page, and fails on a console error or an outside request.
 * `options` is a URL, or the options of openApp.
 */
export function testApp(name, options, runTest) {
	it(name, async () => {
		const appOptions = typeof options === 'string' ? { url: options } : options;
		const { page, problems } = await openApp(browser, server.origin, appOptions);
		try {
			await runTest(page);
			assert.deepEqual(problems, []);
		} finally {
			await page.context().close();
		}
	});
}
