import { router } from 'expo-router';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Sheet } from '@/components/layout/Sheet';
import { usePurchase } from '@/components/pro/usePurchase';
import { AppMark } from '@/components/ui/AppMark';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { DetailText, Text } from '@/components/ui/Text';
import { FREE_EXPENSE_LIMIT } from '@/constants/limits';
import { PRO_FEATURES } from '@/constants/proFeatures';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { useRestorePurchase } from '@/hooks/useRestorePurchase';
import { selectSelectedSummary } from '@/store/selectors/planYears';

function describeOffer({ feature, countdown, formatAmount }) {
	const { pitch } = PRO_FEATURES[feature];
	if (feature === 'expenses')
		return `You’ve used your ${FREE_EXPENSE_LIMIT} free expenses.\n${pitch}`;
	if (countdown.atRisk === 0 || countdown.isDeadlinePassed)
		return 'Make the most of every plan year.';
	return `You have ${formatAmount(countdown.atRisk)} at risk.\n${pitch}`;
}

function BuyButton({ purchase: { price, isBuying, startPurchase, reloadPrice } }) {
	if (price.status === 'unavailable') return <Button label="Try again" onPress={reloadPrice} />;
	if (price.status === 'loading') return <Button label="Getting the price…" isBusy />;
	if (isBuying) return <Button label="Waiting for the store…" isBusy />;
	return <Button label={`Buy Pro · ${price.text}`} onPress={startPurchase} />;
}

export function PaywallOffer({ feature = 'plan' }) {
	const { formatAmount } = useCurrencyFormatter();
	const { countdown } = useSelector(selectSelectedSummary);
	const purchase = usePurchase();
	const [restorePurchase, isRestoring] = useRestorePurchase();
	const featureKeys = [...new Set([feature, ...Object.keys(PRO_FEATURES)])];

	const footer = (
		<>
			<DetailText className="pb-1.5 text-center">One-time purchase. No subscription.</DetailText>
			<BuyButton purchase={purchase} />
			<Button
				label="Restore purchase"
				variant="plain"
				isBusy={isRestoring}
				onPress={restorePurchase}
			/>
		</>
	);
	return (
		<Sheet footer={footer}>
			<View className="items-center gap-1 pb-1">
				<AppMark size={72} />
				<Text role="heading" variant="title" className="mt-2 text-center">
					Spendby Pro
				</Text>
				<Text tone="mutedForeground" className="text-center">
					{describeOffer({ feature, countdown, formatAmount })}
				</Text>
			</View>
			{purchase.price.status === 'unavailable' && (
				<Notice
					tone="warning"
					icon="wifi-off"
					title="Couldn’t reach the store"
					message="Check your connection and try again. The rest of Spendby works offline."
				/>
			)}
			{purchase.isPending && (
				<Notice
					icon="clock-outline"
					title="Waiting for approval"
					message="Your purchase is pending. Pro unlocks by itself once the store approves it."
				/>
			)}
			{feature === 'expenses' && (
				<Notice
					icon="sync"
					message="Prefer to stay free? Match my account keeps your money at risk right without logging more."
					actions={[{ label: 'Match my account', onPress: () => router.replace('/match-account') }]}
				/>
			)}
			<RowGroup>
				{featureKeys.map((key) => {
					const { icon, title, detail } = PRO_FEATURES[key];
					return <Row key={key} leading={<IconTile icon={icon} />} title={title} detail={detail} />;
				})}
			</RowGroup>
		</Sheet>
	);
}
