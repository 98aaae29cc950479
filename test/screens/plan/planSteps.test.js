import { screen } from 'expo-router/testing-library';

import { buildExpense, buildPlanStep } from '@/test/builders';
import { chooseOption, fillField, openTab, pickDate, pressControl } from '@/test/interactions';
import { chooseMenuItem, deleteOpenExpense } from '@/test/recordInteractions';
import { renderProApp } from '@/test/renderTier';

const STEP_TITLE = buildPlanStep().title;

function renderPlanStep(stepFields) {
	return renderProApp({ url: '/plan', state: { planSteps: [buildPlanStep(stepFields)] } });
}

const getStoredStep = (app) => app.getStoredState().planSteps[0];

describe('the form', () => {
	it('adds a manual step', async () => {
		const app = await renderProApp({ url: '/plan' });

		await pressControl('Add step');
		await fillField('Title', 'Night guard');
		await fillField('Estimated cost', '300');
		await chooseOption('Dental');
		await pickDate('Target date', '2026-12-15');
		await pressControl('Save');

		expect(screen.getByText('Tue, Dec 15 · Dental')).toBeOnTheScreen();
		expect(getStoredStep(app)).toMatchObject({
			title: 'Night guard',
			estCost: 30000,
			status: 'todo',
			source: 'manual',
		});
	});

	it('requires a title, a cost and a category', async () => {
		await renderProApp({ url: '/step' });

		await pressControl('Save');

		expect(screen.getAllByRole('alert')).toHaveLength(3);
	});

	it('makes an edited generated step manual', async () => {
		const app = await renderPlanStep();

		await chooseMenuItem(STEP_TITLE, 'Edit');
		await fillField('Estimated cost', '350');
		await pressControl('Save');

		expect(getStoredStep(app)).toEqual(buildPlanStep({ estCost: 35000, source: 'manual' }));
	});

	it('keeps the source of a step that is saved unchanged', async () => {
		const app = await renderPlanStep();

		await chooseMenuItem(STEP_TITLE, 'Edit');
		await pressControl('Save');

		expect(getStoredStep(app).source).toBe('rules');
	});
});

describe('the menu', () => {
	it.each([
		['todo', 'Skip', 'skipped'],
		['skipped', 'Reopen', 'todo'],
		['done', 'Reopen', 'todo'],
	])('changes a %s step with %s to %s', async (status, itemLabel, expectedStatus) => {
		const app = await renderPlanStep({ status });

		await chooseMenuItem(STEP_TITLE, itemLabel);

		expect(getStoredStep(app).status).toBe(expectedStatus);
	});

	it('deletes a step after a confirmation', async () => {
		await renderPlanStep();

		await chooseMenuItem(STEP_TITLE, 'Delete');
		await pressControl('Delete');

		expect(screen.getByText('No plan yet')).toBeOnTheScreen();
	});
});

describe('marking a step done', () => {
	it('offers its expense, prefilled, and returns to the plan', async () => {
		const app = await renderPlanStep();

		await pressControl('Mark done');
		await pressControl('Log expense');
		await pressControl('Save');

		expect(app.getPathname()).toBe('/plan');
		expect(app.getStoredState().expenses).toMatchObject([
			{ amount: 48000, categoryId: 'vision', note: STEP_TITLE, date: '2026-12-01' },
		]);
		expect(screen.queryByRole('button', { name: 'Log expense' })).toBeNull();
	});

	it('keeps the offer after Not now', async () => {
		const app = await renderPlanStep();

		await pressControl('Mark done');
		await pressControl('Not now');

		expect(getStoredStep(app).status).toBe('done');
		expect(screen.getByRole('button', { name: 'Log expense' })).toBeOnTheScreen();
	});

	it('offers the expense again once it is deleted', async () => {
		await renderProApp({
			url: '/expense?id=expense-1',
			state: {
				expenses: [buildExpense()],
				planSteps: [buildPlanStep({ status: 'done', expenseId: 'expense-1' })],
			},
		});

		await deleteOpenExpense();
		await openTab('Plan');

		expect(screen.getByRole('button', { name: 'Log expense' })).toBeOnTheScreen();
	});
});
