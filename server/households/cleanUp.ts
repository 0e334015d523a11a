import { hasErrorCode } from '../../domain/errors';
import { PURGEABLE_TABLES, purgeExpiredRows, SERVER_RETENTION_MS } from '../../domain/households/retention';
import { addMs } from '../../domain/time/timestamps';
import type { ChangeContext } from '../context';
import { changeHousehold } from '../sync/householdTransaction';

async function listHouseholdIds({ pool }: ChangeContext, table: string, column: string, cutoff: string) {
  const { rows } = await pool.query<{ household_id: string }>(
    `select distinct household_id from ${table} where ${column} <= $1`,
    [cutoff],
  );
  return rows.map((row) => row.household_id);
}

async function purgeRows(context: ChangeContext, cutoff: string): Promise<void> {
  for (const table of PURGEABLE_TABLES) {
    const column = table === 'tasks' ? 'deleted_at' : 'sync_expires_at';
    for (const householdId of await listHouseholdIds(context, table, column, cutoff)) {
      try {
        await changeHousehold(context, householdId, (store) => purgeExpiredRows(store, table, cutoff));
      } catch (error) {
        // The household was deleted after it was listed.
        if (!hasErrorCode(error, 'not_found')) throw error;
      }
    }
  }
}

/** Raises `pruned_version` in the same statement, so a cursor that needs an erased tombstone gets a reset. */
async function pruneTombstones(context: ChangeContext, cutoff: string): Promise<void> {
  for (const householdId of await listHouseholdIds(context, 'tombstones', 'created_at', cutoff)) {
    await context.pool.query(
      `with pruned as (delete from tombstones where household_id = $1 and created_at <= $2 returning sync_version)
       update change_logs set pruned_version = greatest(pruned_version, (select max(sync_version) from pruned))
       where household_id = $1`,
      [householdId, cutoff],
    );
  }
}

/** Never touches `op_ledger`: a phone may repeat an op after any length of time. */
export async function cleanUpHouseholds(context: ChangeContext): Promise<void> {
  const cutoff = addMs(context.getNow(), -SERVER_RETENTION_MS);
  await pruneTombstones(context, cutoff);
  await purgeRows(context, cutoff);
}
