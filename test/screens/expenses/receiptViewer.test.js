import { fireEvent, screen } from 'expo-router/testing-library';
import { Image } from 'react-native';

import { buildExpense } from '@/test/builders';
import { pressControl } from '@/test/interactions';
import { renderFreeApp } from '@/test/renderTier';

function renderList() {
	const expenses = [buildExpense({ receiptPath: 'receipt.jpg' })];
	return renderFreeApp({ url: '/expenses', state: { expenses } });
}

async function openViewer() {
	const app = await renderList();
	await pressControl('View receipt');
	return app;
}

it('shares the receipt that the thumbnail opened', async () => {
	const app = await openViewer();

	await pressControl('Share');

	expect(app.services.receipts.sharedPaths).toEqual(['receipt.jpg']);
});

it('reports a failed share', async () => {
	const app = await openViewer();
	jest.spyOn(app.services.receipts, 'shareReceipt').mockRejectedValue(new Error('No activity'));

	await pressControl('Share');

	expect(screen.getByText(/^Couldn’t share this receipt/)).toBeOnTheScreen();
});

it('returns to the list on Close', async () => {
	const app = await openViewer();

	await pressControl('Close');

	expect(app.getPathname()).toBe('/expenses');
});

it('shows a placeholder thumbnail for a missing file', async () => {
	await renderList();

	fireEvent(screen.getByLabelText('View receipt').findByType(Image), 'error');

	expect(screen.getByRole('button', { name: 'Receipt photo missing' })).toBeOnTheScreen();
});

it('explains a missing file and offers no Share', async () => {
	await openViewer();

	fireEvent(screen.getByLabelText('Receipt photo'), 'error');

	expect(screen.getByText('This photo is missing')).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

it('treats a linked receiptPath that is not a file name as missing', async () => {
	await renderFreeApp({ url: '/receipt?receiptPath=..%2Fother.jpg' });

	expect(screen.getByText('This photo is missing')).toBeOnTheScreen();
});
