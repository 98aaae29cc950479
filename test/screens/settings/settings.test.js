import { screen } from 'expo-router/testing-library';

import { DISCLAIMER } from '@/constants/disclaimer';
import { buildCategory, buildExpense, buildPlanStep } from '@/test/builders';
import { chooseOption, openTab, pressControl } from '@/test/interactions';
import { chooseCurrency, eraseAllData } from '@/test/recordInteractions';
import { renderFreeApp, renderProApp } from '@/test/renderTier';
import { buildBuiltInCategories, buildReminders } from '@/test/sliceBuilders';
import { parseStoredState, serializeStoredState } from '@/test/storedState';

const url = '/settings';

it('shows the disclaimer, the privacy statement and the version', async () => {
	await renderFreeApp({ url });

	expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
	expect(screen.getByText(/Your data stays on this phone/)).toBeOnTheScreen();
	expect(screen.getByText(/^Version /)).toBeOnTheScreen();
});

it('keeps Pro when Restore cannot reach billing', async () => {
	await renderProApp({ url, fakeValues: { billingConnection: 'offline' } });

	await pressControl('Restore');

	expect(screen.getByText(/^Couldn’t reach the store/)).toBeOnTheScreen();
	expect(screen.getByText('Unlocked')).toBeOnTheScreen();
});

it('returns to Settings after a purchase that began there', async () => {
	const app = await renderFreeApp({ url });

	await pressControl('Get Pro');
	await pressControl(/^Buy Pro/);
	await pressControl('Continue');

	expect(app.getPathname()).toBe(url);
});

it('applies the chosen appearance at the next launch', async () => {
	const app = await renderFreeApp({ url });
	await pressControl(/Appearance/);
	await chooseOption('Dark');
	const setColorScheme = jest.spyOn(app.services.system, 'setColorScheme');

	await app.relaunch();

	expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

describe('currency', () => {
	it('says that nothing is converted', async () => {
		await renderFreeApp({ url });

		await pressControl(/Currency/);

		expect(screen.getByText(/Your amounts are not converted/)).toBeOnTheScreen();
	});

	it('changes only the symbol', async () => {
		await renderFreeApp({ url });

		await chooseCurrency('Euro');
		await openTab('Home');

		expect(screen.getByLabelText(/€800\.00 at risk/)).toBeOnTheScreen();
	});

	it.each([
		['GBP', 'GBP'],
		['JPY', 'USD'],
		[null, 'USD'],
	])('defaults from the device currency %s to %s', async (deviceCode, expectedCode) => {
		const app = await renderFreeApp();
		app.services.system.getCurrencyCode = () => deviceCode;

		await app.relaunch(url);

		expect(screen.getByText(expectedCode)).toBeOnTheScreen();
	});
});

describe('Erase all data', () => {
	it('erases nothing when cancelled', async () => {
		const app = await renderFreeApp({ url, state: { expenses: [buildExpense()] } });

		await pressControl('Erase all data');
		await pressControl('Cancel');

		expect(app.getStoredState().expenses).toHaveLength(1);
	});

	it('leaves no record or file after a relaunch', async () => {
		const app = await renderProApp({
			url,
			state: {
				expenses: [buildExpense({ receiptPath: 'receipt.jpg' })],
				categories: [...buildBuiltInCategories(() => 'done'), buildCategory()],
				planSteps: [buildPlanStep()],
				reminders: buildReminders({ enabledOffsets: [7] }),
				calculator: { lines: [{ id: 'a', label: 'A', amount: 1 }], annualLimit: 5, payPeriods: 12 },
				settings: { currencyCode: 'EUR', appearance: 'dark' },
			},
		});

		await eraseAllData();
		const relaunchedApp = await app.relaunch();

		const storedState = app.getStoredState();
		const { entitlement } = storedState;
		expect(relaunchedApp.getPathname()).toBe('/welcome');
		expect(storedState).toEqual(parseStoredState(serializeStoredState({ entitlement })));
		expect(app.fakeState.get().receiptPaths).toEqual([]);
	});

	it('asks billing again', async () => {
		const app = await renderProApp({ url });
		const getReceiptStatus = jest.spyOn(app.services.billing, 'getReceiptStatus');

		await eraseAllData();

		expect(getReceiptStatus).toHaveBeenCalledTimes(1);
	});

	it.each(['online', 'offline'])('keeps Pro for a buyer who is %s', async (billingConnection) => {
		const app = await renderProApp({ url, fakeValues: { billingConnection } });

		await eraseAllData();

		expect(app.getStoredState().entitlement.isPro).toBe(true);
	});
});
