import { router } from 'expo-router';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { AppState } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { openPaywall } from '@/components/pro/openPaywall';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { useSheetForm } from '@/hooks/useSheetForm';
import { useShowToast } from '@/hooks/useShowToast';
import { useToday } from '@/hooks/useToday';
import { describeAtRisk } from '@/lib/countdownText';
import { evaluateExpenseDraft } from '@/lib/expenseDraft';
import { parseAmount } from '@/lib/money';
import { createExpenseSchema, getExpenseValues } from '@/schemas/expenseForm';
import { expenseDeleted } from '@/store/actions';
import { selectAccess } from '@/store/selectors/access';
import { selectExpenseDraft } from '@/store/selectors/expenses';
import { selectSummaries, selectSummaryById } from '@/store/selectors/planYears';
import { saveExpense } from '@/store/thunks/expenses';
import { closeExpenseForm } from '@/store/thunks/receipts';

function getPrefilledFields(planStep, today) {
	if (!planStep) return { date: today };
	const { estCost, categoryId, title } = planStep;
	return { amount: estCost, categoryId, note: title, date: today };
}

/** `expense` is null for a new one, which `planStep` can prefill. */
export function useExpenseForm({ expense, planStep, restoredValues }) {
	const store = useStore();
	const dispatch = useDispatch();
	const today = useToday();
	const showToast = useShowToast();
	const { currencyCode, formatAmount } = useCurrencyFormatter();
	const summaries = useSelector(selectSummaries);
	const canSplit = useSelector(selectAccess).expenseSlotCount >= (expense ? 1 : 2);
	const recordIds = { expenseId: expense?.id ?? null, planStepId: planStep?.id ?? null };
	const draftContext = { summaries, previousExpense: expense, today };

	function showResult(verb, planYearId) {
		const { countdown } = selectSummaryById(store.getState(), planYearId);
		const claimText =
			countdown.unfiledTotal > 0 ? `, ${formatAmount(countdown.unfiledTotal)} to claim` : '';
		showToast('success', `${verb}. ${describeAtRisk(countdown, currencyCode)}${claimText}.`);
	}

	function saveParsedForm(parsedForm) {
		if (selectExpenseDraft(store.getState()) !== null) {
			showToast('info', 'Still adding your photo. Save again in a moment.');
			return false;
		}
		const isSaved = dispatch(saveExpense({ ...recordIds, ...parsedForm }));
		if (isSaved) showResult('Saved', parsedForm.fields.planYearId);
		else openPaywall('expenses');
		return isSaved;
	}

	const { form, submitForm, closeForm } = useSheetForm({
		schema: createExpenseSchema({ ...draftContext, currencyCode, canSplit }),
		defaultValues: getExpenseValues(expense ?? getPrefilledFields(planStep, today), currencyCode),
		onSave: saveParsedForm,
		navigateAway: () => router.dismissTo(planStep ? '/plan' : '/expenses'),
	});

	useEffect(() => {
		if (restoredValues) form.reset(restoredValues, { keepDefaultValues: true });
	}, [form, restoredValues]);

	useEffect(
		() => () => {
			// An unmount in the background is Android destroying the activity; the draft must stay.
			if (AppState.currentState !== 'background') dispatch(closeExpenseForm());
		},
		[dispatch],
	);

	const [amountText, date, planYearId, isUnfiled, isInBalance] = useWatch({
		control: form.control,
		name: ['amount', 'date', 'planYearId', 'isUnfiled', 'isInBalance'],
	});
	const draft = { amount: parseAmount(amountText) ?? 0, date, planYearId, isUnfiled, isInBalance };

	function deleteExpense() {
		closeForm();
		dispatch(expenseDeleted(expense));
		showResult('Deleted', expense.planYearId);
	}

	return {
		form,
		draft,
		canSplit,
		evaluation: evaluateExpenseDraft({ ...draftContext, draft }),
		getStoredDraft: () => ({ ...recordIds, values: form.getValues() }),
		submitForm,
		deleteExpense,
	};
}
