import { summarizePlanYears } from '@/lib/planYears';
import { getReminderPlanYearId, getReminderTime, listReminders } from '@/lib/reminders';
import { buildExpense, buildPlanYear } from '@/test/builders';

const SEVEN_DAY_REMINDER = { settings: [{ offsetDays: 7, enabled: true }], isClaimsEnabled: false };
const CLAIMS_REMINDERS = { settings: [], isClaimsEnabled: true };

function listRemindersFor({
	planYears = [buildPlanYear()],
	expenses = [],
	reminders = SEVEN_DAY_REMINDER,
	now = '2026-12-01T12:00:00Z',
}) {
	return listReminders({
		summaries: summarizePlanYears({ planYears, expenses, today: now.slice(0, 10) }),
		reminders,
		currencyCode: 'USD',
		timeZone: 'UTC',
		now: new Date(now),
	});
}

it.each([
	['America/New_York', '2027-03-15', 7, '2027-03-08T09:00:00-05:00'],
	['America/New_York', '2027-03-15', 1, '2027-03-14T09:00:00-04:00'],
	['America/New_York', '2026-12-31', 60, '2026-11-01T09:00:00-05:00'],
	['America/Los_Angeles', '2026-11-30', 30, '2026-10-31T09:00:00-07:00'],
	['America/Los_Angeles', '2027-03-15', 1, '2027-03-14T09:00:00-07:00'],
	['Pacific/Auckland', '2027-04-05', 1, '2027-04-04T09:00:00+12:00'],
	['Australia/Lord_Howe', '2026-10-05', 1, '2026-10-04T09:00:00+11:00'],
])(
	'fires at 09:00 across daylight saving in %s, for %s minus %i days',
	(timeZone, dueDate, offsetDays, expectedInstant) => {
		const { fireDate } = getReminderTime(dueDate, offsetDays, timeZone);

		expect(fireDate).toEqual(new Date(expectedInstant));
	},
);

it.each([
	['2026-12-24T08:59:59Z', 1],
	['2026-12-24T09:00:00Z', 0],
])('lists at %s %i reminders for 09:00 that day', (now, expectedCount) => {
	expect(listRemindersFor({ now })).toHaveLength(expectedCount);
});

it('counts back from graceEnd', () => {
	const planYears = [buildPlanYear({ ruleType: 'grace', graceEnd: '2027-03-15' })];

	expect(listRemindersFor({ planYears })).toMatchObject([{ date: '2027-03-08' }]);
});

it('gives each plan year its own id', () => {
	const planYears = [buildPlanYear(), buildPlanYear({ id: 'next', planYearEnd: '2027-12-31' })];

	const reminderIds = listRemindersFor({ planYears }).map(({ id }) => id);

	expect(reminderIds.map(getReminderPlanYearId)).toEqual(['plan-year-1', 'next']);
});

describe('with nothing at risk', () => {
	it('is calm', () => {
		const [{ body }] = listRemindersFor({ expenses: [buildExpense({ amount: 80000 })] });

		expect(body).toBe('$0.00 is at risk. There is nothing you need to do.');
	});

	it('still mentions an unfiled claim', () => {
		const expenses = [buildExpense({ amount: 80000, claimStatus: 'unfiled' })];

		const [{ body }] = listRemindersFor({ expenses });

		expect(body).toBe('$0.00 is at risk. You still have $800.00 to claim.');
	});
});

describe('claims reminders', () => {
	const planYears = [buildPlanYear({ claimsDeadline: '2027-03-31' })];

	it('come 14 days and 1 day before claimsDeadline and name the unfiled amount', () => {
		const expenses = [buildExpense({ amount: 80000, claimStatus: 'unfiled' })];
		const body = 'You still have $800.00 to claim by Mar 31.';

		expect(listRemindersFor({ planYears, expenses, reminders: CLAIMS_REMINDERS })).toMatchObject([
			{ date: '2027-03-17', title: '14 days left to file FSA claims', body },
			{ date: '2027-03-30', title: '1 day left to file FSA claims', body },
		]);
	});

	it('name unused money that earlier care could still claim', () => {
		const [{ body }] = listRemindersFor({ planYears, reminders: CLAIMS_REMINDERS });

		expect(body).toBe('$800.00 is unused. Care you got in time can be claimed until Mar 31.');
	});

	it('need a claimsDeadline', () => {
		expect(listRemindersFor({ reminders: CLAIMS_REMINDERS })).toEqual([]);
	});

	it('do not share an id with the deadline reminder of the same offset', () => {
		const reminders = { settings: [{ offsetDays: 14, enabled: true }], isClaimsEnabled: true };

		const reminderIds = listRemindersFor({ planYears, reminders }).map(({ id }) => id);

		expect(new Set(reminderIds).size).toBe(3);
	});
});
