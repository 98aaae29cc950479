import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { MAX_PLAN_STEP_COUNT } from '@/constants/limits';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useOfferEventRemoval } from '@/hooks/useOfferEventRemoval';
import { useShowToast } from '@/hooks/useShowToast';
import { isReplaceableStep } from '@/lib/planSteps';
import { generatePlan } from '@/store/thunks/plan';

const RESULT_TOASTS = {
	covered: ['info', 'Your own steps already cover what is left.'],
	full: ['error', `Spendby holds up to ${MAX_PLAN_STEP_COUNT} steps. Delete some, then try again.`],
};

/** Returns [startGeneration, isGenerating]. */
export function useGeneratePlan({ planYearId, planSteps }) {
	const dispatch = useDispatch();
	const showToast = useShowToast();
	const offerEventRemoval = useOfferEventRemoval();
	const [isGenerating, setIsGenerating] = useState(false);

	const [startGeneration] = useExclusiveAction(async () => {
		if (!(await offerEventRemoval(planSteps.filter(isReplaceableStep)))) return;
		setIsGenerating(true);
		const result = await dispatch(generatePlan(planYearId));
		setIsGenerating(false);
		if (RESULT_TOASTS[result]) showToast(...RESULT_TOASTS[result]);
	});

	return [startGeneration, isGenerating];
}
