import { createContext, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Spinner from 'react-native-loading-spinner-overlay';

import { typography } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

const SLOW_CALL_THRESHOLD_MS = 2000;

/** Adds `change` to the number of calls in flight. */
export const PendingCallContext = createContext<((change: 1 | -1) => void) | null>(null);

/** Covers the screen with a spinner if `isPending` stays true for long. */
export function useSlowCallOverlay(isPending: boolean): void {
  const changeCallCount = useContext(PendingCallContext);
  useEffect(() => {
    if (!isPending) return;
    changeCallCount?.(1);
    return () => changeCallCount?.(-1);
  }, [isPending, changeCallCount]);
}

/** DialogProvider mounts it while any call is in flight. */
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
