const { name, slug, version, scheme, userInterfaceStyle, experiments } =
	require('../app.json').expo;

module.exports = {
	name,
	slug,
	version,
	scheme,
	userInterfaceStyle,
	experiments,
	platforms: ['ios', 'android', 'web'],
	web: { output: 'single', favicon: require.resolve('../assets/images/splash-icon.png') },
};
