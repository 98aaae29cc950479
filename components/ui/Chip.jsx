import { cva } from 'class-variance-authority';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const getPillClassName = cva('max-w-full flex-row items-center gap-1.5 rounded-card px-3 py-1.5', {
	variants: {
		variant: {
			accent: 'bg-accent',
			selected: 'bg-primary',
			muted: 'bg-muted',
			card: 'bg-card',
			warning: 'bg-warning-background',
			onGradient: 'bg-black/25',
			plain: '',
		},
	},
});

const CONTENT_TONES = {
	accent: 'primary',
	selected: 'primaryForeground',
	muted: 'foreground',
	card: 'foreground',
	warning: 'warning',
	onGradient: 'white',
	plain: 'primary',
};

export function Badge({ label, icon, variant = 'accent' }) {
	const tone = CONTENT_TONES[variant];
	return (
		<View className={getPillClassName({ variant })}>
			{icon && <Icon name={icon} size={17} tone={tone} />}
			<Text variant="detailLabel" tone={tone} className="shrink">
				{label}
			</Text>
		</View>
	);
}

/** A pressable Badge. Its touch target is taller than the pill. */
export function Chip({ label, icon, variant, onPress, ...props }) {
	return (
		<Pressable
			role="button"
			className="min-h-11 min-w-11 max-w-full justify-center py-0.5 active:opacity-60"
			onPress={() => onPress()}
			{...props}
		>
			<Badge label={label} icon={icon} variant={variant} />
		</Pressable>
	);
}

export function ChipRow({ children }) {
	return <View className="flex-row flex-wrap items-center gap-x-2">{children}</View>;
}
