import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { AmountField } from '@/components/form/AmountField';
import { Sheet } from '@/components/layout/Sheet';
import { AmountTable } from '@/components/ui/AmountTable';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { useSheetForm } from '@/hooks/useSheetForm';
import { useShowToast } from '@/hooks/useShowToast';
import { describePlanYear } from '@/lib/countdownText';
import { parseAmount } from '@/lib/money';
import { createReconcileSchema } from '@/schemas/reconcileForm';
import { reconcileBalance } from '@/store/thunks/planYears';

export function ReconcileSheet({ summary: { planYear, countdown } }) {
	const dispatch = useDispatch();
	const showToast = useShowToast();
	const { currencyCode, formatAmount } = useCurrencyFormatter();
	const { unfiledTotal } = countdown;
	const getRemaining = (accountBalance) => Math.max(0, accountBalance - unfiledTotal);

	function saveBalance({ accountBalance }) {
		dispatch(reconcileBalance(planYear.id, accountBalance));
		showToast('success', `Matched. ${formatAmount(getRemaining(accountBalance))} remains.`);
	}

	const { form, submitForm } = useSheetForm({
		schema: createReconcileSchema({ countdown, currencyCode }),
		defaultValues: { accountBalance: '' },
		onSave: saveBalance,
	});
	const typedBalance = parseAmount(useWatch({ control: form.control, name: 'accountBalance' }));

	return (
		<Sheet title="Match my account" onSave={submitForm}>
			<Text tone="mutedForeground" className="px-1">
				{`Enter what your administrator shows today for ${describePlanYear(planYear)}. Your expenses stay, and none is counted twice.`}
			</Text>
			<AmountField
				control={form.control}
				name="accountBalance"
				label="Account balance today"
				hint={`Spendby now shows ${formatAmount(countdown.remaining)} remaining.`}
				autoFocus
			/>
			{unfiledTotal > 0 && (
				<Notice
					icon="file-clock-outline"
					message={`Your account doesn’t reflect the ${formatAmount(unfiledTotal)} you still need to claim, so Spendby subtracts it.`}
				/>
			)}
			{unfiledTotal > 0 && typedBalance !== null && (
				<Card className="p-4">
					<AmountTable
						rows={[
							{ label: 'Your account', amount: typedBalance },
							{ label: 'Still to claim', amount: unfiledTotal, operator: '−' },
							{ label: 'Remaining', amount: getRemaining(typedBalance), isResult: true },
						]}
					/>
				</Card>
			)}
		</Sheet>
	);
}
