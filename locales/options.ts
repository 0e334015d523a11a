import type { InitOptions } from 'i18next';

import { DAY_FIRST_ENGLISH_TAG, dayFirstEnglish } from './dayFirstEnglish';
import { de } from './de';
import { en } from './en';
import { fr } from './fr';

export const i18nOptions: InitOptions = {
  lng: 'en',
  fallbackLng: 'en',
  resources: {
    en: { translation: en },
    [DAY_FIRST_ENGLISH_TAG]: { translation: dayFirstEnglish },
    fr: { translation: fr },
    de: { translation: de },
  },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
