import { router } from 'expo-router';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '@/components/ui/Button';
import { useToday } from '@/hooks/useToday';
import { shouldOfferNextPlanYear } from '@/lib/planYears';
import { selectSummaries } from '@/store/selectors/planYears';

export function DashboardActions({ summary: { planYear, countdown } }) {
	const summaries = useSelector(selectSummaries);
	const today = useToday();
	const offersNextPlanYear = shouldOfferNextPlanYear({ summaries, planYear, today });
	const isNextPlanYearPrimary = offersNextPlanYear && countdown.isDeadlinePassed;

	return (
		<View className={isNextPlanYearPrimary ? 'flex-row flex-wrap gap-2' : 'gap-2'}>
			<Button
				label="Log expense"
				icon={isNextPlanYearPrimary ? undefined : 'plus'}
				variant={isNextPlanYearPrimary ? 'secondary' : 'primary'}
				className="max-w-full grow"
				onPress={() => router.navigate('/expense')}
			/>
			{offersNextPlanYear && (
				<Button
					label="Start next plan year"
					variant={isNextPlanYearPrimary ? 'primary' : 'secondary'}
					className="max-w-full grow"
					onPress={() => router.navigate('/add-plan-year')}
				/>
			)}
		</View>
	);
}
