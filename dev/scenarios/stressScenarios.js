import { BUILT_IN_CATEGORIES } from '@/constants/categories';
import { MAX_BALANCE, MAX_EXPENSE_AMOUNT } from '@/constants/limits';
import { buildCategory } from '@/test/builders';
import { PRO_ENTITLEMENT } from '@/test/storedState';

const NOTES = [null, 'Copay', 'Refill', null, 'Online order, shipped the same day'];

function buildDataset(expenseCount) {
	return ({ buildYear, buildPurchase }) => ({
		entitlement: PRO_ENTITLEMENT,
		planYears: [buildYear(45, expenseCount * 3000 + 125000)],
		// The multipliers are primes, which spread dates, amounts and categories without a pattern.
		expenses: Array.from({ length: expenseCount }, (_, index) =>
			buildPurchase(
				-((index * 37) % 293),
				500 + ((index * 7919) % 4999),
				BUILT_IN_CATEGORIES[((index * 7) % 31) % BUILT_IN_CATEGORIES.length].id,
				{
					note: NOTES[index % NOTES.length],
					receiptPath: index % 4 === 0 ? `receipt-${index}.jpg` : null,
				},
			),
		),
	});
}

function buildLargestValues({ buildYear, buildPurchase, buildStep, buildCategories }) {
	const category = buildCategory({ name: 'Orthodontic retainers and more', state: 'planned' });
	const note = 'Replacement retainers for the whole family, with the follow-up visits. '.repeat(2);
	return {
		entitlement: PRO_ENTITLEMENT,
		planYears: [buildYear(420, MAX_BALANCE)],
		categories: [...buildCategories(() => 'none'), category],
		expenses: [
			buildPurchase(90, MAX_EXPENSE_AMOUNT, category.id, {
				note,
				receiptPath: 'retainers.jpg',
				claimStatus: 'unfiled',
			}),
			buildPurchase(80, MAX_EXPENSE_AMOUNT, 'familyCare', { receiptPath: 'missing.jpg' }),
		],
		planSteps: [
			buildStep(
				30,
				79999999,
				category.id,
				'Schedule the follow-up orthodontic visit for the whole family',
			),
		],
		calculator: {
			lines: [{ id: 'line-1', label: category.name, amount: MAX_BALANCE }],
			annualLimit: MAX_BALANCE,
			payPeriods: 1,
		},
		fakeValues: { receiptPaths: ['retainers.jpg'] },
	};
}

export const STRESS_SCENARIOS = {
	'one-million': ({ buildYear }) => ({ planYears: [buildYear(355, MAX_BALANCE)] }),
	'largest-values': buildLargestValues,
	'empty-dataset': buildDataset(0),
	'medium-dataset': buildDataset(200),
	'large-dataset': buildDataset(2000),
};
