import { router } from 'expo-router';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { RowGroup } from '@/components/ui/Card';
import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { calcLineDeleted } from '@/store/slices/calculator';

function CalcLineRow({ line: { id, label, amount } }) {
	const dispatch = useDispatch();
	const { formatAmount } = useCurrencyFormatter();
	const menuItems = [
		{
			label: 'Edit',
			icon: 'pencil-outline',
			onPress: () => router.navigate({ pathname: '/calculator-line', params: { id } }),
		},
		{
			label: 'Delete',
			icon: 'trash-can-outline',
			isDestructive: true,
			onPress: () => dispatch(calcLineDeleted(id)),
		},
	];
	return (
		<View className="flex-row items-center py-1 pl-4 pr-1">
			<View accessible className="flex-1 flex-row flex-wrap justify-between gap-x-3 py-2">
				<Text variant="label" className="max-w-full">
					{label}
				</Text>
				<Text>{formatAmount(amount)}</Text>
			</View>
			<OverflowMenu subject={label} items={menuItems} />
		</View>
	);
}

export function CalcLines({ lines }) {
	return (
		<RowGroup>
			{lines.map((line) => (
				<CalcLineRow key={line.id} line={line} />
			))}
			<Row
				icon="plus"
				title="Add expense"
				detail={lines.length === 0 ? 'Glasses, dental care, prescriptions, copays…' : null}
				tone="primary"
				trailing={null}
				onPress={() => router.navigate('/calculator-line')}
			/>
		</RowGroup>
	);
}
