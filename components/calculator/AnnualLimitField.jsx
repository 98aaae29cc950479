import { useDispatch } from 'react-redux';

import { useSettingInput } from '@/components/calculator/useSettingInput';
import { AmountInput } from '@/components/form/AmountField';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { createAnnualLimitSchema } from '@/schemas/calculatorForms';
import { calculatorUpdated } from '@/store/slices/calculator';

const LABEL = 'Annual limit';

/** irsLimits is null when the IRS figure for the next plan year is not known. */
export function AnnualLimitField({ annualLimit, irsLimits }) {
	const dispatch = useDispatch();
	const { currencyCode, formatAmount, formatShortAmount } = useCurrencyFormatter();
	const [input, errorMessage] = useSettingInput({
		storedValue: annualLimit,
		initialText: annualLimit === null ? '' : formatAmount(annualLimit),
		schema: createAnnualLimitSchema({ currencyCode }),
		onSave: (amount) => dispatch(calculatorUpdated({ annualLimit: amount })),
	});
	return (
		<FieldFrame
			label={LABEL}
			errorMessage={errorMessage}
			hint={!irsLimits && 'Your employer’s enrollment papers give the limit.'}
		>
			<AmountInput label={LABEL} placeholder="Your plan’s limit" {...input} />
			{irsLimits && (
				<ChipRow>
					<Chip
						label={`Use the ${irsLimits.year} IRS limit, ${formatShortAmount(irsLimits.contributionLimit)}`}
						onPress={() => input.onChange(formatAmount(irsLimits.contributionLimit))}
					/>
				</ChipRow>
			)}
		</FieldFrame>
	);
}
