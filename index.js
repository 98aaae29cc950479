import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/services';

// LoadGate hides the splash screen once the stored state is read.
preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => <AppRoot services={services} />);
