import { router } from 'expo-router';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { CountdownPreview } from '@/components/countdown/CountdownPreview';
import { AmountField } from '@/components/form/AmountField';
import { SwitchField } from '@/components/form/SwitchField';
import { Sheet } from '@/components/layout/Sheet';
import { ClaimsDeadlineField, DeadlineFields } from '@/components/planYear/DeadlineFields';
import { usePlanYearDraft } from '@/components/planYear/usePlanYearDraft';
import { usePlanYearSchema } from '@/components/planYear/usePlanYearSchema';
import { Card } from '@/components/ui/Card';
import { Disclaimer } from '@/components/ui/Disclaimer';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { useSheetForm } from '@/hooks/useSheetForm';
import { getAdjacentPlanYearValues } from '@/schemas/planYearFormValues';
import { checklistReset } from '@/store/slices/categories';
import { createPlanYear } from '@/store/thunks/planYears';

const DIRECTIONS = {
	next: {
		title: 'Next plan year',
		yearCount: 1,
		balanceHint: 'What you chose to contribute, or what your account shows for the new year.',
	},
	earlier: {
		title: 'Earlier plan year',
		yearCount: -1,
		balanceHint: 'What your account shows as left from that year.',
	},
};

/** Adds the plan year after or before `adjacentSummary`; `direction` is a key of DIRECTIONS. */
export function AddPlanYearSheet({ direction, adjacentSummary }) {
	const dispatch = useDispatch();
	const { currencyCode, formatAmount } = useCurrencyFormatter();
	const [resetsChecklist, setResetsChecklist] = useState(false);
	const { title, yearCount, balanceHint } = DIRECTIONS[direction];
	const carryoverIn = direction === 'next' ? adjacentSummary.countdown.carryoverAmount : 0;

	function savePlanYear(fields) {
		dispatch(createPlanYear(fields));
		if (resetsChecklist) dispatch(checklistReset());
	}

	const { form, submitForm } = useSheetForm({
		schema: usePlanYearSchema({ carryoverIn }),
		defaultValues: getAdjacentPlanYearValues(adjacentSummary.planYear, yearCount, currencyCode),
		onSave: savePlanYear,
		navigateAway: () => router.dismissTo('/'),
	});
	const draft = usePlanYearDraft({ control: form.control, carryoverIn });
	const startText = draft.hasBalance
		? ` The year starts with ${formatAmount(draft.planYear.balance)}.`
		: '';

	return (
		<Sheet title={title} onSave={submitForm}>
			<AmountField control={form.control} name="balance" label="Balance" hint={balanceHint} />
			{carryoverIn > 0 && (
				<SwitchField
					control={form.control}
					name="addsCarryover"
					title={`Add the ${formatAmount(carryoverIn)} carryover`}
					detail={`Turn this off if the balance above already includes it.${startText}`}
				/>
			)}
			<DeadlineFields form={form} draft={draft} offersLikelyDates={false} />
			<CountdownPreview countdown={draft.countdown} hasAmount={draft.hasBalance} />
			<ClaimsDeadlineField control={form.control} {...draft} />
			{direction === 'next' && (
				<Card>
					<SwitchRow
						title="Reset the checklist"
						detail="Clears Planned and Done. Your expenses, receipts and steps stay."
						isOn={resetsChecklist}
						onChange={setResetsChecklist}
					/>
				</Card>
			)}
			<Disclaimer />
		</Sheet>
	);
}
