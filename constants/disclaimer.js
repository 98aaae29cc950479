export const DISCLAIMER =
	'A planning tool, not tax, medical or financial advice. Confirm eligibility and rules with your plan administrator.';
