import { screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { buildExpense } from '@/test/builders';
import { fillField, pressControl } from '@/test/interactions';
import { fillExpense } from '@/test/recordInteractions';
import { renderApp, settleApp } from '@/test/renderApp';
import { renderFreeApp } from '@/test/renderTier';

/** Opens the camera, unmounts the app in the background, then starts a new one from storage. */
async function destroyActivityDuringCapture(app, pendingResult = 'picked') {
	app.services.imagePicker.pickImage = () => new Promise(() => {});
	await pressControl('Take photo');
	AppState.currentState = 'background';
	screen.unmount();
	await settleApp();
	AppState.currentState = 'active';
	const fakeValues = { ...app.fakeState.get(), imagePicker: pendingResult };
	return renderApp({ storedText: app.getStoredText(), fakeValues });
}

async function renderFilledForm() {
	const app = await renderFreeApp({ url: '/expense' });
	await fillExpense('45');
	await fillField('Note', 'Cleaning');
	return app;
}

it('restores the typed values and attaches the captured photo', async () => {
	const app = await destroyActivityDuringCapture(await renderFilledForm());

	await pressControl('Save');

	const [receiptPath] = app.fakeState.get().receiptPaths;
	expect(app.getStoredState().expenses).toMatchObject([
		{ amount: 4500, categoryId: 'dental', note: 'Cleaning', receiptPath },
	]);
});

it('keeps the earlier photo when the capture was cancelled', async () => {
	const firstApp = await renderFilledForm();
	await pressControl('Choose photo');
	const { receiptPaths } = firstApp.fakeState.get();

	const app = await destroyActivityDuringCapture(firstApp, 'cancelled');
	await pressControl('Save');

	expect(app.fakeState.get().receiptPaths).toEqual(receiptPaths);
	expect(app.getStoredState().expenses[0].receiptPath).toBe(receiptPaths[0]);
});

it('continues an edit instead of adding an expense', async () => {
	const firstApp = await renderFreeApp({
		url: '/expense?id=expense-1',
		state: { expenses: [buildExpense()] },
	});
	await fillField('Amount', '80');

	const app = await destroyActivityDuringCapture(firstApp);
	await pressControl('Save');

	expect(app.getStoredState().expenses).toMatchObject([{ id: 'expense-1', amount: 8000 }]);
});

it('asks before discarding the restored values', async () => {
	await destroyActivityDuringCapture(await renderFilledForm(), 'cancelled');

	await pressControl('Close');

	expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('does not restore a discarded draft at the next launch', async () => {
	const app = await destroyActivityDuringCapture(await renderFilledForm());
	await pressControl('Close');
	await pressControl('Discard');

	const relaunchedApp = await app.relaunch();

	expect(relaunchedApp.getPathname()).toBe('/');
	expect(app.fakeState.get().receiptPaths).toEqual([]);
});
