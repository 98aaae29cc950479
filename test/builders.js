const CREATED_AT = '2026-01-05T12:00:00.000Z';

export function buildPlanYear(overrides = {}) {
	return {
		id: 'plan-year-1',
		balance: 80000,
		balanceDate: '2026-01-05',
		planYearEnd: '2026-12-31',
		ruleType: 'none',
		graceEnd: null,
		carryoverCap: null,
		enteredCarryoverCap: overrides.carryoverCap ?? null,
		countedCarryover: null,
		claimsDeadline: null,
		createdAt: CREATED_AT,
		updatedAt: CREATED_AT,
		...overrides,
	};
}

export function buildExpense(overrides = {}) {
	return {
		id: 'expense-1',
		planYearId: 'plan-year-1',
		amount: 12000,
		categoryId: 'dental',
		date: '2026-11-12',
		note: null,
		receiptPath: null,
		claimStatus: 'none',
		isInBalance: false,
		createdAt: CREATED_AT,
		...overrides,
	};
}

export function buildPlanStep(overrides = {}) {
	return {
		id: 'plan-step-1',
		planYearId: 'plan-year-1',
		title: 'Eye exam and new glasses',
		categoryId: 'vision',
		estCost: 48000,
		targetDate: '2026-12-10',
		status: 'todo',
		source: 'rules',
		calendarEventId: null,
		expenseId: null,
		...overrides,
	};
}

export function buildCategory(overrides = {}) {
	return {
		id: 'category-1',
		name: 'Hearing',
		icon: 'ear-hearing',
		builtIn: false,
		state: 'none',
		...overrides,
	};
}
