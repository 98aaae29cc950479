import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';

const ENTITLEMENT_KEY = 'entitlement';

/** Resolves to null when the entitlement is absent or unreadable: unknown, not the free tier. */
async function read() {
	try {
		const { isPro, transactionId, verifiedAt } = JSON.parse(
			(await getItemAsync(ENTITLEMENT_KEY)) ?? '{}',
		);
		return typeof isPro === 'boolean' ? { isPro, transactionId, verifiedAt } : null;
	} catch {
		// The keychain throws until the first unlock after a restart.
		return null;
	}
}

function write({ isPro, transactionId, verifiedAt }) {
	return setItemAsync(ENTITLEMENT_KEY, JSON.stringify({ isPro, transactionId, verifiedAt }), {
		keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
	});
}

export function createEntitlementCacheService() {
	return { read, write };
}
