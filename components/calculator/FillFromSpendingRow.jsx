import { useDispatch, useSelector } from 'react-redux';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useOverlay } from '@/context/OverlayContext';
import { useServices } from '@/context/ServicesContext';
import { formatDate } from '@/lib/dates';
import { selectCategoryTotals } from '@/store/selectors/expenses';
import { calculatorUpdated } from '@/store/slices/calculator';

export function FillFromSpendingRow({ expenses, hasLines }) {
	const dispatch = useDispatch();
	const { ids } = useServices();
	const { requestConfirmation } = useOverlay();
	const categoryTotals = useSelector(selectCategoryTotals);
	if (expenses.length === 0) return null;

	const dates = expenses.map(({ date }) => date).sort();
	const rangeText = [...new Set([dates[0], dates.at(-1)])]
		.map((date) => formatDate(date, 'medium'))
		.join(' to ');

	async function fillLines() {
		const canReplace =
			!hasLines ||
			(await requestConfirmation({
				title: 'Replace your expected expenses?',
				message: 'They are replaced with what you logged, by category.',
				confirmLabel: 'Replace',
			}));
		if (!canReplace) return;
		const lines = categoryTotals.map(({ category, total }) => ({
			id: ids.createId(),
			label: category.name,
			amount: total,
		}));
		dispatch(calculatorUpdated({ lines }));
	}

	return (
		<Card>
			<Row
				icon="history"
				title="Start from this year’s spending"
				detail={`Covers only what you logged: ${rangeText}`}
				onPress={fillLines}
			/>
		</Card>
	);
}
