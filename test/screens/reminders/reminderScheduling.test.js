import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildExpense, buildPlanYear } from '@/test/builders';
import { pickDate, pressControl } from '@/test/interactions';
import { chooseCurrency, deleteOpenPlanYear, logExpense } from '@/test/recordInteractions';
import { advanceTime, setClock, settleApp } from '@/test/renderApp';
import { changeFakeValues, renderProApp } from '@/test/renderTier';
import { buildReminders } from '@/test/sliceBuilders';

const TWO_PLAN_YEARS = [
	buildPlanYear(),
	buildPlanYear({ id: 'next-year', balance: 150000, planYearEnd: '2027-12-31' }),
];

/** Unless `state` has reminders, only the 7-day reminder is on. */
function renderWithReminder({ url, state } = {}) {
	return renderProApp({
		url,
		state: { reminders: buildReminders({ enabledOffsets: [7] }), ...state },
		fakeValues: { notificationPermission: 'granted' },
	});
}

const listScheduled = (app) => app.services.notifications.listScheduled();
const listBodies = (app) => listScheduled(app).map(({ body }) => body);

it('schedules at launch, for 09:00 local time', async () => {
	const app = await renderWithReminder();

	expect(listScheduled(app)).toMatchObject([
		{
			fireDate: new Date('2026-12-24T09:00:00-05:00'),
			title: '7 days left to use your FSA',
			body: '$800.00 is at risk after Dec 31.',
		},
	]);
});

describe('rescheduling', () => {
	it('follows an expense', async () => {
		const app = await renderWithReminder();

		await logExpense('120');

		expect(listBodies(app)).toEqual(['$680.00 is at risk after Dec 31.']);
	});

	it('follows the currency', async () => {
		const app = await renderWithReminder({ url: '/settings' });

		await chooseCurrency('Euro');

		expect(listBodies(app)).toEqual(['€800.00 is at risk after Dec 31.']);
	});

	it('follows the deadline', async () => {
		const app = await renderWithReminder({ url: '/plan-year' });

		await pickDate('Plan year end', '2026-12-20');
		await pressControl('Save');

		expect(listScheduled(app)).toMatchObject([{ fireDate: new Date('2026-12-13T09:00:00-05:00') }]);
	});

	it('follows the time zone on return to the foreground', async () => {
		const app = await renderWithReminder();
		app.services.clock.getTimeZone = () => 'Asia/Tokyo';

		await app.setAppState('active');

		expect(listScheduled(app)).toMatchObject([{ fireDate: new Date('2026-12-24T09:00:00+09:00') }]);
	});

	it('does not repeat a reminder whose time has passed', async () => {
		const app = await renderWithReminder();
		setClock('2026-12-24', '09:01');

		await app.setAppState('active');

		expect(listScheduled(app)).toEqual([]);
	});

	it('leaves no duplicate after rapid changes and a relaunch', async () => {
		const app = await renderWithReminder({ url: '/reminders' });

		for (let toggleCount = 0; toggleCount < 4; toggleCount += 1) {
			fireEvent.press(screen.getByRole('switch', { name: /^7 days before/ }));
			await advanceTime(0);
		}
		await settleApp();
		await app.relaunch();

		expect(listScheduled(app)).toHaveLength(1);
	});

	it('cancels when Pro is lost, and resumes when it returns', async () => {
		const app = await renderWithReminder();

		await changeFakeValues(app, { receiptStatus: 'revoked' });
		expect(listScheduled(app)).toEqual([]);
		await changeFakeValues(app, { receiptStatus: 'owned' });

		expect(listScheduled(app)).toHaveLength(1);
	});

	it('cancels only the reminders of a deleted plan year', async () => {
		const app = await renderWithReminder({
			url: '/plan-year',
			state: { planYears: TWO_PLAN_YEARS },
		});
		expect(listScheduled(app)).toHaveLength(2);

		await deleteOpenPlanYear();

		expect(listBodies(app)).toEqual(['$1,500.00 is at risk after Dec 31.']);
	});

	it('cancels the claims reminders once the last claim is filed', async () => {
		const app = await renderWithReminder({
			url: '/expenses',
			state: {
				planYears: [buildPlanYear({ claimsDeadline: '2027-03-31' })],
				expenses: [buildExpense({ amount: 80000, claimStatus: 'unfiled' })],
				reminders: buildReminders({ isClaimsEnabled: true }),
			},
		});
		expect(listScheduled(app)).toHaveLength(2);

		await pressControl('Mark filed');

		expect(listScheduled(app)).toEqual([]);
	});
});

describe('a tap', () => {
	async function tapLastReminder(app) {
		await act(async () => app.services.notifications.tapNotification(listScheduled(app).at(-1).id));
		await settleApp();
	}

	it.each(['/settings', '/reminders', '/expense'])('opens the Dashboard from %s', async (url) => {
		const app = await renderWithReminder({ url });

		await tapLastReminder(app);

		expect(app.getPathname()).toBe('/');
	});

	it('shows the plan year of the reminder', async () => {
		const app = await renderWithReminder({ state: { planYears: TWO_PLAN_YEARS } });

		await tapLastReminder(app);

		expect(screen.getByLabelText(/\$1,500\.00 at risk/)).toBeOnTheScreen();
	});
});
