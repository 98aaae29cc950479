import { View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';
import { BRAND_GRADIENT, URGENCY_GRADIENTS } from '@/constants/colors';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { pluralizeNoun } from '@/lib/text';

function PreviewFigure({ value, caption }) {
	return (
		<View accessible className="flex-1">
			<FittedText maxSize={30} tone="white">
				{value}
			</FittedText>
			<Text variant="detail" tone="white">
				{caption}
			</Text>
		</View>
	);
}

/** Without hasAmount, only the days are known. */
export function CountdownPreview({ countdown, hasAmount }) {
	const { formatAmount } = useCurrencyFormatter();
	const { daysLeft, isDeadlinePassed, atRisk, urgencyLevel } = countdown;
	return (
		<GradientCard
			colors={hasAmount ? URGENCY_GRADIENTS[urgencyLevel] : BRAND_GRADIENT}
			className="flex-row items-end gap-3 rounded-card px-5 py-3"
		>
			<PreviewFigure
				value={isDeadlinePassed ? 'Ended' : String(daysLeft)}
				caption={isDeadlinePassed ? 'deadline passed' : `${pluralizeNoun(daysLeft, 'day')} left`}
			/>
			<PreviewFigure
				value={hasAmount ? formatAmount(atRisk) : '—'}
				caption={isDeadlinePassed ? 'lost' : 'at risk'}
			/>
		</GradientCard>
	);
}
