import { useDispatch, useSelector } from 'react-redux';

import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { AppMark } from '@/components/ui/AppMark';
import { Card, RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { DetailText } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { formatDate } from '@/lib/dates';
import { describeDeadlineReminder, getReminderTime } from '@/lib/reminders';
import { formatCount } from '@/lib/text';
import { selectSelectedSummary, selectSummaries } from '@/store/selectors/planYears';
import { selectReminders } from '@/store/selectors/reminders';
import { selectTimeZone } from '@/store/selectors/session';
import { claimsReminderToggled, deadlineReminderToggled } from '@/store/slices/reminders';
import { enableReminders } from '@/store/thunks/reminders';

function describeClaimsReminder({ claimsDeadline }) {
	return claimsDeadline
		? `14 days and 1 day before ${formatDate(claimsDeadline, 'short')}, if a claim is unfiled or money would be lost`
		: '14 days and 1 day before. Add that date in Edit plan year first.';
}

export function ReminderSettings() {
	const dispatch = useDispatch();
	const { clock } = useServices();
	const { currencyCode } = useCurrencyFormatter();
	const { countdown } = useSelector(selectSelectedSummary);
	const hasManyYears = useSelector((state) => selectSummaries(state).length > 1);
	const { settings, isClaimsEnabled } = useSelector(selectReminders);
	const timeZone = useSelector(selectTimeZone);

	const rows = settings.map((setting) => {
		const { date, fireDate } = getReminderTime(countdown.deadline, setting.offsetDays, timeZone);
		return { ...setting, date, hasPassed: fireDate <= clock.getNow() };
	});
	const futureRows = rows.filter(({ hasPassed }) => !hasPassed);
	const { offsetDays } = futureRows.find(({ enabled }) => enabled) ?? futureRows[0] ?? rows.at(-1);
	const preview = describeDeadlineReminder({ countdown, offsetDays, currencyCode });

	function dispatchToggle(toggleAction) {
		dispatch(toggleAction.payload.enabled ? enableReminders(toggleAction) : toggleAction);
	}

	return (
		<>
			<PermissionNotice />
			<SectionHeader title={`Before ${formatDate(countdown.deadline, 'short')}, at 9:00 AM`} />
			<RowGroup>
				{rows.map((row) => (
					<SwitchRow
						key={row.offsetDays}
						title={`${formatCount(row.offsetDays, 'day')} before`}
						detail={
							row.hasPassed
								? `${formatDate(row.date, 'short')} · already passed`
								: formatDate(row.date, 'weekday')
						}
						isOn={row.enabled}
						onChange={(enabled) =>
							dispatchToggle(deadlineReminderToggled({ offsetDays: row.offsetDays, enabled }))
						}
					/>
				))}
			</RowGroup>
			<Card>
				<SwitchRow
					title="Claims deadline"
					detail={describeClaimsReminder(countdown)}
					isOn={isClaimsEnabled}
					onChange={(enabled) => dispatchToggle(claimsReminderToggled({ enabled }))}
				/>
			</Card>
			{hasManyYears && (
				<DetailText className="px-1">These apply to all your plan years.</DetailText>
			)}
			<SectionHeader title="Preview" />
			<Card>
				<Row leading={<AppMark size={38} />} title={preview.title} detail={preview.body} />
			</Card>
		</>
	);
}
