import { DomainError } from '../../domain/errors';
import type { RowQuery } from '../../domain/sync/rowStore';
import type { ChangeContext } from '../context';
import { runInTransaction, type Database } from '../database/pool';
import { computeChange, type HouseholdChange } from './computeChange';
import { HouseholdSnapshot } from './householdSnapshot';
import { readRows } from './readRows';
import { writeRows } from './writeRows';

export interface SyncedTransaction {
  /** For tables that are not synced. Synced rows are written through `changeHousehold` only. */
  database: Database;
  changeHousehold<Result>(householdId: string, change: HouseholdChange<Result>): Promise<Result>;
}

/** Blocks every other writer of the household until the transaction ends. */
export async function lockHousehold(database: Database, householdId: string): Promise<void> {
  await database.query('select from change_logs where household_id = $1 for update', [householdId]);
}

/** A transaction that can change synced rows along with other tables. Waiting phones wake on commit. */
export async function runSyncedTransaction<Result>(
  context: ChangeContext,
  run: (transaction: SyncedTransaction) => Promise<Result>,
): Promise<Result> {
  const newVersions = new Map<string, number>();

  async function applyChange<Value>(database: Database, householdId: string, change: HouseholdChange<Value>) {
    await lockHousehold(database, householdId);
    const snapshot = new HouseholdSnapshot(householdId);
    const queries: RowQuery[] = [
      { table: 'households', criteria: { id: householdId } },
      { table: 'members', criteria: {} },
    ];
    const { version: baseVersion } = await readRows(database, context.tableColumns, { snapshot, queries });
    if (baseVersion === null) throw new DomainError(404, 'not_found', `Household ${householdId} does not exist`);

    const { result, writes, jobs } = await computeChange(context, database, snapshot, change);
    const changeSet = { householdId, baseVersion, writes, jobs, ledgerEntries: [] };
    const version = await writeRows(database, context.tableColumns, changeSet);
    if (version === null) throw new Error(`Household ${householdId} changed while it was locked`);
    if (version > baseVersion) newVersions.set(householdId, version);
    return result;
  }

  const result = await runInTransaction(context.pool, (database) =>
    run({ database, changeHousehold: (householdId, change) => applyChange(database, householdId, change) }),
  );
  for (const [householdId, version] of newVersions) context.notifier.publish(householdId, version);
  return result;
}

/** Changes one household's synced rows outside `POST /ops`: from another route or from a job. */
export function changeHousehold<Result>(
  context: ChangeContext,
  householdId: string,
  change: HouseholdChange<Result>,
): Promise<Result> {
  return runSyncedTransaction(context, (transaction) => transaction.changeHousehold(householdId, change));
}
