import { cx } from 'class-variance-authority';
import { Pressable } from 'react-native';

import { Text } from '@/components/ui/Text';

export function TextButton({ label, variant = 'detailLabel', className, onPress }) {
	return (
		<Pressable
			role="button"
			className={cx('min-h-11 min-w-11 items-center justify-center active:opacity-60', className)}
			onPress={() => onPress()}
		>
			<Text variant={variant} tone="primary">
				{label}
			</Text>
		</Pressable>
	);
}
