import { useDispatch, useSelector } from 'react-redux';

import { Sheet } from '@/components/layout/Sheet';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { PRO_FEATURES } from '@/constants/proFeatures';
import { selectEnabledReminderCount } from '@/store/selectors/reminders';
import { allRemindersEnabled } from '@/store/slices/reminders';
import { enableReminders } from '@/store/thunks/reminders';

function RemindersOffer() {
	const dispatch = useDispatch();
	const hasReminders = useSelector(selectEnabledReminderCount) > 0;
	const turnOnButton = (
		<Chip
			label="Turn on"
			aria-label="Turn on reminders"
			onPress={() => dispatch(enableReminders(allRemindersEnabled()))}
		/>
	);
	return (
		<Card>
			<Row
				leading={<IconTile icon="bell-outline" />}
				title={hasReminders ? 'Reminders are on' : 'Get reminded in time'}
				detail={hasReminders ? 'Change them in Settings' : PRO_FEATURES.reminders.detail}
				trailing={hasReminders ? <Icon name="check" /> : turnOnButton}
			/>
		</Card>
	);
}

export function PaywallUnlocked({ feature, wasAlreadyPro, onContinue }) {
	const continueLabel = PRO_FEATURES[feature]?.continueLabel ?? 'Continue';
	return (
		<Sheet footer={<Button label={continueLabel} onPress={onContinue} />}>
			<EmptyState
				icon="check-decagram"
				title={wasAlreadyPro ? 'You already have Pro' : 'Pro is unlocked'}
				message="Everything in Spendby is yours, for this plan year and every one after it."
			/>
			<PermissionNotice />
			<RemindersOffer />
		</Sheet>
	);
}
