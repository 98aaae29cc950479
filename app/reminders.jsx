import { useSelector } from 'react-redux';

import { SettingsSubscreen } from '@/components/layout/SettingsSubscreen';
import { LockedFeature } from '@/components/pro/LockedFeature';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { selectIsPro } from '@/store/selectors/access';

const BENEFITS = [
	{
		icon: 'bell-ring-outline',
		title: 'Five timely nudges',
		detail: '60, 30, 14, 7 and 1 day before',
	},
	{
		icon: 'cash-clock',
		title: 'With your own figure',
		detail: 'The days left and the money at risk',
	},
	{ icon: 'file-clock-outline', title: 'Claims too', detail: 'Before the last day to file' },
];

export default function RemindersScreen() {
	const isPro = useSelector(selectIsPro);
	return (
		<SettingsSubscreen title="Reminders">
			{isPro ? (
				<ReminderSettings />
			) : (
				<LockedFeature
					feature="reminders"
					message="Hear about the deadline while there is still time to act."
					benefits={BENEFITS}
				/>
			)}
		</SettingsSubscreen>
	);
}
