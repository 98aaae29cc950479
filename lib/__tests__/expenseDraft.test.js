import { evaluateExpenseDraft } from '@/lib/expenseDraft';
import { summarizePlanYears } from '@/lib/planYears';
import { buildExpense, buildPlanYear } from '@/test/builders';

const today = '2027-01-20';
const OLD_YEAR = buildPlanYear({ id: 'old', ruleType: 'grace', graceEnd: '2027-03-15' });
const NEW_YEAR = buildPlanYear({ id: 'new', planYearEnd: '2027-12-31' });

function evaluateDraft(fields, { expenses = [], previousExpense = null } = {}) {
	return evaluateExpenseDraft({
		draft: {
			amount: 10000,
			date: today,
			planYearId: null,
			isUnfiled: false,
			isInBalance: null,
			...fields,
		},
		summaries: summarizePlanYears({ planYears: [OLD_YEAR, NEW_YEAR], expenses, today }),
		previousExpense,
		today,
	});
}

describe('in a grace period', () => {
	const fullExpense = buildExpense({ planYearId: 'old', amount: 80000 });

	it('assigns the part that the old year cannot pay to the new year', () => {
		expect(evaluateDraft({ amount: 95000 })).toMatchObject({
			summary: { planYear: OLD_YEAR },
			nextPlanYear: NEW_YEAR,
			excessAmount: 15000,
		});
	});

	it('uses the new year once the old one is spent', () => {
		expect(evaluateDraft({}, { expenses: [fullExpense] }).summary.planYear).toBe(NEW_YEAR);
	});

	it('does not count the edited expense against the old year', () => {
		const { summary } = evaluateDraft(
			{},
			{ expenses: [fullExpense], previousExpense: fullExpense },
		);

		expect(summary.planYear).toBe(OLD_YEAR);
	});

	it('does not split an amount of which the chosen year pays nothing', () => {
		expect(evaluateDraft({ planYearId: 'old' }, { expenses: [fullExpense] })).toMatchObject({
			uncoveredAmount: 10000,
			excessAmount: 0,
		});
	});
});

it('does not split care from before the plan year ended', () => {
	expect(evaluateDraft({ amount: 95000, date: '2026-12-31' })).toMatchObject({
		uncoveredAmount: 15000,
		excessAmount: 0,
	});
});

describe('before balanceDate', () => {
	const date = '2026-01-02';

	it('does not ask isInBalance about an unfiled claim', () => {
		expect(evaluateDraft({ date, isUnfiled: true }).asksIsInBalance).toBe(false);
	});

	it('does not ask isInBalance again about a stored expense', () => {
		const previousExpense = buildExpense({ planYearId: 'old', date });

		const evaluation = evaluateDraft({ date }, { expenses: [previousExpense], previousExpense });

		expect(evaluation.asksIsInBalance).toBe(false);
	});

	it('leaves nothing uncovered of an amount that is in the balance', () => {
		expect(evaluateDraft({ date, amount: 95000, isInBalance: true })).toMatchObject({
			uncoveredAmount: 0,
			countdown: { atRisk: 80000 },
		});
	});
});
