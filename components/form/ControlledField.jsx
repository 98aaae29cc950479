import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';

import { FieldFrame } from '@/components/form/FieldFrame';
import { useScrollToField } from '@/components/form/FormScrollView';

/** Connects a FieldFrame to the form. renderInput receives { value, onChange, hasError }. */
export function ControlledField({ control, name, renderInput, ...frameProps }) {
	const {
		field: { ref: registerHandle, value, onChange },
		fieldState: { error },
	} = useController({ control, name });
	const frameRef = useRef(null);
	const scrollToField = useScrollToField();

	// react-hook-form calls focus() on the first invalid field after a failed submit.
	useImperativeHandle(registerHandle, () => ({ focus: () => scrollToField(frameRef.current) }));

	return (
		<FieldFrame ref={frameRef} errorMessage={error?.message} {...frameProps}>
			{renderInput({ value, onChange, hasError: Boolean(error) })}
		</FieldFrame>
	);
}
