import { screen } from 'expo-router/testing-library';

import { pressControl } from '@/test/interactions';
import { logExpense } from '@/test/recordInteractions';
import { advanceTime } from '@/test/renderApp';
import { renderFreeApp } from '@/test/renderTier';

it('outlives the sheet that raised it', async () => {
	await renderFreeApp();

	await logExpense('120');

	expect(screen.getByText('Saved. $680.00 at risk.')).toBeOnTheScreen();
});

it('does not restart its timeout on the next screen', async () => {
	await renderFreeApp();
	await logExpense('120');
	await advanceTime(1000);

	await pressControl('Log expense');
	await advanceTime(1000);

	expect(screen.queryByText(/^Saved/)).toBeNull();
});
