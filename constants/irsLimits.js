// Cents, keyed by the calendar year in which the plan year begins.
// Sources: IRS Rev. Proc. 2023-34, 2024-40, 2025-32 and 2026-35.
export const IRS_LIMITS = {
	2024: { contributionLimit: 320_000, carryoverLimit: 64_000 },
	2025: { contributionLimit: 330_000, carryoverLimit: 66_000 },
	2026: { contributionLimit: 340_000, carryoverLimit: 68_000 },
	2027: { contributionLimit: 350_000, carryoverLimit: 70_000 },
};
