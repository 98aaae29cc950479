const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// The classes and resources are in modules/widgets.
const KOTLIN_PACKAGE = 'app.spendby.widgets';

const RESOURCE_NAMES_BY_PROVIDER = {
	MoneyAtRiskProvider: 'widget_money_at_risk',
	DaysLeftProvider: 'widget_days_left',
	SmallCountdownProvider: 'widget_small_countdown',
	MediumCountdownProvider: 'widget_medium_countdown',
};

// Each of these clears the midnight alarm or changes the local date.
const REFRESH_ACTIONS = [
	'android.intent.action.BOOT_COMPLETED',
	'android.intent.action.MY_PACKAGE_REPLACED',
	'android.intent.action.TIME_SET',
	'android.intent.action.TIMEZONE_CHANGED',
];

function createReceiver(className, actions, attributes = {}) {
	return {
		$: {
			'android:name': `${KOTLIN_PACKAGE}.${className}`,
			'android:exported': 'false',
			...attributes,
		},
		'intent-filter': [{ action: actions.map((action) => ({ $: { 'android:name': action } })) }],
	};
}

function createProviderReceiver([className, resourceName]) {
	const label = { 'android:label': `@string/${resourceName}_label` };
	const providerInfo = {
		'android:name': 'android.appwidget.provider',
		'android:resource': `@xml/${resourceName}`,
	};
	return {
		...createReceiver(className, ['android.appwidget.action.APPWIDGET_UPDATE'], label),
		'meta-data': [{ $: providerInfo }],
	};
}

module.exports = function withWidgetReceivers(config) {
	return withAndroidManifest(config, (modConfig) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
		const otherReceivers = (application.receiver ?? []).filter(
			(receiver) => !receiver.$['android:name'].startsWith(`${KOTLIN_PACKAGE}.`),
		);
		application.receiver = [
			...otherReceivers,
			...Object.entries(RESOURCE_NAMES_BY_PROVIDER).map(createProviderReceiver),
			createReceiver('WidgetRefreshReceiver', REFRESH_ACTIONS),
		];
		return modConfig;
	});
};
