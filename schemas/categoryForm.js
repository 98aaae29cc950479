import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { normalizeText } from '@/lib/text';
import { createTextSchema } from '@/schemas/fields';

// Pasted text can carry invisible format characters, such as a zero-width space.
function getVisibleName(name) {
	return normalizeText(name.replace(/\p{Cf}/gu, ''));
}

export function createCategorySchema({ otherNames }) {
	const takenNames = otherNames.map(getVisibleName);
	return z.object({
		name: createTextSchema({ maxLength: MAX_NAME_LENGTH })
			.refine((name) => getVisibleName(name) !== '', 'Enter a name.')
			.refine(
				(name) => !takenNames.includes(getVisibleName(name)),
				'You already have a category with this name.',
			),
		icon: z.string(),
	});
}
