// Amounts are integer cents.
export const MAX_BALANCE = 100_000_000;
export const MAX_EXPENSE_AMOUNT = 10_000_000;

export const FREE_EXPENSE_LIMIT = 5;
export const MAX_PAY_PERIODS = 53;
export const DATE_RANGE_YEARS = 3;

// The stored state is one row, and Android cannot read a row over about 2 MB. These record counts
// and text lengths (in Unicode code points) keep the largest possible state below that.
export const MAX_EXPENSE_COUNT = 2200;
export const MAX_PLAN_YEAR_COUNT = 30;
export const MAX_PLAN_STEP_COUNT = 200;
export const MAX_CUSTOM_CATEGORY_COUNT = 30;
export const MAX_CALC_LINE_COUNT = 50;
export const MAX_NOTE_LENGTH = 200;
export const MAX_STEP_TITLE_LENGTH = 60;
export const MAX_NAME_LENGTH = 30;
// All notes together, in UTF-16 code units; each takes at most 4 stored bytes.
export const MAX_TOTAL_NOTE_LENGTH = 200_000;
