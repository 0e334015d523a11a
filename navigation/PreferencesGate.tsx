import type { PropsWithChildren } from 'react';

import { ThemeProvider } from '../contexts/ThemeContext';
import { usePreferences, usePreferencesLifecycle } from '../hooks/usePreferences';

/** Draws nothing until the stored language and appearance apply, so that no screen flashes in the wrong one. */
export function PreferencesGate({ children }: PropsWithChildren) {
  const isLoaded = usePreferencesLifecycle();
  const { appearance } = usePreferences();
  return isLoaded ? <ThemeProvider appearance={appearance}>{children}</ThemeProvider> : null;
}
