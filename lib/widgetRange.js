// A widget range holds the text, colors and links that stay the same on consecutive days.
import { URGENCY_GRADIENTS } from '@/constants/colors';
import { APP_URL, DAY_COUNT_TOKEN } from '@/constants/widgets';
import { formatDate } from '@/lib/dates';
import { formatAmount, formatShortAmount } from '@/lib/money';
import { pluralizeNoun } from '@/lib/text';

const AMOUNT_WORDING = {
	atRisk: { title: 'FSA at risk', label: 'Money at risk', caption: 'at risk' },
	lost: { title: 'FSA money lost', label: 'Money lost', caption: 'lost' },
	toClaim: { title: 'FSA to claim', label: 'Still to claim', caption: 'to claim' },
	notClaimed: { title: 'FSA not claimed', label: 'Not claimed', caption: 'not claimed' },
};

function describeCount({ countdownDate, dayCount, suffix, lastDayHeadline }) {
	if (dayCount === 0) {
		const days = { headline: lastDayHeadline, shortHeadline: 'Last day' };
		return { countdownDate, days, sentence: lastDayHeadline };
	}
	const noun = pluralizeNoun(dayCount, 'day');
	const caption = `${noun} ${suffix}`;
	const days = { caption, shortCaption: suffix === 'left' ? noun : suffix };
	return { countdownDate, days, sentence: `${DAY_COUNT_TOKEN} ${caption}` };
}

function describeSpendingPeriod({ deadline, daysLeft, atRisk }) {
	const detail = `${atRisk > 0 ? 'Spend by' : 'Deadline'} ${formatDate(deadline, 'short')}`;
	return {
		...describeCount({
			countdownDate: deadline,
			dayCount: daysLeft,
			suffix: 'left',
			lastDayHeadline: 'Last day',
		}),
		detail: daysLeft === 0 ? 'Today is the last day' : detail,
		note: { label: 'Deadline', title: formatDate(deadline, 'weekday'), shortText: detail },
	};
}

function describeFilingPeriod({ claimsDeadline, claimsDaysLeft }) {
	const dateText = formatDate(claimsDeadline, 'short');
	const count = describeCount({
		countdownDate: claimsDeadline,
		dayCount: claimsDaysLeft,
		suffix: 'to file',
		lastDayHeadline: 'Last day to file',
	});
	return {
		...count,
		sentence: `Deadline passed. ${count.sentence}`,
		detail: count.sentence,
		note: {
			label: 'Deadline passed',
			title: `File claims by ${dateText}`,
			shortText: `File by ${dateText}`,
		},
	};
}

function describeEndedPeriod({ deadline }) {
	return {
		countdownDate: null,
		days: { headline: 'Deadline passed', shortHeadline: 'Ended' },
		sentence: 'Deadline passed',
		detail: 'Deadline passed',
		note: {
			label: 'Ended',
			title: formatDate(deadline, 'medium'),
			shortText: `Ended ${formatDate(deadline, 'medium')}`,
		},
	};
}

function describePeriod(countdown) {
	if (!countdown.isDeadlinePassed) return describeSpendingPeriod(countdown);
	if (countdown.claimsDaysLeft !== null) return describeFilingPeriod(countdown);
	return describeEndedPeriod(countdown);
}

/** Returns one or two amounts; the first is the one that the user can still act on. */
function listAmounts({ planYear, countdown }, claimSummary) {
	const riskAmount = {
		...AMOUNT_WORDING[countdown.isDeadlinePassed ? 'lost' : 'atRisk'],
		value: countdown.atRisk,
		url: `${APP_URL}?planYearId=${planYear.id}`,
	};
	if (!claimSummary) return [riskAmount];

	const { unfiledTotal, isClaimsDeadlinePassed } = claimSummary.countdown;
	const claimAmount = {
		...AMOUNT_WORDING[isClaimsDeadlinePassed ? 'notClaimed' : 'toClaim'],
		value: unfiledTotal,
		url: `${APP_URL}expenses?filter=unfiled&planYearId=${claimSummary.planYear.id}`,
		isClaim: true,
	};
	if (countdown.atRisk === 0) return [claimAmount];
	const isClaimFirst = countdown.isDeadlinePassed && !isClaimsDeadlinePassed;
	return isClaimFirst ? [claimAmount, riskAmount] : [riskAmount, claimAmount];
}

function describeStep({ title, targetDate }) {
	const dateText = formatDate(targetDate, 'short');
	return {
		label: `Next · ${dateText}`,
		title,
		shortText: `${dateText} · ${title}`,
		url: `${APP_URL}plan`,
		accessibilityLabel: `Next step, ${formatDate(targetDate, 'monthDay')}: ${title}.`,
	};
}

function getIcon(amount) {
	if (amount.isClaim) return 'claim';
	return amount.value === 0 ? 'check' : 'hourglass';
}

/**
 * Describes `summary` on the day of its countdown. claimSummary is the plan year whose unfiled
 * total is named, or null. Only `note` can hold nextStep's title; Lock Screen widgets omit it.
 */
export function buildWidgetRange({ summary, claimSummary, nextStep, currencyCode }) {
	const { countdownDate, days, sentence, detail, note } = describePeriod(summary.countdown);
	const amounts = listAmounts(summary, claimSummary);
	const [amount, secondAmount] = amounts;
	const formatPhrase = ({ value, caption }) =>
		`${formatShortAmount(value, currencyCode)} ${caption}`;
	const secondaryText = secondAmount ? formatPhrase(secondAmount) : null;

	return {
		countdownDate,
		colors: URGENCY_GRADIENTS[summary.countdown.urgencyLevel],
		icon: getIcon(amount),
		url: amount.url,
		accessibilityLabel: `FSA. ${[sentence, ...amounts.map(formatPhrase)].join('. ')}.`,
		detail: secondAmount?.isClaim ? secondaryText : detail,
		days,
		amount: {
			text: formatAmount(amount.value, currencyCode),
			title: amount.title,
			label: amount.label,
			caption: secondaryText ? `${amount.caption} · ${secondaryText}` : amount.caption,
			secondaryText,
		},
		note: nextStep
			? describeStep(nextStep)
			: { ...note, url: amount.url, accessibilityLabel: `${note.label}: ${note.title}.` },
	};
}
