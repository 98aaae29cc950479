import { STORED_SLICES } from '@/store/rootReducer';

export const storageListener = {
	inputSelectors: STORED_SLICES.map(
		({ name }) =>
			(state) =>
				state[name],
	),
	// Lets the screen draw the change before the state is serialized.
	debounceMs: 50,
	reconcile:
		() =>
		(dispatch, getState, { flushStorage }) =>
			flushStorage(),
};
