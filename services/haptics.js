import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// Older Android versions can reject, and missing feedback must not fail the action it accompanies.
function ignoreError() {}

export function createHapticsService() {
	return {
		playSelection: () => selectionAsync().catch(ignoreError),
		playSuccess: () => notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
	};
}
