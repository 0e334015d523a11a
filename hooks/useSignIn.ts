import { useMutation } from '@tanstack/react-query';

import type { SignInResponse } from '../domain/accounts/schemas';
import { useSessionManager } from './useSessionManager';

export function useRequestCode() {
  const { publicApi } = useSessionManager();
  return useMutation({ mutationFn: (body: { email: string }) => publicApi.request('POST', '/auth/code', { body }) });
}

export function useVerifyCode() {
  const sessionManager = useSessionManager();
  return useMutation({
    async mutationFn(body: { email: string; code: string }) {
      await sessionManager.signIn(
        await sessionManager.publicApi.request<SignInResponse>('POST', '/auth/verify', { body }),
      );
    },
  });
}
