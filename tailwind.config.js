// Tailwind loads this file through jiti, which can require an ES module.
const { THEME_COLORS } = require('./constants/colors');

// ThemeScope sets each variable for the current appearance.
const colors = Object.fromEntries(
	Object.keys(THEME_COLORS.light).map((colorName) => [
		colorName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
		`var(--${colorName})`,
	]),
);

module.exports = {
	content: { relative: true, files: ['./app/**/*.jsx', './components/**/*.jsx'] },
	presets: [require('nativewind/preset')],
	darkMode: 'class',
	theme: {
		extend: {
			colors,
			// On a phone each weight is its own font family.
			fontFamily: {
				regular: 'Figtree-Regular',
				strong: 'Figtree-SemiBold',
				display: 'Figtree-ExtraBold',
			},
			borderRadius: { hero: '26px', card: '18px', button: '16px', field: '14px' },
		},
	},
};
