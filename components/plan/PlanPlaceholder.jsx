import { router } from 'expo-router';
import { ActivityIndicator } from 'react-native';

import { PLAN_BLOCKERS } from '@/components/plan/planBlockers';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTheme } from '@/context/ThemeContext';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { formatDate } from '@/lib/dates';

export function GeneratingPlan() {
	const { colors } = useTheme();
	return (
		<EmptyState
			icon="creation-outline"
			title="Building your plan"
			message="This happens on your phone and takes a few seconds."
		>
			<ActivityIndicator aria-label="Building your plan" size="large" color={colors.primary} />
		</EmptyState>
	);
}

export function EmptyPlan({ countdown, blocker, onGenerate }) {
	const { formatShortAmount } = useCurrencyFormatter();
	if (blocker) {
		const { link, ...content } = PLAN_BLOCKERS[blocker];
		return (
			<EmptyState {...content}>
				<Button label={link.label} variant="secondary" onPress={() => router.navigate(link.href)} />
			</EmptyState>
		);
	}
	return (
		<EmptyState
			icon="calendar-check-outline"
			title="No plan yet"
			message={`Get a few dated steps to use ${formatShortAmount(countdown.remaining)} by ${formatDate(countdown.deadline, 'short')}, from the categories you marked as Planned or the most common ones.`}
		>
			<Button label="Build my plan" icon="creation-outline" onPress={onGenerate} />
		</EmptyState>
	);
}
