import { useLocalSearchParams } from 'expo-router';

import { ReconcileSheet } from '@/components/planYear/ReconcileSheet';
import { useInitialSelector } from '@/hooks/useInitialSelector';
import { selectSelectedSummary, selectSummaryById } from '@/store/selectors/planYears';

export default function MatchAccountScreen() {
	const { planYearId } = useLocalSearchParams();
	const summary = useInitialSelector(
		(state) => selectSummaryById(state, planYearId) ?? selectSelectedSummary(state),
	);
	return <ReconcileSheet summary={summary} />;
}
