import { fireEvent, screen } from 'expo-router/testing-library';

import { buildPlanStep } from '@/test/builders';
import { fillField, openTab, pickDate, pressControl } from '@/test/interactions';
import { chooseMenuItem, deleteOpenPlanYear, eraseAllData } from '@/test/recordInteractions';
import { settleApp } from '@/test/renderApp';
import { changeFakeValues, renderProApp } from '@/test/renderTier';

const STEP_TITLE = buildPlanStep().title;

function renderUnlinkedStep(fakeValues) {
	return renderProApp({ url: '/plan', state: { planSteps: [buildPlanStep()] }, fakeValues });
}

function renderLinkedStep(url = '/plan') {
	return renderProApp({ url, state: { planSteps: [buildPlanStep({ calendarEventId: 'event' })] } });
}

const listEvents = (app) => Object.values(app.fakeState.get().calendarEvents);
const hasStoredStep = (app) =>
	app.getStoredState().planSteps.some(({ id }) => id === 'plan-step-1');

describe('adding', () => {
	it('creates one event, without an amount, after a double tap', async () => {
		const app = await renderUnlinkedStep();
		const addButton = screen.getByRole('button', { name: 'Add to calendar' });

		fireEvent.press(addButton);
		fireEvent.press(addButton);
		await settleApp();

		expect(listEvents(app)).toEqual([{ title: STEP_TITLE, date: '2026-12-10' }]);
	});

	it('explains a denied permission and opens settings', async () => {
		const app = await renderUnlinkedStep({ calendar: 'denied' });
		const openSettings = jest.spyOn(app.services.system, 'openSettings');

		await pressControl('Add to calendar');
		expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();
		await pressControl('Open settings');

		expect(openSettings).toHaveBeenCalledTimes(1);
	});

	it('explains that no calendar is writable', async () => {
		await renderUnlinkedStep({ calendar: 'noCalendar' });

		await pressControl('Add to calendar');

		expect(screen.getByText(/^No calendar here accepts new events/)).toBeOnTheScreen();
		expect(screen.queryByText('In calendar')).toBeNull();
	});

	it('reports a calendar error', async () => {
		const app = await renderUnlinkedStep();
		jest.spyOn(app.services.calendar, 'createEvent').mockRejectedValue(new Error('Provider error'));

		await pressControl('Add to calendar');

		expect(screen.getByText(/^Couldn’t add the event/)).toBeOnTheScreen();
	});
});

describe('editing', () => {
	async function renameStep(fakeChanges) {
		const app = await renderLinkedStep('/step?id=plan-step-1');
		await changeFakeValues(app, fakeChanges);
		await fillField('Title', 'New frames');
		await pressControl('Save');
		return app;
	}

	it('moves the event to the new date', async () => {
		const app = await renderLinkedStep('/step?id=plan-step-1');

		await pickDate('Target date', '2026-12-18');
		await pressControl('Save');

		expect(listEvents(app)).toEqual([{ title: STEP_TITLE, date: '2026-12-18' }]);
	});

	it('renames the event', async () => {
		const app = await renameStep({});

		expect(listEvents(app)).toEqual([{ title: 'New frames', date: '2026-12-10' }]);
	});

	it('saves the step and says so when access was withdrawn', async () => {
		const app = await renameStep({ calendar: 'denied' });

		expect(screen.getByText(/its event wasn’t updated/)).toBeOnTheScreen();
		expect(app.getStoredState().planSteps[0].title).toBe('New frames');
	});

	it('unlinks an event that the user removed', async () => {
		const app = await renameStep({ calendarEvents: {} });

		expect(screen.getByText(/no longer in your calendar/)).toBeOnTheScreen();
		expect(app.getStoredState().planSteps[0].calendarEventId).toBeNull();
	});
});

describe('an event that the user removed', () => {
	it('can be added again when the plan opens', async () => {
		const app = await renderLinkedStep('/');
		await changeFakeValues(app, { calendarEvents: {} });

		await openTab('Plan');

		expect(screen.getByRole('button', { name: 'Add to calendar' })).toBeOnTheScreen();
	});

	it('can be added again after returning from the calendar app', async () => {
		const app = await renderLinkedStep();
		await app.setAppState('background');
		await changeFakeValues(app, { calendarEvents: {} });

		await app.setAppState('active');

		expect(screen.getByRole('button', { name: 'Add to calendar' })).toBeOnTheScreen();
	});
});

async function deleteStep() {
	await chooseMenuItem(STEP_TITLE, 'Delete');
	await pressControl('Delete');
}

describe.each([
	['deleting the step', '/plan', deleteStep],
	['regenerating', '/plan', () => pressControl('Regenerate')],
	['deleting the plan year', '/plan-year', deleteOpenPlanYear],
	['erasing all data', '/settings', eraseAllData],
])('%s', (_name, url, removeStep) => {
	it.each([
		{ answer: 'Remove event', eventCount: 0, hasStep: false },
		{ answer: 'Keep event', eventCount: 1, hasStep: false },
		{ answer: 'Cancel', eventCount: 1, hasStep: true },
	])('leaves $eventCount events after "$answer"', async ({ answer, eventCount, hasStep }) => {
		const app = await renderLinkedStep(url);

		await removeStep();
		await pressControl(answer);

		expect(listEvents(app)).toHaveLength(eventCount);
		expect(hasStoredStep(app)).toBe(hasStep);
	});
});

it('deletes the step and says so when its event cannot be removed', async () => {
	const app = await renderLinkedStep();
	await changeFakeValues(app, { calendar: 'denied' });

	await deleteStep();
	await pressControl('Remove event');

	expect(screen.getByText(/couldn’t reach your calendar/)).toBeOnTheScreen();
	expect(hasStoredStep(app)).toBe(false);
});
