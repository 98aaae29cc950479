import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** A centered title between two optional controls. */
export function HeaderBar({ title, leading, trailing, minSideWidth = 56 }) {
	return (
		<View className="min-h-[60px] flex-row items-center gap-1 px-2.5 py-2">
			<View className="items-start" style={{ minWidth: minSideWidth }}>
				{leading}
			</View>
			<View className="flex-1">
				{Boolean(title) && (
					<Text role="heading" variant="action" className="text-center" maxFontSizeMultiplier={1.4}>
						{title}
					</Text>
				)}
			</View>
			<View className="items-end" style={{ minWidth: minSideWidth }}>
				{trailing}
			</View>
		</View>
	);
}
