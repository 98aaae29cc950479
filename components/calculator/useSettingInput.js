import { useState } from 'react';

/**
 * Returns [input, errorMessage] for text that is saved as it is typed. Text that `schema` refuses
 * restores the value from before the edit, so that typing "54" does not leave 5 saved.
 */
export function useSettingInput({ storedValue, initialText, schema, onSave }) {
	const [text, setText] = useState(initialText);
	const [valueBeforeEdit, setValueBeforeEdit] = useState(storedValue);
	const [errorMessage, setErrorMessage] = useState(null);

	function changeText(newText) {
		const result = schema.safeParse(newText);
		setText(newText);
		setErrorMessage(result.error?.issues[0].message ?? null);
		onSave(result.success ? result.data : valueBeforeEdit);
	}

	const input = {
		value: text,
		hasError: errorMessage !== null,
		onChange: changeText,
		onFocus: () => setValueBeforeEdit(storedValue),
	};
	return [input, errorMessage];
}
