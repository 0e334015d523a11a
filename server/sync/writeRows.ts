import { uniq } from 'es-toolkit';

import type { RowWrite } from '../../domain/sync/overlayStore';
import type { OpResult } from '../../domain/sync/protocol';
import { assignRowVersion, getRowAudience, getRowExpiry, type TableName, type Tables } from '../../domain/sync/tables';
import { getOnlyRow } from '../database/getOnlyRow';
import type { Database } from '../database/pool';
import { createStatementCache } from '../database/preparedStatement';
import type { JobRequest } from '../jobs/jobRequest';
import type { TableColumns } from './tableColumns';

export interface LedgerEntry extends OpResult {
  member_id: string;
}

export interface ChangeSet {
  householdId: string;
  /** The household version that the change was computed from. */
  baseVersion: number;
  writes: RowWrite[];
  jobs: JobRequest[];
  ledgerEntries: LedgerEntry[];
}

/** One CTE of the write statement. It takes its records, each with a `household_id`, as one JSON parameter. */
interface WriteStep {
  name: string;
  records: unknown[];
  buildSql(parameter: string): string;
}

const FIXED_PARAMETER_COUNT = 3;
// Every step has this condition, so nothing of a household is written unless its version still matches.
const IS_CLAIMED = 'record.household_id = any(array(select household_id from claim))';
const getStatement = createStatementCache();

function buildUpsertSql(table: TableName, fields: string[], parameter: string): string {
  const fieldNames = fields.map((field) => `"${field}"`);
  const columnNames = [...fieldNames, 'sync_version', 'sync_audience', 'sync_expires_at', 'sync_json'];
  return `
    insert into ${table} (${columnNames.join(', ')})
    select ${fieldNames.map((name) => `record.${name}`).join(', ')}, stored.*
    from json_to_recordset(${parameter}) stored(version bigint, audience text, expires_at timestamptz, fields json),
      json_populate_record(null::${table}, stored.fields) record
    where ${IS_CLAIMED}
    on conflict (id) do update set ${columnNames.map((name) => `${name} = excluded.${name}`).join(', ')}
    where ${table}.household_id = excluded.household_id`;
}

function createUpsertStep(table: TableName, columns: TableColumns, records: unknown[]): WriteStep {
  return {
    name: `upsert_${table}`,
    records,
    buildSql: (parameter) => buildUpsertSql(table, Object.keys(columns[table]), parameter),
  };
}

function createDeleteStep(table: TableName, records: unknown[]): WriteStep {
  return {
    name: `delete_${table}`,
    records,
    buildSql: (parameter) => `
      delete from ${table} where id = any(array(
        select id from json_to_recordset(${parameter}) record(id uuid, household_id uuid)
        where ${IS_CLAIMED} and household_id = (select household_id from ${table} where id = record.id)
      ))`,
  };
}

function createTombstoneStep(records: unknown[]): WriteStep {
  return {
    name: 'insert_tombstones',
    records,
    buildSql: (parameter) => `
      insert into tombstones (household_id, table_name, id, sync_version)
      select * from json_to_recordset(${parameter}) record(household_id uuid, "table" text, id uuid, version bigint)
      where ${IS_CLAIMED}`,
  };
}

function createLedgerStep(changeSets: ChangeSet[]): WriteStep {
  return {
    name: 'insert_ledger',
    records: changeSets.flatMap((changeSet) =>
      changeSet.ledgerEntries.map((entry) => ({
        household_id: changeSet.householdId,
        version: getNewVersion(changeSet),
        ...entry,
      })),
    ),
    buildSql: (parameter) => `
      insert into op_ledger (household_id, sync_version, id, member_id, status, error)
      select * from json_to_recordset(${parameter})
        record(household_id uuid, version bigint, id uuid, member_id uuid, status smallint, error jsonb)
      where ${IS_CLAIMED}`,
  };
}

function createJobStep(changeSets: ChangeSet[]): WriteStep {
  return {
    name: 'add_jobs',
    records: changeSets.flatMap(({ householdId, jobs }) => jobs.map((job) => ({ ...job, household_id: householdId }))),
    buildSql: (parameter) => `
      select graphile_worker.add_job(identifier, payload, run_at := "runAt", job_key := key)
      from json_to_recordset(${parameter})
        record(household_id uuid, identifier text, payload json, "runAt" timestamptz, key text)
      where ${IS_CLAIMED}`,
  };
}

/** Each row gets a version of its own, so a page of /sync can end anywhere. An op that writes no row takes one too. */
function getNewVersion({ baseVersion, writes, ledgerEntries }: ChangeSet): number {
  return baseVersion + Math.max(writes.length, ledgerEntries.length > 0 ? 1 : 0);
}

