import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';

function RingArc({ size, strokeWidth, progress }) {
	const animatedProgress = useAnimatedNumber(progress);
	const center = size / 2;
	const radius = center - strokeWidth / 2;
	const circumference = 2 * Math.PI * radius;
	const circle = { cx: center, cy: center, r: radius, fill: 'none', stroke: 'white', strokeWidth };
	return (
		<Svg width={size} height={size}>
			<Circle {...circle} strokeOpacity={0.22} />
			{animatedProgress > 0 && (
				<Circle
					{...circle}
					strokeLinecap="round"
					strokeDasharray={[circumference * animatedProgress, circumference]}
					transform={`rotate(-90 ${center} ${center})`}
				/>
			)}
		</Svg>
	);
}

/** A white ring around `children`, filled clockwise from the top. `progress` is 0 to 1. */
export function Ring({ size, strokeWidth, progress, children }) {
	return (
		<View
			className="items-center justify-center"
			style={{ width: size, height: size, paddingHorizontal: strokeWidth * 1.6 }}
		>
			<View aria-hidden className="absolute inset-0">
				<RingArc size={size} strokeWidth={strokeWidth} progress={progress} />
			</View>
			{children}
		</View>
	);
}
