import { MessageScreen } from '@/components/layout/MessageScreen';
import { Button } from '@/components/ui/Button';
import { useOverlay } from '@/context/OverlayContext';
import { useStoreRecovery } from '@/context/StoreProvider';

const STATUS_CONTENT = {
	slow: {
		icon: 'timer-sand',
		title: 'This is taking longer than usual',
		message: 'Spendby is still opening your data. Nothing has been changed or erased.',
	},
	unreadable: {
		icon: 'database-alert-outline',
		title: 'Spendby couldn’t open your data',
		message: 'Nothing has been changed or erased. Try again, or restart your phone first.',
	},
	newerVersion: {
		icon: 'update',
		title: 'Update Spendby to continue',
		message: 'A newer version saved your data. It is untouched, and opens once you update the app.',
	},
};

const DISCARD_FAILURE_CONTENT = {
	icon: 'database-alert-outline',
	title: 'Spendby couldn’t start over',
	message: 'Nothing has been erased. Free up some storage or restart your phone, then try again.',
};

export function RecoveryScreen({ status }) {
	const { reloadStore, discardStoredState, hasDiscardFailed } = useStoreRecovery();
	const { requestConfirmation } = useOverlay();

	async function confirmStartOver() {
		const isConfirmed = await requestConfirmation({
			title: 'Erase everything and start over?',
			message: 'Your plan years, expenses and receipt photos will be erased. This can’t be undone.',
			confirmLabel: 'Erase and start over',
		});
		if (isConfirmed) await discardStoredState();
	}

	return (
		<MessageScreen {...(hasDiscardFailed ? DISCARD_FAILURE_CONTENT : STATUS_CONTENT[status])}>
			<Button label="Try again" onPress={reloadStore} />
			<Button label="Start over" variant="quietDestructive" onPress={confirmStartOver} />
		</MessageScreen>
	);
}
