// Exports the production entry for iOS and Android, and checks each bundle's sources and size.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

const MAX_BYTECODE_BYTES = 6_500_000;
const MAX_ASSET_BYTES = 2_000_000;
// Hermes ships no compiler for Linux on Arm.
const HAS_BYTECODE_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

function exportBundle(platform, outputDirectory, flags) {
	execFileSync(
		'npx',
		['expo', 'export', '--platform', platform, '--output-dir', outputDirectory, ...flags],
		{ stdio: ['ignore', 'ignore', 'inherit'] },
	);
	const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json')));
	const { bundle, assets } = metadata.fileMetadata[platform];
	const assetPaths = new Set(assets.map((asset) => path.join(outputDirectory, asset.path)));
	return {
		bundlePath: path.join(outputDirectory, bundle),
		assetBytes: [...assetPaths].reduce((total, assetPath) => total + statSync(assetPath).size, 0),
	};
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'spendby-bundles-'));
after(() => rmSync(temporaryDirectory, { recursive: true }));

for (const platform of ['ios', 'android']) {
	describe(`${platform} production bundle`, () => {
		let sources;

		before(() => {
			const outputDirectory = path.join(temporaryDirectory, platform);
			const { bundlePath } = exportBundle(platform, outputDirectory, [
				'--source-maps',
				'--no-bytecode',
			]);
			sources = JSON.parse(readFileSync(`${bundlePath}.map`)).sources;
		});

		it('includes the device services', () => {
			assert.ok(sources.includes('/services/billing.js'));
		});

		it('includes nothing from dev/, test/ or __tests__/', () => {
			const toolingSources = sources.filter((source) =>
				/^\/(dev|test|e2e)\/|\/__tests__\//.test(source),
			);
			assert.deepEqual(toolingSources, []);
		});
	});
}

// Source maps move debug information out of the bytecode, so the size needs a plain export.
describe('ios plain export', { skip: !HAS_BYTECODE_COMPILER }, () => {
	let bundle;

	before(() => {
		bundle = exportBundle('ios', path.join(temporaryDirectory, 'ios-plain'), []);
	});

	it(`has at most ${MAX_BYTECODE_BYTES} bytes of bytecode`, (context) => {
		const bytecodeBytes = statSync(bundle.bundlePath).size;
		context.diagnostic(`bytecodeBytes: ${bytecodeBytes}`);
		assert.ok(bytecodeBytes <= MAX_BYTECODE_BYTES);
	});

	it(`has at most ${MAX_ASSET_BYTES} bytes of assets`, (context) => {
		context.diagnostic(`assetBytes: ${bundle.assetBytes}`);
		assert.ok(bundle.assetBytes <= MAX_ASSET_BYTES);
	});
});
