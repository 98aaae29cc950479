import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Returns the absolute paths of the files under `directory` whose names end with `suffix`. */
export function findFiles(directory, suffix) {
	return readdirSync(directory, { recursive: true })
		.filter((relativePath) => relativePath.endsWith(suffix))
		.map((relativePath) => path.join(directory, relativePath));
}
