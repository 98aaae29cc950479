// Every screen and state, for the screenshots and the accessibility test.
// An entry is [url, ...steps], and a step is a function of the page.
import { causeRenderError, fillField, pressControl, waitForText } from './appPage.mjs';

const press = (name, role) => (page) => pressControl(page, name, role);
const choose = (name) => press(name, 'radio');
const fill = (label, text) => (page) => fillField(page, label, text);
const waitFor = (text) => (page) => waitForText(page, text);
const scrollTo = (text) => (page) =>
	page
		.getByText(text)
		.last()
		.evaluate((element) => element.scrollIntoView({ block: 'center' }));
const advanceClock = (durationMs) => (page) => page.clock.runFor(durationMs);

const DASHBOARD_SCENARIOS =
	`free pro pro-no-plan no-expenses five-days one-day last-day grace-period
	all-carries-over all-spent overspent zero-balance deadline-passed passed-with-carryover
	passed-without-loss unfiled-claim final-result two-years carryover-changed one-million
	largest-values`.split(/\s+/);

const PLAN_SCENARIOS = `free pro pro-no-plan pro-plan-in-progress pro-steps-done pro-categories-done
	pro-all-spent pro-deadline-passed pro-two-years largest-values`.split(/\s+/);

const EXPENSES_SCENARIOS =
	'free free-limit no-expenses unfiled-claim two-years largest-values large-dataset'.split(' ');

function listScenarioStates(prefix, pathname, scenarios) {
	return Object.fromEntries(
		scenarios.map((scenario) => [`${prefix}-${scenario}`, [`${pathname}?scenario=${scenario}`]]),
	);
}

const WELCOME = '/?scenario=welcome';
const NEW_EXPENSE = '/expense?scenario=free';
const PAYWALL = '/paywall?scenario=free&feature=plan';

