import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { CountdownPreview } from '@/components/countdown/CountdownPreview';
import { AmountField } from '@/components/form/AmountField';
import { FormScrollView } from '@/components/form/FormScrollView';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { DeadlineFields } from '@/components/planYear/DeadlineFields';
import { usePlanYearDraft } from '@/components/planYear/usePlanYearDraft';
import { usePlanYearSchema } from '@/components/planYear/usePlanYearSchema';
import { WriteFailureNotice } from '@/components/shell/WriteFailureNotice';
import { AppMark } from '@/components/ui/AppMark';
import { Button } from '@/components/ui/Button';
import { Disclaimer } from '@/components/ui/Disclaimer';
import { Text } from '@/components/ui/Text';
import { useSheetForm } from '@/hooks/useSheetForm';
import { useToday } from '@/hooks/useToday';
import { getFirstPlanYearValues } from '@/schemas/planYearFormValues';
import { createPlanYear } from '@/store/thunks/planYears';

function WelcomeHeader() {
	return (
		<View className="flex-row items-center gap-3.5 px-1 pb-1 pt-3">
			<AppMark size={60} />
			<View className="flex-1">
				<Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
					Spendby
				</Text>
				<Text tone="mutedForeground">Use your FSA before you lose it.</Text>
			</View>
		</View>
	);
}

export function WelcomeForm() {
	const dispatch = useDispatch();
	const today = useToday();
	const { form, submitForm } = useSheetForm({
		schema: usePlanYearSchema(),
		defaultValues: getFirstPlanYearValues(today),
		onSave: (fields) => dispatch(createPlanYear(fields)),
		// The root stack replaces this screen as soon as a plan year exists.
		navigateAway: () => {},
	});
	const draft = usePlanYearDraft({ control: form.control });

	return (
		<ScreenFrame hasKeyboardFooter>
			<WriteFailureNotice />
			<FormScrollView hasKeyboardFooter>
				<WelcomeHeader />
				<AmountField
					control={form.control}
					name="balance"
					label="Balance"
					hint="What your FSA account shows as available today."
				/>
				<DeadlineFields form={form} draft={draft} />
				<CountdownPreview countdown={draft.countdown} hasAmount={draft.hasBalance} />
				<View className="-mb-5 grow justify-end">
					<Disclaimer />
				</View>
			</FormScrollView>
			<Button label="Start countdown" className="mx-4 mb-3 mt-2" onPress={submitForm} />
		</ScreenFrame>
	);
}
