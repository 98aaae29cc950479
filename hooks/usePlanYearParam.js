import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { planYearSelected } from '@/store/slices/session';

/** Selects the plan year that a widget's or a reminder's link names. */
export function usePlanYearParam() {
	const dispatch = useDispatch();
	const navigation = useNavigation();
	const { planYearId } = useLocalSearchParams();

	useEffect(() => {
		if (!planYearId) return;
		dispatch(planYearSelected(planYearId));
		// Clearing the parameter lets the same link take effect again.
		navigation.setParams({ planYearId: undefined });
	}, [dispatch, navigation, planYearId]);
}
