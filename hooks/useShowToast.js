import { useDispatch } from 'react-redux';

import { toastShown } from '@/store/slices/session';

/** Returns showToast(tone, message), where tone is 'success', 'info' or 'error'. */
export function useShowToast() {
	const dispatch = useDispatch();
	return (tone, message) => dispatch(toastShown({ tone, message }));
}
