import { router } from 'expo-router';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { CalendarSheet } from '@/components/form/CalendarSheet';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { describeClaimsTime, describePlanYear } from '@/lib/countdownText';
import { formatDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import { selectSummaries } from '@/store/selectors/planYears';
import { updatePlanYear } from '@/store/thunks/planYears';

function ClaimsCard({ icon = 'file-document-outline', tone, ...rowProps }) {
	return (
		<Card>
			<Row leading={<IconTile icon={icon} tone={tone} />} {...rowProps} />
		</Card>
	);
}

function UnfiledClaimsCard({ summary: { planYear, countdown }, isOtherYear }) {
	const { formatAmount } = useCurrencyFormatter();
	const amountText = formatAmount(countdown.unfiledTotal);
	const timeText = describeClaimsTime(countdown);
	return (
		<ClaimsCard
			icon="file-clock-outline"
			tone="warning"
			title={`${amountText} ${countdown.isClaimsDeadlinePassed ? 'not claimed' : 'to claim'}`}
			detail={isOtherYear ? `For ${describePlanYear(planYear)}. ${timeText}` : timeText}
			onPress={() =>
				router.navigate({
					pathname: '/expenses',
					params: { filter: 'unfiled', planYearId: planYear.id },
				})
			}
		/>
	);
}

function ClaimsDeadlinePrompt({ summary: { planYear, countdown } }) {
	const dispatch = useDispatch();
	const [isCalendarOpen, setIsCalendarOpen] = useState(false);
	return (
		<>
			<ClaimsCard
				icon="calendar-plus"
				title="Add your claims deadline"
				detail="See how long you have to send in receipts"
				onPress={() => setIsCalendarOpen(true)}
			/>
			{isCalendarOpen && (
				<CalendarSheet
					title="File claims by"
					description="Your plan sets this date. It is often about 90 days after the plan year ends."
					value={null}
					initialDate={countdown.deadline}
					earliestDate={countdown.deadline}
					onChange={(claimsDeadline) => dispatch(updatePlanYear(planYear.id, { claimsDeadline }))}
					onClose={() => setIsCalendarOpen(false)}
				/>
			)}
		</>
	);
}

function ClaimsDeadlineCard({ countdown: { claimsDeadline, claimsDaysLeft } }) {
	const timeText = claimsDaysLeft === 0 ? 'Last day' : formatCount(claimsDaysLeft, 'day');
	return (
		<ClaimsCard
			title={`File claims by ${formatDate(claimsDeadline, 'short')}`}
			detail={`${timeText} to send in your receipts`}
			onPress={() => router.navigate('/expenses')}
		/>
	);
}

/** The selected plan year's claims deadline, and the unfiled claims of every plan year. */
export function ClaimsCards({ summary }) {
	const { planYear, countdown } = summary;
	const hasUnfiledClaims = countdown.unfiledTotal > 0;
	const isPlanYearOver = countdown.isDeadlinePassed || countdown.isInGracePeriod;
	const otherSummaries = useSelector(selectSummaries).filter(
		(other) => other.planYear.id !== planYear.id && other.countdown.unfiledTotal > 0,
	);

	return (
		<>
			{hasUnfiledClaims && <UnfiledClaimsCard summary={summary} />}
			{countdown.claimsDeadline === null && (hasUnfiledClaims || countdown.isDeadlinePassed) && (
				<ClaimsDeadlinePrompt summary={summary} />
			)}
			{countdown.claimsDaysLeft !== null && isPlanYearOver && !hasUnfiledClaims && (
				<ClaimsDeadlineCard countdown={countdown} />
			)}
			{otherSummaries.map((other) => (
				<UnfiledClaimsCard key={other.planYear.id} summary={other} isOtherYear />
			))}
		</>
	);
}
