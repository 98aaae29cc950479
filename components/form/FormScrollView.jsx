import { createContext, use, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

const SCROLL_MARGIN = 16;

const ScrollToFieldContext = createContext(null);

/** Returns scrollToField(fieldView). */
export function useScrollToField() {
	return use(ScrollToFieldContext);
}

/** Set hasKeyboardFooter when the ScreenFrame has it, and so resizes this view for the keyboard. */
export function FormScrollView({ hasKeyboardFooter = false, children }) {
	const scrollViewRef = useRef(null);
	const contentRef = useRef(null);
	const viewportHeightRef = useRef(0);

	function scrollToField(fieldView) {
		fieldView.measureLayout(contentRef.current, (left, top) => {
			scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) });
		});
	}

	// iOS does not keep the focused input in a scroll view that shrinks.
	useEffect(() => {
		if (!hasKeyboardFooter) return undefined;
		const subscription = Keyboard.addListener('keyboardDidShow', () => {
			const input = TextInput.State.currentlyFocusedInput();
			input?.measureLayout(contentRef.current, (left, top, width, height) => {
				const offset = top + height + SCROLL_MARGIN - viewportHeightRef.current;
				scrollViewRef.current?.scrollTo({ y: Math.max(0, offset) });
			});
		});
		return () => subscription.remove();
	}, [hasKeyboardFooter]);

	return (
		<ScrollView
			ref={scrollViewRef}
			tabIndex={0}
			className="flex-1"
			contentContainerClassName="grow"
			automaticallyAdjustKeyboardInsets={!hasKeyboardFooter}
			keyboardShouldPersistTaps="handled"
			// The iOS decimal pad has no return key.
			keyboardDismissMode="interactive"
			onLayout={({ nativeEvent }) => {
				viewportHeightRef.current = nativeEvent.layout.height;
			}}
		>
			<View ref={contentRef} collapsable={false} className="grow gap-3 px-4 pb-6 pt-1">
				<ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
			</View>
		</ScrollView>
	);
}
