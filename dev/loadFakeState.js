import AsyncStorage from '@react-native-async-storage/async-storage';

import { STORAGE_KEY } from '@/store/createAppStore';

import { createFakeState } from './fakes/fakeState';
import { buildScenario } from './scenarios/buildScenario';

const FAKE_STATE_KEY = 'spendby-dev-fakes';

/** Replaces the app's stored data and the fakes' stored state. */
export async function storeScenario(scenarioName) {
	const { storedText, fakeValues } = buildScenario(scenarioName, new Date());
	await AsyncStorage.multiSet([
		[STORAGE_KEY, storedText],
		[FAKE_STATE_KEY, JSON.stringify(fakeValues)],
	]);
}

/** Returns the fakes' state, which is stored so that a purchase survives a reload. */
export async function loadFakeState({ scenario, ...optionOverrides }) {
	if (scenario) await storeScenario(scenario);
	const storedValues = JSON.parse(await AsyncStorage.getItem(FAKE_STATE_KEY));
	const fakeState = createFakeState(storedValues);
	fakeState.subscribe(() => AsyncStorage.setItem(FAKE_STATE_KEY, JSON.stringify(fakeState.get())));
	fakeState.set(optionOverrides);
	return fakeState;
}
