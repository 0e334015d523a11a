import { use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { i18nOptions } from './locales/options';

void registerPlugin(initReactI18next).init(i18nOptions);
