import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { openPaywall } from '@/components/pro/openPaywall';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { GradientCard } from '@/components/ui/GradientCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useRestorePurchase } from '@/hooks/useRestorePurchase';
import { selectIsPro, selectIsPurchasePending } from '@/store/selectors/access';

export function ProStatusCard() {
	const isPro = useSelector(selectIsPro);
	const lockedText = useSelector(selectIsPurchasePending) ? 'Waiting for approval' : 'Not unlocked';
	const [restorePurchase, isRestoring] = useRestorePurchase();
	return (
		<GradientCard className="flex-row flex-wrap items-center justify-between gap-x-2 rounded-card px-4 py-3.5">
			<View accessible className="max-w-full flex-row items-center gap-3">
				<Icon name={isPro ? 'check-decagram' : 'lock-outline'} size={32} tone="white" />
				<View className="shrink">
					<Text variant="action" tone="white">
						Spendby Pro
					</Text>
					<Text variant="detail" tone="white">
						{isPro ? 'Unlocked' : lockedText}
					</Text>
				</View>
			</View>
			<ChipRow>
				<Chip
					label={isRestoring ? 'Restoring…' : 'Restore'}
					variant="onGradient"
					onPress={restorePurchase}
				/>
				{!isPro && <Chip label="Get Pro" variant="card" onPress={openPaywall} />}
			</ChipRow>
		</GradientCard>
	);
}
