import { createContext, use, useRef } from 'react';
import { ScrollView, View } from 'react-native';

const SCROLL_MARGIN = 16;

const ScrollToFieldContext = createContext(null);

/** Returns scrollToField(fieldView). */
export function useScrollToField() {
	return use(ScrollToFieldContext);
}

export function FormScrollView({ children }) {
	const scrollViewRef = useRef(null);
	const contentRef = useRef(null);

	function scrollToField(fieldView) {
		fieldView.measureLayout(contentRef.current, (left, top) => {
			scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) });
		});
	}

	return (
		<ScrollView
			ref={scrollViewRef}
			tabIndex={0}
			className="flex-1"
			contentContainerClassName="grow"
			automaticallyAdjustKeyboardInsets
			keyboardShouldPersistTaps="handled"
			// The iOS decimal pad has no return key.
			keyboardDismissMode="on-drag"
		>
			<View ref={contentRef} collapsable={false} className="grow gap-3 px-4 pb-6 pt-1">
				<ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
			</View>
		</ScrollView>
	);
}
