import { screen } from 'expo-router/testing-library';

import { buildExpense, buildPlanYear } from '@/test/builders';
import { getCountdownLabel, getFigure } from '@/test/countdownQueries';
import { pickCalendarDate, pressControl } from '@/test/interactions';
import { buildCarryoverYear, GRACE_YEAR, renderPlanYear } from '@/test/planYearSetup';

describe('before the deadline', () => {
	it('counts to the grace end inside the grace period', async () => {
		await renderPlanYear({ planYear: GRACE_YEAR, today: '2027-01-10' });

		expect(getCountdownLabel()).toMatch(/^64 days left until March 15, 2027, with \$200\.00 at/);
		expect(screen.getByText('Your grace period runs until Mar 15, 2027.')).toBeOnTheScreen();
	});

	it('says when everything carries over', async () => {
		await renderPlanYear({ planYear: buildCarryoverYear(50000, 68000) });

		expect(getCountdownLabel()).toContain('$0.00 at risk. All $500.00 left carries over.');
	});

	it('says when everything is spent', async () => {
		await renderPlanYear({ expenses: [buildExpense({ amount: 80000 })] });

		expect(getCountdownLabel()).toContain('$0.00 at risk. You have used every dollar.');
	});

	it('names the amount spent above the balance', async () => {
		await renderPlanYear({ expenses: [buildExpense({ amount: 95000 })] });

		expect(getFigure('Remaining')).toBe('$0.00');
		expect(screen.getByText(/^You spent \$150\.00 more than your balance/)).toBeOnTheScreen();
	});

	it('names the amount dated after the deadline', async () => {
		await renderPlanYear({ expenses: [buildExpense({ amount: 5000, date: '2027-01-02' })] });

		expect(screen.getByText(/^\$50\.00 .* is dated after the deadline/)).toBeOnTheScreen();
	});

	it('says when the balance is zero', async () => {
		await renderPlanYear({ planYear: buildPlanYear({ balance: 0 }) });

		expect(getCountdownLabel()).toContain('$0.00 at risk. Your balance is zero');
	});

	it('shows three-digit days and $1,000,000.00', async () => {
		const planYear = buildPlanYear({ balance: 100_000_000, planYearEnd: '2027-12-31' });

		await renderPlanYear({ planYear });

		expect(getCountdownLabel()).toMatch(/^395 days left .* \$1,000,000\.00 at risk/);
	});
});

describe('after the deadline', () => {
	const today = '2027-01-10';

	it('shows "Deadline passed" and the money lost', async () => {
		await renderPlanYear({ today });

		expect(screen.getByText('Deadline passed')).toBeOnTheScreen();
		expect(screen.getByText('Money lost')).toBeOnTheScreen();
		expect(getCountdownLabel()).toContain('$800.00 lost');
	});

	it('shows no loss when everything was spent', async () => {
		await renderPlanYear({ today, expenses: [buildExpense({ amount: 80000 })] });

		expect(getCountdownLabel()).toMatch(/^Deadline passed .* \$0\.00 lost\. You have used every/);
	});

	it('shows what carried over', async () => {
		await renderPlanYear({ today, planYear: buildCarryoverYear(90000, 68000) });

		expect(screen.getByText('$680.00 carried over to the next plan year.')).toBeOnTheScreen();
	});

	it('says that care received in time may still be claimed', async () => {
		await renderPlanYear({ today });

		expect(screen.getByText('Care you got by Dec 31 may still count.')).toBeOnTheScreen();
	});

	it('asks for the claims deadline, then shows the days left to file', async () => {
		await renderPlanYear({ today });

		await pressControl(/^Add your claims deadline/);
		await pickCalendarDate('2027-03-31');

		expect(screen.getByText('File claims by Mar 31')).toBeOnTheScreen();
		expect(screen.getByText('80 days to send in your receipts')).toBeOnTheScreen();
	});

	it('shows the final result after the claims deadline', async () => {
		const planYear = buildPlanYear({ claimsDeadline: '2027-03-31' });

		await renderPlanYear({ planYear, today: '2027-04-01' });

		expect(getCountdownLabel()).toContain('$800.00 lost. Final result.');
		expect(screen.queryByText(/^File claims by/)).not.toBeOnTheScreen();
	});
});
