import { View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';

export function ContributionCard({ suggestedAmount, paycheckAmount }) {
	const { formatAmount } = useCurrencyFormatter();
	return (
		<GradientCard accessible className="rounded-hero p-5">
			<Text variant="detailLabel" tone="white">
				Suggested contribution
			</Text>
			<FittedText maxSize={44} tone="white">
				{formatAmount(suggestedAmount)}
			</FittedText>
			<View className="mt-2 flex-row flex-wrap items-center justify-between gap-x-3 rounded-field bg-black/25 px-3.5 py-2.5">
				<Text tone="white">Per paycheck</Text>
				<Text variant="heading" tone="white">
					{formatAmount(paycheckAmount)}
				</Text>
			</View>
		</GradientCard>
	);
}
