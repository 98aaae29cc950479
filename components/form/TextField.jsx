import { ControlledField } from '@/components/form/ControlledField';
import { InputBox } from '@/components/form/InputBox';

// There is no maxLength: it would cut pasted text without saying so. The schema refuses it instead.
export function TextField({ label, placeholder, autoFocus, multiline, ...props }) {
	return (
		<ControlledField
			label={label}
			renderInput={({ value, onChange, hasError }) => (
				<InputBox
					label={label}
					value={value}
					hasError={hasError}
					placeholder={placeholder}
					autoFocus={autoFocus}
					multiline={multiline}
					returnKeyType="done"
					submitBehavior="blurAndSubmit"
					onChangeText={onChange}
				/>
			)}
			{...props}
		/>
	);
}
