import { useEffect, useState } from 'react';

import { AppRoot } from '@/AppRoot';

import { loadFakeState } from './loadFakeState';
import { PanelHost } from './panel/PanelHost';

export function DevRoot({ createServices, launchParams }) {
	const [environment, setEnvironment] = useState(null);

	useEffect(() => {
		loadFakeState(launchParams).then((fakeState) =>
			setEnvironment({ fakeState, services: createServices(fakeState) }),
		);
	}, [createServices, launchParams]);

	if (!environment) return null;
	return (
		<>
			<AppRoot services={environment.services} />
			<PanelHost fakeState={environment.fakeState} />
		</>
	);
}
