import { useState } from 'react';
import { useSelector } from 'react-redux';

import { ControlledField } from '@/components/form/ControlledField';
import { DateField } from '@/components/form/DateField';
import { SelectBox } from '@/components/form/SelectBox';
import { PlanYearSheet } from '@/components/planYear/PlanYearSwitcher';
import { Notice } from '@/components/ui/Notice';
import { RadioRows } from '@/components/ui/RadioRows';
import { useToday } from '@/hooks/useToday';
import { describePlanYearEnd } from '@/lib/countdownText';
import { formatDate } from '@/lib/dates';
import { getPlanYearStart } from '@/lib/planYears';
import { selectPlanYears } from '@/store/selectors/planYears';

const IN_BALANCE_OPTIONS = [
	{ value: true, label: 'Yes, already out' },
	{ value: false, label: 'No, subtract it' },
];

function PlanYearInput({ planYear, onChange }) {
	const today = useToday();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	return (
		<>
			<SelectBox
				label="Plan year"
				icon="calendar-range"
				text={describePlanYearEnd(planYear, today)}
				onPress={() => setIsSheetOpen(true)}
			/>
			{isSheetOpen && (
				<PlanYearSheet
					value={planYear.id}
					onChange={onChange}
					onClose={() => setIsSheetOpen(false)}
				/>
			)}
		</>
	);
}

function IsInBalanceField({ control, planYear }) {
	const label = 'Was this already taken out of your balance?';
	return (
		<ControlledField
			control={control}
			name="isInBalance"
			label={label}
			hint={`You entered your balance on ${formatDate(planYear.balanceDate, 'short')}. If the plan had paid for this by then, it isn’t subtracted again.`}
			renderInput={({ value, onChange }) => (
				<RadioRows label={label} options={IN_BALANCE_OPTIONS} value={value} onChange={onChange} />
			)}
		/>
	);
}

function DateWarning({ date, summary: { planYear, countdown } }) {
	if (date > countdown.deadline) {
		return (
			<Notice
				tone="warning"
				message={`This is after your deadline, ${formatDate(countdown.deadline, 'medium')}. You can save it, but your plan may refuse it.`}
			/>
		);
	}
	if (date >= getPlanYearStart(planYear.planYearEnd)) return null;
	return (
		<Notice
			tone="warning"
			message="This looks like it is before the plan year began. You can save it, but your plan may refuse it."
		/>
	);
}

/** The date, and the questions that follow from it. */
export function ExpenseDateFields({ form, date, evaluation }) {
	const hasManyYears = useSelector((state) => selectPlanYears(state).length > 1);
	const { summary, nextPlanYear, asksIsInBalance } = evaluation;
	return (
		<>
			<DateField
				control={form.control}
				name="date"
				label="Date"
				hint="The day of the care or purchase, not the day of the bill."
				// A null planYearId follows the new date.
				onPick={() => form.setValue('planYearId', null)}
			/>
			<DateWarning date={date} summary={summary} />
			{hasManyYears && (
				<ControlledField
					control={form.control}
					name="planYearId"
					label="Plan year"
					hint={
						nextPlanYear &&
						'In the grace period, the old year’s money goes first. Some cards charge the new year instead, so check your account.'
					}
					renderInput={({ onChange }) => (
						<PlanYearInput planYear={summary.planYear} onChange={onChange} />
					)}
				/>
			)}
			{asksIsInBalance && <IsInBalanceField control={form.control} planYear={summary.planYear} />}
		</>
	);
}
