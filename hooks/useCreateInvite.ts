import { useMutation } from '@tanstack/react-query';

import { useSession } from '../contexts/SessionContext';
import type { Invite, InviteRole } from '../domain/households/types';

export function useCreateInvite() {
  const { api } = useSession();
  return useMutation({ mutationFn: (role: InviteRole) => api.request<Invite>('POST', '/invites', { body: { role } }) });
}
