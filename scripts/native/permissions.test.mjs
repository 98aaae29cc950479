import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import configPlugins from 'expo/config-plugins.js';

import { resolveAndroidLibraryDirectories } from './autolinking.mjs';
import { findFiles } from './findFiles.mjs';
import { prebuildProject } from './prebuild.mjs';

const { getMainApplicationOrThrow, readAndroidManifestAsync } =
	configPlugins.AndroidConfig.Manifest;

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const EXPECTED_ANDROID_PERMISSIONS = [
	'android.permission.CAMERA', // Receipt photos
	'android.permission.INTERNET', // Play Billing, and Metro in a development build
	'android.permission.POST_NOTIFICATIONS', // Reminders
	'android.permission.READ_CALENDAR', // Plan steps
	'android.permission.RECEIVE_BOOT_COMPLETED', // Reminders and widgets after a restart
	'android.permission.VIBRATE', // Haptics
	'android.permission.WRITE_CALENDAR', // Plan steps
	'android.permission.WRITE_EXTERNAL_STORAGE', // The camera before Android 10
	'com.android.vending.BILLING', // The Pro purchase
];

const EXPECTED_IOS_USAGE_KEYS = [
	'NSCalendarsFullAccessUsageDescription',
	'NSCalendarsUsageDescription',
	'NSCameraUsageDescription',
	'NSPhotoLibraryUsageDescription',
];

// expo-dev-client adds this key, and a build phase that removes it from release builds.
const DEV_CLIENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

const projectDirectory = prebuildProject();

describe('Android', () => {
	const appManifestPath = path.join(projectDirectory, 'android/app', MANIFEST_PATH);

	// Gradle merges the libraries' permissions into the app's and drops those marked for removal.
	async function readMergedPermissions() {
		const libraryManifestPaths = resolveAndroidLibraryDirectories()
			.map((directory) => path.join(directory, MANIFEST_PATH))
			.filter((manifestPath) => existsSync(manifestPath));
		const manifests = await Promise.all(
			[appManifestPath, ...libraryManifestPaths].map(readAndroidManifestAsync),
		);
		const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
		const permissions = new Set(entries.map(({ $ }) => $['android:name']));
		for (const { $: attributes } of entries) {
			if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
		}
		return [...permissions].sort();
	}

	it('requests only the permissions in use, including those of linked libraries', async () => {
		assert.deepEqual(await readMergedPermissions(), EXPECTED_ANDROID_PERMISSIONS);
	});

	it('disables cloud backup', async () => {
		const application = getMainApplicationOrThrow(await readAndroidManifestAsync(appManifestPath));

		assert.equal(application.$['android:allowBackup'], 'false');
	});
});

describe('iOS', () => {
	const iosDirectory = path.join(projectDirectory, 'ios');
	const infoPlist = readFileSync(path.join(iosDirectory, 'Spendby/Info.plist'), 'utf8');
	const usageEntries = [
		...infoPlist.matchAll(/<key>(?<key>\w+UsageDescription)<\/key>\s*<string>(?<text>[^<]*)/g),
	]
		.map((match) => match.groups)
		.filter(({ key }) => key !== DEV_CLIENT_USAGE_KEY);

	it('declares only the permissions in use', () => {
		assert.deepEqual(usageEntries.map(({ key }) => key).sort(), EXPECTED_IOS_USAGE_KEYS);
	});

	it('replaces the default text of each permission prompt', () => {
		assert.deepEqual(
			usageEntries.filter(({ text }) => !text.startsWith('Spendby ')),
			[],
		);
	});

	it('declares reason 1C8F.1 for sharing UserDefaults with the widget extension', () => {
		const manifestPath = path.join(iosDirectory, 'Spendby/PrivacyInfo.xcprivacy');

		assert.match(readFileSync(manifestPath, 'utf8'), /<string>1C8F\.1<\/string>/);
	});

	it('declares no background mode', () => {
		assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
	});

	it('has no push entitlement in any target', () => {
		const entitlementPaths = findFiles(iosDirectory, '.entitlements');

		assert.notEqual(entitlementPaths.length, 0);
		for (const entitlementPath of entitlementPaths) {
			assert.doesNotMatch(readFileSync(entitlementPath, 'utf8'), /aps-environment/);
		}
	});
});
