// Leases and back-off use the database's clock, as the job queue does.
import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import { random } from 'es-toolkit';

import type { Database } from '../../database/pool';

const FIRST_BACKOFF_MS = 30 * millisecondsInSecond;
const MAX_BACKOFF_MS = millisecondsInHour;
const QUOTA_PAUSE_MS = 6 * millisecondsInHour;

export interface Connection {
  account_id: string;
  household_id: string;
  encrypted_refresh_token: string;
  failure_count: number;
}

/** Returns undefined if the account is gone, needs reconnecting, is backing off or is being synced by another job. */
export async function acquireConnection(database: Database, accountId: string): Promise<Connection | undefined> {
  const { rows } = await database.query<Connection>(
    `update google_connections set lease_expires_at = now() + interval '10 minutes'
     from google_accounts
     where account_id = $1 and id = account_id and not needs_reconnect
       and greatest(lease_expires_at, retry_at, now()) = now()
     returning account_id, household_id, encrypted_refresh_token, failure_count`,
    [accountId],
  );
  return rows[0];
}

/** `delayMs` is the back-off after a failure, or undefined after a success. */
export async function releaseConnection(
  database: Database,
  accountId: string,
  delayMs: number | undefined,
): Promise<void> {
  await database.query(
    `update google_connections
     set lease_expires_at = null, retry_at = now() + $2::float8 * interval '1 millisecond',
       failure_count = case when $2 is null then 0 else failure_count + 1 end
     where account_id = $1`,
    [accountId, delayMs],
  );
}

/** When a job with work left should run again. Undefined if the account cannot be synced any more. */
export async function getNextAttemptTime(database: Database, accountId: string): Promise<Date | undefined> {
  const { rows } = await database.query<{ run_at: Date }>(
    `select greatest(retry_at, now() + interval '1 second') as run_at
     from google_connections join google_accounts on id = account_id where id = $1 and not needs_reconnect`,
    [accountId],
  );
  return rows[0]?.run_at;
}

export function getBackoffMs(failureCount: number, isQuotaExceeded: boolean): number {
  if (isQuotaExceeded) return QUOTA_PAUSE_MS;
  return Math.min(FIRST_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS) * random(0.75, 1);
}
