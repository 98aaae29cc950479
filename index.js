import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/services';

const services = createDeviceServices();

registerRootComponent(() => <AppRoot services={services} />);
