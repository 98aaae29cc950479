import { router } from 'expo-router';
import { useState } from 'react';
import { Image, Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useServices } from '@/context/ServicesContext';

/** Opens the receipt viewer. A missing file shows a placeholder. */
export function ReceiptThumbnail({ receiptPath, height = 44 }) {
	const { receipts } = useServices();
	const [failedPath, setFailedPath] = useState(null);
	const isMissing = failedPath === receiptPath;
	return (
		<Pressable
			role="button"
			aria-label={isMissing ? 'Receipt photo missing' : 'View receipt'}
			className="min-w-11 items-center active:opacity-60"
			onPress={() => router.navigate({ pathname: '/receipt', params: { receiptPath } })}
		>
			<View
				className="items-center justify-center overflow-hidden rounded-lg border border-border bg-muted"
				style={{ height, width: height * 0.82 }}
			>
				{isMissing ? (
					<Icon name="image-off-outline" size={20} tone="mutedForeground" />
				) : (
					<Image
						source={{ uri: receipts.getThumbnailUri(receiptPath) }}
						style={{ width: '100%', height: '100%' }}
						onError={() => setFailedPath(receiptPath)}
					/>
				)}
			</View>
		</Pressable>
	);
}
