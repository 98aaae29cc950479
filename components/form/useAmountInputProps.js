import { useState } from 'react';
import { useMaskedInputProps } from 'react-native-mask-input';

import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { parseAmount } from '@/lib/money';

// A mask that drops characters would turn "-5" or "1e3" into a different number, so this one
// passes every character through and leaves the decision to parseAmount.
function createPassThroughMask(text = '') {
	return text.split('').map(() => /[\s\S]/);
}

/** Returns the TextInput props of an amount field, which formats readable text on blur. */
export function useAmountInputProps({ value, onChange }) {
	const { formatAmount } = useCurrencyFormatter();
	// Changes only on blur: selecting an empty field on focus can select the first typed digit.
	const [selectTextOnFocus, setSelectTextOnFocus] = useState(value !== '');
	const maskedProps = useMaskedInputProps({
		value,
		mask: createPassThroughMask,
		onChangeText: (amountText) => onChange(amountText),
	});

	function handleBlur() {
		setSelectTextOnFocus(value !== '');
		const amount = parseAmount(value);
		if (amount !== null && formatAmount(amount) !== value) onChange(formatAmount(amount));
	}

	return {
		value: maskedProps.value,
		onChangeText: maskedProps.onChangeText,
		onBlur: handleBlur,
		placeholder: formatAmount(0),
		inputMode: 'decimal',
		autoCorrect: false,
		selectTextOnFocus,
	};
}
