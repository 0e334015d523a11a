import i18next from 'i18next';

import { pickLanguage, type Language } from '../../domain/languages';

/** The language that the app is shown in. */
export function getLanguage(): Language {
  return pickLanguage(i18next.languages);
}
