import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
	clamp,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;

/** Returns the transform with its edges kept on or outside the viewport's. */
function clampTransform({ x, y, scale }, viewport) {
	'worklet';
	const maxX = (viewport.width * (scale - 1)) / 2;
	const maxY = (viewport.height * (scale - 1)) / 2;
	return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale };
}

/** Returns the transform at `scale` that keeps the image still under (focalX, focalY). */
function zoomTransform(transform, { scale, focalX, focalY }, viewport) {
	'worklet';
	const ratio = scale / transform.scale;
	const offsetX = focalX - viewport.width / 2;
	const offsetY = focalY - viewport.height / 2;
	const x = offsetX - (offsetX - transform.x) * ratio;
	const y = offsetY - (offsetY - transform.y) * ratio;
	return clampTransform({ x, y, scale }, viewport);
}

export function ZoomableImage({ uri, label, onError }) {
	const viewport = useSharedValue({ width: 0, height: 0 });
	const transform = useSharedValue({ x: 0, y: 0, scale: 1 });

	const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
		const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
		transform.set(zoomTransform(transform.get(), { scale, focalX, focalY }, viewport.get()));
	});
	const pan = Gesture.Pan()
		.averageTouches(true)
		.onChange(({ changeX, changeY }) => {
			const { x, y, scale } = transform.get();
			transform.set(clampTransform({ x: x + changeX, y: y + changeY, scale }, viewport.get()));
		});
	const doubleTap = Gesture.Tap()
		.numberOfTaps(2)
		.maxDistance(40)
		.onEnd(({ x: focalX, y: focalY }) => {
			const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
			transform.set(
				withTiming(zoomTransform(transform.get(), { scale, focalX, focalY }, viewport.get())),
			);
		});

	const animatedStyle = useAnimatedStyle(() => {
		const { x, y, scale } = transform.get();
		return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
	});

	return (
		// The root view is here because a modal needs its own, and no other screen uses gestures.
		<GestureHandlerRootView>
			<GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
				<View
					collapsable={false}
					className="flex-1 overflow-hidden"
					onLayout={({ nativeEvent: { layout } }) =>
						viewport.set({ width: layout.width, height: layout.height })
					}
				>
					<Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
						<Image
							accessible
							aria-label={label}
							source={{ uri }}
							resizeMode="contain"
							// Android otherwise decodes at the view's size, which blurs a zoomed receipt.
							resizeMethod="none"
							style={{ width: '100%', height: '100%' }}
							onError={onError}
						/>
					</Animated.View>
				</View>
			</GestureDetector>
		</GestureHandlerRootView>
	);
}
