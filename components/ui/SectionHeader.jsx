import { View } from 'react-native';

import { DetailText, Text } from '@/components/ui/Text';

export function SectionHeader({ title, value }) {
	return (
		<View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1 pt-1">
			<Text role="heading" variant="section" tone="mutedForeground" className="max-w-full">
				{title}
			</Text>
			{Boolean(value) && <DetailText>{value}</DetailText>}
		</View>
	);
}
