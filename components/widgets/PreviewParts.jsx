import { cx } from 'class-variance-authority';
import { View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';

/** One line that shrinks to fit, as the widgets' own text does. */
export function PreviewLine(props) {
	return <FittedText variant="detail" tone="white" maxSize={13} maxFontScale={1} {...props} />;
}

export function PreviewFigure(props) {
	return <FittedText tone="white" maxFontScale={1} {...props} />;
}

/** Fixed-size text; the widgets ignore the system text size. */
export function PreviewText(props) {
	return (
		<Text variant="caption" tone="white" allowFontScaling={false} numberOfLines={1} {...props} />
	);
}

export function PreviewNote({ className, children }) {
	return <View className={cx('rounded-[11px] bg-black/20 px-2.5', className)}>{children}</View>;
}

/** A screen reader hears a preview as one image. Without `colors` it has no background. */
export function PreviewFrame({ name, label, colors, className, children }) {
	const imageProps = { accessible: true, role: 'img', 'aria-label': `${name} preview. ${label}` };
	if (!colors) {
		return (
			<View className={className} {...imageProps}>
				{children}
			</View>
		);
	}
	return (
		<GradientCard colors={colors} className={cx('rounded-[22px]', className)} {...imageProps}>
			{children}
		</GradientCard>
	);
}

/** The day count over its caption, or the headline that replaces both, for the inside of a ring. */
export function RingLabel({ dayCount, caption, headline, figureSize }) {
	if (headline) {
		const fontSize = Math.max(12, Math.round(figureSize * 0.4));
		return (
			<PreviewText
				variant="figure"
				className="text-center"
				numberOfLines={2}
				style={{ fontSize, lineHeight: fontSize + 3 }}
			>
				{headline}
			</PreviewText>
		);
	}
	return (
		<>
			<PreviewFigure maxSize={figureSize} isCentered className="-mb-1">
				{String(dayCount)}
			</PreviewFigure>
			<PreviewText variant="captionLabel">{caption}</PreviewText>
		</>
	);
}
