import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useSettingInput } from '@/components/calculator/useSettingInput';
import { FieldFrame } from '@/components/form/FieldFrame';
import { InputBox } from '@/components/form/InputBox';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { payPeriodsSchema } from '@/schemas/calculatorForms';
import { calculatorUpdated } from '@/store/slices/calculator';

const LABEL = 'Pay periods';
const COMMON_PAY_PERIODS = [12, 24, 26, 52];
const OPTIONS = [
	...COMMON_PAY_PERIODS.map((count) => ({ value: count, label: String(count) })),
	{ value: 'other', label: 'Other' },
];

export function PayPeriodsField({ payPeriods }) {
	const dispatch = useDispatch();
	const [isOther, setIsOther] = useState(!COMMON_PAY_PERIODS.includes(payPeriods));
	const [input, errorMessage] = useSettingInput({
		storedValue: payPeriods,
		initialText: String(payPeriods),
		schema: payPeriodsSchema,
		onSave: (count) => dispatch(calculatorUpdated({ payPeriods: count })),
	});

	function selectOption(option) {
		setIsOther(option === 'other');
		if (option !== 'other') input.onChange(String(option));
	}

	return (
		<FieldFrame label={LABEL} errorMessage={errorMessage}>
			<SegmentedControl
				label={LABEL}
				options={OPTIONS}
				value={isOther ? 'other' : payPeriods}
				onChange={selectOption}
			/>
			{isOther && (
				<InputBox
					label="Paychecks a year"
					value={input.value}
					hasError={input.hasError}
					inputMode="numeric"
					selectTextOnFocus
					onFocus={input.onFocus}
					onChangeText={input.onChange}
				/>
			)}
		</FieldFrame>
	);
}
