import { BottomSheet } from '@/components/ui/BottomSheet';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { DetailText } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';

/** Picks one of `options`: [{ value, label, detail, leading }]. */
export function OptionSheet({ title, description, options, value, onChange, onClose, children }) {
	const { haptics } = useServices();

	function selectOption(option) {
		haptics.playSelection();
		onChange(option.value);
		onClose();
	}

	return (
		<BottomSheet title={title} onClose={onClose}>
			{Boolean(description) && <DetailText className="px-1">{description}</DetailText>}
			<RowGroup role="radiogroup" aria-label={title}>
				{options.map((option) => (
					<Row
						key={option.value}
						role="radio"
						aria-checked={option.value === value}
						leading={option.leading}
						title={option.label}
						detail={option.detail}
						trailing={option.value === value ? <Icon name="check" /> : null}
						onPress={() => selectOption(option)}
					/>
				))}
			</RowGroup>
			{children}
		</BottomSheet>
	);
}
