import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import { resolveExpoModules } from './autolinking.mjs';
import { findFiles } from './findFiles.mjs';
import { PROJECT_ROOT } from './prebuild.mjs';

const MODULES_DIRECTORY = path.join(PROJECT_ROOT, 'modules');
const PLATFORMS = {
	apple: { linkedModules: resolveExpoModules('apple'), suffix: '.swift' },
	android: { linkedModules: resolveExpoModules('android'), suffix: '.kt' },
};

function readFiles(directory, suffix) {
	return findFiles(directory, suffix)
		.map((filePath) => readFileSync(filePath, 'utf8'))
		.join('\n');
}

function findLinkedModule(platform, moduleName) {
	return PLATFORMS[platform].linkedModules.find(({ packageName }) => packageName === moduleName);
}

// Autolinking trusts expo-module.config.json, and succeeds even when no source declares the class.
function assertClassDeclared(directory, suffix, qualifiedName) {
	const relativePath = path.join(...qualifiedName.split('.')) + suffix;
	const className = qualifiedName.split('.').at(-1);
	assert.match(
		readFiles(directory, path.sep + relativePath),
		new RegExp(`class ${className} ?: Module\\b`),
	);
}

for (const moduleName of readdirSync(MODULES_DIRECTORY)) {
	const directory = path.join(MODULES_DIRECTORY, moduleName);
	const moduleConfig = JSON.parse(readFiles(directory, 'expo-module.config.json'));

	for (const platform of moduleConfig.platforms) {
		const { suffix } = PLATFORMS[platform];

		describe(`modules/${moduleName} on ${platform}`, () => {
			it('is linked', () => {
				assert.ok(findLinkedModule(platform, moduleName));
			});

			for (const qualifiedName of moduleConfig[platform].modules) {
				it(`declares ${qualifiedName}`, () => {
					assertClassDeclared(directory, suffix, qualifiedName);
				});
			}

			it('registers the name that JavaScript requires', () => {
				const [, nativeName] = readFiles(directory, suffix).match(/\bName\("(\w+)"\)/);

				assert.ok(
					readFiles(directory, 'index.js').includes(`requireNativeModule('${nativeName}')`),
					`index.js does not require the native module ${nativeName}`,
				);
			});
		});
	}
}

it('links FoundationModels weakly, for iOS versions that lack it', () => {
	const podspec = readFiles(path.join(MODULES_DIRECTORY, 'plan-model'), '.podspec');

	assert.match(podspec, /weak_frameworks = 'FoundationModels'/);
});
