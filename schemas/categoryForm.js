import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { normalizeText } from '@/lib/text';
import { createTextSchema } from '@/schemas/fields';

export function createCategorySchema({ otherNames }) {
	const takenNames = otherNames.map(normalizeText);
	return z.object({
		name: createTextSchema({ maxLength: MAX_NAME_LENGTH, emptyMessage: 'Enter a name.' }).refine(
			(name) => !takenNames.includes(normalizeText(name)),
			'You already have a category with this name.',
		),
		icon: z.string(),
	});
}
