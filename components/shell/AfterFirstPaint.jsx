import { useDeferredValue } from 'react';

/** Mounts `children` in a background render, so that their effects do not delay the first screen. */
export function AfterFirstPaint({ children }) {
	return useDeferredValue(true, false) ? children : null;
}
