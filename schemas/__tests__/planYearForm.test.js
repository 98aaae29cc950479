import { createPlanYearSchema } from '@/schemas/planYearForm';
import { getFirstPlanYearValues } from '@/schemas/planYearFormValues';

function parseForm(values, carryoverIn = 0) {
	const schema = createPlanYearSchema({ currencyCode: 'USD', otherPlanYearEnds: [], carryoverIn });
	return schema.safeParse({ ...getFirstPlanYearValues('2026-12-01'), balance: '800', ...values });
}

function listInvalidFields({ error }) {
	return error?.issues.map(({ path }) => path[0]) ?? [];
}

describe('createPlanYearSchema', () => {
	it('drops the values of the rules that are not chosen', () => {
		const { data } = parseForm({ ruleType: 'none', graceEnd: '2027-03-01', carryoverCap: '640' });

		expect(data).toEqual({
			balance: 80000,
			planYearEnd: '2026-12-31',
			ruleType: 'none',
			graceEnd: null,
			carryoverCap: null,
			enteredCarryoverCap: null,
			claimsDeadline: null,
		});
	});

	it.each([
		['a balance of 0', { balance: '0' }],
		['the maximum balance', { balance: '1,000,000' }],
		['a graceEnd one day after planYearEnd', { ruleType: 'grace', graceEnd: '2027-01-01' }],
		['a carryoverCap of 0', { ruleType: 'carryover', carryoverCap: '0' }],
		[
			'a carryoverCap equal to the balance',
			{ ruleType: 'carryover', carryoverCap: '800', isCapLimitedToBalance: false },
		],
		['a claimsDeadline on the deadline', { claimsDeadline: '2026-12-31' }],
	])('accepts %s', (description, values) => {
		expect(listInvalidFields(parseForm(values))).toEqual([]);
	});

	it('refuses a claimsDeadline inside the grace period', () => {
		const result = parseForm({ ruleType: 'grace', claimsDeadline: '2027-03-14' });

		expect(listInvalidFields(result)).toEqual(['claimsDeadline']);
	});

	it('refuses a balance that carryoverIn takes above the maximum', () => {
		expect(listInvalidFields(parseForm({ balance: '1,000,000' }, 1))).toEqual(['balance']);
	});

	it('compares carryoverCap with the balance that includes carryoverIn', () => {
		const values = { ruleType: 'carryover', carryoverCap: '700', isCapLimitedToBalance: false };

		const { data } = parseForm({ ...values, balance: '100' }, 68000);

		expect(data).toMatchObject({ balance: 78000, carryoverCap: 70000 });
	});
});
