import { DateField } from '@/components/form/DateField';
import { Notice } from '@/components/ui/Notice';
import { getLatestGraceEnd } from '@/lib/countdown';
import { formatDate } from '@/lib/dates';

export function GraceEndField({ form, planYearEnd, graceEnd }) {
	const latestGraceEnd = getLatestGraceEnd(planYearEnd);
	const latestGraceEndText = formatDate(latestGraceEnd, 'medium');

	function restoreLatestGraceEnd() {
		form.setValue('graceEnd', null, { shouldDirty: true, shouldValidate: true });
	}

	return (
		<>
			<DateField
				control={form.control}
				name="graceEnd"
				label="Grace period end"
				defaultDate={latestGraceEnd}
			/>
			{graceEnd > latestGraceEnd && (
				<Notice
					tone="warning"
					message={`A grace period ends by ${latestGraceEndText}. A later date is usually the deadline to file claims, not to spend.`}
					actions={[{ label: `Use ${latestGraceEndText}`, onPress: restoreLatestGraceEnd }]}
				/>
			)}
		</>
	);
}
