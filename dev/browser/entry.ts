import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import App from '../../App';
import { addLocalServices } from '../localServices';
import { enableGrowingTextAreas } from './growingTextAreas';
import { deactivateHiddenScreens } from './inactiveScreens';
import { createBrowserServices } from './services';

const services = addLocalServices(createBrowserServices());

deactivateHiddenScreens();
enableGrowingTextAreas();
registerRootComponent(() => createElement(App, { services }));
