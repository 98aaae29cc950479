import { View } from 'react-native';

import { FormScrollView } from '@/components/form/FormScrollView';
import { HeaderBar } from '@/components/layout/HeaderBar';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { CloseButton } from '@/components/ui/IconButton';
import { TextButton } from '@/components/ui/TextButton';
import { useCloseScreen } from '@/hooks/useCloseScreen';

/** The layout of every modal route: Close, a title, Save when there is onSave, and a footer. */
export function Sheet({ title, onSave, footer, children }) {
	const closeScreen = useCloseScreen();
	return (
		<ScreenFrame isSheet>
			<HeaderBar
				title={title}
				leading={<CloseButton onPress={closeScreen} />}
				trailing={
					onSave && <TextButton label="Save" variant="action" className="px-2" onPress={onSave} />
				}
			/>
			<FormScrollView>{children}</FormScrollView>
			{footer && <View className="gap-1 px-4 pb-2 pt-2">{footer}</View>}
		</ScreenFrame>
	);
}
