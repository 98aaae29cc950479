import { cx } from 'class-variance-authority';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { BRAND_GRADIENT } from '@/constants/colors';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

/** `className` sets the radius and the padding. Content is white. */
export function GradientCard({ colors = BRAND_GRADIENT, className, children, ...props }) {
	return (
		<View
			className={cx('overflow-hidden', className)}
			style={{ backgroundColor: colors[0] }}
			{...props}
		>
			<LinearGradient
				colors={colors}
				start={GRADIENT_START}
				end={GRADIENT_END}
				style={StyleSheet.absoluteFill}
			/>
			{children}
		</View>
	);
}
