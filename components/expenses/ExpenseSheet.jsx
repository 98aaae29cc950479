import { CategoryField } from '@/components/categories/CategoryField';
import { DeleteExpenseButton } from '@/components/expenses/DeleteExpenseButton';
import { ExpenseAmountField } from '@/components/expenses/ExpenseAmountField';
import { ExpenseDateFields } from '@/components/expenses/ExpenseDateFields';
import { UncoveredAmountNotice } from '@/components/expenses/UncoveredAmountNotice';
import { useExpenseForm } from '@/components/expenses/useExpenseForm';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/layout/Sheet';
import { ClaimsDeadlineField } from '@/components/planYear/DeadlineFields';
import { ReceiptField } from '@/components/receipts/ReceiptField';

function getRefundHint(isInBalance) {
	return isInBalance
		? 'Refunded or denied? Lower the amount, then use Match my account.'
		: 'Refunded or denied? Lower the amount to what the plan paid.';
}

export function ExpenseSheet({ expense, planStep, restoredValues }) {
	const { form, draft, evaluation, canSplit, getStoredDraft, submitForm, deleteExpense } =
		useExpenseForm({ expense, planStep, restoredValues });
	const { control } = form;
	const { summary } = evaluation;

	return (
		<Sheet title={expense ? 'Edit expense' : 'Log expense'} onSave={submitForm}>
			<ExpenseAmountField
				control={control}
				evaluation={evaluation}
				hint={expense && getRefundHint(evaluation.isInBalance)}
				autoFocus={!expense && !planStep && !restoredValues}
			/>
			<UncoveredAmountNotice control={control} evaluation={evaluation} canSplit={canSplit} />
			<CategoryField control={control} />
			<ExpenseDateFields form={form} date={draft.date} evaluation={evaluation} />
			<TextField control={control} name="note" label="Note" placeholder="Optional" multiline />
			<ReceiptField
				control={control}
				getDraft={getStoredDraft}
				isRestored={Boolean(restoredValues)}
			/>
			<SwitchField
				control={control}
				name="isUnfiled"
				title="I still need to file a claim"
				detail="For care you paid for yourself, not with the FSA card"
			/>
			{draft.isUnfiled && summary.planYear.claimsDeadline === null && (
				<ClaimsDeadlineField control={control} {...summary} />
			)}
			{expense && <DeleteExpenseButton expense={expense} onConfirm={deleteExpense} />}
		</Sheet>
	);
}
