// Inclusive upper bounds of daysLeft for each urgencyLevel.
export const HIGH_URGENCY_DAYS = 7;
export const MEDIUM_URGENCY_DAYS = 30;

// Below this daysLeft, requiredSpendRate is daily and the Dashboard shows the deadline tips.
export const SHORT_TERM_DAYS = 14;

// The ring is full at this daysLeft and empty at the deadline.
export const RING_DAYS = 90;

// The Dashboard offers the next plan year from this many days before planYearEnd.
export const NEXT_PLAN_YEAR_OFFER_DAYS = 30;
