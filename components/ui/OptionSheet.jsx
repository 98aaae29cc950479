import { BottomSheet } from '@/components/ui/BottomSheet';
import { RadioRows } from '@/components/ui/RadioRows';

/** RadioRows in a bottom sheet that closes on a pick. */
export function OptionSheet({ title, description, options, value, onChange, onClose }) {
	function pickValue(pickedValue) {
		onChange(pickedValue);
		onClose();
	}

	return (
		<BottomSheet title={title} description={description} onClose={onClose}>
			<RadioRows label={title} options={options} value={value} onChange={pickValue} />
		</BottomSheet>
	);
}
