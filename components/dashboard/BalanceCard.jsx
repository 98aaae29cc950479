import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { SplitBar, SplitBarLegend } from '@/components/ui/SplitBar';
import { DetailText, Text } from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { describeRule } from '@/lib/countdownText';

function listSegments({ spentTotal, atRisk, carryoverAmount, isDeadlinePassed }, colors) {
	return [
		{ key: 'spent', label: 'Spent', amount: spentTotal, color: colors.chartSpent },
		{
			key: 'atRisk',
			label: isDeadlinePassed ? 'Lost' : 'At risk',
			amount: atRisk,
			color: isDeadlinePassed ? colors.mutedForeground : colors.chartAtRisk,
		},
		{
			key: 'carryover',
			label: isDeadlinePassed ? 'Carried over' : 'Carries over',
			amount: carryoverAmount,
			color: colors.chartCarryover,
		},
	];
}

function Total({ label, amountText }) {
	return (
		<View accessible className="flex-1">
			<DetailText>{label}</DetailText>
			<FittedText variant="lightFigure" maxSize={21}>
				{amountText}
			</FittedText>
		</View>
	);
}

export function BalanceCard({ summary }) {
	const { colors } = useTheme();
	const { currencyCode, formatAmount } = useCurrencyFormatter();
	const { planYear, countdown } = summary;
	const segments = listSegments(countdown, colors);

	return (
		<Card className="px-4 pb-3.5 pt-1">
			<Pressable
				role="button"
				className="min-h-11 flex-row items-center active:opacity-60"
				onPress={() => router.navigate('/plan-year')}
			>
				<Text variant="label" className="flex-1" maxFontSizeMultiplier={1.5}>
					{`Balance ${formatAmount(planYear.balance)}`}
				</Text>
				<Text variant="detailLabel" tone="primary">
					Edit
				</Text>
				<Icon name="chevron-right" size={20} />
			</Pressable>
			<View className="gap-2.5">
				<SplitBar segments={segments} />
				<SplitBarLegend segments={segments.filter(({ amount }) => amount > 0)} />
				<View className="flex-row gap-3">
					<Total label="Spent" amountText={formatAmount(countdown.spentTotal)} />
					<Total label="Remaining" amountText={formatAmount(countdown.remaining)} />
				</View>
				<Divider />
				<DetailText>{describeRule(summary, currencyCode)}</DetailText>
			</View>
		</Card>
	);
}
