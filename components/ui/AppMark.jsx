import { View } from 'react-native';

import { GradientCard } from '@/components/ui/GradientCard';
import { Ring } from '@/components/ui/Ring';
import { Text } from '@/components/ui/Text';

/** The app icon, drawn at any size. */
export function AppMark({ size }) {
	return (
		<View aria-hidden className="overflow-hidden" style={{ borderRadius: size * 0.24 }}>
			<GradientCard>
				<View style={{ padding: size * 0.16 }}>
					<Ring size={size * 0.68} strokeWidth={size * 0.075} progress={0.75}>
						<Text
							variant="figure"
							tone="white"
							allowFontScaling={false}
							style={{ fontSize: size * 0.36, lineHeight: size * 0.44 }}
						>
							$
						</Text>
					</Ring>
				</View>
			</GradientCard>
		</View>
	);
}
