import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { THEME_COLORS } from '@/constants/colors';

const ColorSchemeContext = createContext('light');

/** `appearance` is 'system', 'light' or 'dark'. */
export function ThemeProvider({ appearance, children }) {
	const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
	return (
		<ColorSchemeContext value={appearance === 'system' ? systemColorScheme : appearance}>
			{children}
		</ColorSchemeContext>
	);
}

/** For colors that a class cannot set, such as an icon's. */
export function useTheme() {
	const colorScheme = use(ColorSchemeContext);
	return { colorScheme, colors: THEME_COLORS[colorScheme] };
}
