import { useLocalSearchParams } from 'expo-router';

import { LimitReachedSheet, MissingRecordSheet } from '@/components/layout/MessageSheet';
import { PlanStepSheet } from '@/components/plan/PlanStepSheet';
import { ProSheetGate } from '@/components/pro/ProSheetGate';
import { MAX_PLAN_STEP_COUNT } from '@/constants/limits';
import { useInitialSelector } from '@/hooks/useInitialSelector';
import { selectAllPlanSteps, selectPlanStepById } from '@/store/selectors/planSteps';
import { selectSelectedSummary, selectSummaryById } from '@/store/selectors/planYears';

export default function PlanStepScreen() {
	const { id } = useLocalSearchParams();
	const planStep = useInitialSelector((state) => selectPlanStepById(state, id));
	const stepCount = useInitialSelector(selectAllPlanSteps).length;
	const summary = useInitialSelector(
		(state) => selectSummaryById(state, planStep?.planYearId) ?? selectSelectedSummary(state),
	);

	if (id && !planStep) return <MissingRecordSheet recordName="step" />;
	if (!planStep && stepCount >= MAX_PLAN_STEP_COUNT) {
		return <LimitReachedSheet limit={MAX_PLAN_STEP_COUNT} recordsName="steps" />;
	}
	return (
		<ProSheetGate feature="plan">
			<PlanStepSheet planStep={planStep} summary={summary} />
		</ProSheetGate>
	);
}
