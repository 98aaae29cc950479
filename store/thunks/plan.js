import { MAX_PLAN_STEP_COUNT } from '@/constants/limits';
import { countDaysBetween } from '@/lib/dates';
import { parseModelSteps } from '@/lib/planModelOutput';
import { generateRulesPlan } from '@/lib/planRules';
import { isReplaceableStep } from '@/lib/planSteps';
import { withTimeout } from '@/lib/withTimeout';
import { selectPlanInput, selectPlanStepById, selectPlanSteps } from '@/store/selectors/planSteps';
import { planGenerated, planStepSaved } from '@/store/slices/planSteps';
import { updateCalendarEvent } from '@/store/thunks/calendar';

export const PLAN_MODEL_TIMEOUT_MS = 20_000;

const NEW_STEP_FIELDS = { status: 'todo', calendarEventId: null, expenseId: null };

async function requestModelSteps(planModel, { remaining, today, deadline, categories }) {
	const budget = Math.floor(remaining / 100);
	if (budget === 0 || !(await planModel.isAvailable())) return null;
	return planModel.generate({
		budget,
		today,
		daysLeft: countDaysBetween(today, deadline),
		categories: categories.map(({ id, name }) => ({ id, name })),
	});
}

/** Replaces the open generated steps. Resolves to 'generated', 'covered', 'full' or 'deleted'. */
export function generatePlan(planYearId) {
	return async (dispatch, getState, { ids, planModel }) => {
		const rawSteps = await withTimeout(
			requestModelSteps(planModel, selectPlanInput(getState(), planYearId)),
			PLAN_MODEL_TIMEOUT_MS,
		).catch(() => null);

		// The state can change while the model runs, so its output is checked against the latest input.
		const state = getState();
		if (!state.planYears[planYearId]) return 'deleted';
		const planInput = selectPlanInput(state, planYearId);
		const modelSteps = parseModelSteps(rawSteps, planInput);
		const planSteps = (modelSteps ?? generateRulesPlan(planInput)).map((fields) => ({
			...fields,
			...NEW_STEP_FIELDS,
			id: ids.createId(),
			planYearId,
			source: modelSteps ? 'model' : 'rules',
		}));

		const replacedCount = selectPlanSteps(state, planYearId).filter(isReplaceableStep).length;
		const stepCount = state.planSteps.length - replacedCount + planSteps.length;
		if (stepCount > MAX_PLAN_STEP_COUNT) return 'full';
		dispatch(planGenerated({ planYearId, planSteps }));
		return planSteps.length > 0 ? 'generated' : 'covered';
	};
}

/** Stores the step form. A changed step becomes manual, so that regenerating keeps it. */
export function savePlanStep({ planStepId, planYearId, fields }) {
	return (dispatch, getState, { ids }) => {
		const previousStep = selectPlanStepById(getState(), planStepId);
		const isChanged = (fieldName) => fields[fieldName] !== previousStep?.[fieldName];
		if (!Object.keys(fields).some(isChanged)) return;

		const baseStep = previousStep ?? { ...NEW_STEP_FIELDS, id: ids.createId(), planYearId };
		const planStep = { ...baseStep, ...fields, source: 'manual' };
		dispatch(planStepSaved(planStep));
		if (planStep.calendarEventId && ['title', 'targetDate'].some(isChanged)) {
			dispatch(updateCalendarEvent(planStep));
		}
	};
}
