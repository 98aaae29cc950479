import { Content, Item, Overlay, Portal, Root, Trigger } from '@rn-primitives/dropdown-menu';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useOverlay } from '@/context/OverlayContext';

const OVERLAY_STYLE = { position: 'absolute', inset: 0, pointerEvents: 'auto' };
const SHADOW_STYLE = { boxShadow: '0 6px 24px rgba(0, 0, 0, 0.22)' };

/** items: [{ label, icon, isDestructive, onPress }]. `subject` names the record for screen readers. */
export function OverflowMenu({ subject, items }) {
	const { portalHostName } = useOverlay();
	const insets = useSafeAreaInsets();
	return (
		<Root>
			<Trigger asChild>
				<IconButton icon="dots-vertical" label={`More actions for ${subject}`} size={22} />
			</Trigger>
			<Portal hostName={portalHostName}>
				<Overlay tabIndex={-1} style={OVERLAY_STYLE}>
					<Content align="end" insets={insets} asChild>
						<View>
							<ThemeScope>
								<View
									className="min-w-[200px] rounded-button border border-border bg-card py-1"
									style={SHADOW_STYLE}
								>
									{items.map(({ label, icon, isDestructive, onPress }) => (
										<Item key={label} asChild onPress={() => onPress()}>
											<Pressable className="min-h-11 flex-row items-center gap-3 px-4 py-2 active:opacity-60">
												<Icon
													name={icon}
													tone={isDestructive ? 'destructive' : 'mutedForeground'}
												/>
												<Text tone={isDestructive ? 'destructive' : 'foreground'}>{label}</Text>
											</Pressable>
										</Item>
									))}
								</View>
							</ThemeScope>
						</View>
					</Content>
				</Overlay>
			</Portal>
		</Root>
	);
}
