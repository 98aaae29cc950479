// Swift and Kotlin cannot import the constants, so these tests keep their copies equal.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import WIDGET_CATALOG from '@/constants/widgetCatalog.json';
import { DAY_COUNT_TOKEN, LOCKED_PROMPT, SETUP_PROMPT } from '@/constants/widgets';
import { buildSnapshot, WIDGET_STATES } from '@/test/widgetStates';

const ANDROID_DIRECTORY = 'modules/widgets/android/src/main';

function readProjectFile(filePath) {
	return readFileSync(path.resolve(__dirname, '../..', filePath), 'utf8');
}

function readKotlinFile(name) {
	return readProjectFile(`${ANDROID_DIRECTORY}/java/app/spendby/widgets/${name}.kt`);
}

function listKeys(value) {
	if (value === null || typeof value !== 'object') return [];
	return Object.entries(value).flatMap(([key, child]) => [key, ...listKeys(child)]);
}

const snapshots = Object.values(WIDGET_STATES).map(buildSnapshot);

describe('iOS', () => {
	const swiftSource = readProjectFile('plugins/widgets/SnapshotTimeline.swift');

	it.each(['title', 'shortTitle', 'message'])("repeats the setup prompt's %s", (key) => {
		expect(swiftSource).toContain(`let ${key} = "${SETUP_PROMPT[key]}"`);
	});

	it("repeats the setup prompt's colors", () => {
		const hexDigits = swiftSource.match(/(?<=0x)\w\w/g).join('');

		expect(hexDigits).toBe(SETUP_PROMPT.colors.join('').replaceAll('#', ''));
	});
});

describe('Android', () => {
	const kotlinSource = readKotlinFile('WidgetContent') + readKotlinFile('WidgetRenderer');

	it('repeats the setup prompt', () => {
		const promptJson = readProjectFile(`${ANDROID_DIRECTORY}/res/raw/widget_setup_prompt.json`);

		expect(JSON.parse(promptJson)).toEqual(SETUP_PROMPT);
	});

	it.each(WIDGET_CATALOG)('repeats the name and description of $name', (widget) => {
		const stringsXml = readProjectFile(`${ANDROID_DIRECTORY}/res/values/strings.xml`);

		expect(stringsXml).toContain(`_label">${widget.displayName}<`);
		expect(stringsXml).toContain(`_description">${widget.description}<`);
	});

	it('repeats the day count token', () => {
		expect(kotlinSource).toContain(`DAY_COUNT_TOKEN = "${DAY_COUNT_TOKEN}"`);
	});

	it('reads only keys that the snapshot has', () => {
		const kotlinKeys = kotlinSource.match(/(?<=\.(get|opt)(String|Int|JSON)\w*\(")\w+/g);

		expect(listKeys(snapshots)).toEqual(expect.arrayContaining(kotlinKeys));
	});

	it('has a drawable for each icon', () => {
		const contents = [SETUP_PROMPT, LOCKED_PROMPT, ...snapshots.flatMap(({ ranges }) => ranges)];

		const kotlinIcons = kotlinSource.match(/\w+(?=" to R\.drawable)/g);

		expect(new Set(kotlinIcons)).toEqual(new Set(contents.map(({ icon }) => icon)));
	});
});
