import './browser.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';

import { prepareBrowser, readLaunchParams } from './browser';
import { DevRoot } from './DevRoot';
import { createBillingFake, createEntitlementCacheFake } from './fakes/billing';
import { createFakeServices } from './fakes/createFakeServices';
import { createPlanModelFake } from './fakes/planModel';

// On a phone, only the services that need a store account or a recent iPhone are fakes.
function createPhoneServices(fakeState) {
	const { createDeviceServices } = require('@/services');
	return {
		...createDeviceServices(),
		billing: createBillingFake(fakeState),
		// The keychain outlives the app, and must not carry a fake purchase into a release build.
		entitlementCache: createEntitlementCacheFake(fakeState),
		planModel: createPlanModelFake(fakeState),
	};
}

// LoadGate hides the splash screen once the stored state is read.
preventAutoHideAsync();

const isBrowser = Platform.OS === 'web';
if (isBrowser) prepareBrowser();

const rootProps = isBrowser
	? { createServices: createFakeServices, launchParams: readLaunchParams() }
	: { createServices: createPhoneServices, launchParams: {} };

registerRootComponent(() => <DevRoot {...rootProps} />);
