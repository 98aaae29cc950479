import { router } from 'expo-router';
import { useDispatch } from 'react-redux';

import { useOverlay } from '@/context/OverlayContext';
import { useServices } from '@/context/ServicesContext';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useOfferEventRemoval } from '@/hooks/useOfferEventRemoval';
import { useShowToast } from '@/hooks/useShowToast';
import { planStepDeleted, planStepUpdated } from '@/store/slices/planSteps';
import { createCalendarEvent } from '@/store/thunks/calendar';

const CALENDAR_TOASTS = {
	created: ['success', 'Added to your calendar.'],
	noCalendar: ['error', 'No calendar here accepts new events. Add one in your calendar app.'],
	failed: ['error', 'Couldn’t add the event. Please try again.'],
};

export function usePlanStepActions(planStep) {
	const dispatch = useDispatch();
	const showToast = useShowToast();
	const { haptics, system } = useServices();
	const { requestConfirmation } = useOverlay();
	const offerEventRemoval = useOfferEventRemoval();
	const { id } = planStep;

	function setStatus(status) {
		dispatch(planStepUpdated({ id, status }));
	}

	function logExpense() {
		router.navigate({ pathname: '/expense', params: { planStepId: id } });
	}

	async function markDone() {
		haptics.playSuccess();
		setStatus('done');
		if (planStep.expenseId !== null) return;
		const shouldLog = await requestConfirmation({
			title: 'Log what it cost?',
			message: 'Only a logged expense lowers your money at risk.',
			confirmLabel: 'Log expense',
			variant: 'primary',
			cancelLabel: 'Not now',
		});
		if (shouldLog) logExpense();
	}

	const [addToCalendar] = useExclusiveAction(async () => {
		const status = await dispatch(createCalendarEvent(planStep));
		if (status !== 'denied') {
			showToast(...CALENDAR_TOASTS[status]);
			return;
		}
		const shouldOpenSettings = await requestConfirmation({
			title: 'Calendar access is off',
			message: 'Allow full calendar access in settings, so Spendby can add and update your steps.',
			confirmLabel: 'Open settings',
			variant: 'primary',
			cancelLabel: 'Not now',
		});
		if (shouldOpenSettings) system.openSettings();
	});

	async function deleteStep() {
		const isConfirmed = await requestConfirmation({
			title: 'Delete this step?',
			message: planStep.title,
			confirmLabel: 'Delete',
		});
		if (isConfirmed && (await offerEventRemoval([planStep]))) dispatch(planStepDeleted(id));
	}

	return {
		editStep: () => router.navigate({ pathname: '/step', params: { id } }),
		skipStep: () => setStatus('skipped'),
		reopenStep: () => setStatus('todo'),
		markDone,
		logExpense,
		addToCalendar,
		deleteStep,
	};
}
