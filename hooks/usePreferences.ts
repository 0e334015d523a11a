import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { describeErrorCode } from '../lib/format/errors';
import { getPreferenceStore, type Preferences } from '../lib/preferences';
import { reportError } from '../lib/reportError';
import { useObservable } from './useObservable';
import { useOnForeground } from './useOnForeground';
import { useSessionManager } from './useSessionManager';

export function usePreferences(): Preferences {
  return useObservable(getPreferenceStore(useServices()).state);
}

/** Applies the preferences on launch and on each return to the foreground. Returns false until the first time is done. */
export function usePreferencesLifecycle(): boolean {
  const store = getPreferenceStore(useServices());
  const [isLoaded, setIsLoaded] = useState(false);
  const refreshPreferences = useCallback(() => {
    void store
      .refresh()
      .catch(reportError)
      .then(() => setIsLoaded(true));
  }, [store]);

  useEffect(refreshPreferences, [refreshPreferences]);
  useOnForeground(refreshPreferences);
  return isLoaded;
}

export function useSavePreferences(): (changes: Partial<Preferences>) => Promise<void> {
  const store = getPreferenceStore(useServices());
  const sessionManager = useSessionManager();
  const showToast = useShowToast();

  return async (changes) => {
    try {
      await store.save(changes);
      // Any request tells the server the language for mail, so the next sync makes up for a failure here.
      if (changes.language) sessionManager.refreshAccount().catch(reportError);
    } catch (error) {
      reportError(error);
      showToast({ message: describeErrorCode('storage_failed') });
    }
  };
}
