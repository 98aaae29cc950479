import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

const DURATION_MS = 450;

/** Returns a number that eases to targetValue, or jumps to it when Reduce Motion is on. */
export function useAnimatedNumber(targetValue, durationMs = DURATION_MS) {
	const [currentValue, setCurrentValue] = useState(targetValue);
	const currentValueRef = useRef(targetValue);

	useEffect(() => {
		if (currentValueRef.current === targetValue) return undefined;

		const animatedValue = new Animated.Value(currentValueRef.current);
		animatedValue.addListener(({ value }) => {
			currentValueRef.current = value;
			setCurrentValue(value);
		});
		AccessibilityInfo.isReduceMotionEnabled().then((isReduceMotionEnabled) => {
			Animated.timing(animatedValue, {
				toValue: targetValue,
				duration: isReduceMotionEnabled ? 0 : durationMs,
				easing: Easing.out(Easing.cubic),
				useNativeDriver: false,
			}).start();
		});
		return () => animatedValue.removeAllListeners();
	}, [targetValue, durationMs]);

	return currentValue;
}
