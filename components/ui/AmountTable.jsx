import { View } from 'react-native';

import { Divider } from '@/components/ui/Card';
import { FIGURE_STYLE, Text } from '@/components/ui/Text';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';

/** Shows a calculation. rows: [{ label, amount, operator, isResult }] */
export function AmountTable({ rows }) {
	const { formatAmount } = useCurrencyFormatter();
	return (
		<View className="gap-2.5">
			{rows.map(({ label, amount, operator, isResult }) => (
				<View key={label} className="gap-2.5">
					{isResult && <Divider />}
					<View accessible className="flex-row flex-wrap justify-between gap-x-3">
						<Text variant={isResult ? 'label' : 'body'} className="max-w-full">
							{label}
						</Text>
						<Text variant={isResult ? 'label' : 'body'} style={FIGURE_STYLE}>
							{operator ? `${operator} ${formatAmount(amount)}` : formatAmount(amount)}
						</Text>
					</View>
				</View>
			))}
		</View>
	);
}
