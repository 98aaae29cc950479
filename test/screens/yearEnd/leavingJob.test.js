import { screen } from 'expo-router/testing-library';

import { getCountdownLabel } from '@/test/countdownQueries';
import { pickCalendarDate, pressControl } from '@/test/interactions';
import { buildCarryoverYear, GRACE_YEAR, renderPlanYear } from '@/test/planYearSetup';

async function leaveJob(planYear, lastCoveredDay) {
	const app = await renderPlanYear({ planYear, url: '/plan-year' });
	await pressControl(/^Leaving your job\?/);
	await pickCalendarDate(lastCoveredDay);
	return app;
}

it.each([
	['grace period', GRACE_YEAR],
	['carryover', buildCarryoverYear(80000, 64000)],
])('sets the plan year end and the claims deadline, and removes the %s', async (rule, planYear) => {
	const app = await leaveJob(planYear, '2026-12-11');

	await pickCalendarDate('2027-02-09');
	await pressControl('Save');

	expect(app.getStoredState().planYears[planYear.id]).toMatchObject({
		planYearEnd: '2026-12-11',
		claimsDeadline: '2027-02-09',
		ruleType: 'none',
		graceEnd: null,
		carryoverCap: null,
	});
});

it('offers no claims deadline before the last covered day', async () => {
	await leaveJob(GRACE_YEAR, '2026-12-11');

	expect(screen.getByLabelText('December 10, 2026')).toBeDisabled();
});

it('drops the previous claims deadline when the question is closed', async () => {
	const app = await leaveJob({ ...GRACE_YEAR, claimsDeadline: '2027-04-30' }, '2026-12-11');

	await pressControl('Close');
	await pressControl('Save');

	expect(getCountdownLabel()).toMatch(/^10 days left/);
	expect(app.getStoredState().planYears[GRACE_YEAR.id].claimsDeadline).toBeNull();
});
