import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { CategoryField } from '@/components/categories/CategoryField';
import { AmountField } from '@/components/form/AmountField';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/layout/Sheet';
import { Notice } from '@/components/ui/Notice';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { useSheetForm } from '@/hooks/useSheetForm';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/lib/dates';
import { createPlanStepSchema } from '@/schemas/planStepForm';
import { savePlanStep } from '@/store/thunks/plan';

/** `planStep` is null for a new one. */
export function PlanStepSheet({ planStep, summary: { planYear, countdown } }) {
	const dispatch = useDispatch();
	const today = useToday();
	const { currencyCode, formatAmount } = useCurrencyFormatter();
	const { form, submitForm } = useSheetForm({
		schema: createPlanStepSchema({ currencyCode }),
		defaultValues: {
			title: planStep?.title ?? '',
			estCost: planStep ? formatAmount(planStep.estCost) : '',
			categoryId: planStep?.categoryId ?? null,
			targetDate: planStep?.targetDate ?? today,
		},
		onSave: (fields) =>
			dispatch(savePlanStep({ planStepId: planStep?.id, planYearId: planYear.id, fields })),
	});
	const { control } = form;
	const targetDate = useWatch({ control, name: 'targetDate' });

	return (
		<Sheet title={planStep ? 'Edit step' : 'Add step'} onSave={submitForm}>
			<TextField
				control={control}
				name="title"
				label="Title"
				placeholder="Book an eye exam"
				autoFocus={!planStep}
			/>
			<AmountField control={control} name="estCost" label="Estimated cost" />
			<CategoryField control={control} />
			<DateField
				control={control}
				name="targetDate"
				label="Target date"
				hint="A step that you add or edit stays when you regenerate."
			/>
			{targetDate > countdown.deadline && (
				<Notice
					tone="warning"
					message={`This is after your deadline, ${formatDate(countdown.deadline, 'medium')}, so it wouldn’t count.`}
				/>
			)}
		</Sheet>
	);
}
