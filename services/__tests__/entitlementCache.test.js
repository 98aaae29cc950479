import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { createEntitlementCacheService } from '@/services/entitlementCache';

jest.mock('expo-secure-store', () => ({
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
	getItemAsync: jest.fn(),
	setItemAsync: jest.fn(),
}));

const ENTITLEMENT = { isPro: true, transactionId: '1001', verifiedAt: '2026-12-01T10:00:00.000Z' };
const cache = createEntitlementCacheService();

beforeEach(() => {
	const items = new Map();
	getItemAsync.mockImplementation(async (key) => items.get(key) ?? null);
	setItemAsync.mockImplementation(async (key, value) => items.set(key, value));
});

it('reads the written entitlement', async () => {
	await cache.write(ENTITLEMENT);

	expect(await cache.read()).toEqual(ENTITLEMENT);
});

it('reads null before the first write', async () => {
	expect(await cache.read()).toBeNull();
});

it('writes an item that is readable while locked and stays on the device', async () => {
	await cache.write(ENTITLEMENT);

	expect(setItemAsync.mock.lastCall[2]).toEqual({
		keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
	});
});

it('reads null when the keychain throws', async () => {
	getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

	expect(await cache.read()).toBeNull();
});

it.each(['{"isPro":', 'null', '{"isPro":"yes"}'])('reads null for the item %s', async (item) => {
	getItemAsync.mockResolvedValue(item);

	expect(await cache.read()).toBeNull();
});
