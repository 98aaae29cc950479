import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { CategoryIcon } from '@/components/categories/CategoryIcon';
import { CategoryStateControl } from '@/components/checklist/CategoryStateControl';
import { Card } from '@/components/ui/Card';
import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { Row } from '@/components/ui/Row';
import { ELIGIBILITY } from '@/constants/eligibility';
import { useOverlay } from '@/context/OverlayContext';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { categoryDeleted } from '@/store/actions';
import { selectCategoryTotal } from '@/store/selectors/expenses';

export function openCategory(id) {
	router.navigate({ pathname: '/category', params: { id } });
}

function CustomCategoryMenu({ category: { id, name } }) {
	const dispatch = useDispatch();
	const { requestConfirmation } = useOverlay();

	async function confirmDeletion() {
		const isConfirmed = await requestConfirmation({
			title: `Delete ${name}?`,
			message: 'Its expenses and plan steps move to Other.',
			confirmLabel: 'Delete',
		});
		if (isConfirmed) dispatch(categoryDeleted(id));
	}

	const items = [
		{
			label: 'Rename',
			icon: 'pencil-outline',
			onPress: () => router.navigate({ pathname: '/custom-category', params: { id } }),
		},
		{ label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: confirmDeletion },
	];
	return (
		<View className="-mr-2.5">
			<OverflowMenu subject={name} items={items} />
		</View>
	);
}

export const ChecklistCard = memo(function ChecklistCard({ category }) {
	const { formatAmount } = useCurrencyFormatter();
	const { id, name, builtIn } = category;
	const spentTotal = useSelector((state) => selectCategoryTotal(state, id));
	const summaryText = ELIGIBILITY[id]?.summary ?? (builtIn ? 'Anything else' : 'Your own category');
	return (
		<Card>
			<Row
				leading={<CategoryIcon categoryId={id} />}
				title={name}
				detail={spentTotal > 0 ? `${formatAmount(spentTotal)} spent` : summaryText}
				trailing={builtIn ? undefined : <CustomCategoryMenu category={category} />}
				onPress={builtIn ? () => openCategory(id) : undefined}
			/>
			<View className="px-3.5 pb-3.5">
				<CategoryStateControl category={category} />
			</View>
		</Card>
	);
});
