import { View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { DetailText } from '@/components/ui/Text';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { describeClaimsTime } from '@/lib/countdownText';

export function ClaimsFilter({ countdown, isFiltered, onChange }) {
	const { formatAmount } = useCurrencyFormatter();
	const options = [
		{ value: false, label: 'All' },
		{ value: true, label: `${formatAmount(countdown.unfiledTotal)} to claim` },
	];
	return (
		<View className="gap-2 pt-3">
			<SegmentedControl label="Show" options={options} value={isFiltered} onChange={onChange} />
			{isFiltered && <DetailText className="px-1">{describeClaimsTime(countdown)}</DetailText>}
		</View>
	);
}
