import { getRandomValues } from 'expo-crypto';

import { createIdsService } from '@/services/ids';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn() }));

const cryptoDescriptor = Object.getOwnPropertyDescriptor(globalThis, 'crypto');

// Hermes has no global crypto.
beforeAll(() => {
	Object.defineProperty(globalThis, 'crypto', { value: undefined, configurable: true });
});

afterAll(() => {
	Object.defineProperty(globalThis, 'crypto', cryptoDescriptor);
});

it('builds a version 4 uuid from the bytes of expo-crypto, without a global crypto', () => {
	getRandomValues.mockImplementation((bytes) => bytes.fill(0x11));

	expect(createIdsService().createId()).toBe('11111111-1111-4111-9111-111111111111');
});

it('draws new bytes for each id', () => {
	const ids = createIdsService();
	getRandomValues
		.mockImplementationOnce((bytes) => bytes.fill(1))
		.mockImplementationOnce((bytes) => bytes.fill(2));

	expect(ids.createId()).not.toBe(ids.createId());
});
