import { useQuery } from '@tanstack/react-query';

import { capabilitiesSchema, NO_CAPABILITIES, type Capabilities } from '../domain/accounts/capabilities';
import { useSessionManager } from './useSessionManager';

/** The server's optional services. All are false until the server has answered. */
export function useCapabilities(): Capabilities {
  const { publicApi } = useSessionManager();
  const { data } = useQuery({
    queryKey: ['capabilities'],
    queryFn: ({ signal }) =>
      publicApi.request<Capabilities>('GET', '/capabilities', { replySchema: capabilitiesSchema, signal }),
    // No screen shows this request's failure, so nobody could retry it by hand.
    retry: true,
  });
  return data ?? NO_CAPABILITIES;
}
