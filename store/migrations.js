import { createMigrate } from 'redux-persist';

import { storedStateSchema } from '@/schemas/storedState';

export const STORAGE_VERSION = 1;

// MIGRATIONS[n] converts the state of version n - 1 to version n. Version 1 is the first format.
const MIGRATIONS = {};

export class NewerVersionError extends Error {}

/** Returns the stored state at STORAGE_VERSION, and rejects state that this build cannot use. */
export async function migrateStoredState(storedState) {
	if (storedState === undefined) return undefined;

	const storedVersion = storedState._persist.version;
	if (storedVersion > STORAGE_VERSION) {
		throw new NewerVersionError(
			`Stored version ${storedVersion} is newer than STORAGE_VERSION ${STORAGE_VERSION}.`,
		);
	}
	const migratedState = await createMigrate(MIGRATIONS)(storedState, STORAGE_VERSION);
	return storedStateSchema.parse(migratedState);
}
