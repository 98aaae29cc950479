import { STORED_SLICES } from '@/store/rootReducer';

function createSliceSelector({ name }) {
	return (state) => state[name];
}

function writeStoredState() {
	return (dispatch, getState, { flushStorage }) => flushStorage();
}

export const storageListener = {
	inputSelectors: STORED_SLICES.map(createSliceSelector),
	// Lets the screen draw the change before the state is serialized.
	debounceMs: 50,
	reconcile: writeStoredState,
};
