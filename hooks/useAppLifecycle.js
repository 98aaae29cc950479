import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import { useServices } from '@/context/ServicesContext';
import { readClock, resumeApp, startApp, suspendApp } from '@/store/thunks/app';
import { applyReceiptStatus } from '@/store/thunks/billing';

const MINUTE_MS = 60_000;

/** Connects the store to the app's launch, the clock, the foreground state and billing events. */
export function useAppLifecycle() {
	const dispatch = useDispatch();
	const { billing, clock } = useServices();

	useEffect(() => {
		dispatch(startApp());
		return billing.addEntitlementListener((receiptStatus) =>
			dispatch(applyReceiptStatus(receiptStatus)),
		);
	}, [dispatch, billing]);

	useEffect(() => {
		const subscription = AppState.addEventListener('change', (appState) => {
			if (appState === 'active') dispatch(resumeApp());
			if (appState === 'background') dispatch(suspendApp());
		});
		return () => subscription.remove();
	}, [dispatch]);

	// Midnight falls on a minute boundary in every time zone, and the zone can change at any time.
	useEffect(() => {
		let timeoutId;
		function scheduleClockRead() {
			timeoutId = setTimeout(
				() => {
					dispatch(readClock());
					scheduleClockRead();
				},
				MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS),
			);
		}
		scheduleClockRead();
		return () => clearTimeout(timeoutId);
	}, [dispatch, clock]);
}
