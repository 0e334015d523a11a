import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';

import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import type { AddedFeed, FeedFields } from '../domain/calendars/feedLink';
import { CONSENT_RETURN_URL } from '../domain/calendars/googleAccounts';
import type { GoogleAccount } from '../domain/calendars/types';
import { DomainError } from '../domain/errors';

/** Covers the server's own limits for fetching and parsing a feed. */
const ADD_FEED_TIMEOUT_MS = 35_000;

const consentSchema = z.object({ url: z.url() });

interface ConsentOptions {
  /** The account to reconnect. */
  email?: string;
  can_write?: boolean;
}

export function useConnectGoogle() {
  const { api } = useSession();
  const { openConsentPage } = useServices();
  const [isBrowserOpen, setIsBrowserOpen] = useState(false);
  const { mutateAsync, isPending, error } = useMutation({
    async mutationFn(body: ConsentOptions) {
      const { url } = await api.request<{ url: string }>('POST', '/google-calendar/consents', {
        body,
        replySchema: consentSchema,
      });
      setIsBrowserOpen(true);
      const returnedUrl = await openConsentPage(url, CONSENT_RETURN_URL).finally(() => setIsBrowserOpen(false));
      const reply = Object.fromEntries(new URL(returnedUrl ?? CONSENT_RETURN_URL).searchParams);
      if (!reply.code) return false;
      const account = await api.request<GoogleAccount>('POST', '/google-calendar/accounts', { body: reply });
      if (body.can_write && !account.can_write) {
        throw new DomainError(422, 'google_scope_missing', 'The grant lacks the scope for writing events');
      }
      return true;
    },
  });
  return {
    /** Resolves false if the user backs out, or on a failure, which `consentRequest` then holds. */
    connectGoogle: async (options: ConsentOptions) => !isPending && mutateAsync(options).catch(() => false),
    // The slow-call spinner is a modal, which must not open over the system's browser sheet.
    consentRequest: { isPending: isPending && !isBrowserOpen, error },
  };
}

export function useDisconnectGoogle() {
  const { api } = useSession();
  return useMutation({
    mutationFn: (accountId: string) => api.request('DELETE', `/google-calendar/accounts/${accountId}`),
  });
}

export function useAddFeed() {
  const { api } = useSession();
  return useMutation({
    mutationFn: (body: FeedFields & { id: string }) =>
      api.request<AddedFeed>('POST', '/calendar-feeds', { body, timeoutMs: ADD_FEED_TIMEOUT_MS }),
  });
}
