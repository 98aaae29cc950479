import { cx } from 'class-variance-authority';
import { Pressable } from 'react-native';

import { useServices } from '@/context/ServicesContext';

/** One option in a wrapping grid. `className` sets its width. */
export function ChoiceTile({ label, isSelected, className, onSelect, children }) {
	const { haptics } = useServices();

	function selectTile() {
		haptics.playSelection();
		onSelect();
	}

	return (
		<Pressable
			role="radio"
			aria-label={label}
			aria-checked={isSelected}
			className={cx(
				'grow items-center gap-1.5 rounded-button border-2 bg-card py-2 active:opacity-60',
				isSelected ? 'border-primary' : 'border-card',
				className,
			)}
			onPress={selectTile}
		>
			{children}
		</Pressable>
	);
}
