// Evaluates WidgetLayout as the iOS widget extension does: as a source string, in the JavaScript
// runtime that expo-widgets bundles.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import vm from 'node:vm';

import { transformFileSync } from '@babel/core';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** The build script has its own Metro config, so it does not touch NativeWind's cache. */
export function buildRuntimeSource() {
	const outputDirectory = mkdtempSync(path.join(tmpdir(), 'spendby-widgets-'));
	const bundlePath = path.join(outputDirectory, 'runtime.js');
	const scriptPath = path.join(PROJECT_ROOT, 'node_modules/expo-widgets/scripts/build-bundle.mjs');
	try {
		execFileSync(process.execPath, [scriptPath, PROJECT_ROOT, '--bundle-output', bundlePath], {
			stdio: 'pipe',
			env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
		});
		return readFileSync(bundlePath, 'utf8');
	} finally {
		rmSync(outputDirectory, { recursive: true });
	}
}

/** Transforms the layout with Metro's Babel options; Jest's own transform adds helper calls. */
export function compileLayoutSource({ isDev }) {
	const { code } = transformFileSync(path.join(PROJECT_ROOT, 'widgets/WidgetLayout.jsx'), {
		cwd: PROJECT_ROOT,
		envName: isDev ? 'development' : 'production',
		caller: {
			name: 'metro',
			bundler: 'metro',
			platform: 'ios',
			engine: 'hermes',
			isDev,
			projectRoot: PROJECT_ROOT,
			supportsReactCompiler: true,
			supportsStaticESM: false,
		},
	});
	const moduleExports = {};
	vm.runInNewContext(code, { exports: moduleExports, require: () => ({}) });
	return moduleExports.WidgetLayout;
}

/** Returns renderWidget(snapshot, environment), which returns the view tree. */
export function createWidgetRenderer({ runtimeSource, layoutSource }) {
	const context = vm.createContext({});
	vm.runInContext(runtimeSource, context);
	context.__expoWidgetLayout = vm.runInContext(`(${layoutSource})`, context);
	return (snapshot, environment) =>
		context.__expoWidgetRender({ snapshotJson: JSON.stringify(snapshot) }, environment);
}

export function listNodes(node) {
	return [node, ...[node.props.children].flat().filter(Boolean).flatMap(listNodes)];
}

export function listTexts(tree) {
	return listNodes(tree)
		.filter(({ type }) => type === 'TextView')
		.map(({ props }) => props.text);
}

export function listModifiers(tree) {
	return listNodes(tree).flatMap(({ props }) => props.modifiers ?? []);
}

export function findModifier(tree, modifierType) {
	return listModifiers(tree).find(({ $type }) => $type === modifierType);
}
