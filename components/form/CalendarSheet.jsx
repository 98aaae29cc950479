import { cx } from 'class-variance-authority';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { DATE_RANGE_YEARS } from '@/constants/limits';
import { useToday } from '@/hooks/useToday';
import { addCalendarMonths, addCalendarYears, formatDate } from '@/lib/dates';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

// The library's own cells are 32 points and ignore the text size.
function DayCell({ date, state, marking, onPress }) {
	const isSelected = Boolean(marking?.selected);
	const isDisabled = state === 'disabled';
	const unselectedTone = marking?.today ? 'primary' : 'foreground';
	return (
		<Pressable
			role="button"
			aria-label={formatDate(date.dateString, 'long')}
			accessibilityState={{ selected: isSelected }}
			disabled={isDisabled}
			className="min-h-11 w-full items-center justify-center active:opacity-60"
			onPress={() => onPress(date)}
		>
			<View
				className={cx('min-h-10 min-w-10 items-center justify-center rounded-full', {
					'bg-primary': isSelected,
					'bg-accent': !isSelected && marking?.today,
					'opacity-30': isDisabled,
				})}
			>
				<Text variant="label" tone={isSelected ? 'primaryForeground' : unselectedTone}>
					{date.day}
				</Text>
			</View>
		</Pressable>
	);
}

function WeekdayHeader() {
	return (
		<View aria-hidden className="flex-row pb-1">
			{WEEKDAYS.map((weekday) => (
				<Text
					key={weekday}
					variant="captionLabel"
					tone="mutedForeground"
					className="flex-1 text-center"
					maxFontSizeMultiplier={1.4}
				>
					{weekday}
				</Text>
			))}
		</View>
	);
}

function MonthNavigation({ visibleDate, onShift }) {
	const renderButton = (icon, label, monthCount) => (
		<IconButton icon={icon} label={label} tone="primary" onPress={() => onShift(monthCount)} />
	);
	return (
		<View className="flex-row items-center">
			{renderButton('chevron-double-left', 'Previous year', -12)}
			{renderButton('chevron-left', 'Previous month', -1)}
			<Text role="heading" variant="label" className="flex-1 text-center">
				{formatDate(visibleDate, 'monthYear')}
			</Text>
			{renderButton('chevron-right', 'Next month', 1)}
			{renderButton('chevron-double-right', 'Next year', 12)}
		</View>
	);
}

function MonthCalendar({ value, initialDate, earliestDate, onChange }) {
	const today = useToday();
	const minDate = earliestDate ?? addCalendarYears(today, -DATE_RANGE_YEARS);
	const maxDate = addCalendarYears(today, DATE_RANGE_YEARS);
	const [visibleDate, setVisibleDate] = useState(value ?? initialDate ?? today);

	function shiftMonth(monthCount) {
		const shiftedDate = addCalendarMonths(visibleDate, monthCount);
		setVisibleDate([minDate, shiftedDate, maxDate].sort()[1]);
	}

	const markedDates = { [today]: { today: true } };
	if (value) markedDates[value] = { selected: true };

	return (
		// Seven 44-point cells need the full width of a 320-point screen.
		<Card className="-mx-2.5 min-h-[338px] pt-1">
			<MonthNavigation visibleDate={visibleDate} onShift={shiftMonth} />
			<Calendar
				initialDate={visibleDate}
				minDate={minDate}
				maxDate={maxDate}
				markedDates={markedDates}
				hideExtraDays
				customHeader={WeekdayHeader}
				dayComponent={DayCell}
				theme={CALENDAR_THEME}
				style={CALENDAR_STYLE}
				onDayPress={({ dateString }) => onChange(dateString)}
			/>
		</Card>
	);
}

/** `initialDate` is the month shown while `value` is null. Picking a day closes the sheet. */
export function CalendarSheet({ title, description, onChange, onClose, ...calendarProps }) {
	function pickDate(date) {
		onClose();
		onChange(date);
	}

	return (
		<BottomSheet title={title} description={description} onClose={onClose}>
			<MonthCalendar onChange={pickDate} {...calendarProps} />
		</BottomSheet>
	);
}
