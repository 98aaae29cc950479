import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Returns whether the system text size calls for stacking what is normally side by side. */
export function useIsLargeText() {
	return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
