import { useSelector } from 'react-redux';

import { Button } from '@/components/ui/Button';
import { useOverlay } from '@/context/OverlayContext';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { useToday } from '@/hooks/useToday';
import { describeAtRisk } from '@/lib/countdownText';
import { previewExpenseChange } from '@/lib/expenses';
import { selectSummaryById } from '@/store/selectors/planYears';

export function DeleteExpenseButton({ expense, onConfirm }) {
	const today = useToday();
	const { currencyCode } = useCurrencyFormatter();
	const { requestConfirmation } = useOverlay();
	const summary = useSelector((state) => selectSummaryById(state, expense.planYearId));

	async function confirmDeletion() {
		const countdown = previewExpenseChange({
			summary,
			previousExpense: expense,
			expense: null,
			today,
		});
		const receiptText = expense.receiptPath ? ' Its receipt photo is deleted too.' : '';
		const isConfirmed = await requestConfirmation({
			title: 'Delete this expense?',
			message: `That leaves ${describeAtRisk(countdown, currencyCode)}.${receiptText}`,
			confirmLabel: 'Delete',
		});
		if (isConfirmed) onConfirm();
	}

	return (
		<Button
			label="Delete expense"
			icon="trash-can-outline"
			variant="quietDestructive"
			onPress={confirmDeletion}
		/>
	);
}
