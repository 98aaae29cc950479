import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ExpenseSheet } from '@/components/expenses/ExpenseSheet';
import { LimitReachedSheet, MissingRecordSheet } from '@/components/layout/MessageSheet';
import { Paywall } from '@/components/pro/Paywall';
import { MAX_EXPENSE_COUNT } from '@/constants/limits';
import { useInitialSelector } from '@/hooks/useInitialSelector';
import { selectAccess } from '@/store/selectors/access';
import { selectExpenseById, selectExpenseDraft } from '@/store/selectors/expenses';
import { selectPlanStepById } from '@/store/selectors/planSteps';

export default function ExpenseScreen() {
	const params = useLocalSearchParams();
	const draft = useInitialSelector(selectExpenseDraft);
	const { expenseId, planStepId } = draft ?? {
		expenseId: params.id,
		planStepId: params.planStepId,
	};
	const expense = useInitialSelector((state) => selectExpenseById(state, expenseId));
	const planStep = useInitialSelector((state) => selectPlanStepById(state, planStepId));
	const access = useInitialSelector(selectAccess);
	// A restored draft always opens, and its save checks the limit again.
	const [isBlocked, setIsBlocked] = useState(!expense && !draft && access.expenseSlotCount === 0);

	if (!draft && expenseId && !expense) return <MissingRecordSheet recordName="expense" />;
	if (isBlocked && access.expenseCount >= MAX_EXPENSE_COUNT) {
		return (
			<LimitReachedSheet
				limit={MAX_EXPENSE_COUNT}
				recordsName="expenses"
				advice="Delete an old plan year to make room."
			/>
		);
	}
	if (isBlocked) return <Paywall feature="expenses" onContinue={() => setIsBlocked(false)} />;
	return <ExpenseSheet expense={expense} planStep={planStep} restoredValues={draft?.values} />;
}
