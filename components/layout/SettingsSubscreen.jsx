import { router } from 'expo-router';
import { Pressable } from 'react-native';

import { FormScrollView } from '@/components/form/FormScrollView';
import { HeaderBar } from '@/components/layout/HeaderBar';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

function SettingsButton() {
	return (
		<Pressable
			role="button"
			aria-label="Back to Settings"
			className="-ml-1.5 min-h-11 flex-row items-center active:opacity-60"
			onPress={() => router.dismissTo('/settings')}
		>
			<Icon name="chevron-left" size={28} />
			<Text tone="primary" maxFontSizeMultiplier={1.4}>
				Settings
			</Text>
		</Pressable>
	);
}

/** The layout of a screen pushed from Settings. */
export function SettingsSubscreen({ title, children }) {
	return (
		<ScreenFrame>
			<HeaderBar title={title} leading={<SettingsButton />} minSideWidth={84} />
			<FormScrollView>{children}</FormScrollView>
		</ScreenFrame>
	);
}
