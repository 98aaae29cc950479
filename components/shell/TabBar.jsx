import { Platform, Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';

// iOS has no accessibility trait for the tab role.
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const TABS = [
	{ name: 'index', label: 'Home', icon: 'timer-sand' },
	{ name: 'expenses', label: 'Expenses', icon: 'receipt-text-outline' },
	{ name: 'plan', label: 'Plan', icon: 'calendar-check-outline' },
	{ name: 'checklist', label: 'Checklist', icon: 'format-list-checks' },
	{ name: 'settings', label: 'Settings', icon: 'cog-outline' },
];

export function TabBar({ state, navigation, insets }) {
	const { haptics } = useServices();
	const activeName = state.routes[state.index].name;

	function openTab(name) {
		haptics.playSelection();
		navigation.navigate(name);
	}

	return (
		<View
			role="tablist"
			className="flex-row border-t border-border bg-card"
			style={{ paddingBottom: insets.bottom }}
		>
			{TABS.map(({ name, label, icon }) => {
				const tone = name === activeName ? 'primary' : 'mutedForeground';
				return (
					<Pressable
						key={name}
						role={TAB_ROLE}
						aria-selected={name === activeName}
						className="flex-1 items-center gap-0.5 pb-1.5 pt-2 active:opacity-60"
						onPress={() => openTab(name)}
					>
						<Icon name={icon} size={26} tone={tone} />
						{/* Five labels share the width, so they scale little, like a system tab bar's. */}
						<Text variant="captionLabel" tone={tone} maxFontSizeMultiplier={1.15}>
							{label}
						</Text>
					</Pressable>
				);
			})}
		</View>
	);
}
