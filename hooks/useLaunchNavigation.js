import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { useServices } from '@/context/ServicesContext';
import { getReminderPlanYearId } from '@/lib/reminders';
import { selectExpenseDraft } from '@/store/selectors/expenses';

/** Opens the Dashboard for a tapped reminder, and reopens an interrupted expense form. */
export function useLaunchNavigation() {
	const store = useStore();
	const { notifications } = useServices();

	useEffect(
		() =>
			notifications.addResponseListener((reminderId) => {
				const href = { pathname: '/', params: { planYearId: getReminderPlanYearId(reminderId) } };
				if (router.canDismiss()) router.dismissTo(href);
				else router.navigate(href);
			}),
		[notifications],
	);

	useEffect(() => {
		if (selectExpenseDraft(store.getState())) router.navigate('/expense');
	}, [store]);
}
