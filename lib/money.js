import { CURRENCIES } from '@/constants/currencies';
import { groupThousands } from '@/lib/text';

const CURRENCY_MARK = `(?:${Object.keys(CURRENCIES).join('|')}|(?:US|CA|C|AU|A|NZ|MX)?\\$|[€£₹₱])`;
const LEADING_CURRENCY = new RegExp(`^(?:${CURRENCY_MARK} ?){1,2}`, 'i');
const TRAILING_CURRENCY = new RegExp(` ?(?:${CURRENCY_MARK}|dollars?)$`, 'i');

// Each pattern captures the whole units and the optional one or two decimals.
const AMOUNT_PATTERNS = [
	/^(\d+)(?:[.,](\d{0,2}))?$/, // 800  800.5  800,50
	/^()[.,](\d{1,2})$/, // .50
	/^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,200  1,200.50
	/^([1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d{0,2}))?$/, // 1,20,000.50
	/^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 200.00  1'200.50
	// A single dot before three digits could be a decimal point, so dots group thousands only when
	// a decimal comma or a second dot follows.
	/^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.200,50
	/^([1-9]\d{0,2}(?:\.\d{3}){2,})$/, // 1.000.000
];

/** Returns integer cents, or null when amountText is not one unambiguous, non-negative amount. */
export function parseAmount(amountText) {
	// NFKC would turn superscript cents, as in "$12⁹⁹", into whole units.
	if (/\p{No}/u.test(amountText)) return null;

	const numberText = amountText
		.normalize('NFKC')
		.replace(/\p{Cf}/gu, '')
		// A tab or line break separates two numbers, so only spaces may group thousands.
		.replace(/ +/g, ' ')
		.trim()
		.replace(LEADING_CURRENCY, '')
		.replace(TRAILING_CURRENCY, '');
	const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(numberText)).find(Boolean);
	if (!match) return null;

	const [, unitsText, decimalsText = ''] = match;
	const amount = Number(unitsText.replace(/\D/g, '') + decimalsText.padEnd(2, '0'));
	return Number.isSafeInteger(amount) ? amount : null;
}

/** Returns "$1,200.00". */
export function formatAmount(amount, currencyCode) {
	const [unitsText, centsText] = (amount / 100).toFixed(2).split('.');
	return `${CURRENCIES[currencyCode].symbol}${groupThousands(unitsText)}.${centsText}`;
}

/** Returns "$1,200" for whole units and "$1,200.50" otherwise. */
export function formatShortAmount(amount, currencyCode) {
	return formatAmount(amount, currencyCode).replace(/\.00$/, '');
}

export function sumAmounts(records, amountKey = 'amount') {
	return records.reduce((total, record) => total + record[amountKey], 0);
}
