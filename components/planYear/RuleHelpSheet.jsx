import { BottomSheet } from '@/components/ui/BottomSheet';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';

const RULE_EXPLANATIONS = [
	{
		icon: 'calendar-arrow-right',
		title: 'Grace period',
		detail:
			'Up to two and a half more months to spend. A year that ends December 31 can run to March 15.',
	},
	{
		icon: 'arrow-u-right-top',
		title: 'Carryover',
		detail:
			'Money up to a cap moves to next year, and the rest is lost. Some plans require you to enroll again.',
	},
	{
		icon: 'timer-sand-complete',
		title: 'Neither',
		detail: 'Whatever is left when the plan year ends is lost. Choose this until you know.',
	},
];

export function RuleHelpSheet({ onClose }) {
	return (
		<BottomSheet title="A plan has one of three rules" onClose={onClose}>
			<RowGroup>
				{RULE_EXPLANATIONS.map(({ icon, title, detail }) => (
					<Row key={title} leading={<IconTile icon={icon} />} title={title} detail={detail} />
				))}
			</RowGroup>
			<Notice
				icon="chat-question-outline"
				title="Ask your administrator"
				message="“Does my health FSA have a grace period or a carryover? What is my last day to spend, and my last day to file claims?” Extra time to file isn’t extra time to spend."
			/>
		</BottomSheet>
	);
}
