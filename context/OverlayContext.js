import { createContext, use } from 'react';

export const OverlayContext = createContext(null);

/**
 * Returns the nearest OverlayHost's portalHostName, setBackdropCount and two dialog functions.
 * requestChoice({ title, message, choices, cancelLabel }) resolves to a choice's value or null.
 * requestConfirmation({ title, message, confirmLabel, cancelLabel }) resolves to a boolean.
 */
export function useOverlay() {
	return use(OverlayContext);
}
