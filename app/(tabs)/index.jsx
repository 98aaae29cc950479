import { useState } from 'react';
import { useSelector } from 'react-redux';

import { CalculationSheet } from '@/components/countdown/CalculationSheet';
import { CountdownCard } from '@/components/countdown/CountdownCard';
import { BalanceCard } from '@/components/dashboard/BalanceCard';
import { ClaimsCards } from '@/components/dashboard/ClaimsCards';
import { DashboardActions } from '@/components/dashboard/DashboardActions';
import { DashboardNotices } from '@/components/dashboard/DashboardNotices';
import { DeadlineTips } from '@/components/dashboard/DeadlineTips';
import { NextStepCard } from '@/components/dashboard/NextStepCard';
import { TabScreen } from '@/components/layout/TabScreen';
import { PlanYearSwitcher } from '@/components/planYear/PlanYearSwitcher';
import { Disclaimer } from '@/components/ui/Disclaimer';
import { usePlanYearParam } from '@/hooks/usePlanYearParam';
import { selectSelectedSummary } from '@/store/selectors/planYears';

export default function DashboardScreen() {
	const summary = useSelector(selectSelectedSummary);
	const [isCalculationOpen, setIsCalculationOpen] = useState(false);
	const { planYear, countdown } = summary;
	usePlanYearParam();

	return (
		<TabScreen title="Your FSA" accessory={<PlanYearSwitcher planYear={planYear} showsOnlyYear />}>
			<CountdownCard countdown={countdown} onPress={() => setIsCalculationOpen(true)} />
			<DashboardNotices countdown={countdown} />
			<BalanceCard summary={summary} />
			<ClaimsCards summary={summary} />
			<NextStepCard summary={summary} />
			<DashboardActions summary={summary} />
			<DeadlineTips countdown={countdown} />
			<Disclaimer />
			{isCalculationOpen && (
				<CalculationSheet summary={summary} onClose={() => setIsCalculationOpen(false)} />
			)}
		</TabScreen>
	);
}
