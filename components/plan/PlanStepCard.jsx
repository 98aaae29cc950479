import { cx } from 'class-variance-authority';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { CategoryIcon } from '@/components/categories/CategoryIcon';
import { usePlanStepActions } from '@/components/plan/usePlanStepActions';
import { Card } from '@/components/ui/Card';
import { Badge, Chip, ChipRow } from '@/components/ui/Chip';
import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { DetailText, Text } from '@/components/ui/Text';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/lib/dates';
import { isAboveCostBand } from '@/lib/planRules';
import { isAwaitingExpense, isOpenStep, isReplaceableStep } from '@/lib/planSteps';
import { selectIsPro } from '@/store/selectors/access';
import { selectCategoryById } from '@/store/selectors/categories';
import { hasCalendarEvent } from '@/store/thunks/calendar';

// A longer cost goes under the title instead of beside it.
const MAX_INLINE_COST_LENGTH = 7;

function OpenStepControls({ planStep, actions }) {
	return (
		<>
			{hasCalendarEvent(planStep) ? (
				<Badge label="In calendar" icon="calendar-check" variant="plain" />
			) : (
				<Chip label="Add to calendar" icon="calendar-plus" onPress={actions.addToCalendar} />
			)}
			<Chip label="Mark done" icon="check" variant="muted" onPress={actions.markDone} />
		</>
	);
}

function ClosedStepControls({ planStep, actions }) {
	if (planStep.status === 'skipped') return <Badge label="Skipped" variant="muted" />;
	return (
		<>
			<Badge label="Done" icon="check-circle" variant="plain" />
			{isAwaitingExpense(planStep) && (
				<Chip label="Log expense" icon="plus" onPress={actions.logExpense} />
			)}
		</>
	);
}

function StepControls({ planStep }) {
	const actions = usePlanStepActions(planStep);
	const isOpen = isOpenStep(planStep);
	const Controls = isOpen ? OpenStepControls : ClosedStepControls;
	const menuItems = [
		{ label: 'Edit', icon: 'pencil-outline', onPress: actions.editStep },
		isOpen
			? { label: 'Skip', icon: 'debug-step-over', onPress: actions.skipStep }
			: { label: 'Reopen', icon: 'restore', onPress: actions.reopenStep },
		{
			label: 'Delete',
			icon: 'trash-can-outline',
			isDestructive: true,
			onPress: actions.deleteStep,
		},
	];
	return (
		<View className="-mb-2 -mr-3 flex-row items-center">
			<View className="flex-1">
				<ChipRow>
					<Controls planStep={planStep} actions={actions} />
				</ChipRow>
			</View>
			<OverflowMenu subject={planStep.title} items={menuItems} />
		</View>
	);
}

/** Without Pro the step is read-only. */
export function PlanStepCard({ planStep, isOptional }) {
	const today = useToday();
	const isPro = useSelector(selectIsPro);
	const { formatShortAmount } = useCurrencyFormatter();
	const { title, categoryId, estCost, targetDate } = planStep;
	const categoryName = useSelector((state) => selectCategoryById(state, categoryId).name);
	const isOpen = isOpenStep(planStep);
	const isOverdue = isOpen && targetDate < today;
	const tone = isOpen ? 'foreground' : 'mutedForeground';
	const costText = formatShortAmount(estCost);
	const isStacked = useIsLargeText() || costText.length > MAX_INLINE_COST_LENGTH;
	const costLabel = (
		<Text variant="label" tone={tone}>
			{costText}
		</Text>
	);

	return (
		<Card className={cx('gap-1.5 border p-3.5', isOverdue ? 'border-warning' : 'border-card')}>
			<View accessible className="flex-row items-center gap-3">
				<CategoryIcon categoryId={categoryId} />
				<View className="flex-1">
					<Text variant="label" tone={tone} className={isOpen ? undefined : 'line-through'}>
						{title}
					</Text>
					{isStacked && costLabel}
					<Text
						variant={isOverdue ? 'detailLabel' : 'detail'}
						tone={isOverdue ? 'warning' : 'mutedForeground'}
					>
						{[isOverdue && 'Overdue', formatDate(targetDate, 'weekday'), categoryName]
							.filter(Boolean)
							.join(' · ')}
					</Text>
				</View>
				{!isStacked && costLabel}
			</View>
			{isOptional && <DetailText>Optional. This money can carry over.</DetailText>}
			{isReplaceableStep(planStep) && isAboveCostBand(planStep) && (
				<DetailText>
					This is more than people usually spend here. Plan more categories in the Checklist, then
					regenerate.
				</DetailText>
			)}
			{isPro && <StepControls planStep={planStep} />}
		</Card>
	);
}
