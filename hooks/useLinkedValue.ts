import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { reportError } from '../lib/reportError';

export interface LinkedValue {
  value: string | null;
  /** Call once the link has been acted on. */
  clearValue(): void;
}

/**
 * What `findValue` read from the latest link that opened the app. It is stored until it is cleared,
 * because the system may end the app while the user fetches their sign-in code from their mail.
 */
export function useLinkedValue(storageKey: string, findValue: (url: string) => string | null): LinkedValue {
  const { storage } = useServices();
  const [value, setValue] = useState<string | null>(null);

  useEffect(() => {
    function storeValue(linkedValue: string | null): void {
      if (linkedValue) storage.setItem(storageKey, linkedValue).then(() => setValue(linkedValue), reportError);
    }

    const launchValue = findValue(getLinkingURL() ?? '');
    if (launchValue) storeValue(launchValue);
    else storage.getItem(storageKey).then(setValue, reportError);
    // An event rather than useLinkingURL, whose state does not change when the same link is opened again.
    const subscription = addEventListener('url', ({ url }) => storeValue(findValue(url)));
    return () => subscription.remove();
  }, [storage, storageKey, findValue]);

  const clearValue = useCallback(() => {
    clearInitialURL();
    storage.removeItem(storageKey).then(() => setValue(null), reportError);
  }, [storage, storageKey]);

  return { value, clearValue };
}
