import { getCountdownLabel } from '@/test/countdownQueries';
import { GRACE_YEAR, NEW_YEAR, renderPlanYear } from '@/test/planYearSetup';
import { advanceTime, renderApp, setClock } from '@/test/renderApp';

const MINUTE_MS = 60_000;

describe('while the app is open', () => {
	it('keeps the count until local midnight', async () => {
		await renderPlanYear({ time: '23:58' });

		await advanceTime(MINUTE_MS);

		expect(getCountdownLabel()).toMatch(/^30 days left/);
	});

	it('lowers the count at local midnight', async () => {
		await renderPlanYear({ time: '23:58' });

		await advanceTime(2 * MINUTE_MS);

		expect(getCountdownLabel()).toMatch(/^29 days left/);
	});

	it('passes the deadline when the last day ends', async () => {
		await renderPlanYear({ today: '2026-12-31', time: '23:59' });

		await advanceTime(MINUTE_MS);

		expect(getCountdownLabel()).toMatch(/^Deadline passed .* \$800\.00 lost/);
	});
});

describe('on return to the foreground', () => {
	it('counts from the new date', async () => {
		const app = await renderPlanYear();
		await app.setAppState('background');

		setClock('2026-12-11');
		await app.setAppState('active');

		expect(getCountdownLabel()).toMatch(/^20 days left/);
	});

	it('counts in the new time zone', async () => {
		const app = await renderPlanYear();
		await app.setAppState('background');

		app.services.clock.getTimeZone = () => 'Pacific/Auckland';
		await app.setAppState('active');

		expect(getCountdownLabel()).toMatch(/^29 days left/);
	});

	it('moves on to the next plan year once the deadline has passed', async () => {
		const state = { planYears: [GRACE_YEAR, NEW_YEAR] };
		const app = await renderApp({ state, today: '2027-03-15' });
		await app.setAppState('background');

		setClock('2027-03-16');
		await app.setAppState('active');

		expect(getCountdownLabel()).toContain('until December 31, 2027');
	});
});
