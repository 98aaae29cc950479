import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Keeps a screen without a tab bar clear of the system bars and the keyboard.
 * On iOS a sheet starts below the status bar, and FormScrollView makes room for the keyboard
 * unless a footer has to stay above it.
 */
export function ScreenFrame({ isSheet = false, hasKeyboardFooter = false, children }) {
	const insets = useSafeAreaInsets();
	const isIosSheet = isSheet && Platform.OS === 'ios';
	return (
		<View className="flex-1 bg-background">
			<KeyboardAvoidingView
				behavior="padding"
				enabled={Platform.OS === 'android' || hasKeyboardFooter}
				// The keyboard covers the bottom inset, which the content already pads.
				keyboardVerticalOffset={-insets.bottom}
				style={{ flex: 1 }}
			>
				<View
					className="flex-1"
					style={{ paddingTop: isIosSheet ? 0 : insets.top, paddingBottom: insets.bottom }}
				>
					{children}
				</View>
			</KeyboardAvoidingView>
		</View>
	);
}
