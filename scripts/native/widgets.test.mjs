import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import configPlugins from 'expo/config-plugins.js';

import { findFiles } from './findFiles.mjs';
import { prebuildProject, PROJECT_ROOT } from './prebuild.mjs';

const APP_GROUP = '<string>group.app.spendby</string>';
const TARGET_DIRECTORY = 'ios/ExpoWidgetsTarget';
const MODULE_DIRECTORY = path.join(PROJECT_ROOT, 'modules/widgets/android/src/main');
const WIDGET_CATALOG = JSON.parse(
	readFileSync(path.join(PROJECT_ROOT, 'constants/widgetCatalog.json'), 'utf8'),
);

function readPrebuiltFile(filePath) {
	return readFileSync(path.join(prebuildProject(), filePath), 'utf8');
}

function readSources(directory, extension) {
	return findFiles(directory, extension)
		.map((filePath) => readFileSync(filePath, 'utf8'))
		.join('\n');
}

describe('the iOS widget extension', () => {
	it('is a target of the Xcode project', () => {
		const project = readPrebuiltFile('ios/Spendby.xcodeproj/project.pbxproj');

		assert.match(project, /productType = "com\.apple\.product-type\.app-extension"/);
		assert.match(project, /PRODUCT_BUNDLE_IDENTIFIER = "?app\.spendby\.widgets"?;/);
	});

	for (const filePath of [
		'ios/Spendby/Spendby.entitlements',
		`${TARGET_DIRECTORY}/ExpoWidgetsTarget.entitlements`,
	]) {
		it(`has the app group and no push entitlement in ${filePath}`, () => {
			const entitlements = readPrebuiltFile(filePath);

			assert.ok(entitlements.includes(APP_GROUP));
			assert.doesNotMatch(entitlements, /aps-environment/);
		});
	}

	for (const { name, supportedFamilies } of WIDGET_CATALOG) {
		it(`declares ${name} with its families and the snapshot provider`, () => {
			const source = readPrebuiltFile(`${TARGET_DIRECTORY}/${name}.swift`);

			assert.ok(source.includes(`.supportedFamilies([.${supportedFamilies.join(', .')}])`));
			assert.match(source, /provider: SnapshotTimelineProvider\(name: name\)/);
			assert.match(source, /SnapshotEntryView\(entry: entry\)/);
		});
	}

	it('defines the snapshot provider once', () => {
		const source = readSources(path.join(prebuildProject(), TARGET_DIRECTORY), '.swift');

		assert.equal(source.match(/struct SnapshotTimelineProvider/g).length, 1);
	});

	it('calls only declarations and storage keys that expo-widgets has', () => {
		const source = readSources(path.join(PROJECT_ROOT, 'node_modules/expo-widgets/ios'), '.swift');

		const missingDeclarations = [
			'WidgetsStorage.set(layout, forKey: "__expo_widgets_\\(name)_layout")',
			'forKey: "__expo_widgets_\\(name)_timeline")',
			'@Field var props: [String: Any]',
			'public static func getString(forKey key: String) -> String?',
			'public static func getArray(forKey key: String) -> [Any]?',
			'public func getWidgetEnvironment(environment: EnvironmentValues) -> [String: Any]',
			'public func evaluateLayout(\n  layout: String,\n  props: [String: Any],\n  environment:',
			'public init(name: String, kind: WidgetsKind, node: [String: Any])',
		].filter((declaration) => !source.includes(declaration));
		assert.deepEqual(missingDeclarations, []);
	});
});

describe('the Android widgets', () => {
	const kotlinSource = readSources(MODULE_DIRECTORY, '.kt');

	async function readReceivers() {
		const { Manifest } = configPlugins.AndroidConfig;
		const manifestPath = path.join(prebuildProject(), 'android/app/src/main/AndroidManifest.xml');
		const manifest = await Manifest.readAndroidManifestAsync(manifestPath);
		return Manifest.getMainApplicationOrThrow(manifest).receiver.map((receiver) => ({
			className: receiver.$['android:name'].replace('app.spendby.widgets.', ''),
			isExported: receiver.$['android:exported'] !== 'false',
			actions: receiver['intent-filter'][0].action.map(({ $ }) =>
				$['android:name'].split('.').pop(),
			),
		}));
	}

	function listDefinedResources() {
		const xmlSource = readSources(MODULE_DIRECTORY, '.xml');
		const fileResources = findFiles(path.join(MODULE_DIRECTORY, 'res'), '').map(
			(filePath) => `${path.basename(path.dirname(filePath))}/${path.parse(filePath).name}`,
		);
		const valueResources = [...xmlSource.matchAll(/<(\w+) name="([\w.]+)"/g)].map(
			([, type, name]) => `${type}/${name}`,
		);
		return [...fileResources, ...valueResources, ...xmlSource.match(/(?<=@\+)id\/\w+/g)];
	}

	it('have a private receiver for each provider class', async () => {
		const classNames = kotlinSource.match(/\w+(?= : SnapshotWidgetProvider\(\))/g);

		const receivers = (await readReceivers()).filter(({ className }) =>
			className.endsWith('Provider'),
		);

		assert.equal(receivers.length, 4);
		assert.deepEqual(
			receivers,
			classNames.map((className) => ({
				className,
				isExported: false,
				actions: ['APPWIDGET_UPDATE'],
			})),
		);
	});

	it('refresh after a boot, an update, and a time or time zone change', async () => {
		const receivers = await readReceivers();

		const { actions } = receivers.find(({ className }) => className === 'WidgetRefreshReceiver');

		assert.deepEqual(actions, [
			'BOOT_COMPLETED',
			'MY_PACKAGE_REPLACED',
			'TIME_SET',
			'TIMEZONE_CHANGED',
		]);
	});

	it('refer only to resources that the module defines', () => {
		const xmlSource =
			readSources(MODULE_DIRECTORY, '.xml') +
			readPrebuiltFile('android/app/src/main/AndroidManifest.xml');
		const references = [
			...xmlSource.match(/(?<=@)\w+\/widget[\w.]+/gi),
			...kotlinSource
				.match(/(?<=[ (]R\.)\w+\.\w+/g)
				.map((reference) => reference.replace('.', '/')),
		];

		const definedResources = listDefinedResources();

		assert.deepEqual(
			references.filter((reference) => !definedResources.includes(reference)),
			[],
		);
	});

	it('use only view classes that RemoteViews allows', () => {
		const layoutSource = readSources(path.join(MODULE_DIRECTORY, 'res/layout'), '.xml');

		const tags = new Set(layoutSource.match(/(?<=<)\w+/g));

		assert.deepEqual(
			tags,
			new Set(['FrameLayout', 'LinearLayout', 'ImageView', 'TextView', 'include']),
		);
	});
});
