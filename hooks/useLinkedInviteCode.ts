import { useLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { findInviteCodeInLink } from '../domain/households/invites';
import { reportError } from '../lib/reportError';

const STORAGE_KEY = 'linkedInviteCode';

/**
 * The code of the invite link that opened the app, until the user is in a household. It is stored,
 * because the system may end the app while the user fetches their sign-in code from their mail.
 */
export function useLinkedInviteCode(hasHousehold: boolean): string | null {
  const { storage } = useServices();
  const linkedCode = findInviteCodeInLink(useLinkingURL() ?? '');
  const [storedCode, setStoredCode] = useState<string | null>(null);

  useEffect(() => {
    if (linkedCode) storage.setItem(STORAGE_KEY, linkedCode).then(() => setStoredCode(linkedCode), reportError);
    else storage.getItem(STORAGE_KEY).then(setStoredCode, reportError);
  }, [storage, linkedCode]);

  useEffect(() => {
    if (hasHousehold && storedCode) storage.removeItem(STORAGE_KEY).then(() => setStoredCode(null), reportError);
  }, [storage, hasHousehold, storedCode]);

  return storedCode;
}
