import { useSelector } from 'react-redux';

import { EditPlanYearSheet } from '@/components/planYear/EditPlanYearSheet';
import { useInitialSelector } from '@/hooks/useInitialSelector';
import { selectSelectedSummary, selectSummaryById } from '@/store/selectors/planYears';

export default function PlanYearScreen() {
	const initialSummary = useInitialSelector(selectSelectedSummary);
	const summary = useSelector((state) => selectSummaryById(state, initialSummary.planYear.id));
	// summary is null while the sheet of a deleted plan year closes.
	return <EditPlanYearSheet summary={summary ?? initialSummary} />;
}
