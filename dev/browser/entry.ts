import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import App from '../../App';
import { addLocalServices } from '../localServices';
import { deactivateHiddenScreens } from './inactiveScreens';
import { createBrowserServices } from './services';

const services = addLocalServices(createBrowserServices());

deactivateHiddenScreens();
registerRootComponent(() => createElement(App, { services }));
