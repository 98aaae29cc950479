import { useSelector } from 'react-redux';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/context/ServicesContext';
import {
	selectEnabledReminderCount,
	selectNotificationPermission,
} from '@/store/selectors/reminders';

export function PermissionNotice() {
	const { system } = useServices();
	const permission = useSelector(selectNotificationPermission);
	const hasReminders = useSelector(selectEnabledReminderCount) > 0;
	// After one refusal Android can prompt again, so it still reports 'undetermined'.
	const isBlocked = permission === 'denied' || (permission === 'undetermined' && hasReminders);
	if (!isBlocked) return null;
	return (
		<Notice
			tone="warning"
			icon="bell-off-outline"
			title="Notifications are off"
			message="Turn them on so reminders can reach you."
			actions={[{ label: 'Open settings', onPress: system.openSettings }]}
		/>
	);
}
