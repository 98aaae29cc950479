import { getWidgetsModule } from '@/modules/widgets';

/** The Android implementation. widgets.ios.js has the iOS one. */
export function createWidgetsService() {
	return {
		async writeSnapshot(snapshot) {
			await getWidgetsModule().writeSnapshot(JSON.stringify(snapshot));
		},
	};
}
