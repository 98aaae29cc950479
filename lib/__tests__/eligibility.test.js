import { BUILT_IN_CATEGORIES, OTHER_CATEGORY_ID } from '@/constants/categories';
import { ELIGIBILITY } from '@/constants/eligibility';
import { searchEligibility } from '@/lib/eligibility';

const ITEMS = Object.values(ELIGIBILITY).flatMap(({ items }) => items);

function listResultNames(query) {
	return searchEligibility(query).map((result) => result.name);
}

describe('ELIGIBILITY', () => {
	it('covers every built-in category except Other', () => {
		const expectedIds = BUILT_IN_CATEGORIES.map(({ id }) => id).filter(
			(id) => id !== OTHER_CATEGORY_ID,
		);

		expect(Object.keys(ELIGIBILITY)).toEqual(expectedIds);
	});

	it('uses only the three statuses', () => {
		const statuses = new Set(ITEMS.map((item) => item.status));

		expect(statuses).toEqual(new Set(['eligible', 'needsLetter', 'notEligible']));
	});

	it('has unique item names', () => {
		expect(new Set(ITEMS.map((item) => item.name)).size).toBe(ITEMS.length);
	});
});

describe('searchEligibility', () => {
	it('returns the name, status and categoryId of a match', () => {
		expect(searchEligibility('lasik')).toEqual([
			{ name: 'LASIK', status: 'eligible', categoryId: 'vision' },
		]);
	});

	it('ranks each item first for its name and for each of its synonyms', () => {
		const misrankedQueries = ITEMS.flatMap(({ name, synonyms = [] }) =>
			[name, ...synonyms].filter((query) => listResultNames(query)[0] !== name),
		);

		expect(misrankedQueries).toEqual([]);
	});

	it.each([
		['case', 'IBUPROFEN', 'Pain relief'],
		['accents', 'tylénol', 'Pain relief'],
		['a missing plural', 'crutch', 'Crutches'],
		['an added plural', 'allergies', 'Allergy relief'],
		['an omitted hyphen', 'bandaid', 'Bandages'],
		['a space in place of a hyphen', 'band aids', 'Bandages'],
		['a space inside a word', 'tooth brush', 'Toothbrushes'],
		['word order', 'spf 30 sunscreen', 'Broad-spectrum sunscreen, SPF 15 or more'],
	])('ignores %s', (_, query, expectedName) => {
		expect(listResultNames(query)[0]).toBe(expectedName);
	});

	it.each([
		['eyegl', 'Prescription glasses'],
		['blood pr', 'Blood pressure monitors'],
		['are contacts elig', 'Contact lenses'],
		['do', 'Office visits'],
	])('completes the unfinished query "%s"', (query, expectedName) => {
		expect(listResultNames(query)[0]).toBe(expectedName);
	});

	it.each([
		['are contacts eligible?', 'Contact lenses'],
		['Can I use my FSA for Band-Aids', 'Bandages'],
		['is children’s Tylenol covered?', 'Pain relief'],
	])('answers the question "%s"', (query, expectedName) => {
		expect(listResultNames(query)[0]).toBe(expectedName);
	});

	it.each([
		['toothpaste', 'notEligible'],
		['toothp', 'notEligible'],
		['medicated toothpaste', 'needsLetter'],
		['sunglasses', 'notEligible'],
		['non prescription sunglasses', 'notEligible'],
		['vitamins', 'needsLetter'],
		['vitamin e', 'needsLetter'],
		['lip balm', 'notEligible'],
		['spf 15', 'eligible'],
		['spf 4', 'notEligible'],
		['batteries', 'notEligible'],
		['massage therapy', 'needsLetter'],
		['couples therapy', 'notEligible'],
	])('answers "%s" with %s first', (query, expectedStatus) => {
		expect(searchEligibility(query)[0].status).toBe(expectedStatus);
	});

	it('lists the eligible variant after the ordinary one', () => {
		expect(listResultNames('sunglasses').slice(0, 2)).toEqual([
			'Non-prescription sunglasses',
			'Prescription sunglasses',
		]);
	});

	it('does not match "non-prescription" with "prescription"', () => {
		expect(listResultNames('prescription sunglasses')).toEqual(['Prescription sunglasses']);
	});

	it('lists the items of a category for its name', () => {
		const expectedNames = ELIGIBILITY.vision.items.map((item) => item.name);

		expect(listResultNames('vision')).toEqual(expect.arrayContaining(expectedNames));
	});

	it.each([
		'',
		'  ',
		'?',
		'.*',
		'🦷',
		'眼鏡',
		'television',
		'is it eligible?',
		'is a car eligible?',
		'glasses without prescription',
	])('returns no results for %j', (query) => {
		expect(searchEligibility(query)).toEqual([]);
	});
});
