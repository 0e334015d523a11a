import { isEqual } from 'es-toolkit';
import i18next, { changeLanguage } from 'i18next';

import { pickLanguage, type Language } from '../../domain/languages';
import { DAY_FIRST_ENGLISH_TAG } from '../../locales/dayFirstEnglish';
import { getDatePreferences, setDatePreferences, type DatePreferences } from './dates';

export interface DeviceLocale {
  /** BCP 47 tags, in the user's order of preference. */
  languageTags: readonly string[];
  regionCode: string | null;
  datePreferences: DatePreferences;
}

/** Sets the language of all text and the form of all dates. A change to either re-renders each `useTranslation` caller. */
export async function applyLocale(choice: Language | 'system', deviceLocale: DeviceLocale): Promise<void> {
  const { languageTags, regionCode, datePreferences } = deviceLocale;
  const language = choice === 'system' ? pickLanguage(languageTags) : choice;
  const isOutsideUnitedStates = regionCode !== null && regionCode !== 'US';
  const languageTag = language === 'en' && isOutsideUnitedStates ? DAY_FIRST_ENGLISH_TAG : language;
  if (languageTag === i18next.language && isEqual(datePreferences, getDatePreferences())) return;
  setDatePreferences(datePreferences);
  await changeLanguage(languageTag);
}
