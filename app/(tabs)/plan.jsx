import { useSelector } from 'react-redux';

import { LockedPlan } from '@/components/plan/LockedPlan';
import { SpendingPlan } from '@/components/plan/SpendingPlan';
import { selectIsPro } from '@/store/selectors/access';
import { selectSelectedSummary } from '@/store/selectors/planYears';

export default function PlanScreen() {
	const isPro = useSelector(selectIsPro);
	const summary = useSelector(selectSelectedSummary);
	return isPro ? <SpendingPlan summary={summary} /> : <LockedPlan summary={summary} />;
}
