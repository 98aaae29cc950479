import { useWatch } from 'react-hook-form';

import { useToday } from '@/hooks/useToday';
import { getCountdown } from '@/lib/countdown';
import { parseAmount } from '@/lib/money';
import { toPlanYearFields } from '@/schemas/planYearForm';

/** Returns the plan year and the countdown that the form's current values would give. */
export function usePlanYearDraft({ control, expenses = [], carryoverIn = 0 }) {
	const today = useToday();
	const values = useWatch({ control });
	const balance = parseAmount(values.balance);
	const planYear = toPlanYearFields(
		{ ...values, balance: balance ?? 0, carryoverCap: parseAmount(values.carryoverCap) ?? 0 },
		carryoverIn,
	);
	return {
		planYear,
		hasBalance: balance !== null,
		countdown: getCountdown({ planYear, expenses, today }),
	};
}
