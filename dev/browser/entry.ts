import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import App from '../../App';
import { addLocalServices } from '../localServices';
import { applyPhoneControlStyles } from './controlStyles';
import { applyFontScale } from './fontScale';
import { deactivateHiddenScreens } from './inactiveScreens';
import { createBrowserServices } from './services';

const services = addLocalServices(createBrowserServices());

deactivateHiddenScreens();
applyPhoneControlStyles();
applyFontScale();
registerRootComponent(() => createElement(App, { services }));
