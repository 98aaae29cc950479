import { Text } from '@/components/ui/Text';
import { DISCLAIMER } from '@/constants/disclaimer';

export function Disclaimer() {
	return (
		<Text variant="caption" tone="mutedForeground" className="px-2 text-center">
			{DISCLAIMER}
		</Text>
	);
}
