import { useEffect } from 'react';

import { findInviteCodeInLink } from '../domain/households/invites';
import { useLinkedValue } from './useLinkedValue';

/** The code of the invite link that opened the app, until the user is in a household. */
export function useLinkedInviteCode(hasHousehold: boolean): string | null {
  const { value: code, clearValue } = useLinkedValue('linkedInviteCode', findInviteCodeInLink);

  useEffect(() => {
    if (hasHousehold && code) clearValue();
  }, [hasHousehold, code, clearValue]);

  return code;
}
