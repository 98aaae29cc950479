import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SplitBar } from '@/components/ui/SplitBar';
import { DetailText, Text } from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import { useCategoryColor } from '@/hooks/useCategoryColor';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { getPlanSource, isOpenStep, sortPlanSteps, summarizePlan } from '@/lib/planSteps';

const SOURCES = {
	rules: { label: 'Built with rules', icon: 'tune-variant' },
	model: { label: 'Built on-device', icon: 'creation-outline' },
	manual: { label: 'Built by you', icon: 'pencil-outline' },
};

function describeCarryover({ atRisk, carryoverAmount }, formatShortAmount) {
	if (carryoverAmount === 0) return '';
	if (atRisk === 0) return ' · it all carries over, so every step is optional';
	return ` · only the first ${formatShortAmount(atRisk)} is at risk`;
}

export function PlanSummaryCard({ planSteps, countdown }) {
	const { colors } = useTheme();
	const getCategoryColor = useCategoryColor();
	const { formatShortAmount } = useCurrencyFormatter();
	const { plannedTotal } = summarizePlan(planSteps, countdown);
	const source = SOURCES[getPlanSource(planSteps)];
	const segments = [
		...sortPlanSteps(planSteps.filter(isOpenStep)).map(({ id, estCost, categoryId }) => ({
			key: id,
			amount: estCost,
			color: getCategoryColor(categoryId),
		})),
		{
			key: 'unplanned',
			amount: Math.max(0, countdown.remaining - plannedTotal),
			color: colors.muted,
		},
	];

	return (
		<Card className="gap-2.5 p-4">
			<View accessible className="flex-row flex-wrap items-baseline gap-x-1.5">
				<Text variant="title" maxFontSizeMultiplier={1.3}>
					{formatShortAmount(plannedTotal)}
				</Text>
				<DetailText>{`of ${formatShortAmount(countdown.remaining)} planned`}</DetailText>
			</View>
			<SplitBar segments={segments} />
			<View className="flex-row gap-1.5">
				<Icon name={source.icon} size={18} tone="mutedForeground" />
				<DetailText className="flex-1">
					{source.label + describeCarryover(countdown, formatShortAmount)}
				</DetailText>
			</View>
		</Card>
	);
}
