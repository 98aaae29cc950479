import { cx } from 'class-variance-authority';
import { TextInput, View } from 'react-native';

import { ControlledField } from '@/components/form/ControlledField';
import { useAmountInputProps } from '@/components/form/useAmountInputProps';
import { Card } from '@/components/ui/Card';
import { Badge } from '@/components/ui/Chip';
import { useFittedFontSize } from '@/components/ui/FittedText';
import { DetailText } from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { describeAtRisk } from '@/lib/countdownText';

function describeRiskChange(countdownBefore, countdownAfter, { currencyCode, formatAmount }) {
	const change = countdownAfter.atRisk - countdownBefore.atRisk;
	if (change === 0) return describeAtRisk(countdownAfter, currencyCode);
	const subject = countdownAfter.isDeadlinePassed ? 'Money lost' : 'At risk';
	return `${subject} ${change < 0 ? 'drops' : 'rises'} to ${formatAmount(countdownAfter.atRisk)}`;
}

function LargeAmountInput({ value, onChange, hasError, autoFocus, caption }) {
	const { colors } = useTheme();
	const inputProps = useAmountInputProps({ value, onChange });
	const [fontSize, onLayout] = useFittedFontSize(value || inputProps.placeholder, 48);
	return (
		<Card
			className={cx('items-center border p-4', hasError ? 'border-destructive' : 'border-card')}
		>
			<DetailText>Amount</DetailText>
			<View className="self-stretch" onLayout={onLayout}>
				<TextInput
					aria-label="Amount"
					className="min-h-16 p-0 font-display text-foreground"
					style={{ fontSize, textAlign: 'center' }}
					allowFontScaling={false}
					placeholderTextColor={colors.mutedForeground}
					autoFocus={autoFocus}
					{...inputProps}
				/>
			</View>
			<Badge label={caption} />
		</Card>
	);
}

export function ExpenseAmountField({ control, evaluation, hint, autoFocus }) {
	const formatter = useCurrencyFormatter();
	const caption = describeRiskChange(evaluation.summary.countdown, evaluation.countdown, formatter);
	return (
		<ControlledField
			control={control}
			name="amount"
			hint={hint}
			renderInput={(input) => (
				<LargeAmountInput caption={caption} autoFocus={autoFocus} {...input} />
			)}
		/>
	);
}
