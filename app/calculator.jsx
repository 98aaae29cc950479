import { useSelector } from 'react-redux';

import { Calculator } from '@/components/calculator/Calculator';
import { LockedCalculator } from '@/components/calculator/LockedCalculator';
import { SettingsSubscreen } from '@/components/layout/SettingsSubscreen';
import { Disclaimer } from '@/components/ui/Disclaimer';
import { selectIsPro } from '@/store/selectors/access';

export default function CalculatorScreen() {
	const isPro = useSelector(selectIsPro);
	return (
		<SettingsSubscreen title="Next year">
			{isPro ? <Calculator /> : <LockedCalculator />}
			<Disclaimer />
		</SettingsSubscreen>
	);
}
