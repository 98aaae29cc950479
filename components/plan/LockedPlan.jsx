import { useSelector } from 'react-redux';

import { TabScreen } from '@/components/layout/TabScreen';
import { PlanStepList } from '@/components/plan/PlanStepList';
import { LockedFeature } from '@/components/pro/LockedFeature';
import { Disclaimer } from '@/components/ui/Disclaimer';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { selectPlanSteps } from '@/store/selectors/planSteps';

const BENEFITS = [
	{
		icon: 'format-list-numbered',
		title: 'A few concrete steps',
		detail: 'Each with a date and a cost',
	},
	{ icon: 'calendar-plus', title: 'Into your calendar', detail: 'One tap for each step' },
	{ icon: 'shield-lock-outline', title: 'Built on this phone', detail: 'Nothing is sent anywhere' },
];

/** Steps stored before Pro was lost stay visible. */
export function LockedPlan({ summary: { planYear, countdown } }) {
	const { formatShortAmount } = useCurrencyFormatter();
	const planSteps = useSelector((state) => selectPlanSteps(state, planYear.id));
	const canSpend = countdown.remaining > 0 && !countdown.isDeadlinePassed;
	const amountText = canSpend
		? `the ${formatShortAmount(countdown.remaining)} you have left`
		: 'your balance';
	return (
		<TabScreen title="Plan">
			<LockedFeature
				feature="plan"
				message={`Turn ${amountText} into things to do before the deadline.`}
				benefits={BENEFITS}
			/>
			{planSteps.length > 0 && <SectionHeader title="Your saved steps" />}
			<PlanStepList planSteps={planSteps} countdown={countdown} />
			<Disclaimer />
		</TabScreen>
	);
}
