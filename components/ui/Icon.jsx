import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

/** Decorative: the control or the text beside it carries the accessible name. */
export function Icon({ name, size = 22, tone = 'primary', color }) {
	const { colors } = useTheme();
	return (
		// The fixed size keeps the layout still while the icon font loads.
		<View aria-hidden style={{ width: size, height: size }}>
			<MaterialCommunityIcons
				name={name}
				size={size}
				color={color ?? (tone === 'white' ? 'white' : colors[tone])}
				style={{ lineHeight: size }}
			/>
		</View>
	);
}
