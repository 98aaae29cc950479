import { useState } from 'react';

import { HeaderBar } from '@/components/layout/HeaderBar';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ZoomableImage } from '@/components/receipts/ZoomableImage';
import { EmptyState } from '@/components/ui/EmptyState';
import { CloseButton } from '@/components/ui/IconButton';
import { DetailText } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useServices } from '@/context/ServicesContext';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useShowToast } from '@/hooks/useShowToast';

// receiptPath can come from a link, so it must be a plain file name.
const RECEIPT_PATH_PATTERN = /^[\w-]+\.jpg$/;

export function ReceiptViewer({ receiptPath }) {
	const { receipts } = useServices();
	const closeScreen = useCloseScreen();
	const showToast = useShowToast();
	const [hasLoadFailed, setHasLoadFailed] = useState(false);
	const isMissing = hasLoadFailed || !RECEIPT_PATH_PATTERN.test(receiptPath);

	const [shareReceipt] = useExclusiveAction(() =>
		receipts
			.shareReceipt(receiptPath)
			.catch(() => showToast('error', 'Couldn’t share this receipt. Try again.')),
	);

	return (
		<ScreenFrame>
			<HeaderBar
				title="Receipt"
				leading={<CloseButton onPress={closeScreen} />}
				trailing={
					!isMissing && (
						<TextButton label="Share" variant="action" className="px-2" onPress={shareReceipt} />
					)
				}
			/>
			{isMissing ? (
				<EmptyState
					icon="image-off-outline"
					title="This photo is missing"
					message="The expense is still saved. Open it to attach the receipt again."
				/>
			) : (
				<>
					<ZoomableImage
						uri={receipts.getReceiptUri(receiptPath)}
						label="Receipt photo"
						onError={() => setHasLoadFailed(true)}
					/>
					<DetailText className="p-3 text-center">Pinch or double-tap to zoom</DetailText>
				</>
			)}
		</ScreenFrame>
	);
}
