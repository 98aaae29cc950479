import { CATEGORY_COLORS, CUSTOM_CATEGORY_COLOR } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';

/** Returns getCategoryColor(categoryId) for the current appearance. */
export function useCategoryColor() {
	const { colorScheme } = useTheme();
	return (categoryId) => (CATEGORY_COLORS[categoryId] ?? CUSTOM_CATEGORY_COLOR)[colorScheme];
}
