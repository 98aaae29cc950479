import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card } from '@/components/ui/Card';
import { Badge } from '@/components/ui/Chip';
import { FittedText } from '@/components/ui/FittedText';
import { SplitBar, SplitBarLegend } from '@/components/ui/SplitBar';
import { DetailText } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { FREE_EXPENSE_LIMIT } from '@/constants/limits';
import { useCategoryColor } from '@/hooks/useCategoryColor';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { selectAccess } from '@/store/selectors/access';
import { selectCategoryTotals } from '@/store/selectors/expenses';

const COLLAPSED_LEGEND_LENGTH = 5;

function FreeLimitBadge() {
	const { isPro, expenseCount, expenseSlotCount } = useSelector(selectAccess);
	if (isPro) return null;
	return (
		<Badge
			variant={expenseSlotCount === 0 ? 'warning' : 'accent'}
			label={`${Math.min(expenseCount, FREE_EXPENSE_LIMIT)} of ${FREE_EXPENSE_LIMIT} free expenses`}
		/>
	);
}

export function ExpensesSummaryCard({ spentTotal }) {
	const { formatAmount } = useCurrencyFormatter();
	const [isExpanded, setIsExpanded] = useState(false);
	const getCategoryColor = useCategoryColor();
	const segments = useSelector(selectCategoryTotals).map(({ category, total }) => ({
		key: category.id,
		label: `${category.name} ${formatAmount(total)}`,
		amount: total,
		color: getCategoryColor(category.id),
	}));
	return (
		<Card className="gap-2.5 p-4">
			<View className="flex-row flex-wrap items-center gap-2">
				<View accessible className="min-w-[120px] flex-1">
					<DetailText>Spent</DetailText>
					<FittedText maxSize={30}>{formatAmount(spentTotal)}</FittedText>
				</View>
				<FreeLimitBadge />
			</View>
			<SplitBar segments={segments} />
			<SplitBarLegend
				segments={isExpanded ? segments : segments.slice(0, COLLAPSED_LEGEND_LENGTH)}
			/>
			{segments.length > COLLAPSED_LEGEND_LENGTH && (
				<TextButton
					label={isExpanded ? 'Show less' : `Show all ${segments.length} categories`}
					className="-my-2.5 self-start"
					onPress={() => setIsExpanded(!isExpanded)}
				/>
			)}
		</Card>
	);
}
