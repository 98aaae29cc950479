import { CLAIMS_REMINDER_OFFSETS, REMINDER_TIME } from '@/constants/reminders';
import { addCalendarDays, formatDate, getZonedInstant } from '@/lib/dates';
import { formatAmount } from '@/lib/money';
import { formatCount } from '@/lib/text';

const ID_SEPARATOR = '/';

export function getReminderPlanYearId(reminderId) {
	return reminderId.split(ID_SEPARATOR)[0];
}

/** Returns the calendar date and the instant of a reminder offsetDays before dueDate. */
export function getReminderTime(dueDate, offsetDays, timeZone) {
	const date = addCalendarDays(dueDate, -offsetDays);
	return { date, fireDate: getZonedInstant(date, REMINDER_TIME, timeZone) };
}

export function describeDeadlineReminder({ countdown, offsetDays, currencyCode }) {
	const { atRisk, deadline, otherUnfiledTotal = 0 } = countdown;
	const unfiledTotal = countdown.unfiledTotal + otherUnfiledTotal;
	const title = `${formatCount(offsetDays, 'day')} left to use your FSA`;
	const riskText = `${formatAmount(atRisk, currencyCode)} is at risk`;
	const sentences = [
		atRisk > 0 ? `${riskText} after ${formatDate(deadline, 'short')}.` : `${riskText}.`,
	];
	if (unfiledTotal > 0) {
		sentences.push(`You still have ${formatAmount(unfiledTotal, currencyCode)} to claim.`);
	} else if (atRisk === 0) {
		sentences.push('There is nothing you need to do.');
	}
	return { title, body: sentences.join(' ') };
}

function describeClaimsReminder({ countdown, offsetDays, currencyCode }) {
	const { atRisk, unfiledTotal, claimsDeadline } = countdown;
	const dueDateText = formatDate(claimsDeadline, 'short');
	const sentences = [
		unfiledTotal > 0 &&
			`You still have ${formatAmount(unfiledTotal, currencyCode)} to claim by ${dueDateText}.`,
		atRisk > 0 &&
			`${formatAmount(atRisk, currencyCode)} is unused. Care you got in time can be claimed until ${dueDateText}.`,
	];
	return {
		title: `${formatCount(offsetDays, 'day')} left to file FSA claims`,
		body: sentences.filter(Boolean).join(' '),
	};
}

function listPlanYearReminders({ summary, reminders, currencyCode, timeZone }) {
	const { planYear, countdown } = summary;
	const buildReminder = (dueDateKey, offsetDays, describeReminder) => ({
		id: [planYear.id, dueDateKey, offsetDays].join(ID_SEPARATOR),
		...getReminderTime(countdown[dueDateKey], offsetDays, timeZone),
		...describeReminder({ countdown, offsetDays, currencyCode }),
	});
	const needsClaimsReminders =
		reminders.isClaimsEnabled &&
		countdown.claimsDeadline !== null &&
		(countdown.unfiledTotal > 0 || countdown.atRisk > 0);

	return [
		...reminders.settings
			.filter(({ enabled }) => enabled)
			.map(({ offsetDays }) => buildReminder('deadline', offsetDays, describeDeadlineReminder)),
		...(needsClaimsReminders ? CLAIMS_REMINDER_OFFSETS : []).map((offsetDays) =>
			buildReminder('claimsDeadline', offsetDays, describeClaimsReminder),
		),
	];
}

/** Returns every plan year's future reminders as [{ id, date, fireDate, title, body }], by fireDate. */
export function listReminders({ summaries, reminders, currencyCode, now, timeZone }) {
	return summaries
		.flatMap((summary) => listPlanYearReminders({ summary, reminders, currencyCode, timeZone }))
		.filter(({ fireDate }) => fireDate > now)
		.sort((first, second) => first.fireDate - second.fireDate);
}
