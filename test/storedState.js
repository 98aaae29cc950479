// Uses no Jest API, because the dev entry's scenarios use it too.
import { STORAGE_VERSION } from '@/store/migrations';
import { STORED_SLICES } from '@/store/rootReducer';

export const PRO_ENTITLEMENT = {
	isPro: true,
	transactionId: 'fake-transaction',
	verifiedAt: '2020-01-01T12:00:00.000Z',
};

/**
 * Returns the text that redux-persist stores for `slices`. A missing slice has its initial state,
 * and `planYears` is an array.
 */
export function serializeStoredState({ planYears = [], ...slices }, version = STORAGE_VERSION) {
	const state = {
		...Object.fromEntries(STORED_SLICES.map((slice) => [slice.name, slice.getInitialState()])),
		...slices,
		planYears: Object.fromEntries(planYears.map((planYear) => [planYear.id, planYear])),
		_persist: { version, rehydrated: true },
	};
	const entries = Object.entries(state).map(([key, value]) => [key, JSON.stringify(value)]);
	return JSON.stringify(Object.fromEntries(entries));
}

export function parseStoredState(storedText) {
	const entries = Object.entries(JSON.parse(storedText));
	return Object.fromEntries(entries.map(([key, text]) => [key, JSON.parse(text)]));
}

/** Returns the fakes' values that agree with `slices`: the purchase, receipt files and events. */
export function getMatchingFakeValues({ entitlement, expenses = [], planSteps = [] }) {
	return {
		receiptStatus: entitlement?.isPro ? 'owned' : 'notOwned',
		receiptPaths: expenses.map(({ receiptPath }) => receiptPath).filter(Boolean),
		calendarEvents: Object.fromEntries(
			planSteps
				.filter(({ calendarEventId }) => calendarEventId !== null)
				.map(({ calendarEventId, title, targetDate }) => [
					calendarEventId,
					{ title, date: targetDate },
				]),
		),
	};
}
