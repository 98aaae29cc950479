import { useState } from 'react';
import { useStore } from 'react-redux';

/** Returns the selector's value at mount, so that a sheet stays as it is while it saves and closes. */
export function useInitialSelector(selector) {
	const store = useStore();
	const [initialValue] = useState(() => selector(store.getState()));
	return initialValue;
}
