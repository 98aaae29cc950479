import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';

// Scrolling content ends with this padding, so that its last row clears the button.
export const ADD_BUTTON_CLEARANCE = 88;

const SHADOW_STYLE = { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)' };

export function AddButton({ label, onPress }) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full bg-primary active:opacity-80"
			style={SHADOW_STYLE}
			onPress={() => onPress()}
		>
			<Icon name="plus" size={28} tone="primaryForeground" />
		</Pressable>
	);
}
