import { cva } from 'class-variance-authority';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

export const getInputBoxClassName = cva(
	'min-h-[52px] flex-row items-center rounded-field border bg-card',
	{
		variants: {
			state: { idle: 'border-border', focused: 'border-primary', invalid: 'border-destructive' },
		},
	},
);

/** A text input in a field's box. `leading` and `trailing` are elements inside the box. */
export function InputBox({ label, hasError, leading, trailing, onFocus, onBlur, ...inputProps }) {
	const { colors } = useTheme();
	const [isFocused, setIsFocused] = useState(false);
	const focusState = isFocused ? 'focused' : 'idle';

	function handleFocus() {
		setIsFocused(true);
		onFocus?.();
	}

	function handleBlur() {
		setIsFocused(false);
		onBlur?.();
	}

	return (
		<View className={getInputBoxClassName({ state: hasError ? 'invalid' : focusState })}>
			{leading}
			<TextInput
				aria-label={label}
				className="min-w-0 flex-1 self-stretch px-3.5 py-3.5 font-regular text-[16px] text-foreground"
				placeholderTextColor={colors.mutedForeground}
				maxFontSizeMultiplier={2}
				onFocus={handleFocus}
				onBlur={handleBlur}
				{...inputProps}
			/>
			{trailing}
		</View>
	);
}
