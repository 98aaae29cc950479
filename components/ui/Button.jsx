import { cva } from 'class-variance-authority';
import { ActivityIndicator, Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';

const getButtonClassName = cva(
	'min-h-[52px] flex-row items-center justify-center gap-2 rounded-button px-3 py-2 active:opacity-70',
	{
		variants: {
			variant: {
				primary: 'bg-primary',
				secondary: 'bg-accent',
				plain: '',
				destructive: 'bg-destructive',
				quietDestructive: 'bg-card',
			},
		},
	},
);

const CONTENT_TONES = {
	primary: 'primaryForeground',
	secondary: 'primary',
	plain: 'primary',
	destructive: 'card',
	quietDestructive: 'destructive',
};

export function Button({ label, icon, variant = 'primary', isBusy = false, className, onPress }) {
	const { colors } = useTheme();
	const tone = CONTENT_TONES[variant];
	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-busy={isBusy}
			className={getButtonClassName({ variant, className })}
			onPress={() => onPress?.()}
		>
			{isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
			{!isBusy && icon && <Icon name={icon} tone={tone} />}
			<Text variant="action" tone={tone} className="shrink text-center">
				{label}
			</Text>
		</Pressable>
	);
}
