import { useState } from 'react';

/** Returns [input, errorMessage] for text that is saved whenever `schema` accepts it. */
export function useSettingInput({ initialText, schema, onSave }) {
	const [text, setText] = useState(initialText);
	const [errorMessage, setErrorMessage] = useState(null);

	function changeText(newText) {
		const result = schema.safeParse(newText);
		setText(newText);
		setErrorMessage(result.error?.issues[0].message ?? null);
		if (result.success) onSave(result.data);
	}

	return [{ value: text, onChange: changeText, hasError: errorMessage !== null }, errorMessage];
}
