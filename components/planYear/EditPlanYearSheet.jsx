import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { listRemainingRows } from '@/components/countdown/CalculationSheet';
import { CountdownPreview } from '@/components/countdown/CountdownPreview';
import { AmountField } from '@/components/form/AmountField';
import { Sheet } from '@/components/layout/Sheet';
import { ClaimsDeadlineField, DeadlineFields } from '@/components/planYear/DeadlineFields';
import { DeletePlanYearButton } from '@/components/planYear/DeletePlanYearButton';
import { LeaveJobRow } from '@/components/planYear/LeaveJobRow';
import { usePlanYearDraft } from '@/components/planYear/usePlanYearDraft';
import { usePlanYearSchema } from '@/components/planYear/usePlanYearSchema';
import { AmountTable } from '@/components/ui/AmountTable';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { Disclaimer } from '@/components/ui/Disclaimer';
import { Row } from '@/components/ui/Row';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { useSheetForm } from '@/hooks/useSheetForm';
import { getStoredPlanYearValues } from '@/schemas/planYearFormValues';
import { selectPlanYears } from '@/store/selectors/planYears';
import { deletePlanYear, editPlanYear } from '@/store/thunks/planYears';

// Replacing this sheet asks about its unsaved changes now. Left beneath the new sheet, it would ask
// when that one saves, in a dialog that the new sheet covers.
function openAddPlanYear(direction) {
	router.replace({ pathname: '/add-plan-year', params: { direction } });
}

function RemainingCard({ planYearId, draft }) {
	return (
		<Card className="gap-3.5 p-4">
			<AmountTable rows={listRemainingRows(draft.planYear.balance, draft.countdown)} />
			<Button
				label="Match my account"
				icon="sync"
				variant="secondary"
				onPress={() => router.navigate({ pathname: '/match-account', params: { planYearId } })}
			/>
		</Card>
	);
}

export function EditPlanYearSheet({ summary }) {
	const dispatch = useDispatch();
	const { currencyCode } = useCurrencyFormatter();
	const hasOtherYears = useSelector((state) => selectPlanYears(state).length > 1);
	const { planYear, expenses } = summary;
	const storedValues = getStoredPlanYearValues(planYear, currencyCode);
	const { form, submitForm, closeForm } = useSheetForm({
		schema: usePlanYearSchema({ editedPlanYearId: planYear.id }),
		defaultValues: storedValues,
		onSave: (fields) => dispatch(editPlanYear(planYear.id, fields)),
	});
	const draft = usePlanYearDraft({ control: form.control, expenses });

	// "Match my account" stores a balance while this form is open, and replaces what was typed.
	useEffect(() => {
		form.resetField('balance', { defaultValue: storedValues.balance });
	}, [form, storedValues.balance, planYear.updatedAt]);

	function deleteAndClose() {
		// Without a plan year, the root stack replaces every screen with Welcome.
		if (hasOtherYears) closeForm();
		dispatch(deletePlanYear(planYear.id));
	}

	return (
		<Sheet title="Edit plan year" onSave={submitForm}>
			<AmountField
				control={form.control}
				name="balance"
				label="Balance"
				hint={
					expenses.length > 0
						? 'The amount before the expenses you logged. To enter today’s balance, use Match my account.'
						: 'What your FSA account shows as available today.'
				}
			/>
			{expenses.length > 0 && <RemainingCard planYearId={planYear.id} draft={draft} />}
			<DeadlineFields form={form} draft={draft} />
			<CountdownPreview countdown={draft.countdown} hasAmount={draft.hasBalance} />
			<ClaimsDeadlineField control={form.control} {...draft} />
			<RowGroup>
				<Row
					icon="calendar-arrow-right"
					title="Start next plan year"
					onPress={() => openAddPlanYear('next')}
				/>
				<Row
					icon="calendar-arrow-left"
					title="Add an earlier plan year"
					detail="Last year’s money may still be usable"
					onPress={() => openAddPlanYear('earlier')}
				/>
				<LeaveJobRow form={form} />
			</RowGroup>
			<DeletePlanYearButton summary={summary} onConfirm={deleteAndClose} />
			<Disclaimer />
		</Sheet>
	);
}
