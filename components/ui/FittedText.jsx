import { cx } from 'class-variance-authority';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FIGURE_STYLE, Text } from '@/components/ui/Text';

const MAX_FONT_SCALE = 1.5;

// Advance widths in Figtree ExtraBold with tabular digits, in em, rounded up.
function estimateWidthInEm(text) {
	const punctuationCount = text.replace(/[^.,\s]/g, '').length;
	const capitalCount = text.replace(/[^A-Z]/g, '').length;
	const otherCount = text.length - punctuationCount - capitalCount;
	return punctuationCount * 0.28 + capitalCount * 0.8 + otherCount * 0.64;
}

/** Returns [fontSize, onLayout]: the largest size up to maxSize at which `text` fits on one line. */
export function useFittedFontSize(text, maxSize, maxFontScale = MAX_FONT_SCALE) {
	const { fontScale } = useWindowDimensions();
	const [width, setWidth] = useState(0);
	const scaledSize = maxSize * Math.min(fontScale, maxFontScale);
	// The width is 0 before the first layout and while the screen is hidden.
	const fontSize = width > 0 ? Math.min(scaledSize, width / estimateWidthInEm(text)) : scaledSize;
	return [Math.floor(fontSize), (event) => setWidth(event.nativeEvent.layout.width)];
}

/** A figure that takes a smaller size instead of wrapping or truncating. */
export function FittedText({
	maxSize,
	maxFontScale,
	variant = 'figure',
	tone,
	isCentered,
	className,
	children,
}) {
	const [fontSize, onLayout] = useFittedFontSize(children, maxSize, maxFontScale);
	return (
		<View className={cx('self-stretch', className)} onLayout={onLayout}>
			<Text
				variant={variant}
				tone={tone}
				className={isCentered ? 'text-center' : undefined}
				allowFontScaling={false}
				numberOfLines={1}
				style={{
					fontSize,
					lineHeight: Math.ceil(fontSize * 1.2),
					letterSpacing: fontSize * -0.02,
					...FIGURE_STYLE,
				}}
			>
				{children}
			</Text>
		</View>
	);
}
