import { useEffect, useEffectEvent, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { FieldFrame } from '@/components/form/FieldFrame';
import { ReceiptThumbnail } from '@/components/receipts/ReceiptThumbnail';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useServices } from '@/context/ServicesContext';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { attachPendingReceipt, attachReceipt } from '@/store/thunks/receipts';

const SOURCES = {
	camera: { label: 'Take photo', icon: 'camera-outline', deniedTitle: 'Camera access is off' },
	library: { label: 'Choose photo', icon: 'image-outline', deniedTitle: 'Photo access is off' },
};

function AttachmentProblem({ attempt: { source, status } }) {
	const { system } = useServices();
	if (status === 'denied') {
		return (
			<Notice
				tone="warning"
				icon="camera-off-outline"
				title={SOURCES[source].deniedTitle}
				message="Allow it in settings to attach a receipt. You can still save without a photo."
				actions={[{ label: 'Open settings', onPress: system.openSettings }]}
			/>
		);
	}
	if (status !== 'failed') return null;
	return (
		<Notice
			tone="warning"
			title="That photo couldn’t be added"
			message="Your phone may be out of storage. Try again, or save without it."
		/>
	);
}

/** getDraft() returns the form as it should be restored if Android destroys the activity. */
export function ReceiptField({ control, getDraft, isRestored }) {
	const dispatch = useDispatch();
	const {
		field: { value: receiptPath, onChange },
	} = useController({ control, name: 'receiptPath' });
	const [attempt, setAttempt] = useState({ source: null, status: null });

	function finishAttempt(source, result) {
		setAttempt({ source, status: result.status });
		if (result.status === 'attached') onChange(result.receiptPath);
	}

	const [pickPhoto, isPicking] = useExclusiveAction(async (source) => {
		setAttempt({ source, status: null });
		finishAttempt(source, await dispatch(attachReceipt({ source, draft: getDraft() })));
	});

	const finishRestoredAttempt = useEffectEvent((result) => finishAttempt('camera', result));
	useEffect(() => {
		if (isRestored)
			dispatch(attachPendingReceipt()).then((result) => finishRestoredAttempt(result));
	}, [dispatch, isRestored]);

	return (
		<FieldFrame
			label="Receipt"
			hint="A claim’s receipt shows the patient, provider, date, item and amount."
		>
			{receiptPath !== null && (
				<Card>
					<Row
						leading={<ReceiptThumbnail receiptPath={receiptPath} height={64} />}
						title="Receipt attached"
						detail="Stored only on this phone"
						trailing={
							<IconButton
								icon="trash-can-outline"
								label="Remove photo"
								tone="destructive"
								onPress={() => onChange(null)}
							/>
						}
					/>
				</Card>
			)}
			<View className="flex-row flex-wrap gap-2">
				{Object.entries(SOURCES).map(([source, { label, icon }]) => (
					<Button
						key={source}
						label={label}
						icon={icon}
						variant="secondary"
						isBusy={isPicking && attempt.source === source}
						className="max-w-full grow"
						onPress={() => pickPhoto(source)}
					/>
				))}
			</View>
			<AttachmentProblem attempt={attempt} />
		</FieldFrame>
	);
}
