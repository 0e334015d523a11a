import { useMutation } from '@tanstack/react-query';

import { useSession } from '../contexts/SessionContext';
import { hasErrorCode } from '../domain/errors';
import { useSessionManager } from './useSessionManager';

/** Creates or joins a household, and opens it. */
export function useEnterHousehold(path: '/households' | '/invites/accept') {
  const { api } = useSession();
  const sessionManager = useSessionManager();
  return useMutation({
    async mutationFn(body: Record<string, string>) {
      try {
        await api.request('POST', path, { body });
      } catch (error) {
        // An earlier try succeeded and its reply was lost.
        if (!hasErrorCode(error, 'already_in_household')) throw error;
      }
      await sessionManager.refreshAccount();
    },
  });
}
