import { cx } from 'class-variance-authority';
import { Pressable, View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { GradientCard } from '@/components/ui/GradientCard';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Ring } from '@/components/ui/Ring';
import { Text } from '@/components/ui/Text';
import { URGENCY_GRADIENTS } from '@/constants/colors';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useToday } from '@/hooks/useToday';
import { getRingProgress } from '@/lib/countdown';
import { describeAdvice, describeCountdown } from '@/lib/countdownText';
import { countDaysBetween, formatDate } from '@/lib/dates';
import { pluralizeNoun } from '@/lib/text';

const RING_SIZES = { narrow: 120, regular: 146, largeText: 210 };
// Beyond this distance, a date without its year is ambiguous.
const WEEKDAY_FORMAT_DAYS = 180;

const ADVICE_ICONS = {
	spend: 'speedometer',
	claim: 'file-document-outline',
	done: 'check-circle-outline',
};

function DaysRing({ daysLeft, isDeadlinePassed, size }) {
	return (
		<Ring size={size} strokeWidth={size * 0.07} progress={getRingProgress(daysLeft)}>
			{isDeadlinePassed ? (
				<Text
					variant="figure"
					tone="white"
					className="text-center"
					allowFontScaling={false}
					style={{ fontSize: size * 0.16, lineHeight: size * 0.19 }}
				>
					Deadline passed
				</Text>
			) : (
				<>
					<FittedText
						maxSize={size * 0.425}
						maxFontScale={1}
						tone="white"
						isCentered
						className="-mb-1.5 -mt-2 mx-1"
					>
						{String(daysLeft)}
					</FittedText>
					<Text variant="detailLabel" tone="white">
						{`${pluralizeNoun(daysLeft, 'day')} left`}
					</Text>
				</>
			)}
		</Ring>
	);
}

export function CountdownCard({ countdown, onPress }) {
	const { currencyCode, formatAmount } = useCurrencyFormatter();
	const today = useToday();
	const isLargeText = useIsLargeText();
	const isNarrow = useIsNarrowScreen();
	const { daysLeft, isDeadlinePassed, deadline } = countdown;
	const compactRingSize = isNarrow ? RING_SIZES.narrow : RING_SIZES.regular;
	const isDeadlineNear = Math.abs(countDaysBetween(today, deadline)) <= WEEKDAY_FORMAT_DAYS;
	const advice = describeAdvice(countdown, currencyCode);

	return (
		<View>
			<Pressable
				role="group"
				aria-label={describeCountdown(countdown, currencyCode)}
				className="active:opacity-90"
				onPress={() => onPress()}
			>
				<GradientCard
					colors={URGENCY_GRADIENTS[countdown.urgencyLevel]}
					className={cx('gap-4 rounded-hero', isNarrow ? 'p-4' : 'p-5')}
				>
					<View className={cx('items-center gap-4', !isLargeText && 'flex-row')}>
						<DaysRing
							daysLeft={daysLeft}
							isDeadlinePassed={isDeadlinePassed}
							size={isLargeText ? RING_SIZES.largeText : compactRingSize}
						/>
						<View className={isLargeText ? 'self-stretch' : 'flex-1'}>
							<Text variant="detailLabel" tone="white">
								{isDeadlinePassed ? 'Money lost' : 'Money at risk'}
							</Text>

							<FittedText maxSize={34} tone="white">
								{formatAmount(countdown.atRisk)}
							</FittedText>
							<Text variant="detailLabel" tone="white" className="mt-2.5">
								Deadline
							</Text>
							<Text tone="white">
								{formatDate(deadline, isDeadlineNear ? 'weekday' : 'medium')}
							</Text>
						</View>
					</View>
					<View className="flex-row items-center gap-2 rounded-field bg-black/25 px-3 py-2.5">
						<Icon name={ADVICE_ICONS[advice.kind]} size={19} tone="white" />
						<Text variant="detail" tone="white" className="flex-1">
							{advice.text}
						</Text>
					</View>
				</GradientCard>
			</Pressable>
			<View className="absolute right-1 top-1">
				<IconButton
					icon="information-outline"
					label="How it adds up"
					tone="white"
					size={20}
					onPress={() => onPress()}
				/>
			</View>
		</View>
	);
}
