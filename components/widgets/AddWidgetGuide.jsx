import { Platform } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';

const IOS_GUIDES = [
	{
		icon: 'cellphone-lock',
		title: 'Lock Screen',
		detail:
			'Touch and hold the Lock Screen and tap Customize. Tap the area under the clock, then choose Spendby.',
	},
	{
		icon: 'apps',
		title: 'Home Screen',
		detail:
			'Touch and hold an empty spot. Tap Edit, then Add Widget (or tap +), and search for Spendby.',
	},
];

const ANDROID_GUIDES = [
	{
		icon: 'apps',
		title: 'Home Screen',
		detail:
			'Touch and hold an empty spot and tap Widgets. Find Spendby, then drag a widget into place.',
	},
	{
		icon: 'cellphone-lock',
		title: 'Lock Screen',
		detail:
			'If your phone has Lock Screen widgets, add Money at risk or Days left in its Lock Screen settings.',
	},
];

export function AddWidgetGuide() {
	const guides = Platform.OS === 'android' ? ANDROID_GUIDES : IOS_GUIDES;
	return (
		<>
			<SectionHeader title="How to add a widget" />
			<RowGroup>
				{guides.map(({ icon, title, detail }) => (
					<Row key={title} leading={<IconTile icon={icon} />} title={title} detail={detail} />
				))}
			</RowGroup>
		</>
	);
}
