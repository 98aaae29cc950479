const UNTRANSPILED_PACKAGES = [
	'(jest-)?react-native',
	'@react-native',
	'expo',
	'@expo',
	'standard-navigation',
	'nativewind',
	'@rn-primitives',
	'@reduxjs/toolkit',
	'react-redux',
	'immer',
	'uuid',
];

function createProject(platform) {
	return {
		preset: `jest-expo/${platform}`,
		displayName: platform,
		testMatch: ['**/*.test.js?(x)'],
		testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/', '<rootDir>/scripts/'],
		modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
		transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
		moduleNameMapper: {
			'\\.css$': '<rootDir>/test/emptyModule.js',
			'^@/(.*)$': '<rootDir>/$1',
		},
		setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
	};
}

module.exports = {
	projects: [createProject('ios'), createProject('android')],
	// The first screen test of a run transforms every route.
	testTimeout: 180_000,
};
