import { ExpoRoot, SplashScreen } from 'expo-router';

import { ServicesContext } from '@/context/ServicesContext';

const routeContext = require.context('./app', true, /\.jsx$/);

// The root layout hides it once the stored state is read.
SplashScreen.preventAutoHideAsync();

export function AppRoot({ services }) {
	return (
		<ServicesContext value={services}>
			<ExpoRoot context={routeContext} />
		</ServicesContext>
	);
}
