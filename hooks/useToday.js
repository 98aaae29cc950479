import { useSelector } from 'react-redux';

import { selectToday } from '@/store/selectors/session';

export function useToday() {
	return useSelector(selectToday);
}
