import { Buffer } from 'node:buffer';

import { BUILT_IN_CATEGORIES } from '@/constants/categories';
import * as limits from '@/constants/limits';
import { getExpenseValues } from '@/schemas/expenseForm';
import { storedStateSchema } from '@/schemas/storedState';
import { buildCategory, buildExpense, buildPlanStep, buildPlanYear } from '@/test/builders';
import { parseStoredState, PRO_ENTITLEMENT, serializeStoredState } from '@/test/storedState';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;

function createUuid(index) {
	return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

function buildRecords(recordCount, buildRecord, fields) {
	return Array.from({ length: recordCount }, (_, index) =>
		buildRecord({ ...fields, id: createUuid(index) }),
	);
}

/** Returns every record count and field at its maximum, with `character` in every text. */
function buildLargestState(character) {
	const { MAX_BALANCE } = limits;
	const uuid = createUuid(0);
	const name = character.repeat(limits.MAX_NAME_LENGTH);
	const expenses = buildRecords(limits.MAX_EXPENSE_COUNT, buildExpense, {
		planYearId: uuid,
		categoryId: uuid,
		amount: limits.MAX_EXPENSE_AMOUNT,
		note: character.repeat(
			Math.ceil(limits.MAX_TOTAL_NOTE_LENGTH / limits.MAX_EXPENSE_COUNT / character.length),
		),
		receiptPath: `${uuid}.jpg`,
		claimStatus: 'unfiled',
	});
	return {
		expenses,
		planYears: buildRecords(limits.MAX_PLAN_YEAR_COUNT, buildPlanYear, {
			balance: MAX_BALANCE,
			ruleType: 'carryover',
			carryoverCap: MAX_BALANCE,
			countedCarryover: MAX_BALANCE,
			claimsDeadline: '2027-03-31',
		}),
		categories: [
			...BUILT_IN_CATEGORIES.map((category) => buildCategory({ ...category, state: 'planned' })),
			...buildRecords(limits.MAX_CUSTOM_CATEGORY_COUNT, buildCategory, {
				name,
				icon: 'wheelchair-accessibility',
				state: 'planned',
			}),
		],
		planSteps: buildRecords(limits.MAX_PLAN_STEP_COUNT, buildPlanStep, {
			planYearId: uuid,
			categoryId: uuid,
			title: character.repeat(limits.MAX_STEP_TITLE_LENGTH),
			estCost: MAX_BALANCE,
			status: 'skipped',
			source: 'manual',
			// An iOS event identifier can be two UUIDs.
			calendarEventId: `${uuid}:${uuid}`,
			expenseId: uuid,
		}),
		calculator: {
			lines: buildRecords(limits.MAX_CALC_LINE_COUNT, (line) => line, {
				label: name,
				amount: MAX_BALANCE,
			}),
			annualLimit: MAX_BALANCE,
			payPeriods: limits.MAX_PAY_PERIODS,
		},
		entitlement: { ...PRO_ENTITLEMENT, transactionId: uuid },
		expenseDraft: {
			expenseId: uuid,
			planStepId: uuid,
			values: getExpenseValues(expenses[0], 'USD'),
		},
	};
}

describe('the largest state that the limits allow', () => {
	it.each([
		['4-byte characters', '🦷'],
		['quotation marks, which JSON escapes twice', '"'],
		['backslashes, which JSON escapes twice', '\\'],
	])('fits an Android row with %s', (description, character) => {
		const storedText = serializeStoredState(buildLargestState(character));

		expect(Buffer.byteLength(storedText)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
	});

	it('passes the stored state schema', () => {
		const storedText = serializeStoredState(buildLargestState('🦷'));

		expect(storedStateSchema.safeParse(parseStoredState(storedText)).error).toBeUndefined();
	});
});
