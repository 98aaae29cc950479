import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

export function createSystemService() {
	return {
		openSettings: () => openSettings(),
		/** colorScheme is 'system', 'light' or 'dark'. */
		setColorScheme: (colorScheme) =>
			Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
		getCurrencyCode: () => getLocales()[0].currencyCode ?? null,
	};
}
