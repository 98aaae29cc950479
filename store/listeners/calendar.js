import { unlinkMissingEvents } from '@/store/thunks/calendar';

// The user removes an event in another app, so only lifecycle actions trigger this listener.
export const calendarListener = {
	inputSelectors: [],
	debounceMs: 0,
	reconcile: unlinkMissingEvents,
};
