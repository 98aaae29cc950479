import { sessionUpdated } from '@/store/slices/session';

/** Dispatches enableAction after asking for permission, if the system still allows a prompt. */
export function enableReminders(enableAction) {
	return async (dispatch, getState, { notifications }) => {
		const currentPermission = await notifications.getPermission();
		const notificationPermission =
			currentPermission === 'undetermined'
				? await notifications.requestPermission()
				: currentPermission;
		dispatch(sessionUpdated({ notificationPermission }));
		dispatch(enableAction);
	};
}
