import { randomUUID } from 'node:crypto';

import { replaceGoogleSources } from '../../../domain/calendars/googleAccounts';
import type { GoogleAccount } from '../../../domain/calendars/types';
import { DomainError } from '../../../domain/errors';
import { assertAdult } from '../../../domain/households/roles';
import { createRow } from '../../../domain/sync/row';
import { requireRow } from '../../../domain/sync/rowStore';
import type { Membership } from '../../auth/authenticate';
import type { ServerContext } from '../../context';
import { runSyncedTransaction } from '../../sync/householdTransaction';
import { encryptSecret } from '../secrets';
import type { GoogleClient } from './client';
import { GoogleFailure } from './failures';

interface Authorization {
  code: string;
  codeVerifier: string;
}

export function createInvalidConsentError(): DomainError {
  return new DomainError(422, 'google_consent_invalid', 'code or state is expired, used or not for this member');
}

/** Google's 401 and 403 must not become ours: the app signs out on one and reports "not allowed" on the other. */
async function redeemAuthorization(client: GoogleClient, { code, codeVerifier }: Authorization) {
  try {
    const { refreshToken, canRead, canWrite } = await client.exchangeCode(code, codeVerifier);
    if (!canRead) throw new DomainError(422, 'google_scope_missing', 'The grant lacks a scope for reading calendars');
    if (!refreshToken) throw createInvalidConsentError();
    const calendars = await client.listCalendars();
    // The primary calendar's id is the account's address, which saves asking for the email scope.
    const email = calendars.find((calendar) => calendar.isPrimary)?.id;
    if (!email) throw new GoogleFailure('refused');
    return { refreshToken, canWrite, calendars, email };
  } catch (error) {
    if (!(error instanceof GoogleFailure)) throw error;
    if (error.kind === 'grant_invalid') throw createInvalidConsentError();
    throw new DomainError(502, 'google_calendar_unavailable', error.message);
  }
}

/** Adds a Google account for the caller, or renews the grant of one that they connected before. */
export async function connectGoogleAccount(
  context: ServerContext,
  client: GoogleClient,
  { householdId, member }: Membership,
  authorization: Authorization,
): Promise<GoogleAccount> {
  const { refreshToken, canWrite, calendars, email } = await redeemAuthorization(client, authorization);
  const encryptedToken = await encryptSecret(context.settings, 'google-token', refreshToken);
  const newId = randomUUID();

  return runSyncedTransaction(context, async ({ database, changeHousehold }) => {
    const account = await changeHousehold(householdId, (store, now) => {
      assertAdult(requireRow(store, 'members', member.id), 'manage calendars');
      const [existing] = store.find('google_accounts', { member_id: member.id, email });
      const fields = { member_id: member.id, email, can_write: canWrite, needs_reconnect: false, updated_at: now };
      const row = existing ? { ...existing, ...fields } : createRow(newId, householdId, now, fields);
      store.put('google_accounts', row);
      replaceGoogleSources(store, row.id, calendars, { now, createId: randomUUID });
      return row;
    });
    await database.query(
      `insert into google_connections (account_id, encrypted_refresh_token) values ($1, $2)
       on conflict (account_id) do update set encrypted_refresh_token = $2, failure_count = 0, retry_at = null`,
      [account.id, encryptedToken],
    );
    return account;
  });
}
