import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Notice } from '@/components/ui/Notice';
import { writeRetried } from '@/store/actions';
import { selectHasWriteFailed } from '@/store/selectors/session';

export function WriteFailureNotice() {
	const dispatch = useDispatch();
	if (!useSelector(selectHasWriteFailed)) return null;
	return (
		<View className="px-4 pb-3">
			<Notice
				tone="warning"
				icon="content-save-alert-outline"
				title="Your latest changes aren’t saved"
				message="Free up some storage on this phone, then try again before you close Spendby."
				actions={[{ label: 'Try again', onPress: () => dispatch(writeRetried()) }]}
			/>
		</View>
	);
}
