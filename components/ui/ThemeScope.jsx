import { vars } from 'nativewind';
import { View } from 'react-native';

import { THEME_COLORS } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';

const THEME_VARIABLES = { light: vars(THEME_COLORS.light), dark: vars(THEME_COLORS.dark) };

/** Defines the color variables for its subtree. A portal's content needs its own scope. */
export function ThemeScope(props) {
	const { colorScheme } = useTheme();
	return <View style={THEME_VARIABLES[colorScheme]} {...props} />;
}
