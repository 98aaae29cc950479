const fs = require('node:fs');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const TYPE_REPLACEMENTS = {
	WidgetsTimelineProvider: 'SnapshotTimelineProvider',
	WidgetsEntryView: 'SnapshotEntryView',
};

function replaceTypes(swiftPath) {
	let source = fs.readFileSync(swiftPath, 'utf8');
	for (const [stockType, snapshotType] of Object.entries(TYPE_REPLACEMENTS)) {
		if (!source.includes(stockType)) {
			throw new Error(`Expected ${stockType} in ${swiftPath}; the expo-widgets template changed.`);
		}
		source = source.replace(stockType, snapshotType);
	}
	fs.writeFileSync(swiftPath, source);
}

/**
 * Replaces the expo-widgets timeline provider, which only replays stored entries: it ignores a time
 * zone change and draws nothing before the first launch.
 */
module.exports = function withSnapshotTimeline(config, { widgetNames }) {
	return withDangerousMod(config, [
		'ios',
		(modConfig) => {
			const { platformProjectRoot } = modConfig.modRequest;
			const targetDirectory = path.join(platformProjectRoot, 'ExpoWidgetsTarget');
			widgetNames.forEach((name) => replaceTypes(path.join(targetDirectory, `${name}.swift`)));

			// The target compiles only the generated files, so the shared types go into one of them.
			const sharedSource = fs.readFileSync(path.join(__dirname, 'SnapshotTimeline.swift'), 'utf8');
			fs.appendFileSync(path.join(targetDirectory, 'index.swift'), `\n\n${sharedSource}`);
			return modConfig;
		},
	]);
};
