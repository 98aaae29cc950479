'use no memo';

import { Circle, HStack, Image, Link, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
	accessibilityElement,
	accessibilityLabel,
	background,
	containerBackground,
	font,
	foregroundStyle,
	frame,
	lineLimit,
	minimumScaleFactor,
	multilineTextAlignment,
	padding,
	privacySensitive,
	rotationEffect,
	shapes,
	strokeBorder,
	widgetURL,
} from '@expo/ui/swift-ui/modifiers';

/**
 * Draws every iOS widget family. Babel turns this function into a source string that the widget
 * extension evaluates, so it can use only its parameters, built-ins and @expo/ui names.
 */
export function WidgetLayout(props, environment) {
	'widget';

	const WHITE = '#FFFFFF';
	const CLEAR = '#00000000';
	const SYMBOLS = {
		hourglass: 'hourglass',
		lock: 'lock',
		check: 'checkmark.circle',
		claim: 'doc.text',
	};
	const fillWidth = frame({ maxWidth: Infinity, alignment: 'leading' });
	const snapshot = JSON.parse(props.snapshotJson);

	// Repeats getWidgetContent of lib/widgetSnapshot.js.
	function getContent({ ranges, ringDays }, date) {
		const todayTime = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
		const countDaysUntil = (calendarDate) => (Date.parse(calendarDate) - todayTime) / 86400000;
		const range = ranges.findLast(({ startDate }) => countDaysUntil(startDate) <= 0) ?? ranges[0];
		const dayCount = range.countdownDate ? countDaysUntil(range.countdownDate) : 0;
		return Object.assign({}, range, {
			dayCount,
			ringProgress: Math.min(1, dayCount / ringDays),
			detail: range.detail.replace('{dayCount}', dayCount),
			accessibilityLabel: range.accessibilityLabel.replace('{dayCount}', dayCount),
		});
	}

	// Text applies its modifiers twice, so it gets only idempotent ones and the stacks get padding.
	function renderText(text, size, weight, { lineCount = 1, minScale = 0.4, isPrivate } = {}) {
		const modifiers = [font({ size, weight }), lineLimit(lineCount), minimumScaleFactor(minScale)];
		return <Text modifiers={modifiers.concat(isPrivate ? privacySensitive() : [])}>{text}</Text>;
	}

	function renderColumn(children, modifiers = []) {
		return (
			<VStack alignment="leading" spacing={0} modifiers={modifiers}>
				{children}
			</VStack>
		);
	}

	// Gauge has a fixed size, so the arc is one dash of a circle's border.
	function renderRing({ diameter, lineWidth, progress }, children) {
		const circumference = Math.PI * (diameter - lineWidth);
		const arcStyle = {
			lineWidth,
			lineCap: 'round',
			dash: [circumference * progress, circumference],
		};
		const track = strokeBorder({ content: '#FFFFFF40', style: { lineWidth }, shape: 'circle' });
		const arc = strokeBorder({ content: WHITE, style: arcStyle, shape: 'circle' });
		const strokes = progress > 0 ? [track, arc] : [track];
		const labelFrame = frame({ width: diameter * 0.7, height: diameter * 0.62 });
		return (
			<ZStack modifiers={[frame({ width: diameter, height: diameter })]}>
				<Circle modifiers={[foregroundStyle(CLEAR)].concat(strokes, rotationEffect(-90))} />
				<VStack spacing={-3} modifiers={[labelFrame, multilineTextAlignment('center')]}>
					{children}
				</VStack>
			</ZStack>
		);
	}

	function renderNote(children, verticalPadding) {
		const fill = background('#00000033', shapes.roundedRectangle({ cornerRadius: 11 }));
		const inset = padding({ horizontal: 9, vertical: verticalPadding });
		return renderColumn(children, [
			fillWidth,
			inset,
			fill,
			foregroundStyle(WHITE),
			privacySensitive(),
		]);
	}

	function renderRectangular(icon, title, children) {
		return renderColumn([
			<HStack key="title" spacing={4}>
				<Image systemName={SYMBOLS[icon]} size={12} />
				{renderText(title, 13, 'semibold')}
			</HStack>,
			children,
		]);
	}

	function renderPrompt({ icon, title, shortTitle, message }) {
		if (environment.widgetFamily === 'accessoryRectangular') {
			return renderRectangular(icon, title, renderText(message, 13, 'regular', { lineCount: 2 }));
		}
		if (environment.widgetFamily === 'accessoryCircular') {
			return renderRing({ diameter: 66, lineWidth: 6, progress: 0 }, [
				<Image
					key="icon"
					systemName={SYMBOLS[icon]}
					size={17}
					modifiers={[padding({ bottom: 5 })]}
				/>,
				renderText(shortTitle, 11, 'semibold'),
			]);
		}
		return renderColumn([
			<Image key="icon" systemName={SYMBOLS[icon]} size={26} />,
			<Spacer key="spacer" />,
			renderText(title, 16, 'semibold'),
			renderText(message, 13, 'regular', { lineCount: 2 }),
		]);
	}

	function renderMoneyAtRisk({ icon, amount, detail }) {
		return renderRectangular(icon, amount.title, [
			renderText(amount.text, 26, 'heavy', { isPrivate: true }),
			renderText(detail, 13, 'regular', { isPrivate: true }),
		]);
	}

	function renderDaysLeft({ days, dayCount, ringProgress }) {
		return renderRing(
			{ diameter: 66, lineWidth: 6, progress: ringProgress },
			days.headline
				? renderText(days.shortHeadline, 14, 'bold', { lineCount: 2 })
				: [renderText(dayCount, 23, 'heavy'), renderText(days.shortCaption, 11, 'medium')],
		);
	}

	function renderSmall({ days, dayCount, amount, note }) {
		return renderColumn([
			<HStack key="days" alignment="firstTextBaseline" spacing={4}>
				{days.headline
					? renderText(days.headline, 24, 'heavy')
					: [
							renderText(dayCount, dayCount < 100 ? 42 : 34, 'heavy'),
							renderText(days.caption, 13, 'semibold'),
						]}
			</HStack>,
			renderText(amount.text, 21, 'heavy', { isPrivate: true }),
			renderText(amount.caption, 13, 'regular', { isPrivate: true }),
			<Spacer key="spacer" minLength={2} />,
			renderNote(renderText(note.shortText, 12, 'medium', { minScale: 0.85 }), 5),
		]);
	}

	function renderMedium({ days, dayCount, ringProgress, amount, note }) {
		const ringLabel = days.headline
			? renderText(days.headline, 18, 'heavy', { lineCount: 2 })
			: [renderText(dayCount, 44, 'heavy'), renderText(days.caption, 13, 'semibold')];
		const noteLines = [
			renderText(note.label, 12, 'regular'),
			renderText(note.title, 14, 'semibold', { minScale: 0.85 }),
		];
		return (
			<HStack spacing={16}>
				{renderRing({ diameter: 116, lineWidth: 9, progress: ringProgress }, ringLabel)}
				<VStack alignment="leading" spacing={6}>
					{renderColumn([
						renderText(amount.label, 13, 'semibold'),
						renderText(amount.text, 29, 'heavy', { isPrivate: true }),
						renderText(amount.secondaryText, 13, 'regular', { isPrivate: true }),
					])}
					<Link destination={note.url}>{renderNote(noteLines, 7)}</Link>
				</VStack>
			</HStack>
		);
	}

	function getBackgroundModifiers(colors) {
		const startPoint = { x: 0, y: 0 };
		const gradient = { type: 'linearGradient', colors, startPoint, endPoint: { x: 1, y: 1 } };
		// iOS 16 has neither content margins nor a container background.
		return environment.widgetContentMargins
			? [containerBackground(gradient, 'widget')]
			: [padding({ all: 16 }), background(gradient)];
	}

	const { render, isFree, isLockScreen } = {
		accessoryRectangular: { render: renderMoneyAtRisk, isFree: true, isLockScreen: true },
		accessoryCircular: { render: renderDaysLeft, isLockScreen: true },
		systemSmall: { render: renderSmall },
		systemMedium: { render: renderMedium },
	}[environment.widgetFamily];
	const prompt = snapshot.setupPrompt ?? (isFree ? null : snapshot.lockedPrompt);
	const content = prompt ?? getContent(snapshot, environment.date);
	const noteLabel = prompt || isLockScreen ? [] : content.note.accessibilityLabel;
	const alignment = environment.widgetFamily === 'accessoryCircular' ? 'center' : 'leading';

	return renderColumn(
		prompt ? renderPrompt(prompt) : render(content),
		[
			frame({ maxWidth: Infinity, maxHeight: Infinity, alignment }),
			foregroundStyle(WHITE),
			accessibilityElement('ignore'),
			accessibilityLabel([content.accessibilityLabel].concat(noteLabel).join(' ')),
			widgetURL(content.url),
		].concat(
			isLockScreen ? containerBackground(CLEAR, 'widget') : getBackgroundModifiers(content.colors),
		),
	);
}
