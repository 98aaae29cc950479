import { PROJECT_ROOT, runPackageCommand } from './prebuild.mjs';

function runAutolinking(command, platform) {
	const commandArguments = [command, '--platform', platform, '--json'];
	return JSON.parse(runPackageCommand(PROJECT_ROOT, 'expo-modules-autolinking', commandArguments));
}

/** Returns the Expo modules that a build links. `platform` is 'apple' or 'android'. */
export function resolveExpoModules(platform) {
	return runAutolinking('resolve', platform).modules;
}

/** Returns the Gradle project directory of each linked Expo module and React Native library. */
export function resolveAndroidLibraryDirectories() {
	const expoProjects = resolveExpoModules('android').flatMap(({ projects }) => projects ?? []);
	const { dependencies } = runAutolinking('react-native-config', 'android');
	const reactNativeProjects = Object.values(dependencies).map(({ platforms }) => platforms.android);
	return [...expoProjects, ...reactNativeProjects].map(({ sourceDir }) => sourceDir);
}
