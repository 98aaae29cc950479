import { waitForDelay } from './waitForDelay';

const SLOW_READ_MS = 20_000;

/** Adds configurable faults to backingStorage, which has AsyncStorage's interface. */
export function createStorageFake(fakeState, backingStorage) {
	return {
		async getItem(key) {
			const { storage } = fakeState.get();
			if (storage === 'readError')
				throw new Error(`Reading key ${key} failed: storage is readError`);
			const value = await backingStorage.getItem(key);
			if (storage === 'slowRead') await waitForDelay(SLOW_READ_MS);
			return value;
		},
		async setItem(key, value) {
			if (fakeState.get().storage === 'writeError') {
				throw new Error(`Writing key ${key} failed: storage is writeError`);
			}
			await backingStorage.setItem(key, value);
		},
		removeItem: (key) => backingStorage.removeItem(key),
	};
}
