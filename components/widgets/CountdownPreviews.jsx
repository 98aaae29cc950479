import { View } from 'react-native';

import { Ring } from '@/components/ui/Ring';
import {
	PreviewFigure,
	PreviewFrame,
	PreviewLine,
	PreviewNote,
	PreviewText,
	RingLabel,
} from '@/components/widgets/PreviewParts';

function getLabel({ accessibilityLabel, note }) {
	return `${accessibilityLabel} ${note.accessibilityLabel}`;
}

function DaysRow({ dayCount, days }) {
	if (days.headline) return <PreviewFigure maxSize={24}>{days.headline}</PreviewFigure>;

	// Three or more digits take a smaller size to leave room for the caption.
	const fontSize = Math.min(42, 86 / String(dayCount).length);
	return (
		<View className="flex-row items-baseline gap-1">
			<PreviewText variant="figure" style={{ fontSize, lineHeight: fontSize * 1.15 }}>
				{dayCount}
			</PreviewText>
			<PreviewText variant="captionLabel">{days.caption}</PreviewText>
		</View>
	);
}

export function SmallCountdownPreview({ content }) {
	return (
		<PreviewFrame
			name="Small countdown"
			label={getLabel(content)}
			colors={content.colors}
			className="min-h-[158px] w-[158px] justify-between gap-1 p-3.5"
		>
			<View>
				<DaysRow dayCount={content.dayCount} days={content.days} />
				<PreviewFigure maxSize={21}>{content.amount.text}</PreviewFigure>
				<PreviewLine>{content.amount.caption}</PreviewLine>
			</View>
			<PreviewNote className="py-1">
				<PreviewText>{content.note.shortText}</PreviewText>
			</PreviewNote>
		</PreviewFrame>
	);
}

export function MediumCountdownPreview({ content }) {
	const { amount, days, note } = content;
	return (
		<PreviewFrame
			name="Medium countdown"
			label={getLabel(content)}
			colors={content.colors}
			className="min-h-[158px] w-full max-w-[338px] flex-row items-center gap-3.5 p-3.5"
		>
			<Ring size={116} strokeWidth={9} progress={content.ringProgress}>
				<RingLabel
					dayCount={content.dayCount}
					caption={days.caption}
					headline={days.headline}
					figureSize={44}
				/>
			</Ring>
			<View className="flex-1">
				<PreviewText variant="detailLabel">{amount.label}</PreviewText>
				<PreviewFigure maxSize={29}>{amount.text}</PreviewFigure>
				{amount.secondaryText !== null && <PreviewLine>{amount.secondaryText}</PreviewLine>}
				<PreviewNote className="mt-1.5 py-1.5">
					<PreviewText>{note.label}</PreviewText>
					<PreviewText variant="detailLabel">{note.title}</PreviewText>
				</PreviewNote>
			</View>
		</PreviewFrame>
	);
}
