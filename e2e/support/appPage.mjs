export const VIEWPORTS = {
	regular: { width: 390, height: 844 },
	small: { width: 320, height: 568 },
};

// Scenarios are dated from today, so a fixed start time makes every run show the same dates.
const DEFAULT_START_TIME = '2026-11-16T09:41:00-05:00';

/**
 * Opens the dev entry in a new browser context. Returns { page, problems }, where `problems`
 * collects console errors, uncaught exceptions and requests that leave `origin`.
 */
export async function openApp(browser, origin, options) {
	const {
		url,
		viewport = VIEWPORTS.regular,
		startTime = DEFAULT_START_TIME,
		...contextOptions
	} = options;
	const context = await browser.newContext({
		viewport,
		timezoneId: 'America/New_York',
		reducedMotion: 'reduce',
		...contextOptions,
	});
	const page = await context.newPage();
	const problems = [];

	page.setDefaultTimeout(20_000);
	page.on('pageerror', (error) => problems.push(`Uncaught exception: ${error.message}`));
	page.on('console', (message) => {
		if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
	});
	await context.route(
		(requestUrl) => requestUrl.origin !== origin,
		(route) => {
			problems.push(`Outside request: ${route.request().url()}`);
			return route.abort();
		},
	);
	await page.clock.install({ time: new Date(startTime) });
	await page.goto(origin + url);
	return { page, problems };
}

/** Clicks the control named `name`. A string matches the start of the name. */
export function pressControl(page, name, role = 'button') {
	const pattern =
		typeof name === 'string' ? new RegExp(`^${name.replace(/[$.?()]/g, '\\$&')}`) : name;
	return page.getByRole(role, { name: pattern }).last().click();
}

export function fillField(page, label, text) {
	return page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

export function waitForText(page, text) {
	return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Waits for the countdown card whose accessible name has both texts. */
export function waitForCountdown(page, daysText, amountText) {
	const card = page.getByRole('group', { name: daysText });
	return card.and(page.getByRole('group', { name: amountText })).waitFor();
}

/** Needs the fake option receiptStorage=throwing. Mutes the error that React logs for it. */
export async function causeRenderError(page) {
	await page.evaluate(() => {
		console.error = () => {};
	});
	await pressControl(page, 'Expenses', 'tab');
	await waitForText(page, 'Something went wrong');
}
