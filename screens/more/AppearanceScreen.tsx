import { useTranslation } from 'react-i18next';

import { usePreferences, useSavePreferences } from '../../hooks/usePreferences';
import { APPEARANCE_CHOICES } from '../../lib/preferences';
import { PreferenceSheet } from './PreferenceSheet';

export default function AppearanceScreen() {
  const { t } = useTranslation();
  const { appearance } = usePreferences();
  const savePreferences = useSavePreferences();
  return (
    <PreferenceSheet
      title={t('more.appearance.title')}
      hint={t('more.appearance.hint')}
      choices={APPEARANCE_CHOICES.map((value) => ({ value, label: t(`more.appearance.choices.${value}`) }))}
      value={appearance}
      onChange={(choice) => void savePreferences({ appearance: choice })}
    />
  );
}
