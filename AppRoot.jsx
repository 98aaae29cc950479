import { ExpoRoot } from 'expo-router';

import { ServicesContext } from '@/context/ServicesContext';

const routeContext = require.context('./app', true, /\.jsx$/);

export function AppRoot({ services }) {
	return (
		<ServicesContext value={services}>
			<ExpoRoot context={routeContext} />
		</ServicesContext>
	);
}
