import { useWatch } from 'react-hook-form';

import { AmountInput } from '@/components/form/AmountField';
import { ControlledField } from '@/components/form/ControlledField';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { parseAmount } from '@/lib/money';
import { getIrsLimits } from '@/lib/planYears';

const LABEL = 'Carryover cap';

/**
 * The form keeps the cap as entered. Once the user accepts that it is limited to the balance, the
 * field shows the smaller of the two. `balance` is null until it is readable.
 */
export function CarryoverCapField({ form, planYearEnd, balance }) {
	const { formatAmount, formatShortAmount } = useCurrencyFormatter();
	const [capText, isCapLimited] = useWatch({
		control: form.control,
		name: ['carryoverCap', 'isCapLimitedToBalance'],
	});
	const enteredCap = parseAmount(capText);
	const isAboveBalance = balance !== null && enteredCap !== null && enteredCap > balance;
	const irsLimits = getIrsLimits(planYearEnd);

	function acceptCap(cap) {
		form.setValue('isCapLimitedToBalance', true);
		form.setValue('carryoverCap', formatAmount(cap), { shouldDirty: true });
		form.clearErrors('carryoverCap');
	}

	return (
		<>
			<ControlledField
				control={form.control}
				name="carryoverCap"
				label={LABEL}
				renderInput={({ value, onChange, hasError }) => (
					<>
						<AmountInput
							label={LABEL}
							value={isAboveBalance && isCapLimited ? formatAmount(balance) : value}
							hasError={hasError}
							onChange={(amountText) => {
								form.setValue('isCapLimitedToBalance', false);
								onChange(amountText);
							}}
						/>
						{irsLimits && (
							<ChipRow>
								<Chip
									label={`Use the ${irsLimits.year} maximum, ${formatShortAmount(irsLimits.carryoverLimit)}`}
									onPress={() => acceptCap(irsLimits.carryoverLimit)}
								/>
							</ChipRow>
						)}
					</>
				)}
			/>
			{isAboveBalance && (
				<Notice
					icon="check-circle-outline"
					title="Your whole balance carries over"
					message={`Your plan’s ${formatAmount(enteredCap)} cap is more than your balance. Spendby remembers it in case your balance goes up.`}
					actions={
						isCapLimited
							? []
							: [
									{
										label: `Set the cap to ${formatAmount(balance)}`,
										onPress: () => acceptCap(enteredCap),
									},
								]
					}
				/>
			)}
		</>
	);
}
