import { useController } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';

export function SwitchField({ control, name, title, detail }) {
	const {
		field: { value, onChange },
	} = useController({ control, name });
	return (
		<Card>
			<SwitchRow title={title} detail={detail} isOn={value} onChange={onChange} />
		</Card>
	);
}
