import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { CategoryIcon } from '@/components/categories/CategoryIcon';
import { CategoryStateControl } from '@/components/checklist/CategoryStateControl';
import { ELIGIBILITY_STATUSES } from '@/components/checklist/eligibilityStatuses';
import { Sheet } from '@/components/layout/Sheet';
import { Card } from '@/components/ui/Card';
import { Disclaimer } from '@/components/ui/Disclaimer';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { DetailText, Text } from '@/components/ui/Text';
import { ELIGIBILITY } from '@/constants/eligibility';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { selectCategoryTotal } from '@/store/selectors/expenses';

function ItemSection({ status, items }) {
	const { label, icon, tone } = ELIGIBILITY_STATUSES[status];
	if (items.length === 0) return null;
	return (
		<>
			<SectionHeader title={label} />
			<Card className="gap-3 p-4">
				{items.map(({ name }) => (
					<View key={name} className="flex-row gap-3">
						<Icon name={icon} tone={tone} />
						<Text className="flex-1">{name}</Text>
					</View>
				))}
				{status === 'needsLetter' && (
					<DetailText>
						Ask your provider for a letter of medical necessity before you buy.
					</DetailText>
				)}
			</Card>
		</>
	);
}

export function CategoryDetailSheet({ category }) {
	const { formatAmount } = useCurrencyFormatter();
	const spentTotal = useSelector((state) => selectCategoryTotal(state, category.id));
	const items = ELIGIBILITY[category.id]?.items ?? [];
	return (
		<Sheet title={category.name}>
			<View className="items-center gap-2 pb-1">
				<CategoryIcon categoryId={category.id} size={72} />
				<DetailText>{`${formatAmount(spentTotal)} spent this plan year`}</DetailText>
			</View>
			<CategoryStateControl category={category} />
			{Object.keys(ELIGIBILITY_STATUSES).map((status) => (
				<ItemSection
					key={status}
					status={status}
					items={items.filter((item) => item.status === status)}
				/>
			))}
			<Notice
				icon="lightbulb-on-outline"
				message="Care for a spouse or dependent counts, as do sales tax and shipping. A limited-purpose FSA covers only dental and vision. For anything not listed, ask your administrator."
			/>
			<Disclaimer />
		</Sheet>
	);
}
