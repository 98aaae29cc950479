import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStorageService } from '@/services/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
	require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createStorageService();

it('reads the written value', async () => {
	await storage.setItem('state', '{"version":1}');

	expect(await storage.getItem('state')).toBe('{"version":1}');
});

it('reads null after removeItem', async () => {
	await storage.setItem('state', '{"version":1}');

	await storage.removeItem('state');

	expect(await storage.getItem('state')).toBeNull();
});

it('rejects when the removal fails', async () => {
	AsyncStorage.removeItem.mockRejectedValueOnce(new Error('I/O error'));

	await expect(storage.removeItem('state')).rejects.toThrow('I/O error');
});
