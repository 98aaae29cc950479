import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/context/ThemeContext';

const TINT_ALPHA_HEX = '24';

/** An icon on a tint of `color` (#RRGGBB), or of the theme color `tone`. */
export function IconTile({ icon, tone = 'primary', color, size = 42 }) {
	const { colors } = useTheme();
	const iconColor = color ?? colors[tone];
	return (
		<View
			className="items-center justify-center"
			style={{
				width: size,
				height: size,
				borderRadius: size * 0.3,
				backgroundColor: iconColor + TINT_ALPHA_HEX,
			}}
		>
			<Icon name={icon} size={Math.round(size * 0.56)} color={iconColor} />
		</View>
	);
}
