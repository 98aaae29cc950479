// The outcomes that each fake can be set to. The first is the default.
export const FAKE_OPTIONS = {
	receiptStatus: ['notOwned', 'owned', 'pending', 'revoked'],
	buyOutcome: ['purchased', 'cancelled', 'failed', 'pending'],
	billingConnection: ['online', 'slow', 'unresponsive', 'offline'],
	planModel: ['unavailable', 'available', 'invalid', 'slow', 'failing'],
	calendar: ['granted', 'denied', 'noCalendar'],
	imagePicker: ['picked', 'cancelled', 'denied'],
	receiptStorage: ['working', 'full', 'throwing'],
	notificationPermission: ['undetermined', 'granted', 'denied'],
	storage: ['working', 'slowRead', 'readError', 'writeError'],
};

const DEFAULT_VALUES = {
	...Object.fromEntries(Object.entries(FAKE_OPTIONS).map(([name, options]) => [name, options[0]])),
	receiptPaths: [],
	calendarEvents: {},
	cachedEntitlement: null,
};

/** Holds the fakes' options and what they have recorded. */
export function createFakeState(initialValues) {
	let values = { ...DEFAULT_VALUES, ...initialValues };
	const listeners = new Set();
	return {
		get: () => values,
		set(changes) {
			values = { ...values, ...changes };
			listeners.forEach((listener) => listener(changes));
		},
		subscribe(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
	};
}
