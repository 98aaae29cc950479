import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { TabScreen } from '@/components/layout/TabScreen';
import { EmptyPlan, GeneratingPlan } from '@/components/plan/PlanPlaceholder';
import { PlanStatusNotice } from '@/components/plan/PlanStatusNotice';
import { PlanStepList } from '@/components/plan/PlanStepList';
import { PlanSummaryCard } from '@/components/plan/PlanSummaryCard';
import { useGeneratePlan } from '@/components/plan/useGeneratePlan';
import { PlanYearSwitcher } from '@/components/planYear/PlanYearSwitcher';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Disclaimer } from '@/components/ui/Disclaimer';
import { Notice } from '@/components/ui/Notice';
import { getPlanBlocker } from '@/lib/planInput';
import { selectCategories } from '@/store/selectors/categories';
import { selectPlanSteps } from '@/store/selectors/planSteps';
import { unlinkMissingEvents } from '@/store/thunks/calendar';

const ADD_STEP_ACTION = { label: 'Add step', onPress: () => router.navigate('/step') };

export function SpendingPlan({ summary: { planYear, countdown } }) {
	const dispatch = useDispatch();
	const planSteps = useSelector((state) => selectPlanSteps(state, planYear.id));
	const blocker = getPlanBlocker(countdown, useSelector(selectCategories));
	const [startGeneration, isGenerating] = useGeneratePlan({ planYearId: planYear.id, planSteps });
	const showsSteps = planSteps.length > 0 && !isGenerating;

	useFocusEffect(
		useCallback(() => {
			dispatch(unlinkMissingEvents());
		}, [dispatch]),
	);

	return (
		<TabScreen
			title="Plan"
			accessory={
				<ChipRow>
					<PlanYearSwitcher planYear={planYear} />
					{showsSteps && !blocker && (
						<Chip label="Regenerate" icon="refresh" onPress={startGeneration} />
					)}
				</ChipRow>
			}
			addAction={isGenerating || countdown.isDeadlinePassed ? undefined : ADD_STEP_ACTION}
		>
			{isGenerating && <GeneratingPlan />}
			{!isGenerating && planSteps.length === 0 && (
				<EmptyPlan countdown={countdown} blocker={blocker} onGenerate={startGeneration} />
			)}
			{showsSteps && (
				<>
					<PlanSummaryCard planSteps={planSteps} countdown={countdown} />
					<PlanStatusNotice planSteps={planSteps} countdown={countdown} blocker={blocker} />
					<PlanStepList planSteps={planSteps} countdown={countdown} />
				</>
			)}
			<Notice
				icon="lightbulb-on-outline"
				message="Before you buy anything new: medical bills you already paid this plan year may be claimable."
			/>
			<Disclaimer />
		</TabScreen>
	);
}
