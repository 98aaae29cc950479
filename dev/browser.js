import { loadAsync } from 'expo-font';

import { FAKE_OPTIONS } from './fakes/fakeState';

/** Loads the fonts that a phone build embeds. */
export function prepareBrowser() {
	loadAsync({
		'Figtree-Regular': require('../assets/fonts/Figtree-Regular.ttf'),
		'Figtree-SemiBold': require('../assets/fonts/Figtree-SemiBold.ttf'),
		'Figtree-ExtraBold': require('../assets/fonts/Figtree-ExtraBold.ttf'),
	});
}

/** Returns `scenario` and the fake options in the URL, and removes them so that a reload keeps the data. */
export function readLaunchParams() {
	const url = new URL(window.location.href);
	const launchParams = {};
	for (const name of ['scenario', ...Object.keys(FAKE_OPTIONS)]) {
		if (url.searchParams.has(name)) launchParams[name] = url.searchParams.get(name);
		url.searchParams.delete(name);
	}
	window.history.replaceState(null, '', url);
	return launchParams;
}
