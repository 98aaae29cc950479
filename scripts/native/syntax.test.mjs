import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { findFiles } from './findFiles.mjs';
import { PROJECT_ROOT } from './prebuild.mjs';

const SOURCE_DIRECTORIES = ['modules', 'plugins', 'widgets'];
const LANGUAGES = [
	{ language: 'swift', suffix: '.swift', invalidSource: 'func run() { print("a" }' },
	{ language: 'kotlin', suffix: '.kt', invalidSource: 'fun run() { println("a" }' },
];

registerDynamicLanguage({ kotlin, swift });

// The parser recovers from a missing token by inserting a zero-width node.
function findErrorLines(node) {
	const { start, end } = node.range();
	if (node.kind() === 'ERROR' || start.index === end.index) return [start.line + 1];
	return node.children().flatMap(findErrorLines);
}

function findSyntaxErrorLines(language, source) {
	return findErrorLines(parse(language, source).root());
}

for (const { language, suffix, invalidSource } of LANGUAGES) {
	describe(`${language} syntax`, () => {
		const filePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
			findFiles(path.join(PROJECT_ROOT, directory), suffix),
		);

		it('reports an unclosed parenthesis', () => {
			assert.notDeepEqual(findSyntaxErrorLines(language, invalidSource), []);
		});

		it('finds source files', () => {
			assert.notEqual(filePaths.length, 0);
		});

		for (const filePath of filePaths) {
			it(`parses ${path.relative(PROJECT_ROOT, filePath)}`, () => {
				assert.deepEqual(findSyntaxErrorLines(language, readFileSync(filePath, 'utf8')), []);
			});
		}
	});
}
