import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';

export function IconButton({ icon, label, tone = 'mutedForeground', size = 24, ...props }) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			className="h-11 w-11 items-center justify-center active:opacity-60"
			{...props}
		>
			<Icon name={icon} size={size} tone={tone} />
		</Pressable>
	);
}

export function CloseButton({ onPress }) {
	return <IconButton icon="close-circle" label="Close" size={30} onPress={() => onPress()} />;
}
