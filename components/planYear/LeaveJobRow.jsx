import { useState } from 'react';

import { CalendarSheet } from '@/components/form/CalendarSheet';
import { Row } from '@/components/ui/Row';

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** Asks for the last covered day and then the claims deadline, and puts both into the form. */
export function LeaveJobRow({ form }) {
	const [isAskingLastDay, setIsAskingLastDay] = useState(false);
	const [lastCoveredDay, setLastCoveredDay] = useState(null);

	function endCoverage(date) {
		form.setValue('ruleType', 'none', SET_VALUE_OPTIONS);
		form.setValue('claimsDeadline', null, SET_VALUE_OPTIONS);
		form.setValue('planYearEnd', date, SET_VALUE_OPTIONS);
		setLastCoveredDay(date);
	}

	return (
		<>
			<Row
				icon="briefcase-outline"
				title="Leaving your job?"
				detail="Your deadline usually moves up"
				onPress={() => setIsAskingLastDay(true)}
			/>
			{isAskingLastDay && (
				<CalendarSheet
					title="Last covered day"
					description="Coverage ends on your last day at work or at the end of that month, with no grace period or carryover."
					value={null}
					onChange={endCoverage}
					onClose={() => setIsAskingLastDay(false)}
				/>
			)}
			{lastCoveredDay !== null && (
				<CalendarSheet
					title="File claims by"
					description="Earlier care stays claimable for a while. Ask your administrator for the date, or close this and add it later."
					value={null}
					initialDate={lastCoveredDay}
					earliestDate={lastCoveredDay}
					onChange={(date) => form.setValue('claimsDeadline', date, SET_VALUE_OPTIONS)}
					onClose={() => setLastCoveredDay(null)}
				/>
			)}
		</>
	);
}
