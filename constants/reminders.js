export const DEADLINE_REMINDER_OFFSETS = [60, 30, 14, 7, 1];
export const CLAIMS_REMINDER_OFFSETS = [14, 1];
export const REMINDER_TIME = '09:00';
