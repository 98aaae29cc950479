import { useDispatch } from 'react-redux';

import { useOverlay } from '@/context/OverlayContext';
import { useShowToast } from '@/hooks/useShowToast';
import { formatCount, pluralizeNoun } from '@/lib/text';
import { deleteCalendarEvents, hasCalendarEvent } from '@/store/thunks/calendar';

/**
 * Returns offerEventRemoval(planSteps), to await before removing planSteps.
 * It resolves to false when the user cancels the removal.
 */
export function useOfferEventRemoval() {
	const dispatch = useDispatch();
	const showToast = useShowToast();
	const { requestChoice } = useOverlay();

	return async function offerEventRemoval(planSteps) {
		const linkedSteps = planSteps.filter(hasCalendarEvent);
		if (linkedSteps.length === 0) return true;

		const eventNoun = pluralizeNoun(linkedSteps.length, 'event');
		const choice = await requestChoice({
			title: `Remove the calendar ${eventNoun} too?`,
			message: `You added ${formatCount(linkedSteps.length, 'event')} to your calendar for this.`,
			choices: [
				{ value: 'remove', label: `Remove ${eventNoun}`, variant: 'primary' },
				{ value: 'keep', label: `Keep ${eventNoun}`, variant: 'secondary' },
			],
		});
		if (choice === 'remove' && !(await dispatch(deleteCalendarEvents(linkedSteps)))) {
			showToast('error', `Spendby couldn’t reach your calendar. Remove the ${eventNoun} there.`);
		}
		return choice !== null;
	};
}
