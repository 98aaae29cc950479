import { toastHidden, toastShown } from '@/store/slices/session';

const TOAST_DURATION_MS = 4000;

// The timeout is here because each screen has its own outlet, which would restart it.
export const toastListener = {
	actionCreator: toastShown,
	async effect(action, { cancelActiveListeners, delay, dispatch }) {
		cancelActiveListeners();
		await delay(TOAST_DURATION_MS);
		dispatch(toastHidden());
	},
};
