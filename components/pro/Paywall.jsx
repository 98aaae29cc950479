import { useSelector } from 'react-redux';

import { PaywallOffer } from '@/components/pro/PaywallOffer';
import { PaywallUnlocked } from '@/components/pro/PaywallUnlocked';
import { useInitialSelector } from '@/hooks/useInitialSelector';
import { selectIsPro } from '@/store/selectors/access';

/** `feature` is the PRO_FEATURES key that the user reached for; onContinue goes on to it. */
export function Paywall({ feature, onContinue }) {
	const isPro = useSelector(selectIsPro);
	const wasAlreadyPro = useInitialSelector(selectIsPro);
	if (!isPro) return <PaywallOffer feature={feature} />;
	return (
		<PaywallUnlocked feature={feature} wasAlreadyPro={wasAlreadyPro} onContinue={onContinue} />
	);
}
