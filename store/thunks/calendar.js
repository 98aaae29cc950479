import { selectAllPlanSteps } from '@/store/selectors/planSteps';
import { planStepUpdated } from '@/store/slices/planSteps';
import { toastShown } from '@/store/slices/session';

const FAILED_RESULT = { status: 'failed' };

// An event carries no amount, because calendars sync and are shared.
function toEvent({ title, targetDate }) {
	return { title, date: targetDate };
}

function unlinkEvent({ id }) {
	return planStepUpdated({ id, calendarEventId: null });
}

export function hasCalendarEvent(planStep) {
	return planStep.calendarEventId !== null;
}

/** Resolves to 'created', 'denied', 'noCalendar' or 'failed'. */
export function createCalendarEvent(planStep) {
	return async (dispatch, getState, { calendar }) => {
		const result = await calendar.createEvent(toEvent(planStep)).catch(() => FAILED_RESULT);
		if (result.status === 'created') {
			dispatch(planStepUpdated({ id: planStep.id, calendarEventId: result.eventId }));
		}
		return result.status;
	};
}

export function updateCalendarEvent(planStep) {
	return async (dispatch, getState, { calendar }) => {
		const { status } = await calendar
			.updateEvent(planStep.calendarEventId, toEvent(planStep))
			.catch(() => FAILED_RESULT);
		if (status === 'missing') {
			dispatch(unlinkEvent(planStep));
			const message = 'Step saved. Its event is no longer in your calendar.';
			dispatch(toastShown({ tone: 'info', message }));
		} else if (status !== 'updated') {
			const message =
				'Step saved, but its event wasn’t updated. Check calendar access in settings.';
			dispatch(toastShown({ tone: 'error', message }));
		}
	};
}

/** Resolves to whether every event of planSteps is gone. */
export function deleteCalendarEvents(planSteps) {
	return async (dispatch, getState, { calendar }) => {
		for (const planStep of planSteps) {
			const result = await calendar
				.deleteEvent(planStep.calendarEventId)
				.catch(() => FAILED_RESULT);
			if (result.status !== 'deleted') return false;
			dispatch(unlinkEvent(planStep));
		}
		return true;
	};
}

/** Offers "Add to calendar" again for each step whose event the user has removed. */
export function unlinkMissingEvents() {
	return async (dispatch, getState, { calendar }) => {
		for (const planStep of selectAllPlanSteps(getState()).filter(hasCalendarEvent)) {
			if (await calendar.isEventMissing(planStep.calendarEventId)) dispatch(unlinkEvent(planStep));
		}
	};
}
