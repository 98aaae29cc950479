import { ControlledField } from '@/components/form/ControlledField';
import { InputBox } from '@/components/form/InputBox';
import { useAmountInputProps } from '@/components/form/useAmountInputProps';

export function AmountInput({ value, onChange, ...props }) {
	const inputProps = useAmountInputProps({ value, onChange });
	return <InputBox {...inputProps} {...props} />;
}

export function AmountField({ label, autoFocus, ...props }) {
	return (
		<ControlledField
			label={label}
			renderInput={(input) => <AmountInput label={label} autoFocus={autoFocus} {...input} />}
			{...props}
		/>
	);
}
