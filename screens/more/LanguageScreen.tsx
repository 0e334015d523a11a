import { useTranslation } from 'react-i18next';

import { usePreferences, useSavePreferences } from '../../hooks/usePreferences';
import { LANGUAGE_CHOICES } from '../../lib/preferences';
import { PreferenceSheet } from './PreferenceSheet';

export default function LanguageScreen() {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const savePreferences = useSavePreferences();
  return (
    <PreferenceSheet
      title={t('more.language.title')}
      hint={t('more.language.hint')}
      choices={LANGUAGE_CHOICES.map((value) => ({ value, label: t(`more.language.choices.${value}`) }))}
      value={language}
      onChange={(choice) => void savePreferences({ language: choice })}
    />
  );
}
