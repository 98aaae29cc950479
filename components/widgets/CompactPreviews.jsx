// On iOS these are Lock Screen widgets with no background. On Android they are cards.
import { Platform, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Ring } from '@/components/ui/Ring';
import {
	PreviewFigure,
	PreviewFrame,
	PreviewLine,
	PreviewText,
	RingLabel,
} from '@/components/widgets/PreviewParts';

const ICON_NAMES = {
	hourglass: 'timer-sand',
	check: 'check-circle-outline',
	claim: 'file-document-outline',
};

function getCardColors(content) {
	return Platform.OS === 'android' ? content.colors : null;
}

export function MoneyAtRiskPreview({ content }) {
	return (
		<PreviewFrame
			name="Money at risk"
			label={content.accessibilityLabel}
			colors={getCardColors(content)}
			className="w-[180px] px-3.5 py-2.5"
		>
			<View className="flex-row items-center gap-1">
				<Icon name={ICON_NAMES[content.icon]} size={14} tone="white" />
				<PreviewText variant="detailLabel">{content.amount.title}</PreviewText>
			</View>
			<PreviewFigure maxSize={28}>{content.amount.text}</PreviewFigure>
			<PreviewLine>{content.detail}</PreviewLine>
		</PreviewFrame>
	);
}

export function DaysLeftPreview({ content }) {
	return (
		<PreviewFrame
			name="Days left"
			label={content.accessibilityLabel}
			colors={getCardColors(content)}
			className="p-2"
		>
			<Ring size={72} strokeWidth={6} progress={content.ringProgress}>
				<RingLabel
					dayCount={content.dayCount}
					caption={content.days.shortCaption}
					headline={content.days.shortHeadline}
					figureSize={24}
				/>
			</Ring>
		</PreviewFrame>
	);
}
