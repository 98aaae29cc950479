import { router } from 'expo-router';
import { useSelector } from 'react-redux';

import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { formatDate } from '@/lib/dates';
import { selectIsPro } from '@/store/selectors/access';
import { selectSelectedSummary } from '@/store/selectors/planYears';
import { selectEnabledReminderCount } from '@/store/selectors/reminders';

export function FeatureRows() {
	const isPro = useSelector(selectIsPro);
	const planYearEnd = useSelector((state) => selectSelectedSummary(state).planYear.planYearEnd);
	const reminderCount = useSelector(selectEnabledReminderCount);
	const remindersText = reminderCount > 0 ? `${reminderCount} on` : 'Off';
	return (
		<RowGroup>
			<Row
				icon="calendar-outline"
				title="Plan year"
				value={formatDate(planYearEnd, 'medium')}
				onPress={() => router.navigate('/plan-year')}
			/>
			<Row
				icon="bell-outline"
				title="Reminders"
				value={isPro ? remindersText : 'Pro'}
				onPress={() => router.navigate('/reminders')}
			/>
			<Row
				icon="calculator-variant-outline"
				title="Contribution calculator"
				value={isPro ? null : 'Pro'}
				onPress={() => router.navigate('/calculator')}
			/>
			<Row icon="widgets-outline" title="Widgets" onPress={() => router.navigate('/widgets')} />
		</RowGroup>
	);
}
