import { useMutation } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';

import { useHouseholdSession } from '../contexts/HouseholdContext';
import { useSession } from '../contexts/SessionContext';
import { getInviteStatus } from '../domain/households/invites';
import type { Invite } from '../domain/households/types';
import { useNow } from './useNow';
import { useRows } from './useRows';

export function usePendingInvites(): Invite[] {
  const now = useNow();
  return sortBy(useRows('invites'), ['expires_at']).filter((invite) => getInviteStatus(invite, now) === 'pending');
}

export function useCreateInvite() {
  const { api } = useSession();
  const { client } = useHouseholdSession();
  return useMutation({
    async mutationFn(body: Pick<Invite, 'role' | 'member_id'>) {
      // The child may so far exist only in this phone's queue.
      if (body.member_id) await client.flush();
      return api.request<Invite>('POST', '/invites', { body });
    },
  });
}

export function useRevokeInvite() {
  const { api } = useSession();
  return useMutation({ mutationFn: (inviteId: string) => api.request('DELETE', `/invites/${inviteId}`) });
}
