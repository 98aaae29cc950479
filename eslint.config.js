const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// A layer imports only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'context', 'store', 'schemas', 'lib', 'constants'];
const DEVICE_DIRECTORIES = ['services', 'widgets', 'modules'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'scripts'];
const TEST_FILES = ['**/__tests__/**', 'test/**'];

const IMPORT_ZONES = [
	...LAYERS.map((layer, index) => ({
		target: layer,
		from: [...LAYERS.slice(0, index), ...DEVICE_DIRECTORIES, ...TOOLING_DIRECTORIES],
	})),
	{
		target: DEVICE_DIRECTORIES,
		from: [...LAYERS.slice(0, LAYERS.indexOf('lib')), ...TOOLING_DIRECTORIES],
	},
	{ target: ['index.js', 'AppRoot.jsx'], from: TOOLING_DIRECTORIES },
];

const MISSING_IN_HERMES = [
	{ property: 'toSorted' },
	{ property: 'formatToParts' },
	{ object: 'Object', property: 'groupBy' },
	{ object: 'Map', property: 'groupBy' },
	{ object: 'Array', property: 'fromAsync' },
	...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
		(property) => ({ object: 'Intl', property }),
	),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
	{ ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/'] },
	expoConfig,
	{
		settings: { 'import/resolver': { typescript: { project: 'jsconfig.json' } } },
		rules: { eqeqeq: 'error', 'prefer-const': 'error', 'no-unused-vars': 'error' },
	},
	{
		files: [
			'index.js',
			'AppRoot.jsx',
			...[...LAYERS, ...DEVICE_DIRECTORIES].map((directory) => `${directory}/**/*.{js,jsx}`),
		],
		ignores: TEST_FILES,
		rules: {
			'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
			'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
			'no-restricted-globals': ['error', 'crypto', 'Iterator', '__DEV__'],
			'no-restricted-imports': [
				'error',
				{
					paths: ['date-fns', 'date-fns-tz', '@expo/vector-icons', 'react-native-calendars'].map(
						(name) => ({ name, message: 'Import by subpath; Metro bundles the whole index.' }),
					),
				},
			],
			'no-restricted-syntax': [
				'error',
				{
					selector: "Property[key.name='notation'], Property[key.name='currencyDisplay']",
					message: 'Hermes on iOS ignores this Intl.NumberFormat option.',
				},
				{
					selector:
						'MemberExpression[property.name=/^(map|filter|reduce|find|some|every|toArray)$/][object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/]',
					message: 'Hermes does not implement iterator helpers.',
				},
			],
		},
	},
	{
		files: TEST_FILES,
		languageOptions: { globals: { ...globals.jest, ...globals.node } },
	},
	{
		files: ['**/*.config.js', 'metro.base.js', '**/*.mjs', 'plugins/**'],
		languageOptions: { globals: globals.node },
	},
	{
		// The dev entry requires the device services lazily, because some throw in a browser.
		files: ['dev/**', ...TEST_FILES],
		rules: { '@typescript-eslint/no-require-imports': 'off' },
	},
]);
