import { URGENCY_GRADIENTS } from '@/constants/colors';
import { getWidgetContent } from '@/lib/widgetSnapshot';
import { buildExpense, buildPlanYear } from '@/test/builders';
import { buildSnapshot, DEFAULT_TODAY, WIDGET_STATES } from '@/test/widgetStates';

function getContent(overrides) {
	return getWidgetContent(buildSnapshot(overrides), overrides.today ?? DEFAULT_TODAY);
}

describe('widget text', () => {
	it.each([
		['counting', 'FSA. 45 days left. $800 at risk.'],
		['oneDayLeft', 'FSA. 1 day left. $800 at risk.'],
		['lastDay', 'FSA. Last day. $800 at risk.'],
		['nothingAtRisk', 'FSA. 45 days left. $0 at risk.'],
		['unfiledClaim', 'FSA. 45 days left. $580 at risk. $220 to claim.'],
		['filing', 'FSA. Deadline passed. 80 days to file. $220 to claim. $80 lost.'],
		['deadlinePassed', 'FSA. Deadline passed. $800 lost.'],
	])('labels the %s state "%s"', (stateName, accessibilityLabel) => {
		expect(getContent(WIDGET_STATES[stateName]).accessibilityLabel).toBe(accessibilityLabel);
	});

	it.each([
		['counting', 'Spend by Dec 31'],
		['lastDay', 'Today is the last day'],
		['nothingAtRisk', 'Deadline Dec 31'],
		['unfiledClaim', '$220 to claim'],
		['filing', '80 days to file'],
		['deadlinePassed', 'Deadline passed'],
	])('gives the %s state the detail "%s"', (stateName, detail) => {
		expect(getContent(WIDGET_STATES[stateName]).detail).toBe(detail);
	});

	it('formats amounts in currencyCode', () => {
		expect(getContent({ currencyCode: 'EUR' }).amount.text).toBe('€800.00');
	});

	it('links the next step to the plan', () => {
		expect(getContent(WIDGET_STATES.nextStep).note).toMatchObject({
			shortText: 'Dec 10 · Eye exam and new glasses',
			url: 'spendby:///plan',
		});
	});

	it('drops the next step after the deadline', () => {
		const { note } = getContent({ ...WIDGET_STATES.nextStep, today: '2027-01-01' });

		expect(note.shortText).toBe('Ended Dec 31, 2026');
	});
});

describe('unfiled claims', () => {
	it('replaces "$0.00 at risk" with the unfiled total', () => {
		const expenses = [buildExpense({ amount: 80000, claimStatus: 'unfiled' })];

		expect(getContent({ expenses })).toMatchObject({
			amount: { label: 'Still to claim', text: '$800.00' },
			icon: 'claim',
			colors: URGENCY_GRADIENTS.low,
			url: 'spendby:///expenses?filter=unfiled&planYearId=plan-year-1',
		});
	});

	it("names another plan year's unfiled total when the current one is spent", () => {
		const planYears = [
			buildPlanYear(),
			buildPlanYear({ id: 'old-year', planYearEnd: '2025-12-31' }),
		];
		const expenses = [
			buildExpense({ amount: 80000 }),
			buildExpense({ amount: 5000, planYearId: 'old-year', claimStatus: 'unfiled' }),
		];

		expect(getContent({ planYears, expenses })).toMatchObject({
			amount: { label: 'Still to claim', text: '$50.00' },
			colors: URGENCY_GRADIENTS.low,
			url: 'spendby:///expenses?filter=unfiled&planYearId=old-year',
		});
	});

	it('counts the days to file when money is lost and no claim is unfiled', () => {
		expect(getContent({ ...WIDGET_STATES.filing, expenses: [] })).toMatchObject({
			dayCount: 80,
			days: { caption: 'days to file' },
			amount: { label: 'Money lost', text: '$300.00' },
		});
	});

	it('names the last day to file', () => {
		const { days } = getContent({ ...WIDGET_STATES.filing, today: '2027-03-31' });

		expect(days.headline).toBe('Last day to file');
	});

	it('names the unclaimed total after the claims deadline', () => {
		const { amount } = getContent({ ...WIDGET_STATES.filing, today: '2027-04-01' });

		expect(amount).toMatchObject({ text: '$80.00', caption: 'lost · $220 not claimed' });
	});
});
