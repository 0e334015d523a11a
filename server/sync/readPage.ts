import { listAudiences } from '../../domain/households/roles';
import type { SyncPosition } from '../../domain/sync/cursor';
import { TABLE_NAMES, type TableName } from '../../domain/sync/tables';
import type { Membership } from '../auth/authenticate';
import type { ServerContext } from '../context';
import { prepareStatement } from '../database/preparedStatement';

const PAGE_ROW_COUNT = 1000;
/** A page ends with the row that takes it past this many bytes of JSON. */
const PAGE_BYTE_COUNT = 1_000_000;
const MAX_APPLIED_COUNT = 5000;

export interface RowChange {
  table: TableName;
  id: string;
  /** Null for a row that was erased, or that the member may no longer see. */
  json: string | null;
}

interface PageSummary {
  /** The last version that the page covers. */
  version: number;
  hasMore: boolean;
  appliedOpIds: string[];
}

export interface SyncPage extends PageSummary {
  changes: RowChange[];
}

// $1 household, $2 row version, $3 removal version, $4 op version, $5 audiences, $6 now, $7 member, $8 role, $9 epoch.
const IS_VISIBLE = '(sync_audience = any($5) and sync_expires_at > $6)';

const CHANGE_QUERIES = [
  ...TABLE_NAMES.map(
    (table) => `
      select '${table}'::text as table_name, id, sync_version, case when ${IS_VISIBLE} then sync_json end as json
      from ${table} where household_id = $1 and sync_version > $2 and (sync_version > $3 or ${IS_VISIBLE})`,
  ),
  'select table_name, id, sync_version, null from tombstones where household_id = $1 and sync_version > $3',
];

// Gives the page's changes, and one row without a table name that holds its PageSummary.
const SELECT_PAGE = prepareStatement(`
  with changes as (
    select * from (
      select *, row_number() over earlier as row_count, coalesce(sum(octet_length(json)) over earlier, 0) as byte_count
      from (${CHANGE_QUERIES.map((query) => `(${query} order by sync_version)`).join(' union all ')}) candidates
      window earlier as (order by sync_version rows unbounded preceding)
      order by sync_version limit ${PAGE_ROW_COUNT}
    ) measured
    where byte_count - coalesce(octet_length(json), 0) < ${PAGE_BYTE_COUNT}
  ), page as materialized (
    select version as head_version, least(version, (
      select sync_version from changes where row_count = ${PAGE_ROW_COUNT} or byte_count >= ${PAGE_BYTE_COUNT}
    )) as version
    from change_logs
    where household_id = $1 and epoch = $9 and pruned_version <= $3
      and exists (select from members where id = $7 and role = $8)
  )
  select table_name as table, id, json from changes
  union all
  select null, null, json_build_object('version', version, 'hasMore', version < head_version, 'appliedOpIds', array(
    select id from op_ledger
    where household_id = $1 and member_id = $7 and sync_version > $4 and status = 200 and version = head_version
    order by sync_version desc limit ${MAX_APPLIED_COUNT}
  ))::text
  from page`);

/** Reads the changes after `position`. Returns undefined if `membership` is out of date. */
export async function readPage(
  { pool, getNow }: ServerContext,
  { householdId, member, head }: Membership,
  { rowVersion, removalVersion, opVersion }: SyncPosition,
): Promise<SyncPage | undefined> {
  const values = [
    householdId,
    rowVersion,
    removalVersion,
    opVersion,
    listAudiences(member),
    getNow(),
    member.id,
    member.role,
    head.epoch,
  ];
  const { rows } = await pool.query<RowChange | { table: null; json: string }>(SELECT_PAGE, values);
  const summaryRow = rows.find((row) => row.table === null);
  const changes = rows.filter((row) => row.table !== null);
  return summaryRow && { changes, ...(JSON.parse(summaryRow.json) as PageSummary) };
}
