import { cx } from 'class-variance-authority';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';

const SELECTED_STYLES = {
	card: { className: 'border-card bg-card', tone: 'foreground' },
	accent: { className: 'border-primary bg-accent', tone: 'primary' },
	primary: { className: 'border-primary bg-primary', tone: 'primaryForeground' },
};
const UNSELECTED_STYLE = { className: 'border-transparent', tone: 'mutedForeground' };

/** options: [{ value, label, emphasis }], where emphasis is a key of SELECTED_STYLES. */
export function SegmentedControl({ label, options, value, onChange }) {
	const { haptics } = useServices();

	function selectOption(option) {
		haptics.playSelection();
		onChange(option.value);
	}

	return (
		<View
			role="radiogroup"
			aria-label={label}
			className="flex-row flex-wrap rounded-field bg-muted"
		>
			{options.map((option) => {
				const isSelected = option.value === value;
				const style = isSelected ? SELECTED_STYLES[option.emphasis ?? 'card'] : UNSELECTED_STYLE;
				return (
					<Pressable
						key={option.label}
						role="radio"
						aria-checked={isSelected}
						className="min-h-11 min-w-11 grow p-[3px] active:opacity-60"
						onPress={() => selectOption(option)}
					>
						<View
							className={cx('grow justify-center rounded-[11px] border px-1 py-1', style.className)}
						>
							<Text variant="detailLabel" tone={style.tone} className="text-center">
								{option.label}
							</Text>
						</View>
					</Pressable>
				);
			})}
		</View>
	);
}
