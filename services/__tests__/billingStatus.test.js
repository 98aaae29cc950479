import { getBillingModule } from '@/modules/billing';
import { createBillingService } from '@/services/billing';

import {
	buildBillingModule,
	buildPlayPurchase,
	OWNED_PURCHASE,
	REVOKED_PURCHASE,
	UNVERIFIED_PURCHASE,
} from './billingFixtures';

jest.mock('@/modules/billing');

const billing = createBillingService();
let nativeModule;

beforeEach(() => {
	nativeModule = buildBillingModule();
	getBillingModule.mockReturnValue(nativeModule);
});

describe('getProduct', () => {
	it('resolves to the store price', async () => {
		expect(await billing.getProduct()).toBe('$4.99');
	});

	it('rejects when the store returns no product', async () => {
		nativeModule.getPrice.mockResolvedValue(null);

		await expect(billing.getProduct()).rejects.toThrow('no price');
	});
});

describe('getReceiptStatus', () => {
	it.each([
		['a purchase', [OWNED_PURCHASE], { status: 'owned', transactionId: '1001' }],
		['a refund', [REVOKED_PURCHASE], { status: 'revoked' }],
		[
			'a purchase after a refund',
			[REVOKED_PURCHASE, OWNED_PURCHASE],
			{ status: 'owned', transactionId: '1001' },
		],
		['a delayed payment', [buildPlayPurchase({ state: 'pending' })], { status: 'pending' }],
		[
			'a promo code',
			[buildPlayPurchase({ transactionId: null })],
			{ status: 'owned', transactionId: 'token' },
		],
		['an unverified purchase', [UNVERIFIED_PURCHASE], { status: 'unavailable' }],
		['an empty list from a reachable store', [], { status: 'notOwned' }],
	])('translates %s', async (_description, purchases, expectedStatus) => {
		nativeModule.getPurchases.mockResolvedValue(purchases);

		expect(await billing.getReceiptStatus()).toEqual(expectedStatus);
	});

	it('is unavailable for an empty list when the product query fails', async () => {
		nativeModule.getPrice.mockRejectedValue(new Error('offline'));

		expect(await billing.getReceiptStatus()).toEqual({ status: 'unavailable' });
	});

	it('is unavailable for an empty list when the product query is empty too', async () => {
		nativeModule.getPrice.mockResolvedValue(null);

		expect(await billing.getReceiptStatus()).toEqual({ status: 'unavailable' });
	});

	it('is owned offline when the store has cached the purchase', async () => {
		nativeModule.getPrice.mockRejectedValue(new Error('offline'));
		nativeModule.getPurchases.mockResolvedValue([OWNED_PURCHASE]);

		expect(await billing.getReceiptStatus()).toMatchObject({ status: 'owned' });
	});

	it('is unavailable when the purchase query fails', async () => {
		nativeModule.getPurchases.mockRejectedValue(new Error('disconnected'));

		expect(await billing.getReceiptStatus()).toEqual({ status: 'unavailable' });
	});
});

describe('acknowledgement', () => {
	it('is retried at the next status query after a failure', async () => {
		nativeModule.getPurchases.mockResolvedValue([buildPlayPurchase()]);
		nativeModule.acknowledgePurchase.mockRejectedValue(new Error('offline'));

		await billing.getReceiptStatus();
		await billing.getReceiptStatus();

		expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['token'], ['token']]);
	});

	it('does not delay the status', async () => {
		nativeModule.getPurchases.mockResolvedValue([buildPlayPurchase()]);
		nativeModule.acknowledgePurchase.mockReturnValue(new Promise(() => {}));

		expect(await billing.getReceiptStatus()).toMatchObject({ status: 'owned' });
	});

	it.each([
		['an acknowledged purchase', buildPlayPurchase({ isAcknowledged: true })],
		['a pending purchase', buildPlayPurchase({ state: 'pending' })],
		['an App Store purchase', OWNED_PURCHASE],
	])('skips %s', async (_description, purchase) => {
		nativeModule.getPurchases.mockResolvedValue([purchase]);

		await billing.getReceiptStatus();

		expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
	});
});

describe('addEntitlementListener', () => {
	it('passes the current receipt status after a purchase changes', async () => {
		const listener = jest.fn();
		billing.addEntitlementListener(listener);
		nativeModule.getPurchases.mockResolvedValue([REVOKED_PURCHASE]);

		await nativeModule.emitPurchasesChange();

		expect(listener.mock.calls).toEqual([[{ status: 'revoked' }]]);
	});

	it('drops a status query that finishes after unsubscribe', async () => {
		const listener = jest.fn();
		const unsubscribe = billing.addEntitlementListener(listener);

		const delivery = nativeModule.emitPurchasesChange();
		unsubscribe();
		await delivery;

		expect(listener).not.toHaveBeenCalled();
	});
});
