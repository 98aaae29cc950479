import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { APP_URL } from '@/constants/widgets';
import { getWidgetContent } from '@/lib/widgetSnapshot';
import { buildExpense, buildPlanStep } from '@/test/builders';
import { fillField, pressControl } from '@/test/interactions';
import {
	chooseCurrency,
	chooseMenuItem,
	deleteOpenExpense,
	deleteOpenPlanYear,
} from '@/test/recordInteractions';
import { DEFAULT_TODAY, renderApp } from '@/test/renderApp';
import { changeFakeValues, renderFreeApp, renderProApp } from '@/test/renderTier';

const getSnapshot = (app) => app.services.widgets.getSnapshot();
const getTodayContent = (app) => getWidgetContent(getSnapshot(app), DEFAULT_TODAY);

describe('the snapshot is rewritten', () => {
	it('at a first launch, with the setup prompt', async () => {
		const app = await renderApp();

		expect(getSnapshot(app).setupPrompt).toMatchObject({ title: 'Set up your FSA' });
	});

	it('at launch, with the stored figures', async () => {
		const app = await renderFreeApp({ state: { expenses: [buildExpense()] } });

		expect(getSnapshot(app)).toMatchObject({ deadline: '2026-12-31', atRisk: 68000 });
	});

	it('after the balance changes', async () => {
		const app = await renderFreeApp({ url: '/plan-year' });

		await fillField('Balance', '500');
		await pressControl('Save');

		expect(getSnapshot(app).atRisk).toBe(50000);
	});

	it('after an expense is deleted', async () => {
		const app = await renderFreeApp({
			url: '/expense?id=expense-1',
			state: { expenses: [buildExpense()] },
		});

		await deleteOpenExpense();

		expect(getSnapshot(app).atRisk).toBe(80000);
	});

	it('after the next step changes', async () => {
		const laterStep = buildPlanStep({ id: 'b', title: 'Cleaning', targetDate: '2026-12-20' });
		const app = await renderProApp({
			url: '/plan',
			state: { planSteps: [buildPlanStep(), laterStep] },
		});

		await chooseMenuItem(buildPlanStep().title, 'Skip');

		expect(getSnapshot(app)).toMatchObject({
			nextStepTitle: 'Cleaning',
			nextStepDate: '2026-12-20',
		});
	});

	it('after the currency changes', async () => {
		const app = await renderFreeApp({ url: '/settings' });

		await chooseCurrency('Euro');

		expect(getTodayContent(app).accessibilityLabel).toMatch('€800 at risk');
	});

	it('after a refund, locked and without the step', async () => {
		const app = await renderProApp({ state: { planSteps: [buildPlanStep()] } });

		await changeFakeValues(app, { receiptStatus: 'revoked' });

		expect(getSnapshot(app)).toMatchObject({
			lockedPrompt: { title: 'Unlock with Pro' },
			nextStepTitle: null,
		});
	});

	it('after the last plan year is deleted, with the setup prompt', async () => {
		const app = await renderFreeApp({ url: '/plan-year' });

		await deleteOpenPlanYear();

		expect(getSnapshot(app).setupPrompt).toMatchObject({ title: 'Set up your FSA' });
	});
});

it('does not rewrite the snapshot for a change that it does not show', async () => {
	const app = await renderFreeApp({ url: '/checklist' });
	const writeSnapshot = jest.spyOn(app.services.widgets, 'writeSnapshot');

	await pressControl('Planned', 'radio');

	expect(writeSnapshot).not.toHaveBeenCalled();
});

it('continues from a tap on a locked widget to the unlocked widgets', async () => {
	const firstApp = await renderFreeApp();
	const app = await firstApp.relaunch(getSnapshot(firstApp).lockedPrompt.url.replace(APP_URL, '/'));

	await pressControl(/^Buy Pro/);
	await pressControl('See your widgets');

	expect(app.getPathname()).toBe('/widgets');
	expect(getSnapshot(app).lockedPrompt).toBeNull();
});

describe('the Widgets screen', () => {
	it('previews each widget from the written snapshot', async () => {
		const app = await renderProApp({ url: '/settings', state: { expenses: [buildExpense()] } });

		await pressControl('Widgets');

		const name = new RegExp(getTodayContent(app).accessibilityLabel.replaceAll('$', '\\$'));
		expect(screen.getAllByRole('img', { name })).toHaveLength(4);
	});

	it('says how to add a widget on this platform', async () => {
		await renderFreeApp({ url: '/widgets' });

		const expectedText = Platform.select({ ios: /tap Customize/, android: /drag a widget/ });
		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});
});
