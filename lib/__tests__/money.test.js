import * as fc from 'fast-check';

import { CURRENCIES } from '@/constants/currencies';
import { MAX_BALANCE } from '@/constants/limits';
import { formatAmount, formatShortAmount, parseAmount, sumAmounts } from '@/lib/money';

const PROPERTY_OPTIONS = { seed: 20261231, numRuns: 1000 };
const amountArbitrary = fc.integer({ min: 0, max: MAX_BALANCE });
const currencyCodeArbitrary = fc.constantFrom(...Object.keys(CURRENCIES));

describe('parseAmount', () => {
	it.each([
		['0', 0],
		['800', 80000],
		['800.', 80000],
		['800.5', 80050],
		['800,50', 80050],
		['.5', 50],
		['007', 700],
		['19.99', 1999],
		['$1,200', 120000],
		['$ 1,200.50', 120050],
		[' 1 200.00 ', 120000],
		['1.200,50', 120050],
		['1.000.000', 100000000],
		["1'200.50", 120050],
		['₹1,20,000.50', 12000050],
		['800$', 80000],
		['USD $800', 80000],
		['$800.00 usd', 80000],
		['800 dollars', 80000],
		['1\u202f200,50\u00a0€', 120050],
		['\u200e$800.00\r\n', 80000],
		['＄８００．５０', 80050],
	])('parses %j as %i cents', (amountText, expectedAmount) => {
		expect(parseAmount(amountText)).toBe(expectedAmount);
	});

	it.each([
		['empty', ['', ' ', '$', '.', ',']],
		['negative', ['-5', '\u22125', '-$5', '$-5', '5-', '($5.00)']],
		['ambiguous', ['12.345', '1.200', '0,500', '1200,500']],
		['wrongly grouped', ['1,2,3', '1,200,50', '1.2.3', '12 34', '1,,200', '1,200.505']],
		['non-decimal', ['1e3', '0x10', '1.2k', '50¢', '5%', '½', 'Infinity', 'eight']],
		['multi-number', ['5 + 3', '$5 $10', '5\n100', '5\t100', '12/31']],
		['superscript', ['$12⁹⁹', '$800.5¹']],
		['unsafely large', ['9'.repeat(17), '9'.repeat(400)]],
	])('returns null for %s text', (_, amountTexts) => {
		expect(amountTexts.filter((amountText) => parseAmount(amountText) !== null)).toEqual([]);
	});

	it('inverts formatAmount and formatShortAmount in every currency', () => {
		fc.assert(
			fc.property(amountArbitrary, currencyCodeArbitrary, (amount, currencyCode) => {
				expect(parseAmount(formatAmount(amount, currencyCode))).toBe(amount);
				expect(parseAmount(formatShortAmount(amount, currencyCode))).toBe(amount);
			}),
			PROPERTY_OPTIONS,
		);
	});

	it.each(['en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'es-MX'])(
		'parses any amount with two decimals in the %s format',
		(locale) => {
			const numberFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });

			fc.assert(
				fc.property(amountArbitrary, (amount) => {
					expect(parseAmount(numberFormat.format(amount / 100))).toBe(amount);
				}),
				PROPERTY_OPTIONS,
			);
		},
	);

	it('returns null for any amount with a minus sign at any index', () => {
		fc.assert(
			fc.property(amountArbitrary, fc.nat(14), (amount, index) => {
				const amountText = formatAmount(amount, 'USD');

				expect(parseAmount(`${amountText.slice(0, index)}-${amountText.slice(index)}`)).toBeNull();
			}),
			PROPERTY_OPTIONS,
		);
	});

	it('never drops or reorders a digit of the text that it accepts', () => {
		const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789.,$ e'), maxLength: 9 });

		fc.assert(
			fc.property(textArbitrary, (amountText) => {
				const amount = parseAmount(amountText);
				fc.pre(amount !== null);
				const digitsValue = Number(amountText.replace(/\D/g, ''));

				expect([digitsValue, digitsValue * 10, digitsValue * 100]).toContain(amount);
			}),
			PROPERTY_OPTIONS,
		);
	});
});

describe('formatAmount', () => {
	it.each([
		[0, 'USD', '$0.00'],
		[5, 'USD', '$0.05'],
		[120050, 'EUR', '€1,200.50'],
		[MAX_BALANCE, 'USD', '$1,000,000.00'],
	])('formats %i cents in %s as %s', (amount, currencyCode, expectedText) => {
		expect(formatAmount(amount, currencyCode)).toBe(expectedText);
	});
});

describe('formatShortAmount', () => {
	it('omits the decimals of a whole amount', () => {
		expect(formatShortAmount(120000, 'USD')).toBe('$1,200');
	});

	it('keeps both decimals of any other amount', () => {
		expect(formatShortAmount(120050, 'USD')).toBe('$1,200.50');
	});
});

describe('sumAmounts', () => {
	it('returns 0 for no records', () => {
		expect(sumAmounts([])).toBe(0);
	});

	it('sums amount by default', () => {
		expect(sumAmounts([{ amount: 10 }, { amount: 20 }])).toBe(30);
	});

	it('sums the property named by amountKey', () => {
		expect(sumAmounts([{ estCost: 10 }, { estCost: 5 }], 'estCost')).toBe(15);
	});
});
