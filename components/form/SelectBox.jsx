import { Pressable } from 'react-native';

import { getInputBoxClassName } from '@/components/form/InputBox';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

/** A field's box that opens a picker. */
export function SelectBox({ label, icon, text, isPlaceholder, hasError, onPress }) {
	return (
		<Pressable
			role="button"
			aria-label={`${label}, ${text}`}
			className={getInputBoxClassName({
				state: hasError ? 'invalid' : 'idle',
				className: 'gap-3 px-3.5 py-2 active:opacity-60',
			})}
			onPress={() => onPress()}
		>
			<Icon name={icon} />
			<Text tone={isPlaceholder ? 'mutedForeground' : 'foreground'} className="flex-1">
				{text}
			</Text>
		</Pressable>
	);
}
