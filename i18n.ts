import { use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { getDeviceDatePreferences } from './lib/device/locale';
import { setDatePreferences } from './lib/format/dates';
import { i18nOptions } from './locales/options';

void registerPlugin(initReactI18next).init(i18nOptions);
setDatePreferences(getDeviceDatePreferences());
