// Intl.NumberFormat would load the platform's locale data before the first screen.
export function groupThousands(integer) {
	return String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns "1 day" or "2 days". `noun` must form its plural with "s". */
export function formatCount(count, noun) {
	return `${groupThousands(count)} ${pluralizeNoun(count, noun)}`;
}

export function pluralizeNoun(count, noun) {
	return count === 1 ? noun : `${noun}s`;
}

/** Counts code points; String.length counts an emoji or a rare CJK character twice. */
export function countCharacters(text) {
	return Array.from(text).length;
}

/** Trims text and replaces each run of whitespace or control characters with one space. */
export function collapseWhitespace(text) {
	return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Returns a comparison key that ignores case, accents, invisible characters and extra whitespace. */
export function normalizeText(text) {
	return collapseWhitespace(text.replace(/\p{Cf}/gu, ''))
		.normalize('NFKD')
		.replace(/[\u0300-\u036f]/g, '')
		.toLowerCase();
}
