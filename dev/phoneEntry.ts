import '../lib/device/intlPolyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import App from '../App';
import { createDeviceServices } from '../deviceServices';
import { registerBackgroundSync } from '../lib/device/backgroundSync';
import { addLocalServices } from './localServices';

const services = addLocalServices(createDeviceServices());

registerBackgroundSync(services);
registerRootComponent(() => createElement(App, { services }));
