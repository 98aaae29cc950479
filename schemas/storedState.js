// Checks the shape and references that the app relies on. Form limits are not repeated here, so
// that lowering a limit never locks a user out of stored data.
import { z } from 'zod';

import { CURRENCIES } from '@/constants/currencies';

const text = z.string();
const optionalText = text.nullable();
const flag = z.boolean();
const cents = z.int().nonnegative();
const date = z.iso.date();

const planYearSchema = z
	.object({
		id: text,
		balance: cents,
		balanceDate: date,
		planYearEnd: date,
		ruleType: z.enum(['none', 'grace', 'carryover']),
		graceEnd: date.nullable(),
		carryoverCap: cents.nullable(),
		enteredCarryoverCap: cents.nullable(),
		countedCarryover: cents.nullable(),
		claimsDeadline: date.nullable(),
		createdAt: text,
		updatedAt: text,
	})
	.refine(
		({ ruleType, graceEnd, carryoverCap, enteredCarryoverCap }) =>
			(ruleType !== 'grace' || graceEnd !== null) &&
			(ruleType !== 'carryover' || (carryoverCap !== null && enteredCarryoverCap !== null)),
		'ruleType requires graceEnd or carryoverCap',
	);

const expenseSchema = z.object({
	id: text,
	planYearId: text,
	amount: cents,
	categoryId: text,
	date,
	note: optionalText,
	receiptPath: optionalText,
	claimStatus: z.enum(['none', 'unfiled', 'filed']),
	isInBalance: flag,
	createdAt: text,
});

const categorySchema = z.object({
	id: text,
	name: text,
	icon: text,
	builtIn: flag,
	state: z.enum(['none', 'planned', 'done']),
});

const planStepSchema = z.object({
	id: text,
	planYearId: text,
	title: text,
	categoryId: text,
	estCost: cents,
	targetDate: date,
	status: z.enum(['todo', 'done', 'skipped']),
	source: z.enum(['model', 'rules', 'manual']),
	calendarEventId: optionalText,
	expenseId: optionalText,
});

function hasValidReferences({ planYears, categories, expenses, planSteps }) {
	const categoryIds = new Set(categories.map(({ id }) => id));
	return [...expenses, ...planSteps].every(
		({ planYearId, categoryId }) => planYearId in planYears && categoryIds.has(categoryId),
	);
}

export const storedStateSchema = z
	.object({
		planYears: z.record(text, planYearSchema),
		expenses: z.array(expenseSchema),
		categories: z.array(categorySchema),
		planSteps: z.array(planStepSchema),
		reminders: z.object({
			settings: z.array(z.object({ offsetDays: z.int(), enabled: flag })),
			isClaimsEnabled: flag,
		}),
		calculator: z.object({
			lines: z.array(z.object({ id: text, label: text, amount: cents })),
			annualLimit: cents.nullable(),
			payPeriods: z.int().positive(),
		}),
		entitlement: z.object({ isPro: flag, transactionId: optionalText, verifiedAt: optionalText }),
		settings: z.object({
			currencyCode: z.enum(Object.keys(CURRENCIES)).nullable(),
			appearance: z.enum(['system', 'light', 'dark']),
		}),
		expenseDraft: z
			.object({
				expenseId: optionalText,
				planStepId: optionalText,
				values: z.record(text, z.unknown()),
			})
			.nullable(),
	})
	.refine(hasValidReferences, 'planYearId or categoryId refers to a missing record');
