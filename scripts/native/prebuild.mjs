import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));

const EXCLUDED_ENTRIES = ['node_modules', '.git', '.expo', 'ios', 'android', 'dev', 'screenshots'];

let prebuiltDirectory;

/** Runs an executable of node_modules/.bin offline in `directory` and returns its stdout. */
export function runPackageCommand(directory, command, commandArguments) {
	return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', command), commandArguments, {
		cwd: directory,
		encoding: 'utf8',
		stdio: 'pipe',
		env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
	});
}

function copyProject() {
	const directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'spendby-prebuild-')));
	process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
	cpSync(PROJECT_ROOT, directory, {
		recursive: true,
		filter: (sourcePath) => !EXCLUDED_ENTRIES.includes(path.relative(PROJECT_ROOT, sourcePath)),
	});
	symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
	return directory;
}

/**
 * Returns the path of a temporary copy of the project with generated ios/ and android/
 * directories. The copy is created once for each process and deleted when the process exits.
 */
export function prebuildProject() {
	if (!prebuiltDirectory) {
		const directory = copyProject();
		runPackageCommand(directory, 'expo', ['prebuild', '--no-install', '--platform', 'all']);
		prebuiltDirectory = directory;
	}
	return prebuiltDirectory;
}
