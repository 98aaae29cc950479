import { View } from 'react-native';

import { DetailText } from '@/components/ui/Text';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { sumAmounts } from '@/lib/money';

function BarSegment({ percent, color }) {
	const flexGrow = useAnimatedNumber(percent);
	if (flexGrow === 0) return null;
	return <View className="min-w-1.5 rounded-full" style={{ flexGrow, backgroundColor: color }} />;
}

/** segments: [{ key, amount, color }]. Decorative: the same figures are in the text beside it. */
export function SplitBar({ segments }) {
	const total = sumAmounts(segments);
	if (total === 0) return <View className="h-3 rounded-full bg-muted" />;
	return (
		<View className="h-3 flex-row gap-[3px] overflow-hidden">
			{segments.map(({ key, amount, color }) => (
				<BarSegment key={key} percent={(amount / total) * 100} color={color} />
			))}
		</View>
	);
}

/** segments: [{ key, label, color }] */
export function SplitBarLegend({ segments }) {
	return (
		<View className="flex-row flex-wrap gap-x-3.5 gap-y-1">
			{segments.map(({ key, label, color }) => (
				<View key={key} className="max-w-full flex-row items-center gap-1.5">
					<View className="h-2 w-2 rounded-full" style={{ backgroundColor: color }} />
					<DetailText className="shrink">{label}</DetailText>
				</View>
			))}
		</View>
	);
}
