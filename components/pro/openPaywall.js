import { router } from 'expo-router';

/** `feature` is a key of PRO_FEATURES, or undefined when the user reached for none. */
export function openPaywall(feature) {
	router.navigate({ pathname: '/paywall', params: { feature } });
}
