import { useState } from 'react';

import { Paywall } from '@/components/pro/Paywall';
import { useInitialSelector } from '@/hooks/useInitialSelector';
import { selectIsPro } from '@/store/selectors/access';

/** Shows the Paywall instead of a Pro sheet that a link opened on the free tier. */
export function ProSheetGate({ feature, children }) {
	const [isUnlocked, setIsUnlocked] = useState(useInitialSelector(selectIsPro));
	return isUnlocked ? (
		children
	) : (
		<Paywall feature={feature} onContinue={() => setIsUnlocked(true)} />
	);
}
