import { withTimeout } from 'es-toolkit';

import { eraseGoogleAccount } from '../../domain/calendars/googleAccounts';
import type { ServerContext } from '../context';
import { changeHousehold } from '../sync/householdTransaction';
import { GoogleClient } from './google/client';
import { decryptSecret } from './secrets';

const REVOCATION_TIMEOUT_MS = 5000;

interface StoredAccount {
  id: string;
  household_id: string;
  email: string;
  encrypted_refresh_token: string;
}

/** Revoking ends every grant of the Google account, so it waits for the last member who connected it. */
async function revokeGrant({ pool, settings, googleCalendar }: ServerContext, account: StoredAccount): Promise<void> {
  const { rowCount } = await pool.query('select from google_accounts where email = $1', [account.email]);
  const refreshToken = await decryptSecret(settings, 'google-token', account.encrypted_refresh_token);
  if (rowCount !== 0 || !refreshToken || !googleCalendar) return;
  const client = await GoogleClient.create(googleCalendar);
  await withTimeout(() => client.revokeToken(refreshToken), REVOCATION_TIMEOUT_MS);
}

/**
 * Erases the members' Google accounts, or only `accountId`, with their tokens, calendars and events, then tries to
 * revoke the grants. Call it outside any transaction, before the members or their calendars are removed: their
 * tokens go with them.
 */
export async function disconnectGoogleAccounts(
  context: ServerContext,
  memberIds: string[],
  accountId?: string,
): Promise<void> {
  const { rows: accounts } = await context.pool.query<StoredAccount>(
    `select id, household_id, email, encrypted_refresh_token from google_accounts join google_connections on account_id = id
     where member_id = any($1) and id = coalesce($2, id)`,
    [memberIds, accountId],
  );
  for (const account of accounts) {
    await changeHousehold(context, account.household_id, (store) => eraseGoogleAccount(store, account.id));
  }
  const logFailure = (error: unknown) => context.logger.warn({ err: error }, 'Revoking a Google grant failed');
  await Promise.all(accounts.map((account) => revokeGrant(context, account).catch(logFailure)));
}
