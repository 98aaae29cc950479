import { useLocalSearchParams } from 'expo-router';

import { LimitReachedSheet } from '@/components/layout/MessageSheet';
import { AddPlanYearSheet } from '@/components/planYear/AddPlanYearSheet';
import { MAX_PLAN_YEAR_COUNT } from '@/constants/limits';
import { useInitialSelector } from '@/hooks/useInitialSelector';
import { selectSummaries } from '@/store/selectors/planYears';

export default function AddPlanYearScreen() {
	const { direction } = useLocalSearchParams();
	const summaries = useInitialSelector(selectSummaries);

	if (summaries.length >= MAX_PLAN_YEAR_COUNT) {
		return <LimitReachedSheet limit={MAX_PLAN_YEAR_COUNT} recordsName="plan years" />;
	}
	return direction === 'earlier' ? (
		<AddPlanYearSheet direction="earlier" adjacentSummary={summaries[0]} />
	) : (
		<AddPlanYearSheet direction="next" adjacentSummary={summaries.at(-1)} />
	);
}
