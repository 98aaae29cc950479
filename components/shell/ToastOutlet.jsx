import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useDispatch, useSelector } from 'react-redux';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { selectToast } from '@/store/selectors/session';
import { toastHidden } from '@/store/slices/session';

// Clears the tab bar and the floating add button, or a sheet's footer.
const TOAST_BOTTOM_OFFSET = 156;

const TONE_ICONS = {
	success: 'check-circle-outline',
	info: 'information-outline',
	error: 'alert-circle-outline',
};

const TOAST_CONFIG = {
	message: ({ props: { tone, message } }) => (
		<View className="pointer-events-none mx-4 flex-row items-center gap-2.5 rounded-button bg-foreground px-4 py-3">
			<Icon name={TONE_ICONS[tone]} tone="card" />
			<Text variant="detailLabel" tone="card" className="shrink">
				{message}
			</Text>
		</View>
	),
};

function ActiveToast({ toast }) {
	const dispatch = useDispatch();
	const insets = useSafeAreaInsets();

	useEffect(() => {
		Toast.show({ props: toast, onHide: () => dispatch(toastHidden()) });
		AccessibilityInfo.announceForAccessibility(toast.message);
	}, [dispatch, toast]);

	return (
		<Toast
			config={TOAST_CONFIG}
			type="message"
			position="bottom"
			bottomOffset={insets.bottom + TOAST_BOTTOM_OFFSET}
			autoHide={false}
		/>
	);
}

/** Shows the store's toast on the focused screen, so that it outlives a sheet that closes. */
export function ToastOutlet() {
	const toast = useSelector(selectToast);
	const isFocused = useIsFocused();
	return toast && isFocused ? <ActiveToast toast={toast} /> : null;
}
