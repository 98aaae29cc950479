import { format } from 'date-fns/format';

import { getMatchingFakeValues, serializeStoredState } from '@/test/storedState';

import { createSampleBuilders } from './sampleBuilders';
import { SCENARIOS } from './scenarios';

/** Returns { storedText, fakeValues } for a scenario dated from `now`. */
export function buildScenario(scenarioName, now) {
	if (!Object.hasOwn(SCENARIOS, scenarioName)) {
		throw new Error(
			`scenario "${scenarioName}" is not one of: ${Object.keys(SCENARIOS).join(', ')}`,
		);
	}
	const builders = createSampleBuilders(format(now, 'yyyy-MM-dd'));
	const { storedText, storedVersion, fakeValues, ...slices } = SCENARIOS[scenarioName](builders);
	return {
		storedText: storedText ?? serializeStoredState(slices, storedVersion),
		fakeValues: { ...getMatchingFakeValues(slices), ...fakeValues },
	};
}