export const SCREEN_STATES = {
	welcome: [WELCOME],
	'welcome-carryover': [
		WELCOME,
		fill('Balance', '1600'),
		choose('Carryover'),
		press('Use the 2026'),
	],
	'welcome-cap-above-balance': [
		WELCOME,
		fill('Balance', '500'),
		choose('Carryover'),
		fill('Carryover cap', '680'),
		scrollTo('whole balance'),
	],
	'welcome-grace': [
		WELCOME,
		fill('Balance', '800'),
		choose('Grace period'),
		press('Grace period end'),
		press('March 31, 2027'),
		scrollTo('A grace period ends'),
	],
	'welcome-error': [WELCOME, fill('Balance', '12.345'), press('Start countdown')],
	'welcome-calendar': [WELCOME, press('Plan year end')],
	'welcome-rule-help': [WELCOME, press('Not sure?')],

	...listScenarioStates('dashboard', '/', DASHBOARD_SCENARIOS),
	'dashboard-calculation': ['/?scenario=free', press('How it adds up')],
	'dashboard-switcher': ['/?scenario=two-years', press(/Switch plan year/)],
	'dashboard-write-failure': ['/?scenario=free&storage=writeError', waitFor('aren’t saved')],

	'plan-year-edit': ['/plan-year?scenario=free'],
	'plan-year-edit-end': ['/plan-year?scenario=free', scrollTo('Delete plan year')],
	'plan-year-delete': ['/plan-year?scenario=free', press('Delete plan year')],
	'plan-year-leave-job': ['/plan-year?scenario=free', press('Leaving your job?')],
	'plan-year-next': ['/add-plan-year?scenario=passed-with-carryover', fill('Balance', '1500')],
	'plan-year-earlier': ['/add-plan-year?scenario=free&direction=earlier'],
	'plan-year-match': [
		'/match-account?scenario=unfiled-claim',
		fill('Account balance today', '1000'),
	],

	...listScenarioStates('expenses', '/expenses', EXPENSES_SCENARIOS),
	'expenses-filtered': ['/?scenario=unfiled-claim', press('$220.00 to claim')],
	'expenses-saved': [
		NEW_EXPENSE,
		fill('Amount', '120'),
		choose('Dental'),
		press('Save'),
		waitFor('Saved.'),
	],
	'expense-new': [NEW_EXPENSE, fill('Amount', '120'), choose('Dental')],
	'expense-errors': [NEW_EXPENSE, press('Save')],
	'expense-categories': [NEW_EXPENSE, press('All categories')],
	'expense-discard': [NEW_EXPENSE, fill('Amount', '120'), press('Close')],
	'expense-receipt': [
		NEW_EXPENSE,
		press('Choose photo'),
		press('I still need', 'switch'),
		scrollTo('I still need'),
	],
	'expense-photo-denied': [
		`${NEW_EXPENSE}&imagePicker=denied`,
		press('Take photo'),
		scrollTo('Camera access'),
	],
	'expense-after-deadline': ['/expense?scenario=deadline-passed', fill('Amount', '300')],
	'expense-grace-excess': ['/expense?scenario=two-years', fill('Amount', '300')],
	'expense-in-balance': [
		WELCOME,
		fill('Balance', '800'),
		press('Start countdown'),
		press('Log expense'),
		press('Date'),
		press('November 2, 2026'),
		scrollTo('already taken'),
	],
	'expense-edit': ['/expenses?scenario=largest-values', press('Orthodontic')],
	'expense-delete': ['/expenses?scenario=free', press('Dental'), press('Delete expense')],
	'expense-missing': ['/expense?scenario=free&id=unknown'],
	receipt: ['/expenses?scenario=free', press('View receipt')],
	'receipt-missing': ['/expenses?scenario=largest-values', press('Receipt photo missing')],

	checklist: ['/checklist?scenario=free'],
	'checklist-custom': ['/checklist?scenario=largest-values', scrollTo('Orthodontic retainers')],
	'checklist-search': ['/checklist?scenario=free', fill('Is it eligible?', 'tooth')],
	'checklist-no-match': ['/checklist?scenario=free', fill('Is it eligible?', 'kayak')],
	'category-detail': ['/category?scenario=free&id=vision'],
	'category-new': ['/custom-category?scenario=free', fill('Name', 'dental'), press('Save')],

	...listScenarioStates('plan', '/plan', PLAN_SCENARIOS),
	'plan-generated': [
		'/plan?scenario=pro-no-plan',
		press('Build my plan'),
		waitFor('Built with rules'),
	],
	'plan-generating': ['/plan?scenario=pro-no-plan&planModel=slow', press('Build my plan')],
	'plan-menu': ['/plan?scenario=pro', press('More actions for Eye exam')],
	'plan-mark-done': ['/plan?scenario=pro', press('Mark done')],
	'plan-remove-events': ['/plan?scenario=pro', press('Regenerate')],
	'plan-calendar-denied': ['/plan?scenario=pro&calendar=denied', press('Add to calendar')],
	'plan-step-edit': ['/step?scenario=pro&id=plan-step-5'],

	paywall: [PAYWALL],
	'paywall-limit': ['/expense?scenario=free-limit'],
	'paywall-loading': [`${PAYWALL}&billingConnection=unresponsive`],
	'paywall-unavailable': [`${PAYWALL}&billingConnection=offline`],
	'paywall-buying': [`${PAYWALL}&billingConnection=slow`, press('Buy Pro')],
	'paywall-pending': [`${PAYWALL}&buyOutcome=pending`, press('Buy Pro')],
	'paywall-failed': [`${PAYWALL}&buyOutcome=failed`, press('Buy Pro'), waitFor('go through')],
	'paywall-nothing-to-restore': [PAYWALL, press('Restore purchase'), waitFor('No purchase')],
	'paywall-purchased': [PAYWALL, press('Buy Pro')],
	'paywall-already-pro': ['/paywall?scenario=pro'],

	...listScenarioStates('settings', '/settings', ['free', 'pro']),
	'settings-currency': ['/settings?scenario=pro', press('Currency')],
	'settings-erase': ['/settings?scenario=pro', press('Erase all data')],
	...listScenarioStates('reminders', '/reminders', ['free', 'pro']),
	'reminders-denied': [
		'/reminders?scenario=pro&notificationPermission=denied',
		waitFor('Notifications are off'),
	],
	...listScenarioStates('calculator', '/calculator', [
		'free',
		'pro',
		'pro-no-plan',
		'largest-values',
	]),
	'calculator-line': ['/calculator-line?scenario=pro&id=line-1'],
	...listScenarioStates('widgets', '/widgets', ['free', 'pro', 'largest-values']),

	'recovery-unreadable': ['/?scenario=corrupt-data'],
	'recovery-newer-version': ['/?scenario=newer-version'],
	'recovery-slow': [
		'/?scenario=free&storage=slowRead',
		(page) => page.getByRole('progressbar').waitFor(),
		advanceClock(6000),
	],
	'render-error': ['/?scenario=free&receiptStorage=throwing', causeRenderError],
	'not-found': ['/nowhere?scenario=free'],
};

const SETTLE_DURATION_MS = 600;

/** Runs a state's steps on a page that has opened its url, and waits until the screen is still. */
export async function reachScreenState(page, steps) {
	for (const step of steps) await step(page);
	await page.locator('[role=heading]:visible').first().waitFor();
	await page.waitForLoadState('networkidle');
	await page.clock.runFor(SETTLE_DURATION_MS);
}
