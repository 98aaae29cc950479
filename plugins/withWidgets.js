const { withPlugins } = require('expo/config-plugins');

const WIDGET_CATALOG = require('../constants/widgetCatalog.json');
const withSnapshotTimeline = require('./widgets/withSnapshotTimeline');
const withWidgetReceivers = require('./widgets/withWidgetReceivers');

/** Adds the iOS widget extension and the Android widget receivers. */
module.exports = function withWidgets(config) {
	const { bundleIdentifier } = config.ios;
	const expoWidgetsOptions = {
		bundleIdentifier: `${bundleIdentifier}.widgets`,
		groupIdentifier: `group.${bundleIdentifier}`,
		widgets: WIDGET_CATALOG.map(({ name, displayName, description, supportedFamilies }) => ({
			name,
			displayName,
			description,
			ios: { supportedFamilies },
		})),
	};

	// Mods run in reverse order, so withSnapshotTimeline sees the files that expo-widgets generates.
	return withPlugins(config, [
		[withSnapshotTimeline, { widgetNames: WIDGET_CATALOG.map(({ name }) => name) }],
		['expo-widgets', expoWidgetsOptions],
		withWidgetReceivers,
	]);
};
