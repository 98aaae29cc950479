import { BUILT_IN_CATEGORIES } from '@/constants/categories';
import { ELIGIBILITY } from '@/constants/eligibility';
import { STOP_WORDS } from '@/constants/eligibilitySearch';
import { normalizeText } from '@/lib/text';

// A lower rank is a better match. Each word of a phrase that the query lacks adds EXTRA_WORD_RANK.
const EXACT_RANK = 0;
const PREFIX_RANK = 1;
const EXTRA_WORD_RANK = 2;
const CATEGORY_RANK = 100;
const NO_MATCH_RANK = Infinity;

let searchIndex = null;

function splitWords(text) {
	return (
		normalizeText(text)
			.replace(/['’]/g, '')
			// One word, so that the query "prescription" does not match "non-prescription".
			.replace(/\bnon[^\p{L}\p{N}]+/gu, 'non')
			.split(/[^\p{L}\p{N}]+/u)
			.filter(Boolean)
	);
}

function removeStopWords(words) {
	return words.filter((word) => !STOP_WORDS.includes(word));
}

/** Lists word with its possible singular and plural spellings. Invalid spellings are harmless. */
function listWordForms(word) {
	const singularForms = [
		word.replace(/s$/, ''),
		word.replace(/es$/, ''),
		word.replace(/ies$/, 'y'),
	];
	const pluralForms = [`${word}s`, `${word}es`, word.replace(/y$/, 'ies')];
	return [...new Set([word, ...singularForms, ...pluralForms])];
}

function createPhrase(text) {
	const words = removeStopWords(splitWords(text));
	return {
		formsByWord: words.map(listWordForms),
		// Without separators, "band-aids", "band aids" and "bandaids" are equal.
		joinedForms: listWordForms(words.join('')),
	};
}

function buildSearchIndex() {
	return BUILT_IN_CATEGORIES.filter((category) => category.id in ELIGIBILITY).flatMap((category) =>
		ELIGIBILITY[category.id].items.map(({ name, status, synonyms = [] }) => ({
			result: { name, status, categoryId: category.id },
			phrases: [name, ...synonyms].map(createPhrase),
			categoryPhrase: createPhrase(`${category.name} ${name}`),
		})),
	);
}

function hasPrefix(forms, prefix) {
	return forms.some((form) => form.startsWith(prefix));
}

function rankPhrase({ formsByWord, joinedForms }, { terms, isIncomplete }) {
	const joinedTerms = terms.join('');
	if (joinedForms.includes(joinedTerms)) return EXACT_RANK;

	const hasWord = (term) => formsByWord.some((forms) => forms.includes(term));
	const extraWordsRank = Math.max(0, formsByWord.length - terms.length) * EXTRA_WORD_RANK;
	if (terms.every(hasWord)) return extraWordsRank;
	if (!isIncomplete) return NO_MATCH_RANK;

	const isPrefixMatch =
		hasPrefix(joinedForms, joinedTerms) ||
		(terms.slice(0, -1).every(hasWord) &&
			formsByWord.some((forms) => hasPrefix(forms, terms.at(-1))));
	return isPrefixMatch ? extraWordsRank + PREFIX_RANK : NO_MATCH_RANK;
}

function rankEntry({ phrases, categoryPhrase }, parsedQuery) {
	const rank = Math.min(...phrases.map((phrase) => rankPhrase(phrase, parsedQuery)));
	if (rank !== NO_MATCH_RANK) return rank;
	return rankPhrase(categoryPhrase, parsedQuery) === NO_MATCH_RANK ? NO_MATCH_RANK : CATEGORY_RANK;
}

/** Returns results by rank, then in list order. If isIncomplete, the last term may be a prefix. */
function findResults({ terms, isIncomplete }) {
	if (terms.length === 0) return [];

	searchIndex ??= buildSearchIndex();
	return searchIndex
		.map((entry) => ({ result: entry.result, rank: rankEntry(entry, { terms, isIncomplete }) }))
		.filter(({ rank }) => rank !== NO_MATCH_RANK)
		.sort((first, second) => first.rank - second.rank)
		.map(({ result }) => result);
}

/** Returns [{ name, status, categoryId }], best first. An item must match every term of query. */
export function searchEligibility(query) {
	const words = splitWords(query);
	if (words.length === 0) return [];
	if (query.trim().endsWith('?')) {
		return findResults({ terms: removeStopWords(words), isIncomplete: false });
	}

	// The last word may be unfinished: "the" can become "therapy", and "elig" can become "eligible".
	const lastWord = words.at(-1);
	const completeTerms = removeStopWords(words.slice(0, -1));
	const results = findResults({ terms: [...completeTerms, lastWord], isIncomplete: true });
	if (results.length > 0 || !hasPrefix(STOP_WORDS, lastWord)) return results;
	return findResults({ terms: completeTerms, isIncomplete: false });
}
