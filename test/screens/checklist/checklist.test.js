import { fireEvent, screen, within } from 'expo-router/testing-library';

import { DISCLAIMER } from '@/constants/disclaimer';
import { buildExpense } from '@/test/builders';
import { fillField, pressControl } from '@/test/interactions';
import { settleApp } from '@/test/renderApp';
import { renderFreeApp } from '@/test/renderTier';

function renderChecklist(state) {
	return renderFreeApp({ url: '/checklist', state });
}

function getStateOption(categoryName, stateLabel) {
	return within(screen.getByLabelText(categoryName)).getByRole('radio', { name: stateLabel });
}

async function markCategory(categoryName, stateLabel) {
	fireEvent.press(getStateOption(categoryName, stateLabel));
	await settleApp();
}

describe('categories', () => {
	it('keeps planned and done across a relaunch', async () => {
		const app = await renderChecklist();
		await markCategory('Vision', 'Planned');
		await markCategory('Dental', 'Done');

		await app.relaunch('/checklist');

		expect(getStateOption('Vision', 'Planned')).toBeChecked();
		expect(getStateOption('Dental', 'Done')).toBeChecked();
		expect(screen.getByText('1 planned · 1 done')).toBeOnTheScreen();
	});

	it('plays a haptic on a change', async () => {
		const app = await renderChecklist();
		const playSelection = jest.spyOn(app.services.haptics, 'playSelection');

		await markCategory('Vision', 'Planned');

		expect(playSelection).toHaveBeenCalledTimes(1);
	});

	it('shows the amount spent in a category', async () => {
		await renderChecklist({ expenses: [buildExpense(), buildExpense({ id: 'b', amount: 550 })] });

		expect(screen.getByRole('button', { name: /Dental/ })).toHaveTextContent(/\$125\.50 spent/);
	});

	it('opens to what is eligible, what needs a letter and what is not', async () => {
		await renderChecklist();

		await pressControl(/OTC medicine/);

		expect(screen.getByText('Usually eligible')).toBeOnTheScreen();
		expect(screen.getByText('Usually needs a letter')).toBeOnTheScreen();
		expect(screen.getByText('Usually not eligible')).toBeOnTheScreen();
	});
});

describe('search', () => {
	async function searchChecklist(query) {
		await renderChecklist();
		await fillField('Is it eligible?', query);
	}

	it.each([
		['EYEGLÁSSES', 'Vision'],
		['band-aid', 'First aid'],
		['ibuprofen', 'OTC medicine'],
	])('finds %s in %s', async (query, categoryName) => {
		await searchChecklist(query);

		expect(screen.getAllByText(/^Usually/)[0]).toHaveTextContent(
			`Usually eligible · ${categoryName}`,
		);
	});

	it('opens the category of a result', async () => {
		await searchChecklist('eyeglasses');

		await pressControl(/Prescription glasses/);

		expect(screen.getByRole('heading', { name: 'Vision' })).toBeOnTheScreen();
	});

	it('says to ask the administrator when nothing matches', async () => {
		await searchChecklist('trombone');

		expect(screen.getByText(/Ask your plan administrator before you buy/)).toBeOnTheScreen();
		expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
	});

	it('returns to the categories when cleared', async () => {
		await searchChecklist('trombone');

		await pressControl('Clear search');

		expect(getStateOption('Vision', 'None')).toBeChecked();
	});
});
