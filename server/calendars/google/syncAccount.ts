import { randomUUID } from 'node:crypto';

import { replaceGoogleSources } from '../../../domain/calendars/googleAccounts';
import { padWindow } from '../../../domain/calendars/timeWindow';
import type { CalendarSource, GoogleAccount } from '../../../domain/calendars/types';
import { DomainError } from '../../../domain/errors';
import { requireRow } from '../../../domain/sync/rowStore';
import type { ServerContext } from '../../context';
import { changeHousehold, lockHousehold, runSyncedTransaction } from '../../sync/householdTransaction';
import { importEvents } from '../importEvents';
import { decryptSecret } from '../secrets';
import { GoogleClient } from './client';
import { acquireConnection, getBackoffMs, getNextAttemptTime, releaseConnection, type Connection } from './connections';
import { toImportedEvents } from './eventMapping';
import { GoogleFailure, isFailure } from './failures';
import { writeCopies } from './writeCopies';

/** An edit to a household event needs no read. */
export type SyncMode = 'full' | 'write';

/** Loads each source just before its turn, so that a toggle turned off meanwhile is honored. */
async function* iterateSources(context: ServerContext, accountId: string, toggle: 'shared' | 'write_target') {
  let source: CalendarSource | undefined;
  do {
    const result: { rows: { source: CalendarSource }[] } = await context.pool.query(
      `select sync_json::json as source from calendar_sources
       where google_account_id = $1 and ${toggle} and id::text > $2 order by id::text limit 1`,
      [accountId, source?.id ?? ''],
    );
    source = result.rows[0]?.source;
    if (source) yield source;
  } while (source);
}

/** Does nothing if the member has reconnected since `connection` was read. */
function flagAccount(context: ServerContext, connection: Connection, changes: Partial<GoogleAccount>): Promise<void> {
  return runSyncedTransaction(context, async (transaction) => {
    await lockHousehold(transaction.database, connection.household_id);
    const { rowCount } = await transaction.database.query(
      'select from google_connections where account_id = $1 and encrypted_refresh_token = $2',
      [connection.account_id, connection.encrypted_refresh_token],
    );
    if (rowCount === 0) return;
    await transaction.changeHousehold(connection.household_id, (store) =>
      store.put('google_accounts', { ...requireRow(store, 'google_accounts', connection.account_id), ...changes }),
    );
  });
}

async function readAccount(context: ServerContext, client: GoogleClient, connection: Connection): Promise<void> {
  const { account_id: accountId, household_id: householdId } = connection;
  const calendars = await client.listCalendars();
  await changeHousehold(context, householdId, (store, now) =>
    replaceGoogleSources(store, accountId, calendars, { now, createId: randomUUID }),
  );
  for await (const source of iterateSources(context, accountId, 'shared')) {
    await importEvents(context, source, async (window) => {
      try {
        return toImportedEvents(await client.listEvents(source.external_id, padWindow(window)), householdId);
      } catch (error) {
        if (!isFailure(error, 'gone', 'refused')) throw error;
        throw new DomainError(422, 'fetch_bad_status', 'Google refused to list the calendar');
      }
    });
  }
}

/** Returns whether changes remain. */
async function writeAccount(context: ServerContext, client: GoogleClient, connection: Connection): Promise<boolean> {
  let hasWorkLeft = false;
  try {
    for await (const source of iterateSources(context, connection.account_id, 'write_target')) {
      if (await writeCopies(context, client, source)) hasWorkLeft = true;
    }
  } catch (error) {
    if (!isFailure(error, 'scope_missing')) throw error;
    await flagAccount(context, connection, { can_write: false });
  }
  return hasWorkLeft;
}

/** Syncs one account, one job at a time. Returns when to run again, if work is left. */
export async function syncGoogleAccount(
  context: ServerContext,
  accountId: string,
  mode: SyncMode,
): Promise<Date | undefined> {
  const { pool, settings, googleCalendar } = context;
  if (!googleCalendar) return undefined;
  const connection = await acquireConnection(pool, accountId);
  if (!connection) return getNextAttemptTime(pool, accountId);

  let backoffMs: number | undefined;
  try {
    const refreshToken = await decryptSecret(settings, 'google-token', connection.encrypted_refresh_token);
    if (!refreshToken) throw new GoogleFailure('grant_invalid');
    const client = await GoogleClient.create(googleCalendar, refreshToken);
    if (mode === 'full') await readAccount(context, client, connection);
    if (!(await writeAccount(context, client, connection))) return undefined;
  } catch (error) {
    const wasDisconnected = error instanceof DomainError && error.code === 'not_found';
    if (wasDisconnected) return undefined;
    if (!(error instanceof GoogleFailure)) throw error;
    context.logger.warn({ kind: error.kind, accountId }, 'Google Calendar sync failed');
    if (isFailure(error, 'grant_invalid', 'scope_missing'))
      await flagAccount(context, connection, { needs_reconnect: true });
    else backoffMs = getBackoffMs(connection.failure_count, error.kind === 'quota');
  } finally {
    await releaseConnection(pool, accountId, backoffMs);
  }
  return getNextAttemptTime(pool, accountId);
}
