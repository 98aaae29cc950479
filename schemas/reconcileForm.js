import { z } from 'zod';

import { MAX_BALANCE } from '@/constants/limits';
import { getReconciledBalance } from '@/lib/balance';
import { createAmountSchema } from '@/schemas/fields';

export function createReconcileSchema({ countdown, currencyCode }) {
	const maxAmount = Math.max(0, MAX_BALANCE - getReconciledBalance(0, countdown));
	return z.object({ accountBalance: createAmountSchema({ maxAmount, currencyCode }) });
}
