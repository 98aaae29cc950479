/** @jest-environment ./test/timeZoneEnvironment.js */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { URGENCY_GRADIENTS } from '@/constants/colors';
import WIDGET_CATALOG from '@/constants/widgetCatalog.json';
import { getCountdown } from '@/lib/countdown';
import { addCalendarDays } from '@/lib/dates';
import { buildExpense, buildPlanYear } from '@/test/builders';
import { buildSnapshot, DEFAULT_TODAY, WIDGET_STATES } from '@/test/widgetStates';

import { EXPECTED_TEXTS } from './expectedTexts';
import {
	buildRuntimeSource,
	compileLayoutSource,
	createWidgetRenderer,
	findModifier,
	listModifiers,
	listNodes,
	listTexts,
	PROJECT_ROOT,
} from './widgetRuntime';

const FAMILIES = WIDGET_CATALOG.flatMap(({ supportedFamilies }) => supportedFamilies);
const CASES = Object.keys(WIDGET_STATES).flatMap((stateName) =>
	FAMILIES.map((family) => [stateName, family]),
);

let sources;
let renderWidget;

beforeAll(() => {
	sources = {
		runtimeSource: buildRuntimeSource(),
		layoutSource: compileLayoutSource({ isDev: false }),
	};
	renderWidget = createWidgetRenderer(sources);
});

// The 450-day tests cross daylight saving changes in this zone.
beforeEach(() => globalThis.setProcessTimeZone('America/Los_Angeles'));

function createEnvironment(widgetFamily, date = DEFAULT_TODAY) {
	const widgetContentMargins = { top: 16, bottom: 16, leading: 16, trailing: 16 };
	return { widgetFamily, widgetContentMargins, timestamp: new Date(`${date}T00:00`).getTime() };
}

function renderState(stateName, family, render = renderWidget) {
	const state = WIDGET_STATES[stateName];
	return render(buildSnapshot(state), createEnvironment(family, state.today));
}

function readPackageFiles(...filePaths) {
	return filePaths
		.map((filePath) => readFileSync(path.join(PROJECT_ROOT, 'node_modules', filePath), 'utf8'))
		.join('\n');
}

describe.each(CASES)('the %s state in %s', (stateName, family) => {
	it('shows its text', () => {
		const texts = listTexts(renderState(stateName, family));

		expect(texts.join(' | ')).toBe(EXPECTED_TEXTS[stateName][family]);
	});

	it('has a screen reader label, a link and a container background', () => {
		const tree = renderState(stateName, family);

		expect(findModifier(tree, 'accessibilityLabel').label).toMatch(/^[^{}]+\.$/);
		expect(findModifier(tree, 'widgetURL').url).toMatch(/^spendby:\/\/\//);
		expect(findModifier(tree, 'containerBackground').container).toBe('widget');
	});

	it('uses only views and modifiers that the native packages implement', () => {
		const tree = renderState(stateName, family);
		const swiftSource = readPackageFiles(
			'expo-widgets/ios/Widgets/DynamicView.swift',
			'expo-widgets/ios/Widgets/WidgetModifiers.swift',
			'@expo/ui/ios/Modifiers/ViewModifierRegistry.swift',
		);

		const declarations = [
			...listNodes(tree).map(({ type }) => `case "${type}":`),
			...listModifiers(tree).map(({ $type }) => `register("${$type}")`),
		];
		expect(declarations.filter((declaration) => !swiftSource.includes(declaration))).toEqual([]);
	});
});

it.each(FAMILIES)('renders %s identically in a development build', (family) => {
	const layoutSource = compileLayoutSource({ isDev: true });
	const renderDevWidget = createWidgetRenderer({ ...sources, layoutSource });

	const devTree = renderState('nextStep', family, renderDevWidget);

	expect(JSON.stringify(devTree)).toBe(JSON.stringify(renderState('nextStep', family)));
});

it.each(['accessoryRectangular', 'accessoryCircular'])(
	'keeps the step title out of %s',
	(family) => {
		expect(JSON.stringify(renderState('nextStep', family))).not.toContain('Eye exam');
	},
);

it('opens the Paywall from a locked widget', () => {
	const { url } = findModifier(renderState('free', 'systemSmall'), 'widgetURL');

	expect(url).toBe('spendby:///paywall?feature=widgets');
});

it('opens the plan from the next step', () => {
	const nodes = listNodes(renderState('nextStep', 'systemMedium'));

	expect(nodes.find(({ type }) => type === 'LinkView').props.destination).toBe('spendby:///plan');
});

it('draws half of the ring with 45 days left', () => {
	const modifiers = listModifiers(renderState('counting', 'systemMedium'));

	const [arcLength, circumference] = modifiers.find(({ style }) => style?.dash).style.dash;
	expect(arcLength / circumference).toBe(0.5);
});

it('draws its own background on iOS 16, which has no content margins', () => {
	const environment = { ...createEnvironment('systemSmall'), widgetContentMargins: undefined };

	const tree = renderWidget(buildSnapshot(), environment);

	expect(findModifier(tree, 'background').style.colors).toEqual(URGENCY_GRADIENTS.low);
});

it.each([
	['Pacific/Pago_Pago', '46'],
	['America/New_York', '45'],
	['Pacific/Kiritimati', '44'],
])('counts from the local date in %s', (timeZone, dayCountText) => {
	globalThis.setProcessTimeZone(timeZone);
	const timestamp = Date.parse('2026-11-16T10:30:00Z');
	const environment = { widgetFamily: 'accessoryCircular', timestamp };

	const tree = renderWidget(buildSnapshot(), environment);

	expect(listTexts(tree)[0]).toBe(dayCountText);
});

describe.each([
	['no rule', { planYearEnd: '2027-12-31' }, '$680.00'],
	['a grace period', { ruleType: 'grace', graceEnd: '2027-03-15' }, '$680.00'],
	['a carryover', { ruleType: 'carryover', carryoverCap: 64000 }, '$40.00'],
])('one snapshot of a plan year with %s', (_ruleName, overrides, amountText) => {
	const planYear = buildPlanYear(overrides);
	const expenses = [buildExpense({ amount: 12000 })];

	function getExpectedDaysPattern({ daysLeft, isDeadlinePassed }) {
		if (isDeadlinePassed) return /^(Deadline passed|Ended)$/;
		return new RegExp(`^${daysLeft === 0 ? 'Last day' : daysLeft}$`);
	}

	it('agrees with getCountdown on each of 450 days', () => {
		const snapshot = buildSnapshot({ planYears: [planYear], expenses });

		for (let dayIndex = 0; dayIndex < 450; dayIndex += 1) {
			const today = addCalendarDays(DEFAULT_TODAY, dayIndex);
			const countdown = getCountdown({ planYear, expenses, today });
			const [rectangular, circular, small, medium] = FAMILIES.map((family) =>
				renderWidget(snapshot, createEnvironment(family, today)),
			);

			for (const tree of [circular, small, medium]) {
				expect(listTexts(tree)[0]).toMatch(getExpectedDaysPattern(countdown));
			}
			for (const tree of [rectangular, small, medium]) {
				expect(listTexts(tree)).toContain(amountText);
				expect(listTexts(tree).join()).toMatch(countdown.isDeadlinePassed ? /lost/ : /at risk/);
			}
			const { colors } = findModifier(medium, 'containerBackground').style;
			expect(colors).toEqual(URGENCY_GRADIENTS[countdown.urgencyLevel]);
		}
	});
});
