export const OWNED_PURCHASE = { state: 'purchased', transactionId: '1001' };
export const REVOKED_PURCHASE = { state: 'revoked', transactionId: '1000' };
export const UNVERIFIED_PURCHASE = { state: 'unverified' };

export function buildPlayPurchase(overrides) {
	return {
		state: 'purchased',
		transactionId: 'GPA.1',
		purchaseToken: 'token',
		isAcknowledged: false,
		...overrides,
	};
}

/** Builds the native module of a reachable store in which the user owns nothing. */
export function buildBillingModule() {
	const listeners = new Set();
	return {
		getPrice: jest.fn().mockResolvedValue('$4.99'),
		getPurchases: jest.fn().mockResolvedValue([]),
		purchase: jest.fn(),
		syncPurchases: jest.fn().mockResolvedValue('synced'),
		acknowledgePurchase: jest.fn().mockResolvedValue(),
		addListener(_eventName, listener) {
			listeners.add(listener);
			return { remove: () => listeners.delete(listener) };
		},
		emitPurchasesChange: () => Promise.all([...listeners].map((listener) => listener())),
	};
}
