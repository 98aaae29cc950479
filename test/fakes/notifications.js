// Uses no Jest API, because the dev entry uses it too.

/** Records scheduled notifications. The permission prompt grants unless the permission is denied. */
export function createNotificationsFake(fakeState) {
	const scheduledById = new Map();
	const responseListeners = new Set();
	const getPermission = async () => fakeState.get().notificationPermission;

	return {
		getPermission,
		async requestPermission() {
			if (fakeState.get().notificationPermission === 'undetermined') {
				fakeState.set({ notificationPermission: 'granted' });
			}
			return getPermission();
		},
		async schedule(id, fireDate, body, title) {
			scheduledById.set(id, { id, fireDate, body, title });
		},
		async cancel(id) {
			scheduledById.delete(id);
		},
		async cancelAll() {
			scheduledById.clear();
		},
		getScheduledIds: async () => [...scheduledById.keys()],
		addResponseListener(listener) {
			responseListeners.add(listener);
			return () => responseListeners.delete(listener);
		},

		listScheduled: () =>
			[...scheduledById.values()].sort((first, second) => first.fireDate - second.fireDate),
		tapNotification: (id) => responseListeners.forEach((listener) => listener(id)),
	};
}
