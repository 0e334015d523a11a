import { useMutation } from '@tanstack/react-query';

import { useHouseholdSession } from '../contexts/HouseholdContext';
import { useSession } from '../contexts/SessionContext';
import type { MemberAction } from '../domain/households/roles';
import type { Member } from '../domain/households/types';
import { useSessionManager } from './useSessionManager';

/** Changes a member's role or removes them. It needs a connection. */
export function useMemberAction({ id, household_id }: Member) {
  const { api } = useSession();
  const { client } = useHouseholdSession();
  const sessionManager = useSessionManager();
  const memberPath = `/members/${id}`;
  const removeMember = () => api.request('DELETE', memberPath);
  const requestsByAction: Record<MemberAction, () => Promise<unknown>> = {
    promote: () => api.request('PATCH', memberPath, { body: { role: 'adult' } }),
    demote: () => api.request('PATCH', memberPath, { body: { role: 'child' } }),
    transfer: () => api.request('PUT', `/households/${household_id}/owner`, { body: { member_id: id } }),
    remove: removeMember,
    // The child may so far exist only in this phone's queue.
    removeChild: () => client.flush().then(removeMember),
    async leave() {
      // Unsent edits are erased with the household.
      await client.flush();
      await removeMember();
      await sessionManager.refreshAccount();
    },
  };
  return useMutation({ mutationFn: (action: MemberAction) => requestsByAction[action]() });
}
