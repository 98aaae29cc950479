import { cx } from 'class-variance-authority';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const TONE_STYLES = {
	info: { className: 'bg-accent', icon: 'information-outline', iconTone: 'primary' },
	warning: { className: 'bg-warning-background', icon: 'alert-outline', iconTone: 'warning' },
};

/** actions: [{ label, onPress }] */
export function Notice({ tone = 'info', icon, title, message, actions = [] }) {
	const style = TONE_STYLES[tone];
	return (
		<View className={cx('flex-row gap-3 rounded-card p-3.5', style.className)}>
			<Icon name={icon ?? style.icon} tone={style.iconTone} />
			<View className="flex-1 justify-center gap-0.5">
				{Boolean(title) && <Text variant="label">{title}</Text>}
				<Text variant="detail">{message}</Text>
				{actions.length > 0 && (
					<View className="-mb-1.5">
						<ChipRow>
							{actions.map(({ label, onPress }) => (
								<Chip key={label} variant="card" label={label} onPress={onPress} />
							))}
						</ChipRow>
					</View>
				)}
			</View>
		</View>
	);
}
