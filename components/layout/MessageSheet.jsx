import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { groupThousands } from '@/lib/text';

function MessageSheet(emptyStateProps) {
	const closeScreen = useCloseScreen();
	return (
		<Sheet>
			<EmptyState {...emptyStateProps}>
				<Button label="Go back" onPress={closeScreen} />
			</EmptyState>
		</Sheet>
	);
}

/** Replaces a form whose link names a record that does not exist. */
export function MissingRecordSheet({ recordName }) {
	return (
		<MessageSheet
			icon="file-question-outline"
			title={`That ${recordName} isn’t here`}
			message="It may have been deleted."
		/>
	);
}

/** Replaces a form that would add a record past its limit. */
export function LimitReachedSheet({ limit, recordsName, advice = 'Delete one to add another.' }) {
	return (
		<MessageSheet
			icon="tray-full"
			title={`Spendby holds up to ${groupThousands(limit)} ${recordsName}`}
			message={advice}
		/>
	);
}
