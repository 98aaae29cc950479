import '../global.css';

import { AppearanceProvider } from '@/components/shell/AppearanceProvider';
import { LoadGate } from '@/components/shell/LoadGate';
import { RenderErrorScreen } from '@/components/shell/RenderErrorScreen';
import { RootStack } from '@/components/shell/RootStack';
import { StoreProvider } from '@/context/StoreProvider';

// Keeps the tabs beneath a screen that a link opens.
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }) {
	return <RenderErrorScreen retry={retry} />;
}

export default function RootLayout() {
	return (
		<StoreProvider>
			<AppearanceProvider>
				<LoadGate>
					<RootStack />
				</LoadGate>
			</AppearanceProvider>
		</StoreProvider>
	);
}
