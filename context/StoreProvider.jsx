import { createContext, use, useState } from 'react';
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

	// redux-persist reads once for each store, so another attempt needs a new store.
	function reloadStore() {
		appStore.dispose();
		setAppStore(loadAppStore(services));
	}

	async function discardStoredState() {
		appStore.dispose();
		await services.storage.removeItem(STORAGE_KEY).finally(reloadStore);
	}

	return (
		<StoreRecoveryContext value={{ reloadStore, discardStoredState }}>
			<Provider store={appStore.store}>{children}</Provider>
		</StoreRecoveryContext>
	);
}

export function useStoreRecovery() {
	return use(StoreRecoveryContext);
}
