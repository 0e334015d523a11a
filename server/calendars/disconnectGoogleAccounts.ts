import { eraseSource } from '../../domain/calendars/sourceOps';
import type { ServerContext } from '../context';
import { changeHousehold } from '../sync/householdTransaction';

/**
 * Erases the members' Google accounts with their tokens, calendars and events. Call it outside any
 * transaction, before the members or their calendars are removed: their tokens go with them.
 */
export async function disconnectGoogleAccounts(context: ServerContext, memberIds: string[]): Promise<void> {
  const { rows } = await context.pool.query<{ id: string; household_id: string }>(
    'select id, household_id from google_accounts where member_id = any($1)',
    [memberIds],
  );
  for (const account of rows) {
    await changeHousehold(context, account.household_id, (store) => {
      for (const { id } of store.find('calendar_sources', { google_account_id: account.id })) eraseSource(store, id);
      store.remove('google_accounts', account.id);
    });
  }
}
