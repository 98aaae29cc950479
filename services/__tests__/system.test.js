import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

import { createSystemService } from '@/services/system';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const system = createSystemService();

it.each([
	['system', 'unspecified'],
	['light', 'light'],
	['dark', 'dark'],
])('sets colorScheme %s as %s', (colorScheme, expectedValue) => {
	const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

	system.setColorScheme(colorScheme);

	expect(setColorScheme).toHaveBeenLastCalledWith(expectedValue);
});

it('returns the currency of the first locale', () => {
	getLocales.mockReturnValue([{ currencyCode: 'CAD' }, { currencyCode: 'EUR' }]);

	expect(system.getCurrencyCode()).toBe('CAD');
});

it('returns null for a locale without a currency', () => {
	getLocales.mockReturnValue([{}]);

	expect(system.getCurrencyCode()).toBeNull();
});
