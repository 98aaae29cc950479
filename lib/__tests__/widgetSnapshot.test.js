import { URGENCY_GRADIENTS } from '@/constants/colors';
import { LOCKED_PROMPT, SETUP_PROMPT } from '@/constants/widgets';
import { addCalendarDays } from '@/lib/dates';
import { getWidgetContent } from '@/lib/widgetSnapshot';
import { buildExpense, buildPlanStep, buildPlanYear } from '@/test/builders';
import { buildSnapshot, DEFAULT_TODAY, WIDGET_STATES } from '@/test/widgetStates';

const NEXT_YEAR = buildPlanYear({ id: 'plan-year-2', balance: 150000, planYearEnd: '2027-12-31' });

describe('buildWidgetSnapshot', () => {
	it('holds the figures of the current plan year', () => {
		const snapshot = buildSnapshot({
			planYears: [NEXT_YEAR, buildPlanYear({ ruleType: 'carryover', carryoverCap: 64000 })],
			expenses: [buildExpense({ amount: 12000 })],
			planSteps: [buildPlanStep({ title: 'Eye exam', targetDate: '2026-11-25' })],
		});

		expect(snapshot).toMatchObject({
			deadline: '2026-12-31',
			remaining: 68000,
			atRisk: 4000,
			nextStepTitle: 'Eye exam',
			nextStepDate: '2026-11-25',
			updatedAt: '2026-11-16T15:00:00.000Z',
			setupPrompt: null,
			lockedPrompt: null,
		});
	});

	it('is the setup prompt without plan years', () => {
		const snapshot = buildSnapshot(WIDGET_STATES.setup);

		expect(snapshot).toMatchObject({ deadline: null, setupPrompt: SETUP_PROMPT, ranges: [] });
	});

	it('locks the Pro widgets on the free tier', () => {
		expect(buildSnapshot(WIDGET_STATES.free).lockedPrompt).toBe(LOCKED_PROMPT);
	});

	it('holds no step title on the free tier', () => {
		expect(JSON.stringify(buildSnapshot(WIDGET_STATES.free))).not.toContain('Eye exam');
	});

	it('takes the earliest todo step of the current plan year', () => {
		const planSteps = [
			buildPlanStep({ title: 'Later', targetDate: '2026-12-20' }),
			buildPlanStep({ title: 'Done', targetDate: '2026-11-17', status: 'done' }),
			buildPlanStep({ title: 'Other year', targetDate: '2026-11-18', planYearId: NEXT_YEAR.id }),
			buildPlanStep({ title: 'Earliest', targetDate: '2026-11-25' }),
		];

		expect(buildSnapshot({ planSteps }).nextStepTitle).toBe('Earliest');
	});

	it('starts a range only where the text or colors can change', () => {
		const startDates = buildSnapshot().ranges.map(({ startDate }) => startDate);

		expect(startDates).toEqual([
			'2026-11-14',
			'2026-12-01',
			'2026-12-24',
			'2026-12-30',
			'2026-12-31',
			'2027-01-01',
		]);
	});
});

describe('getWidgetContent', () => {
	it('returns null for the setup prompt', () => {
		expect(getWidgetContent(buildSnapshot(WIDGET_STATES.setup), DEFAULT_TODAY)).toBeNull();
	});

	it.each([
		['2026-06-01', 1],
		['2026-11-16', 0.5],
		['2026-12-31', 0],
		['2027-02-01', 0],
	])('on %s returns ringProgress %d', (date, ringProgress) => {
		expect(getWidgetContent(buildSnapshot(), date).ringProgress).toBe(ringProgress);
	});

	it('returns to the last day when a time zone change moves the date back', () => {
		const snapshot = buildSnapshot({ today: '2027-01-01' });

		expect(getWidgetContent(snapshot, '2026-12-31').days.headline).toBe('Last day');
	});

	it('moves on to the next plan year after the grace period', () => {
		const oldYear = buildPlanYear({ ruleType: 'grace', graceEnd: '2027-03-15' });
		const snapshot = buildSnapshot({ planYears: [oldYear, NEXT_YEAR], today: '2027-01-10' });

		expect(getWidgetContent(snapshot, '2027-03-16')).toMatchObject({
			dayCount: 290,
			amount: { text: '$1,500.00' },
			colors: URGENCY_GRADIENTS.low,
			url: 'spendby:///?planYearId=plan-year-2',
		});
	});

	it('stays on a plan year with an unfiled claim until its claims deadline', () => {
		const { planYears, ...state } = WIDGET_STATES.filing;
		const snapshot = buildSnapshot({ ...state, planYears: [...planYears, NEXT_YEAR] });

		expect(getWidgetContent(snapshot, '2027-03-31').amount.text).toBe('$220.00');
		expect(getWidgetContent(snapshot, '2027-04-01').amount.text).toBe('$1,500.00');
	});

	it('equals the content of a snapshot built on that day, for 450 days', () => {
		const records = {
			planYears: [
				buildPlanYear({ ruleType: 'grace', graceEnd: '2027-03-15', claimsDeadline: '2027-03-31' }),
				{ ...NEXT_YEAR, claimsDeadline: '2028-01-31' },
			],
			expenses: [buildExpense({ claimStatus: 'unfiled' })],
			planSteps: [buildPlanStep(), buildPlanStep({ title: 'Dentist', planYearId: NEXT_YEAR.id })],
		};
		const snapshot = buildSnapshot(records);

		for (let dayIndex = 0; dayIndex < 450; dayIndex += 1) {
			const date = addCalendarDays(DEFAULT_TODAY, dayIndex);
			// The first range is evaluated on its own start date, independently of the boundaries.
			const freshSnapshot = buildSnapshot({ ...records, today: addCalendarDays(date, 2) });
			const expectedContent = getWidgetContent(freshSnapshot, date);

			expect({ ...getWidgetContent(snapshot, date), startDate: date }).toEqual(expectedContent);
		}
	});
});
