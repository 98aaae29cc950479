import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

/** `children` are the buttons that say what to do next. */
export function EmptyState({ icon, title, message, children }) {
	return (
		<View className="grow items-center justify-center gap-2 px-4 py-6">
			<View className="mb-3 h-28 w-28 items-center justify-center rounded-full bg-accent">
				<Icon name={icon} size={56} />
			</View>
			<Text role="heading" variant="heading" className="text-center">
				{title}
			</Text>
			<Text tone="mutedForeground" className="text-center">
				{message}
			</Text>
			<View className="mt-3 min-w-[210px] max-w-full gap-2">{children}</View>
		</View>
	);
}
