import AsyncStorage from '@react-native-async-storage/async-storage';

import { toCalendarDate } from '@/lib/dates';
import { createNotificationsFake } from '@/test/fakes/notifications';

import { createBillingFake, createEntitlementCacheFake } from './billing';
import { createCalendarFake } from './calendar';
import { createPlanModelFake } from './planModel';
import { createImagePickerFake, createReceiptsFake } from './receipts';
import { createStorageFake } from './storage';

function createIdsFake() {
	let idCount = 0;
	return { createId: () => `fake-${Date.now().toString(36)}-${++idCount}` };
}

function createWidgetsFake() {
	let lastSnapshot = null;
	return {
		getSnapshot: () => lastSnapshot,
		async writeSnapshot(snapshot) {
			lastSnapshot = snapshot;
		},
	};
}

/** Returns a fake of every service. `backingStorage` holds the app's stored state. */
export function createFakeServices(fakeState, backingStorage = AsyncStorage) {
	const ids = createIdsFake();
	return {
		ids,
		storage: createStorageFake(fakeState, backingStorage),
		clock: {
			getNow: () => new Date(),
			getLaunchDate: () => toCalendarDate(new Date()),
			getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
		},
		haptics: { playSelection() {}, playSuccess() {} },
		system: { openSettings() {}, setColorScheme() {}, getCurrencyCode: () => 'USD' },
		entitlementCache: createEntitlementCacheFake(fakeState),
		billing: createBillingFake(fakeState),
		imagePicker: createImagePickerFake(fakeState),
		receipts: createReceiptsFake(fakeState),
		calendar: createCalendarFake(fakeState, ids),
		notifications: createNotificationsFake(fakeState),
		planModel: createPlanModelFake(fakeState),
		widgets: createWidgetsFake(),
	};
}
