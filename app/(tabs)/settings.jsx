import Constants from 'expo-constants';

import { TabScreen } from '@/components/layout/TabScreen';
import { DisplayRows } from '@/components/settings/DisplayRows';
import { EraseDataRow } from '@/components/settings/EraseDataRow';
import { FeatureRows } from '@/components/settings/FeatureRows';
import { ProStatusCard } from '@/components/settings/ProStatusCard';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { DetailText } from '@/components/ui/Text';
import { DISCLAIMER } from '@/constants/disclaimer';

export default function SettingsScreen() {
	return (
		<TabScreen title="Settings">
			<ProStatusCard />
			<FeatureRows />
			<DisplayRows />
			<RowGroup>
				<Row
					icon="shield-lock-outline"
					title="Private by design"
					detail="No account and no tracking. Your data stays on this phone. Expenses and receipt photos aren’t in cloud backups."
				/>
				<Row icon="information-outline" title="Disclaimer" detail={DISCLAIMER} />
			</RowGroup>
			<EraseDataRow />
			<DetailText className="text-center">{`Version ${Constants.expoConfig.version}`}</DetailText>
		</TabScreen>
	);
}
