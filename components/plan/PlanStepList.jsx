import { PlanStepCard } from '@/components/plan/PlanStepCard';
import { listOptionalStepIds, sortPlanSteps } from '@/lib/planSteps';

export function PlanStepList({ planSteps, countdown }) {
	const optionalStepIds = listOptionalStepIds(planSteps, countdown);
	return sortPlanSteps(planSteps).map((planStep) => (
		<PlanStepCard
			key={planStep.id}
			planStep={planStep}
			isOptional={optionalStepIds.includes(planStep.id)}
		/>
	));
}
