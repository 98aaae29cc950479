import { ScrollView } from 'react-native';

import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { EmptyState } from '@/components/ui/EmptyState';

/** A full screen with one EmptyState. */
export function MessageScreen(emptyStateProps) {
	return (
		<ScreenFrame>
			<ScrollView contentContainerClassName="grow px-4">
				<EmptyState {...emptyStateProps} />
			</ScrollView>
		</ScreenFrame>
	);
}
