import { useState } from 'react';

import { CalendarSheet } from '@/components/form/CalendarSheet';
import { ControlledField } from '@/components/form/ControlledField';
import { SelectBox } from '@/components/form/SelectBox';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/lib/dates';

function describeDate(date, today) {
	if (date === null) return 'Add a date';
	return date === today ? `Today, ${formatDate(date, 'monthDay')}` : formatDate(date, 'long');
}

function DateInput({
	label,
	value,
	hasError,
	suggestions = [],
	isOptional,
	initialDate,
	onChange,
}) {
	const today = useToday();
	const [isCalendarOpen, setIsCalendarOpen] = useState(false);
	const canClear = isOptional && value !== null;
	return (
		<>
			<SelectBox
				label={label}
				icon="calendar-outline"
				text={describeDate(value, today)}
				isPlaceholder={value === null}
				hasError={hasError}
				onPress={() => setIsCalendarOpen(true)}
			/>
			{(suggestions.length > 0 || canClear) && (
				<ChipRow>
					{suggestions.map((date) => (
						<Chip
							key={date}
							label={formatDate(date, 'medium')}
							variant={date === value ? 'selected' : 'accent'}
							onPress={() => onChange(date)}
						/>
					))}
					{canClear && <Chip label="Clear" variant="muted" onPress={() => onChange(null)} />}
				</ChipRow>
			)}
			{isCalendarOpen && (
				<CalendarSheet
					title={label}
					value={value}
					initialDate={initialDate}
					onChange={onChange}
					onClose={() => setIsCalendarOpen(false)}
				/>
			)}
		</>
	);
}

/** `suggestions` are dates offered in one tap. `defaultDate` stands in for a null value. */
export function DateField({
	control,
	name,
	label,
	hint,
	defaultDate = null,
	onPick,
	...inputProps
}) {
	return (
		<ControlledField
			control={control}
			name={name}
			label={label}
			hint={hint}
			renderInput={({ value, onChange, hasError }) => (
				<DateInput
					label={label}
					value={value ?? defaultDate}
					hasError={hasError}
					onChange={(date) => {
						onChange(date);
						onPick?.(date);
					}}
					{...inputProps}
				/>
			)}
		/>
	);
}
