import { useSelector } from 'react-redux';

import { LockedFeature } from '@/components/pro/LockedFeature';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { selectCalculator } from '@/store/selectors/calculator';

const BENEFITS = [
	{
		icon: 'history',
		title: 'Start from real spending',
		detail: 'This year’s expenses, by category',
	},
	{ icon: 'scale-balance', title: 'Stay under the limit', detail: 'See what doesn’t fit' },
	{ icon: 'cash-multiple', title: 'Know the cost per paycheck', detail: 'For any pay schedule' },
];

/** Lines stored before Pro was lost stay visible. */
export function LockedCalculator() {
	const { formatAmount } = useCurrencyFormatter();
	const { lines } = useSelector(selectCalculator);
	return (
		<>
			<LockedFeature
				feature="calculator"
				message="Set aside what you will really use next year, and no more."
				benefits={BENEFITS}
			/>
			{lines.length > 0 && (
				<>
					<SectionHeader title="Your saved expenses" />
					<RowGroup>
						{lines.map(({ id, label, amount }) => (
							<Row key={id} title={label} value={formatAmount(amount)} />
						))}
					</RowGroup>
				</>
			)}
		</>
	);
}
