import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';

import { OverlayHost } from '@/components/shell/OverlayHost';
import { RecoveryScreen } from '@/components/shell/RecoveryScreen';
import { useTheme } from '@/context/ThemeContext';
import { selectLoadStatus } from '@/store/selectors/session';

export const SLOW_LOAD_MS = 5000;

function LoadingScreen() {
	const { colors } = useTheme();
	return (
		<View className="flex-1 items-center justify-center bg-background">
			<ActivityIndicator aria-label="Opening your data" color={colors.primary} />
		</View>
	);
}

/** Renders `children` once the stored state is read. A slow read goes on behind the recovery screen. */
export function LoadGate({ children }) {
	const store = useStore();
	const loadStatus = useSelector(selectLoadStatus);
	const [slowStore, setSlowStore] = useState(null);
	const status = loadStatus === 'loading' && slowStore === store ? 'slow' : loadStatus;

	useEffect(() => {
		if (status !== 'loading') {
			hideSplashScreen();
			return undefined;
		}
		const timeoutId = setTimeout(() => setSlowStore(store), SLOW_LOAD_MS);
		return () => clearTimeout(timeoutId);
	}, [status, store]);

	if (status === 'loaded') return children;
	if (status === 'loading') return <LoadingScreen />;
	return (
		<OverlayHost>
			<RecoveryScreen status={status} />
		</OverlayHost>
	);
}
