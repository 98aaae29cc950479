import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { createListeners } from '@/store/listeners/createListeners';
import { migrateStoredState, STORAGE_VERSION } from '@/store/migrations';
import { rootReducer, STORED_SLICES } from '@/store/rootReducer';
import { selectLoadStatus } from '@/store/selectors/session';
import { sessionUpdated, toastShown } from '@/store/slices/session';

export const STORAGE_KEY = 'spendby';

// Longer than the storage listener's debounce, so that its flush serializes the state first.
const WRITE_THROTTLE_MS = 200;

/** Creates the store and starts reading the stored state. */
export function createAppStore(services) {
	// A flush calls setItem from inside the reducer, where the store cannot be read.
	let isLoaded = false;
	const persistConfig = {
		key: STORAGE_KEY,
		keyPrefix: '',
		version: STORAGE_VERSION,
		whitelist: STORED_SLICES.map(({ name }) => name),
		migrate: migrateStoredState,
		throttle: WRITE_THROTTLE_MS,
		// After a timeout or a failed read, redux-persist writes the initial state over the stored one.
		timeout: 0,
		storage: {
			getItem: (key) => services.storage.getItem(key),
			async setItem(key, value) {
				if (!isLoaded) return;
				await services.storage.setItem(key, value);
				store.dispatch(sessionUpdated({ hasWriteFailed: false }));
			},
		},
		writeFailHandler() {
			store.dispatch(sessionUpdated({ hasWriteFailed: true }));
			store.dispatch(toastShown({ tone: 'error', message: 'Couldn’t save to this phone.' }));
		},
	};
	const extraArgument = { ...services, flushStorage: () => persistor.flush() };
	const store = configureStore({
		reducer: persistReducer(persistConfig, rootReducer),
		middleware: (getDefaultMiddleware) =>
			getDefaultMiddleware({
				thunk: { extraArgument },
				// Both checks visit every expense on every action, and REHYDRATE can carry an Error.
				immutableCheck: false,
				serializableCheck: false,
			}).prepend(createListeners().middleware),
	});
	const persistor = persistStore(store, null, () => {
		isLoaded = selectLoadStatus(store.getState()) === 'loaded';
	});

	return { store, persistor };
}
