import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useServices } from '@/context/ServicesContext';

/** Picks one of `options`: [{ value, label, detail, leading }]. */
export function RadioRows({ label, options, value, onChange }) {
	const { haptics } = useServices();

	function selectOption(option) {
		haptics.playSelection();
		onChange(option.value);
	}

	return (
		<RowGroup role="radiogroup" aria-label={label}>
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<Row
						key={option.label}
						role="radio"
						aria-checked={isSelected}
						leading={option.leading}
						title={option.label}
						detail={option.detail}
						trailing={
							<Icon
								name={isSelected ? 'check-circle' : 'circle-outline'}
								tone={isSelected ? 'primary' : 'mutedForeground'}
							/>
						}
						onPress={() => selectOption(option)}
					/>
				);
			})}
		</RowGroup>
	);
}
