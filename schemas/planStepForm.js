import { z } from 'zod';

import { MAX_BALANCE, MAX_STEP_TITLE_LENGTH } from '@/constants/limits';
import { categoryIdSchema, createAmountSchema, createTextSchema } from '@/schemas/fields';

export function createPlanStepSchema({ currencyCode }) {
	return z.object({
		title: createTextSchema({
			maxLength: MAX_STEP_TITLE_LENGTH,
			emptyMessage: 'Say what you plan to do.',
		}),
		estCost: createAmountSchema({ maxAmount: MAX_BALANCE, currencyCode, isPositive: true }),
		categoryId: categoryIdSchema,
		targetDate: z.iso.date(),
	});
}
