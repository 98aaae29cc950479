import { openPaywall } from '@/components/pro/openPaywall';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { PRO_FEATURES } from '@/constants/proFeatures';

export function UnlockButton({ feature }) {
	return (
		<Button label="Unlock with Pro" icon="lock-open-outline" onPress={() => openPaywall(feature)} />
	);
}

/** A Pro screen on the free tier. benefits: [{ icon, title, detail }] */
export function LockedFeature({ feature, message, benefits }) {
	const { icon, title } = PRO_FEATURES[feature];
	return (
		<>
			<EmptyState icon={icon} title={title} message={message}>
				<UnlockButton feature={feature} />
			</EmptyState>
			<RowGroup>
				{benefits.map((benefit) => (
					<Row key={benefit.title} {...benefit} />
				))}
			</RowGroup>
		</>
	);
}
