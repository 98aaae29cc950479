// Worked examples that employers publish for their plans, and the 2026 limit per paycheck.
import { calculateContribution } from '@/lib/contribution';
import { getCountdown, getLatestGraceEnd } from '@/lib/countdown';
import { buildExpense, buildPlanYear } from '@/test/builders';

describe('University of Delaware: 20000 cents left in a grace period', () => {
	const planYear = buildPlanYear({ balance: 20000, ruleType: 'grace', graceEnd: '2027-03-15' });

	it('loses 5000 after 15000 of care', () => {
		const expenses = [buildExpense({ amount: 15000, date: '2027-02-10' })];

		const countdown = getCountdown({ planYear, expenses, today: '2027-03-16' });

		expect(countdown).toMatchObject({ isDeadlinePassed: true, atRisk: 5000 });
	});

	it('loses nothing and leaves 10000 for the new plan year after 30000 of care', () => {
		const expenses = [buildExpense({ amount: 30000, date: '2027-02-10' })];

		const countdown = getCountdown({ planYear, expenses, today: '2027-03-16' });

		expect(countdown).toMatchObject({ atRisk: 0, overspentAmount: 10000 });
	});
});

describe('Dickinson College: a plan year that ends on June 30', () => {
	const planYear = buildPlanYear({
		planYearEnd: '2027-06-30',
		ruleType: 'grace',
		graceEnd: getLatestGraceEnd('2027-06-30'),
		claimsDeadline: '2027-10-30',
	});

	it('allows spending until September 15', () => {
		const countdown = getCountdown({ planYear, expenses: [], today: '2027-09-15' });

		expect(countdown).toMatchObject({ daysLeft: 0, isDeadlinePassed: false });
	});

	it('allows only filing from September 16 to October 30', () => {
		const countdown = getCountdown({ planYear, expenses: [], today: '2027-09-16' });

		expect(countdown).toMatchObject({ isDeadlinePassed: true, claimsDaysLeft: 44 });
	});
});

describe('the 2026 contribution limit of 340000 cents', () => {
	it('is 13077 cents in each of 26 pay periods', () => {
		const lines = [{ amount: 340000 }];

		const { paycheckAmount } = calculateContribution({
			lines,
			annualLimit: 340000,
			payPeriods: 26,
		});

		expect(paycheckAmount).toBe(13077);
	});
});
