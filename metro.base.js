const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro configuration that the production and dev entries share. */
function createMetroConfig(projectRoot) {
	const config = getDefaultConfig(projectRoot);
	config.watchFolders = [__dirname];
	// inlineRequires evaluates a module at its first use, so launch loads only the first screen.
	config.transformer.getTransformOptions = async () => ({
		transform: { experimentalImportSupport: true, inlineRequires: true },
	});
	return withNativeWind(config, {
		input: path.join(__dirname, 'global.css'),
		configPath: path.join(__dirname, 'tailwind.config.js'),
		inlineRem: 16,
		disableTypeScriptGeneration: true,
	});
}

module.exports = { createMetroConfig };
