import { calculateContribution } from '@/lib/contribution';

function calculateForAmounts(amounts, { annualLimit = null, payPeriods = 26 } = {}) {
	const lines = amounts.map((amount) => ({ amount }));
	return calculateContribution({ lines, annualLimit, payPeriods });
}

it('suggests nothing without lines', () => {
	expect(calculateForAmounts([], { annualLimit: 340000 })).toMatchObject({
		suggestedAmount: 0,
		paycheckAmount: 0,
	});
});

it.each([null, 50000, 340000])('suggests the total of the lines under annualLimit %s', (limit) => {
	expect(calculateForAmounts([30000, 20000], { annualLimit: limit })).toMatchObject({
		suggestedAmount: 50000,
		amountOverLimit: 0,
	});
});

it('divides the capped amount, not the total, by payPeriods', () => {
	expect(calculateForAmounts([400000], { annualLimit: 240000, payPeriods: 24 })).toMatchObject({
		amountOverLimit: 160000,
		paycheckAmount: 10000,
	});
});

it.each([
	[100000, 12, 8333],
	[100000, 24, 4167],
	[101, 2, 51],
])('rounds %i over %i payPeriods to %i', (amount, payPeriods, expectedAmount) => {
	expect(calculateForAmounts([amount], { payPeriods }).paycheckAmount).toBe(expectedAmount);
});
