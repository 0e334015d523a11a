import { ApiClient } from '../../lib/api/apiClient';
import type { Services } from '../../lib/services';
import { createStoredState } from './storedState';

/** What the stand-in's user does on Google's consent page. Without `email`, the local Google picks the account. */
const consentAnswer = createStoredState<{ email?: string; isCancelled?: boolean }>('googleConsentAnswer', {});

export function createBrowserConsentPage(apiUrl: string): Services['openConsentPage'] {
  const api = new ApiClient({ baseUrl: apiUrl, fetch: (url, init) => fetch(url, init) });
  return async (url) => {
    const { email, isCancelled } = consentAnswer.read();
    return isCancelled ? null : api.request<string>('POST', '/dev/google-oauth/approvals', { body: { url, email } });
  };
}
