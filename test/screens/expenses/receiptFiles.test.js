import { screen } from 'expo-router/testing-library';

import { waitForDelay } from '@/dev/fakes/waitForDelay';
import { buildExpense } from '@/test/builders';
import { pressControl } from '@/test/interactions';
import { deleteOpenExpense, deleteOpenPlanYear, fillExpense } from '@/test/recordInteractions';
import { advanceTime, settleApp } from '@/test/renderApp';
import { renderFreeApp } from '@/test/renderTier';

const EDIT_URL = '/expense?id=expense-1';
const ENCODING_DURATION_MS = 10_000;

function renderWithReceipt(url) {
	return renderFreeApp({ url, state: { expenses: [buildExpense({ receiptPath: 'old.jpg' })] } });
}

async function renderFilledForm(fakeValues) {
	const app = await renderFreeApp({ url: '/expense', fakeValues });
	await fillExpense('45');
	return app;
}

function delayEncoding({ services: { receipts } }) {
	const { saveReceipt } = receipts;
	receipts.saveReceipt = (...args) =>
		waitForDelay(ENCODING_DURATION_MS).then(() => saveReceipt(...args));
}

async function discardForm() {
	await pressControl('Close');
	await pressControl('Discard');
}

const listFiles = (app) => app.fakeState.get().receiptPaths;
const getStoredPath = (app) => app.getStoredState().expenses[0].receiptPath;

describe('attaching', () => {
	it.each([
		['Take photo', 'camera'],
		['Choose photo', 'library'],
	])('stores the photo from %s with the expense', async (buttonName, expectedSource) => {
		const app = await renderFilledForm();
		const pickImage = jest.spyOn(app.services.imagePicker, 'pickImage');

		await pressControl(buttonName);
		await pressControl('Save');

		expect(pickImage.mock.calls).toEqual([[expectedSource]]);
		expect(listFiles(app)).toEqual([getStoredPath(app)]);
	});

	it('keeps what was typed when the disk is full', async () => {
		await renderFilledForm({ receiptStorage: 'full' });

		await pressControl('Take photo');

		expect(screen.getByText('That photo couldn’t be added')).toBeOnTheScreen();
		expect(screen.getByLabelText('Amount')).toHaveDisplayValue('45');
	});

	it('saves without a photo after a failed copy', async () => {
		const app = await renderFilledForm({ receiptStorage: 'full' });
		await pressControl('Take photo');

		await pressControl('Save');

		expect(app.getStoredState().expenses).toMatchObject([{ amount: 4500, receiptPath: null }]);
	});

	it('does not save while the photo is being encoded', async () => {
		const app = await renderFilledForm();
		delayEncoding(app);
		await pressControl('Take photo');

		await pressControl('Save');

		expect(screen.getByText(/^Still adding your photo/)).toBeOnTheScreen();
		expect(app.getStoredState().expenses).toEqual([]);
	});

	it('keeps the stored photo when the picker is cancelled', async () => {
		const app = await renderWithReceipt(EDIT_URL);
		app.fakeState.set({ imagePicker: 'cancelled' });

		await pressControl('Take photo');
		await pressControl('Save');

		expect(getStoredPath(app)).toBe('old.jpg');
		expect(listFiles(app)).toEqual(['old.jpg']);
	});
});

describe('no file is left behind', () => {
	it('after replacing a photo twice', async () => {
		const app = await renderWithReceipt(EDIT_URL);

		await pressControl('Take photo');
		await pressControl('Choose photo');
		await pressControl('Save');

		expect(getStoredPath(app)).not.toBe('old.jpg');
		expect(listFiles(app)).toEqual([getStoredPath(app)]);
	});

	it('after removing a photo', async () => {
		const app = await renderWithReceipt(EDIT_URL);

		await pressControl('Remove photo');
		await pressControl('Save');

		expect(listFiles(app)).toEqual([]);
	});

	it('after deleting the expense', async () => {
		const app = await renderWithReceipt(EDIT_URL);

		await deleteOpenExpense();

		expect(listFiles(app)).toEqual([]);
	});

	it('after deleting the plan year', async () => {
		const app = await renderWithReceipt('/plan-year');

		await deleteOpenPlanYear();

		expect(listFiles(app)).toEqual([]);
	});

	it('after discarding a replacement', async () => {
		const app = await renderWithReceipt(EDIT_URL);

		await pressControl('Take photo');
		await discardForm();

		expect(listFiles(app)).toEqual(['old.jpg']);
	});

	it('after discarding the form while the photo is being encoded', async () => {
		const app = await renderFilledForm();
		delayEncoding(app);
		await pressControl('Take photo');

		await discardForm();
		await advanceTime(ENCODING_DURATION_MS);
		await settleApp();

		expect(listFiles(app)).toEqual([]);
	});

	it('after the app was killed with an unsaved photo', async () => {
		const app = await renderFreeApp({ fakeValues: { receiptPaths: ['unsaved.jpg'] } });

		expect(listFiles(app)).toEqual([]);
	});
});
