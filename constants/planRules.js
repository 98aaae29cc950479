export const MAX_RULES_STEP_COUNT = 5;

// The last generated step is this many days before the deadline.
export const DEADLINE_MARGIN_DAYS = 3;

// Below this daysLeft, an appointment is unlikely to be available, so steps use sameDayTitle.
export const APPOINTMENT_LEAD_DAYS = 7;

// Generated costs total at least this percentage of remaining.
export const MIN_PLAN_PERCENT = 95;

// Generated costs are multiples of this many cents where the total allows.
export const COST_INCREMENT = 500;

// Categories that are not listed follow in checklist order.
export const CATEGORY_PRIORITY = [
	'vision',
	'dental',
	'prescriptions',
	'firstAid',
	'otc',
	'sunscreen',
];

// Estimated cents for one plan step; each bound is a multiple of COST_INCREMENT. Administrators
// refuse stockpiling, so an isSupply step exceeds max only when every candidate is a supply.
export const COST_BANDS = {
	vision: { min: 10_000, max: 60_000, isSupply: false },
	dental: { min: 7_500, max: 60_000, isSupply: false },
	prescriptions: { min: 1_500, max: 15_000, isSupply: true },
	firstAid: { min: 2_000, max: 8_000, isSupply: true },
	otc: { min: 2_000, max: 10_000, isSupply: true },
	sunscreen: { min: 1_500, max: 6_000, isSupply: true },
	doctorVisits: { min: 2_500, max: 20_000, isSupply: false },
	mentalHealth: { min: 3_000, max: 25_000, isSupply: false },
	physicalTherapy: { min: 4_000, max: 30_000, isSupply: false },
	medicalDevices: { min: 3_000, max: 20_000, isSupply: false },
	familyCare: { min: 1_500, max: 10_000, isSupply: true },
};

// Applies to Other and to custom categories.
export const DEFAULT_COST_BAND = { min: 2_500, max: 20_000, isSupply: false };

export const MIN_MODEL_STEP_COUNT = 3;
export const MAX_MODEL_STEP_COUNT = 6;

// The model's costs may total at most this percentage of remaining.
export const MAX_MODEL_PLAN_PERCENT = 110;
