import { Content, Portal, Root, Title } from '@rn-primitives/dialog';
import { useEffect, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/ui/Backdrop';
import { CloseButton } from '@/components/ui/IconButton';
import { DetailText, Text } from '@/components/ui/Text';
import { useOverlay } from '@/context/OverlayContext';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';

const MAX_HEIGHT_RATIO = 0.86;
const SLIDE_DISTANCE = 80;
const SLIDE_DURATION_MS = 200;

function SlideIn({ children }) {
	const [targetOffset, setTargetOffset] = useState(SLIDE_DISTANCE);
	const translateY = useAnimatedNumber(targetOffset, SLIDE_DURATION_MS);
	useEffect(() => {
		const frameId = requestAnimationFrame(() => setTargetOffset(0));
		return () => cancelAnimationFrame(frameId);
	}, []);
	return <View style={{ transform: [{ translateY }] }}>{children}</View>;
}

/** Open while mounted. `children` render in a portal, outside the contexts of the calling screen. */
export function BottomSheet({ title, description, onClose, children }) {
	const { portalHostName } = useOverlay();
	const { height } = useWindowDimensions();
	const insets = useSafeAreaInsets();
	return (
		<Root open onOpenChange={() => onClose()} style={{ position: 'absolute' }}>
			<Portal hostName={portalHostName}>
				<Backdrop className="justify-end overflow-hidden" onPress={onClose}>
					<SlideIn>
						{/* The library claims every touch, which stops the content from scrolling. */}
						<Content asChild onStartShouldSetResponder={undefined}>
							<View
								aria-label={title}
								className="rounded-t-hero bg-background"
								style={{ maxHeight: height * MAX_HEIGHT_RATIO, paddingBottom: insets.bottom }}
							>
								<View className="flex-row items-center gap-2 pb-1 pl-5 pr-2.5 pt-3">
									<View className="flex-1">
										<Title asChild>
											<Text role="heading" variant="heading">
												{title}
											</Text>
										</Title>
									</View>
									<CloseButton onPress={onClose} />
								</View>
								<ScrollView tabIndex={0} contentContainerClassName="gap-3 px-4 pb-4 pt-1">
									{Boolean(description) && <DetailText className="px-1">{description}</DetailText>}
									{children}
								</ScrollView>
							</View>
						</Content>
					</SlideIn>
				</Backdrop>
			</Portal>
		</Root>
	);
}
