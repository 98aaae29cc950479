import { router } from 'expo-router';
import { useSelector } from 'react-redux';

import { CategoryIcon } from '@/components/categories/CategoryIcon';
import { openPaywall } from '@/components/pro/openPaywall';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/lib/dates';
import { findNextPlanStep } from '@/lib/planSteps';
import { selectIsPro } from '@/store/selectors/access';
import { selectPlanSteps } from '@/store/selectors/planSteps';

function openPlan() {
	router.navigate('/plan');
}

function NextStepRow({ planYearId }) {
	const today = useToday();
	const { formatShortAmount } = useCurrencyFormatter();
	const nextStep = useSelector((state) => findNextPlanStep(selectPlanSteps(state, planYearId)));

	if (!nextStep) {
		return (
			<Row
				leading={<IconTile icon="calendar-check-outline" />}
				title="Plan what is left"
				detail="Dated steps to use your balance in time"
				onPress={openPlan}
			/>
		);
	}
	const details = [
		nextStep.targetDate < today ? 'Overdue' : 'Next step',
		formatDate(nextStep.targetDate, 'short'),
		`about ${formatShortAmount(nextStep.estCost)}`,
	];
	return (
		<Row
			leading={<CategoryIcon categoryId={nextStep.categoryId} />}
			title={nextStep.title}
			detail={details.join(' · ')}
			onPress={openPlan}
		/>
	);
}

export function NextStepCard({ summary: { planYear, countdown } }) {
	const isPro = useSelector(selectIsPro);
	if (countdown.isDeadlinePassed || countdown.remaining === 0) return null;
	return (
		<Card>
			{isPro ? (
				<NextStepRow planYearId={planYear.id} />
			) : (
				<Row
					leading={<IconTile icon="lock-outline" />}
					title="Get a step-by-step plan"
					detail="Unlock Pro once. No subscription."
					onPress={() => openPaywall('plan')}
				/>
			)}
		</Card>
	);
}
