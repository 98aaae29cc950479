import { screen } from 'expo-router/testing-library';

import { MAX_CUSTOM_CATEGORY_COUNT } from '@/constants/limits';
import { buildCategory, buildExpense, buildPlanStep } from '@/test/builders';
import { chooseOption, fillField, pressControl } from '@/test/interactions';
import { chooseMenuItem } from '@/test/recordInteractions';
import { renderFreeApp } from '@/test/renderTier';
import { buildBuiltInCategories } from '@/test/sliceBuilders';

function renderWithHearingCategory({ url = '/checklist', state } = {}) {
	const categories = [...buildBuiltInCategories(), buildCategory()];
	return renderFreeApp({ url, state: { categories, ...state } });
}

function listCustomCategories(app) {
	return app.getStoredState().categories.filter(({ builtIn }) => !builtIn);
}

it('adds a category with a name and an icon', async () => {
	const app = await renderFreeApp({ url: '/checklist' });

	await pressControl('Add category');
	await fillField('Name', '  Lab   tests ');
	await chooseOption('Test tube');
	await pressControl('Save');

	expect(screen.getByText('Lab tests')).toBeOnTheScreen();
	expect(listCustomCategories(app)).toMatchObject([{ name: 'Lab tests', icon: 'test-tube' }]);
});

it.each([
	['   ', 'Enter a name.'],
	['héaring ', 'You already have a category with this name.'],
	['DENTAL', 'You already have a category with this name.'],
])('refuses the name %j', async (name, expectedMessage) => {
	await renderWithHearingCategory({ url: '/custom-category' });

	await fillField('Name', name);
	await pressControl('Save');

	expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('refuses a name of only a zero-width space', async () => {
	await renderFreeApp({ url: '/custom-category' });

	await fillField('Name', '\u200b');
	await pressControl('Save');

	expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
});

it('renames a category, also to another case of its own name', async () => {
	const app = await renderWithHearingCategory();

	await chooseMenuItem('Hearing', 'Rename');
	await fillField('Name', 'HEARING');
	await pressControl('Save');

	expect(listCustomCategories(app)).toEqual([buildCategory({ name: 'HEARING' })]);
});

it('moves the expenses and steps of a deleted category to Other', async () => {
	const app = await renderWithHearingCategory({
		state: {
			expenses: [buildExpense({ categoryId: 'category-1' })],
			planSteps: [buildPlanStep({ categoryId: 'category-1' })],
		},
	});

	await chooseMenuItem('Hearing', 'Delete');
	await pressControl('Delete');

	expect(listCustomCategories(app)).toEqual([]);
	expect(app.getStoredState()).toMatchObject({
		expenses: [{ categoryId: 'other' }],
		planSteps: [{ categoryId: 'other' }],
	});
});

it('is reachable in the expense form', async () => {
	const app = await renderWithHearingCategory({ url: '/expense' });

	await fillField('Amount', '30');
	await pressControl('All categories');
	await chooseOption('Hearing');
	expect(screen.getByRole('radio', { name: 'Hearing' })).toBeChecked();
	await pressControl('Save');

	expect(app.getStoredState().expenses).toMatchObject([{ categoryId: 'category-1' }]);
});

it('does not rename a built-in category through a link', async () => {
	await renderFreeApp({ url: '/custom-category?id=dental' });

	expect(screen.getByText('That category isn’t here')).toBeOnTheScreen();
});

it('states the limit at MAX_CUSTOM_CATEGORY_COUNT', async () => {
	const customCategories = Array.from({ length: MAX_CUSTOM_CATEGORY_COUNT }, (_, index) =>
		buildCategory({ id: `category-${index}`, name: `Category ${index}` }),
	);

	await renderFreeApp({
		url: '/custom-category',
		state: { categories: [...buildBuiltInCategories(), ...customCategories] },
	});

	expect(screen.getByText(/^Spendby holds up to \d+ custom categories$/)).toBeOnTheScreen();
});
