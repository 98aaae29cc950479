import { getCalendarDate } from '@/lib/dates';
import {
	allDataErased,
	appBackgrounded,
	appForegrounded,
	appStarted,
	writeRetried,
} from '@/store/actions';
import { selectHasWriteFailed } from '@/store/selectors/session';
import { clockRead, sessionUpdated } from '@/store/slices/session';
import { loadEntitlement, refreshEntitlement } from '@/store/thunks/billing';
import { deleteUnusedReceipts } from '@/store/thunks/receipts';

export function readClock() {
	return (dispatch, getState, { clock }) => {
		const timeZone = clock.getTimeZone();
		dispatch(clockRead({ today: getCalendarDate(clock.getNow(), timeZone), timeZone }));
	};
}

/** Reads what the first screen needs from the device. */
export function readDeviceSettings() {
	return (dispatch, getState, { clock, system }) => {
		dispatch(
			sessionUpdated({
				today: clock.getLaunchDate(),
				deviceCurrencyCode: system.getCurrencyCode(),
			}),
		);
	};
}

/** Starts the work that follows a successful load. The first screen does not wait for it. */
export function startApp() {
	return (dispatch) => {
		dispatch(readClock());
		dispatch(appStarted());
		dispatch(loadEntitlement());
		dispatch(deleteUnusedReceipts());
	};
}

function retryFailedWrite() {
	return (dispatch, getState) => {
		if (selectHasWriteFailed(getState())) dispatch(writeRetried());
	};
}

export function suspendApp() {
	return (dispatch) => {
		dispatch(retryFailedWrite());
		dispatch(appBackgrounded());
	};
}

export function resumeApp() {
	return (dispatch) => {
		dispatch(readClock());
		dispatch(retryFailedWrite());
		dispatch(appForegrounded());
		dispatch(refreshEntitlement());
	};
}

export function eraseAllData() {
	return async (dispatch, getState, { notifications }) => {
		dispatch(allDataErased());
		await Promise.all([
			dispatch(deleteUnusedReceipts()),
			notifications.cancelAll(),
			dispatch(refreshEntitlement()),
		]);
	};
}
