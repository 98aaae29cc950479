import { router } from 'expo-router';
import { useSelector } from 'react-redux';

import { MessageScreen } from '@/components/layout/MessageScreen';
import { Button } from '@/components/ui/Button';
import { selectHasPlanYear } from '@/store/selectors/planYears';

export default function NotFoundScreen() {
	const hasPlanYear = useSelector(selectHasPlanYear);
	return (
		<MessageScreen
			icon="link-variant-off"
			title="That link leads nowhere"
			message="It may be from an older version of Spendby."
		>
			<Button
				label="Back to Spendby"
				onPress={() => router.dismissTo(hasPlanYear ? '/' : '/welcome')}
			/>
		</MessageScreen>
	);
}
