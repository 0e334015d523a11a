import type { RowWrite } from '../../domain/sync/overlayStore';
import type { OpResult } from '../../domain/sync/protocol';
import { assignRowVersion, getRowAudience, getRowExpiry, TABLE_NAMES, type TableName } from '../../domain/sync/tables';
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

/** One CTE of the write statement. It takes its records as a single JSON parameter. */
interface WriteStep {
  name: string;
  records: unknown[];
  buildSql(parameter: string): string;
}

const FIXED_PARAMETER_COUNT = 3;
const getStatement = createStatementCache();

function createUpsertStep(table: TableName, columnNames: string[], records: unknown[]): WriteStep {
  return {
    name: `upsert_${table}`,
    records,
    buildSql: (parameter) => `
      insert into ${table} (${columnNames.join(', ')})
      select ${columnNames.join(', ')} from claim, json_populate_recordset(null::${table}, ${parameter})
      on conflict (id) do update set ${columnNames.map((name) => `${name} = excluded.${name}`).join(', ')}
      where ${table}.household_id = $1`,
  };
}

function createDeleteStep(table: TableName, ids: string[]): WriteStep {
  return {
    name: `delete_${table}`,
    records: ids,
    buildSql: (parameter) => `
      delete from ${table}
      where id = any(array(select value::uuid from claim, json_array_elements_text(${parameter}))) and household_id = $1`,
  };
}

function createTombstoneStep(records: unknown[]): WriteStep {
  return {
    name: 'insert_tombstones',
    records,
    buildSql: (parameter) => `
      insert into tombstones (household_id, table_name, id, sync_version)
      select $1, removal.* from claim, json_to_recordset(${parameter}) removal("table" text, id uuid, version bigint)`,
  };
}

function createLedgerStep(records: LedgerEntry[]): WriteStep {
  return {
    name: 'insert_ledger',
    records,
    buildSql: (parameter) => `
      insert into op_ledger (household_id, sync_version, id, member_id, status, error)
      select $1, $3, entry.*
      from claim, json_to_recordset(${parameter}) entry(id uuid, member_id uuid, status smallint, error jsonb)`,
  };
}

function createJobStep(records: JobRequest[]): WriteStep {
  return {
    name: 'add_jobs',
    records,
    buildSql: (parameter) => `
      select graphile_worker.add_job(identifier, payload, run_at := "runAt", job_key := key)
      from claim, json_to_recordset(${parameter}) job(identifier text, payload json, "runAt" timestamptz, key text)`,
  };
}

function listSteps(columns: TableColumns, { baseVersion, writes, jobs, ledgerEntries }: ChangeSet): WriteStep[] {
  // Each row gets a version of its own, so a page of /sync can end anywhere.
  const versionedWrites = writes.map((write, index) => ({ ...write, version: baseVersion + index + 1 }));
  const removals = versionedWrites.filter((write) => write.row === null);
  const writtenTables = TABLE_NAMES.filter((table) => writes.some((write) => write.table === table));

  const tableSteps = writtenTables.flatMap((table) => {
    const records = [];
    const removedIds = [];
    for (const { id, row, version } of versionedWrites.filter((write) => write.table === table)) {
      if (row) {
        const expiry = getRowExpiry(table, row) ?? 'infinity';
        records.push({
          ...assignRowVersion(table, row, version),
          sync_version: version,
          sync_audience: getRowAudience(table, row),
          sync_expires_at: expiry,
          sync_json_length: JSON.stringify(row).length,
        });
      } else {
        removedIds.push(id);
      }
    }
    return [createUpsertStep(table, columns[table].names, records), createDeleteStep(table, removedIds)];
  });
  const steps = [...tableSteps, createTombstoneStep(removals), createLedgerStep(ledgerEntries), createJobStep(jobs)];
  return steps.filter((step) => step.records.length > 0);
}

function buildSql(steps: WriteStep[]): string {
  const ctes = steps.map(
    (step, index) => `${step.name} as (${step.buildSql(`$${FIXED_PARAMETER_COUNT + index + 1}`)})`,
  );
  // PostgreSQL evaluates a CTE that only selects when the main query reads it.
  const jobCount = steps.some((step) => step.name === 'add_jobs') ? '(select count(*) from add_jobs)' : '0';
  // Every step selects from `claim`, so nothing is written unless the version still matches.
  return `
    with claim as (
      update change_logs set version = $3 where household_id = $1 and version = $2 returning true as is_claimed
    ), ${ctes.join(', ')}
    select ${jobCount} as job_count from claim`;
}

/**
 * Stores a change atomically, in one statement. Returns the household's new version, or null
 * (having written nothing) if another writer changed the household after `baseVersion`.
 */
export async function writeRows(
  database: Database,
  columns: TableColumns,
  changeSet: ChangeSet,
): Promise<number | null> {
  const { householdId, baseVersion, writes } = changeSet;
  const steps = listSteps(columns, changeSet);
  if (steps.length === 0) return baseVersion;

  const statement = getStatement(
    steps.map((step) => step.name),
    () => buildSql(steps),
  );

  const newVersion = baseVersion + Math.max(writes.length, 1);
  const values = [householdId, baseVersion, newVersion, ...steps.map((step) => JSON.stringify(step.records))];
  const { rowCount } = await database.query({ ...statement, values });
  return rowCount === 1 ? newVersion : null;
}
