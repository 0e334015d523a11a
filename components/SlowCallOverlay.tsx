import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Spinner from 'react-native-loading-spinner-overlay';

import { typography } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

const SLOW_CALL_THRESHOLD_MS = 2000;

/** Mount while a call is in flight. It covers the screen once the call turns out to be slow. */
export function SlowCallOverlay() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_CALL_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isSlow) return null;
  return (
    <Spinner
      visible
      overlayColor={colors.scrim}
      textContent={t('common.stillWorking')}
      textStyle={{ ...typography.title, color: colors.onBrand }}
    />
  );
}
