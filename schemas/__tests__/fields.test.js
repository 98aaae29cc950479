import { createAmountSchema, createTextSchema } from '@/schemas/fields';

function listMessages(schema, input) {
	return schema.safeParse(input).error.issues.map(({ message }) => message);
}

describe('createAmountSchema', () => {
	const options = { maxAmount: 200000, currencyCode: 'USD' };
	const schema = createAmountSchema(options);

	it.each([
		['0', 0],
		['800', 80000],
		['800.5', 80050],
		['800,50', 80050],
		['$1,200', 120000],
		[' 1 200.00 ', 120000],
		['1.200,50', 120050],
		['2000', 200000],
	])('parses %p to %d cents', (amountText, expectedAmount) => {
		expect(schema.parse(amountText)).toBe(expectedAmount);
	});

	it.each([
		['  ', 'Enter an amount.'],
		['$-5', 'An amount can’t be negative.'],
		['($5.00)', 'An amount can’t be negative.'],
		['12.345', 'That could mean two amounts. Use at most two decimals, like 1200 or 12.50.'],
		['1e3', 'Enter one amount in digits, like 800 or 1,200.50.'],
		['2000.01', 'Enter $2,000.00 or less.'],
	])('refuses %p with one message', (amountText, expectedMessage) => {
		expect(listMessages(schema, amountText)).toEqual([expectedMessage]);
	});

	it('refuses 0 with isPositive', () => {
		const positiveSchema = createAmountSchema({ ...options, isPositive: true });

		expect(listMessages(positiveSchema, '0')).toEqual(['Enter an amount above zero.']);
	});
});

describe('createTextSchema', () => {
	const schema = createTextSchema({ maxLength: 3 });

	it('collapses whitespace before it counts', () => {
		expect(schema.parse(' a \n\t b ')).toBe('a b');
	});

	it('counts an emoji as one character', () => {
		expect(schema.parse('🦷🦷🦷')).toBe('🦷🦷🦷');
	});

	it('refuses text over maxLength and names its length', () => {
		expect(listMessages(schema, 'abcd')).toEqual(['Use 3 characters or fewer. This has 4.']);
	});

	it('accepts blank text without emptyMessage', () => {
		expect(schema.parse(' ')).toBe('');
	});

	it('refuses blank text with emptyMessage', () => {
		const requiredSchema = createTextSchema({ maxLength: 3, emptyMessage: 'Enter a name.' });

		expect(listMessages(requiredSchema, ' ')).toEqual(['Enter a name.']);
	});
});
