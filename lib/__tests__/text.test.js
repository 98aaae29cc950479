import {
	collapseWhitespace,
	countCharacters,
	formatCount,
	normalizeText,
	pluralizeNoun,
} from '@/lib/text';

describe('formatCount', () => {
	it.each([
		[0, '0 days'],
		[1, '1 day'],
		[2, '2 days'],
		[2500, '2,500 days'],
	])('formats %i as "%s"', (count, expectedText) => {
		expect(formatCount(count, 'day')).toBe(expectedText);
	});
});

describe('pluralizeNoun', () => {
	it('returns the singular only for a count of 1', () => {
		expect([0, 1, 2].map((count) => pluralizeNoun(count, 'step'))).toEqual([
			'steps',
			'step',
			'steps',
		]);
	});
});

describe('countCharacters', () => {
	it('counts a surrogate pair once', () => {
		expect(countCharacters('a🦷𠮷')).toBe(3);
	});
});

describe('collapseWhitespace', () => {
	it('trims and replaces each run of whitespace with one space', () => {
		expect(collapseWhitespace(' eye \n\t exam\u00a0')).toBe('eye exam');
	});

	it('replaces control characters', () => {
		expect(collapseWhitespace('eye\u0000exam')).toBe('eye exam');
	});

	it('preserves the joiner in an emoji sequence', () => {
		expect(collapseWhitespace('👩\u200d⚕️')).toBe('👩\u200d⚕️');
	});
});

describe('normalizeText', () => {
	it('ignores case, accents and extra whitespace', () => {
		expect(normalizeText('  CRÈME   Solaire ')).toBe('creme solaire');
	});

	it('maps full-width letters to ASCII', () => {
		expect(normalizeText('ＯＴＣ')).toBe('otc');
	});

	it('distinguishes kana that differ by a voicing mark', () => {
		expect(normalizeText('はは')).not.toBe(normalizeText('ばば'));
	});
});
