import { useSelector } from 'react-redux';

import { createPlanYearSchema } from '@/schemas/planYearForm';
import { selectPlanYears } from '@/store/selectors/planYears';
import { selectCurrencyCode } from '@/store/selectors/settings';

export function usePlanYearSchema({ editedPlanYearId = null, carryoverIn = 0 } = {}) {
	const currencyCode = useSelector(selectCurrencyCode);
	const otherPlanYearEnds = useSelector(selectPlanYears)
		.filter(({ id }) => id !== editedPlanYearId)
		.map(({ planYearEnd }) => planYearEnd);
	return createPlanYearSchema({ currencyCode, otherPlanYearEnds, carryoverIn });
}
