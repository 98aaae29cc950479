import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WriteFailureNotice } from '@/components/shell/WriteFailureNotice';
import { ADD_BUTTON_CLEARANCE, AddButton } from '@/components/ui/AddButton';
import { Text } from '@/components/ui/Text';

/** A tab's title and body. `addAction` ({ label, onPress }) adds the floating button. */
export function TabFrame({ title, accessory, addAction, children }) {
	const insets = useSafeAreaInsets();
	return (
		<View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
			<View className="min-h-[58px] flex-row flex-wrap content-center items-center justify-between gap-x-3 pb-1 pl-5 pr-4 pt-2">
				<Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
					{title}
				</Text>
				{accessory}
			</View>
			<WriteFailureNotice />
			{children}
			{addAction && <AddButton {...addAction} />}
		</View>
	);
}

/** A TabFrame whose children scroll. */
export function TabScreen({ children, ...frameProps }) {
	return (
		<TabFrame {...frameProps}>
			<ScrollView
				tabIndex={0}
				contentContainerClassName="grow"
				automaticallyAdjustKeyboardInsets
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="interactive"
			>
				<View
					className="grow gap-3 px-4"
					style={{ paddingBottom: frameProps.addAction ? ADD_BUTTON_CLEARANCE : 16 }}
				>
					{children}
				</View>
			</ScrollView>
		</TabFrame>
	);
}
