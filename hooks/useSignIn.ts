import { useMutation } from '@tanstack/react-query';

import type { SignInAddress, SignInResponse } from '../domain/accounts/schemas';
import { hasErrorCode } from '../domain/errors';
import type { GoogleCredential } from '../lib/session/googleAccountPicker';
import type { SessionManager } from '../lib/session/sessionManager';
import { useSessionManager } from './useSessionManager';

/** A sign-in that waits for the code that was sent to `address`. */
export interface CodeChallenge {
  address: SignInAddress;
  /** Set when the code confirms the address of a Google account. */
  googleIdToken?: string;
}

async function requestCode({ publicApi }: SessionManager, address: SignInAddress): Promise<void> {
  await publicApi.request('POST', '/auth/code', { body: address });
}

async function signIn(sessionManager: SessionManager, path: '/auth/verify' | '/auth/google', body: object) {
  await sessionManager.signIn(await sessionManager.publicApi.request<SignInResponse>('POST', path, { body }));
}

export function useRequestCode() {
  const sessionManager = useSessionManager();
  return useMutation({ mutationFn: (address: SignInAddress) => requestCode(sessionManager, address) });
}

export function useVerifyCode({ address, googleIdToken }: CodeChallenge) {
  const sessionManager = useSessionManager();
  return useMutation({
    mutationFn: (code: string) =>
      googleIdToken
        ? signIn(sessionManager, '/auth/google', { id_token: googleIdToken, code })
        : signIn(sessionManager, '/auth/verify', { ...address, code }),
  });
}

/** Signs in, or sends a code and calls `onChallenge` when the server does not take Google's word for the address. */
export function useGoogleSignIn(onChallenge: (challenge: CodeChallenge) => void) {
  const sessionManager = useSessionManager();
  return useMutation({
    async mutationFn({ idToken, email }: GoogleCredential) {
      try {
        await signIn(sessionManager, '/auth/google', { id_token: idToken });
      } catch (error) {
        if (!hasErrorCode(error, 'email_code_required')) throw error;
        await requestCode(sessionManager, { email });
        onChallenge({ address: { email }, googleIdToken: idToken });
      }
    },
  });
}
