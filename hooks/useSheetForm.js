import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { useOverlay } from '@/context/OverlayContext';
import { useServices } from '@/context/ServicesContext';
import { useCloseScreen } from '@/hooks/useCloseScreen';

/**
 * Returns a form whose screen asks before it closes with unsaved changes.
 * `onSave(parsedValues)` runs at most once, unless it returns false to keep the form open.
 * `closeForm()` leaves without asking; `navigateAway` replaces the default of going back.
 */
export function useSheetForm({ schema, defaultValues, onSave, navigateAway }) {
	const navigation = useNavigation();
	const closeScreen = useCloseScreen();
	const { haptics } = useServices();
	const { requestConfirmation } = useOverlay();
	const form = useForm({ resolver: zodResolver(schema), defaultValues });
	const { isDirty, isSubmitted } = useFormState({ control: form.control });
	const isFinishedRef = useRef(false);

	// react-hook-form revalidates only the changed field, but a change can resolve another's error.
	useEffect(() => {
		if (!isSubmitted) return undefined;
		return form.subscribe({ formState: { values: true }, callback: () => form.trigger() });
	}, [form, isSubmitted]);

	usePreventRemove(isDirty, async ({ data }) => {
		const canLeave =
			isFinishedRef.current ||
			(await requestConfirmation({
				title: 'Discard your changes?',
				message: 'What you entered here hasn’t been saved.',
				confirmLabel: 'Discard',
				cancelLabel: 'Keep editing',
			}));
		if (canLeave) navigation.dispatch(data.action);
	});

	function closeForm() {
		isFinishedRef.current = true;
		(navigateAway ?? closeScreen)();
	}

	function saveOnce(parsedValues) {
		if (isFinishedRef.current || onSave(parsedValues) === false) return;
		haptics.playSuccess();
		closeForm();
	}

	return { form, closeForm, submitForm: () => form.handleSubmit(saveOnce)() };
}
