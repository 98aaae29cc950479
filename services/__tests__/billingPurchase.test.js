import { Platform } from 'react-native';

import { BILLING_TIMEOUT_MS } from '@/constants/billing';
import { getBillingModule } from '@/modules/billing';
import { createBillingService } from '@/services/billing';

import {
	buildBillingModule,
	buildPlayPurchase,
	OWNED_PURCHASE,
	UNVERIFIED_PURCHASE,
} from './billingFixtures';

jest.mock('@/modules/billing');

const billing = createBillingService();
let nativeModule;

beforeEach(() => {
	nativeModule = buildBillingModule();
	getBillingModule.mockReturnValue(nativeModule);
});

afterEach(() => {
	jest.restoreAllMocks();
	jest.useRealTimers();
});

describe('buy', () => {
	it.each([
		[
			'a verified purchase',
			{ outcome: 'completed', purchases: [OWNED_PURCHASE] },
			{ status: 'purchased', transactionId: '1001' },
		],
		[
			'an unverified purchase',
			{ outcome: 'completed', purchases: [UNVERIFIED_PURCHASE] },
			{ status: 'failed' },
		],
		[
			'a delayed payment',
			{ outcome: 'completed', purchases: [buildPlayPurchase({ state: 'pending' })] },
			{ status: 'pending' },
		],
		['Ask to Buy', { outcome: 'pending' }, { status: 'pending' }],
		['a dismissed sheet', { outcome: 'cancelled' }, { status: 'cancelled' }],
		['an unknown outcome', { outcome: 'unknown' }, { status: 'failed' }],
	])('translates %s', async (_description, nativeResult, expectedResult) => {
		nativeModule.purchase.mockResolvedValue(nativeResult);

		expect(await billing.buy()).toEqual(expectedResult);
	});

	it('reports a store error as failed', async () => {
		nativeModule.purchase.mockRejectedValue(new Error('declined'));

		expect(await billing.buy()).toEqual({ status: 'failed' });
	});

	it('acknowledges a Google Play purchase', async () => {
		nativeModule.purchase.mockResolvedValue({
			outcome: 'completed',
			purchases: [buildPlayPurchase()],
		});

		await billing.buy();

		expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token');
	});

	it('reports an already owned product as purchased once a query confirms it', async () => {
		nativeModule.purchase.mockResolvedValue({ outcome: 'alreadyOwned' });
		nativeModule.getPurchases.mockResolvedValue([buildPlayPurchase()]);

		expect(await billing.buy()).toEqual({ status: 'purchased', transactionId: 'GPA.1' });
	});

	it('reports an already owned product as failed when no query confirms it', async () => {
		nativeModule.purchase.mockResolvedValue({ outcome: 'alreadyOwned' });

		expect(await billing.buy()).toEqual({ status: 'failed' });
	});
});

describe('restore', () => {
	it('resolves to the receipt status', async () => {
		nativeModule.getPurchases.mockResolvedValue([OWNED_PURCHASE]);

		expect(await billing.restore()).toEqual({ status: 'owned', transactionId: '1001' });
	});

	it('is unavailable when the query exceeds BILLING_TIMEOUT_MS', async () => {
		jest.useFakeTimers();
		nativeModule.getPurchases.mockReturnValue(new Promise(() => {}));

		const result = billing.restore();
		await jest.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS);

		expect(await result).toEqual({ status: 'unavailable' });
	});

	it('does not sync on Android', async () => {
		jest.replaceProperty(Platform, 'OS', 'android');

		await billing.restore();

		expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
	});
});

describe('restore on iOS', () => {
	beforeEach(() => {
		jest.replaceProperty(Platform, 'OS', 'ios');
	});

	it('is cancelled when the user dismisses the sign-in prompt', async () => {
		nativeModule.syncPurchases.mockResolvedValue('cancelled');

		expect(await billing.restore()).toEqual({ status: 'cancelled' });
	});

	it('is unavailable when the sync fails', async () => {
		nativeModule.syncPurchases.mockRejectedValue(new Error('offline'));

		expect(await billing.restore()).toEqual({ status: 'unavailable' });
	});

	it('applies no timeout to the sign-in prompt', async () => {
		jest.useFakeTimers();
		const signInDurationMs = BILLING_TIMEOUT_MS * 6;
		nativeModule.syncPurchases.mockReturnValue(
			new Promise((resolve) => setTimeout(resolve, signInDurationMs, 'synced')),
		);
		nativeModule.getPurchases.mockResolvedValue([OWNED_PURCHASE]);

		const result = billing.restore();
		await jest.advanceTimersByTimeAsync(signInDurationMs);

		expect(await result).toMatchObject({ status: 'owned' });
	});
});
