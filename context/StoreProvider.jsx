import { createContext, use, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { useServices } from '@/context/ServicesContext';
import { createAppStore, STORAGE_KEY } from '@/store/createAppStore';
import { readDeviceSettings } from '@/store/thunks/app';

const StoreRecoveryContext = createContext(null);

function loadAppStore(services) {
	const appStore = createAppStore(services);
	appStore.store.dispatch(readDeviceSettings());
	return appStore;
}

export function StoreProvider({ children }) {
	const services = useServices();
	const [appStore, setAppStore] = useState(() => loadAppStore(services));
	const [hasDiscardFailed, setHasDiscardFailed] = useState(false);

	// A replaced or unmounted store can still finish a read or a thunk, and must not write.
	useEffect(() => {
		appStore.persistor.persist();
		return () => appStore.persistor.pause();
	}, [appStore]);

	// redux-persist reads once for each store, so another attempt needs a new store.
	function reloadStore() {
		setAppStore(loadAppStore(services));
	}

	async function discardStoredState() {
		// A slow read that finishes after the removal would otherwise write the old state back.
		appStore.persistor.pause();
		const isRemoved = await services.storage.removeItem(STORAGE_KEY).then(
			() => true,
			() => false,
		);
		setHasDiscardFailed(!isRemoved);
		reloadStore();
	}

	return (
		<StoreRecoveryContext value={{ reloadStore, discardStoredState, hasDiscardFailed }}>
			<Provider store={appStore.store}>{children}</Provider>
		</StoreRecoveryContext>
	);
}

export function useStoreRecovery() {
	return use(StoreRecoveryContext);
}
