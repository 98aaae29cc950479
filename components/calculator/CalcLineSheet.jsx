import { useDispatch } from 'react-redux';

import { AmountField } from '@/components/form/AmountField';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/layout/Sheet';
import { useServices } from '@/context/ServicesContext';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { useSheetForm } from '@/hooks/useSheetForm';
import { createCalcLineSchema } from '@/schemas/calculatorForms';
import { calcLineSaved } from '@/store/slices/calculator';

/** `line` is null for a new one. */
export function CalcLineSheet({ line }) {
	const dispatch = useDispatch();
	const { ids } = useServices();
	const { currencyCode, formatAmount } = useCurrencyFormatter();
	const { form, submitForm } = useSheetForm({
		schema: createCalcLineSchema({ currencyCode }),
		defaultValues: { label: line?.label ?? '', amount: line ? formatAmount(line.amount) : '' },
		onSave: (fields) => dispatch(calcLineSaved({ id: line?.id ?? ids.createId(), ...fields })),
	});
	return (
		<Sheet title="Expected expense" onSave={submitForm}>
			<TextField
				control={form.control}
				name="label"
				label="What is it for?"
				placeholder="Glasses and exam"
				autoFocus={!line}
			/>
			<AmountField
				control={form.control}
				name="amount"
				label="Amount"
				hint="The total for the whole year, after insurance."
			/>
		</Sheet>
	);
}
