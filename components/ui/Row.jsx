import { cx } from 'class-variance-authority';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { DetailText, Text } from '@/components/ui/Text';

const ROW_CLASS_NAME = 'min-h-[52px] flex-row items-center gap-3 px-4 py-3';

/**
 * A list row. `leading` and `trailing` are elements; `icon` is a plain leading glyph.
 * A row with onPress ends in a chevron unless `trailing` replaces it.
 */
export function Row({ icon, leading, title, detail, value, trailing, tone, onPress, ...props }) {
	const content = (
		<>
			{icon ? <Icon name={icon} size={24} tone={tone} /> : leading}
			<View className="flex-1">
				<View className="flex-row flex-wrap items-center justify-between gap-x-3">
					<Text variant="label" tone={tone} className="max-w-full">
						{title}
					</Text>
					{Boolean(value) && <DetailText>{value}</DetailText>}
				</View>
				{Boolean(detail) && <DetailText>{detail}</DetailText>}
			</View>
			{onPress && trailing === undefined ? (
				<Icon name="chevron-right" tone="mutedForeground" />
			) : (
				trailing
			)}
		</>
	);
	if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
	return (
		<Pressable
			role="button"
			className={cx(ROW_CLASS_NAME, 'active:opacity-60')}
			onPress={() => onPress()}
			{...props}
		>
			{content}
		</Pressable>
	);
}
