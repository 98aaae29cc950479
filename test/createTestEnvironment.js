import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { createFakeState } from '@/dev/fakes/fakeState';
import { getCalendarDate } from '@/lib/dates';
import { STORAGE_KEY } from '@/store/createAppStore';
import { getMatchingFakeValues, parseStoredState, serializeStoredState } from '@/test/storedState';

export const TEST_TIME_ZONE = 'America/New_York';

/**
 * Returns fake services over in-memory storage.
 * `state` holds stored slices (see serializeStoredState), or `storedText` the raw stored row.
 * `fakeValues` overrides entries of FAKE_OPTIONS.
 */
export function createTestEnvironment({ state, storedText, fakeValues } = {}) {
	const rows = new Map([[STORAGE_KEY, storedText ?? (state ? serializeStoredState(state) : null)]]);
	const fakeState = createFakeState({ ...getMatchingFakeValues(state ?? {}), ...fakeValues });
	const services = createFakeServices(fakeState, {
		getItem: async (key) => rows.get(key) ?? null,
		setItem: async (key, value) => rows.set(key, value),
		removeItem: async (key) => rows.delete(key),
	});
	services.clock.getTimeZone = () => TEST_TIME_ZONE;
	services.clock.getLaunchDate = () => getCalendarDate(new Date(), TEST_TIME_ZONE);
	return {
		services,
		fakeState,
		getStoredText: () => rows.get(STORAGE_KEY),
		getStoredState: () => parseStoredState(rows.get(STORAGE_KEY)),
	};
}