function buildRowRecord<Table extends TableName>(table: Table, row: Tables[Table], version: number) {
  return {
    version,
    audience: getRowAudience(table, row),
    expires_at: getRowExpiry(table, row) ?? 'infinity',
    fields: assignRowVersion(table, row, version),
  };
}

function listSteps(columns: TableColumns, changeSets: ChangeSet[]): WriteStep[] {
  const writes = changeSets.flatMap(({ householdId, baseVersion, writes: householdWrites }) =>
    householdWrites.map((write, index) => ({ household_id: householdId, version: baseVersion + index + 1, ...write })),
  );
  const removals = writes.filter((write) => write.row === null);
  const writtenTables = uniq(writes.map((write) => write.table)).sort();

  const tableSteps = writtenTables.flatMap((table) => {
    const tableWrites = writes.filter((write) => write.table === table);
    const records = tableWrites.flatMap(({ row, version }) => (row ? buildRowRecord(table, row, version) : []));
    const tableRemovals = removals.filter((removal) => removal.table === table);
    return [createUpsertStep(table, columns, records), createDeleteStep(table, tableRemovals)];
  });
  const steps = [...tableSteps, createTombstoneStep(removals), createLedgerStep(changeSets), createJobStep(changeSets)];
  return steps.filter((step) => step.records.length > 0);
}

/**
 * Raises the version of each household that is still at its base version, and returns their ids.
 * `isShared` says that several households wait for the statement, even if only one has a change.
 */
function createClaimStep(changeSets: ChangeSet[], isShared: boolean): { name: string; values: unknown[]; sql: string } {
  const [changeSet] = changeSets;
  if (changeSet && !isShared) {
    return {
      name: 'claim_one',
      values: [changeSet.householdId, changeSet.baseVersion, getNewVersion(changeSet)],
      sql: 'update change_logs set version = $3 where household_id = $1 and version = $2 returning household_id',
    };
  }
  return {
    name: 'claim_many',
    values: [
      changeSets.map(({ householdId }) => householdId),
      changeSets.map(({ baseVersion }) => baseVersion),
      changeSets.map(getNewVersion),
    ],
    // `skip locked` keeps a household that another writer holds from delaying the others.
    sql: `
      update change_logs set version = ($3::bigint[])[array_position($1::uuid[], household_id)]
      where household_id = any(array(
        select household_id from change_logs
        where household_id = any($1) and version = ($2::bigint[])[array_position($1, household_id)]
        for no key update skip locked
      ))
      returning household_id`,
  };
}

function buildSql(claimSql: string, steps: WriteStep[]): string {
  const ctes = steps.map(
    (step, index) => `${step.name} as (${step.buildSql(`$${FIXED_PARAMETER_COUNT + index + 1}`)})`,
  );
  // PostgreSQL evaluates a CTE that only selects when the main query reads it.
  const jobCount = steps.some((step) => step.name === 'add_jobs') ? ', (select count(*) from add_jobs)' : '';
  return `with claim as (${claimSql}), ${ctes.join(', ')} select household_id ${jobCount} from claim`;
}

/**
 * Stores one change for each of any number of households, in one statement. Returns each household's new
 * version, or null (having written none of its change) if another writer holds it or has passed `baseVersion`.
 */
export async function writeRowsInBatch(
  database: Database,
  columns: TableColumns,
  changeSets: readonly ChangeSet[],
): Promise<(number | null)[]> {
  const changes = changeSets.filter((changeSet) => getNewVersion(changeSet) > changeSet.baseVersion);
  const unclaimedIds = new Set(changes.map(({ householdId }) => householdId));
  if (changes.length > 0) {
    const claim = createClaimStep(changes, changeSets.length > 1);
    const steps = listSteps(columns, changes);
    const statement = getStatement([claim.name, ...steps.map((step) => step.name)], () => buildSql(claim.sql, steps));
    const values = [...claim.values, ...steps.map((step) => JSON.stringify(step.records))];
    const { rows } = await database.query<{ household_id: string }>(statement, values);
    for (const row of rows) unclaimedIds.delete(row.household_id);
  }
  return changeSets.map((changeSet) => (unclaimedIds.has(changeSet.householdId) ? null : getNewVersion(changeSet)));
}

export async function writeRows(
  database: Database,
  columns: TableColumns,
  changeSet: ChangeSet,
): Promise<number | null> {
  return getOnlyRow({ rows: await writeRowsInBatch(database, columns, [changeSet]) });
}
