import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { ThemeScope } from '@/components/ui/ThemeScope';
import { useServices } from '@/context/ServicesContext';
import { ThemeProvider, useTheme } from '@/context/ThemeContext';
import { selectAppearance } from '@/store/selectors/settings';

function ThemedRoot({ children }) {
	const { colorScheme, colors } = useTheme();
	const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
	const navigationTheme = {
		...baseTheme,
		colors: { ...baseTheme.colors, background: colors.background },
	};
	return (
		<NavigationThemeProvider value={navigationTheme}>
			<ThemeScope className="flex-1">{children}</ThemeScope>
			<StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
		</NavigationThemeProvider>
	);
}

/** Applies the appearance setting to the app's screens and to the system's own interface. */
export function AppearanceProvider({ children }) {
	const appearance = useSelector(selectAppearance);
	const { system } = useServices();

	useEffect(() => {
		system.setColorScheme(appearance);
	}, [system, appearance]);

	return (
		<ThemeProvider appearance={appearance}>
			<ThemedRoot>{children}</ThemedRoot>
		</ThemeProvider>
	);
}
