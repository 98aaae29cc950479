import { DateField } from '@/components/form/DateField';
import { CarryoverCapField } from '@/components/planYear/CarryoverCapField';
import { GraceEndField } from '@/components/planYear/GraceEndField';
import { RuleField } from '@/components/planYear/RuleField';
import { useToday } from '@/hooks/useToday';
import { listLikelyClaimsDeadlines, listLikelyPlanYearEnds } from '@/lib/planYears';

/** The plan year end and the rule, shared by every plan year form. `draft` is usePlanYearDraft's. */
export function DeadlineFields({ form, draft, offersLikelyDates = true }) {
	const today = useToday();
	const { planYearEnd, ruleType, graceEnd, balance } = draft.planYear;
	return (
		<>
			<DateField
				control={form.control}
				name="planYearEnd"
				label="Plan year end"
				suggestions={offersLikelyDates ? listLikelyPlanYearEnds(today) : []}
			/>
			<RuleField control={form.control} />
			{ruleType === 'grace' && (
				<GraceEndField form={form} planYearEnd={planYearEnd} graceEnd={graceEnd} />
			)}
			{ruleType === 'carryover' && (
				<CarryoverCapField
					form={form}
					planYearEnd={planYearEnd}
					balance={draft.hasBalance ? balance : null}
				/>
			)}
		</>
	);
}

export function ClaimsDeadlineField({ control, planYear, countdown: { deadline } }) {
	return (
		<DateField
			control={control}
			name="claimsDeadline"
			label="File claims by"
			hint="Optional. Your plan’s last day to send in receipts. It isn’t extra time to spend."
			suggestions={listLikelyClaimsDeadlines(planYear.planYearEnd, deadline)}
			initialDate={deadline}
			isOptional
		/>
	);
}
