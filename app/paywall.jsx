import { useLocalSearchParams, useRouter } from 'expo-router';

import { Paywall } from '@/components/pro/Paywall';
import { PRO_FEATURES } from '@/constants/proFeatures';
import { useCloseScreen } from '@/hooks/useCloseScreen';

export default function PaywallScreen() {
	const router = useRouter();
	const closeScreen = useCloseScreen();
	const params = useLocalSearchParams();
	const feature = Object.keys(PRO_FEATURES).find((key) => key === params.feature);
	const href = PRO_FEATURES[feature]?.href;
	return (
		<Paywall feature={feature} onContinue={href ? () => router.dismissTo(href) : closeScreen} />
	);
}
