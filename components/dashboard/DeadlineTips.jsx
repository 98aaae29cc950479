import { Notice } from '@/components/ui/Notice';
import { SHORT_TERM_DAYS } from '@/constants/countdown';

export function DeadlineTips({ countdown: { daysLeft, isDeadlinePassed, atRisk } }) {
	if (isDeadlinePassed || atRisk === 0 || daysLeft >= SHORT_TERM_DAYS) return null;
	return (
		<Notice
			icon="lightbulb-on-outline"
			title="Before you spend"
			message="Prepaying for later care doesn’t count. Online orders may count on the day they ship. Plans refuse stockpiling."
		/>
	);
}
