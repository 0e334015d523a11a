import { listAudiences } from '../../domain/households/roles';
import type { SyncPosition } from '../../domain/sync/cursor';
import { TABLE_NAMES } from '../../domain/sync/tables';
import type { Membership } from '../auth/authenticate';
import type { ServerContext } from '../context';
import { prepareStatement, type PreparedStatement } from '../database/preparedStatement';
import type { TableColumns } from './tableColumns';

const PAGE_ROW_COUNT = 1000;
/** A page ends with the row that takes it past this many characters of JSON. */
const PAGE_JSON_LENGTH = 1_000_000;
/** This many changes are sent without measuring them, which keeps a live update cheap. */
const UNMEASURED_ROW_COUNT = 10;
const MAX_APPLIED_COUNT = 5000;

export interface SyncPage {
  /** The last version that the page covers. */
  version: number;
  hasMore: boolean;
  /** JSON text from PostgreSQL, sent on as is: parsing it would cost more than the query. */
  rowsJson: string;
  removedJson: string;
  appliedJson: string;
}

// $1 household, $2 row version, $3 removal version, $4 op version, $5 audiences, $6 now, $7 member, $8 role, $9 epoch.
const IS_VISIBLE = '(sync_audience = any($5) and sync_expires_at > $6)';
const IS_IN_PAGE = 'household_id = $1 and sync_version <= page.version';

function buildStatement(columns: TableColumns): PreparedStatement {
  const versionQueries = TABLE_NAMES.map(
    (table) => `(
      select sync_version, case when ${IS_VISIBLE} then sync_json_length else 0 end as json_length from ${table}
      where household_id = $1 and sync_version > $2 and (${IS_VISIBLE} or sync_version > $3)
      order by sync_version limit ${PAGE_ROW_COUNT})`,
  );
  const rowQueries = TABLE_NAMES.map(
    (table) => `
      select '${table}' as table_name, json_agg(found) as found_rows
      from (select ${columns[table].selectList} from ${table} where ${IS_IN_PAGE} and sync_version > $2 and ${IS_VISIBLE}) found
      having count(*) > 0`,
  );
  // A row that the member may no longer see is reported as removed, like one that was erased.
  const removalQueries = TABLE_NAMES.map(
    (table) => `
      select '${table}' as table_name, id, ${IS_VISIBLE} as is_visible from ${table}
      where ${IS_IN_PAGE} and sync_version > $3`,
  );
  return prepareStatement(`
    with page as materialized (
      select version as head_version, coalesce((
        select sync_version from (
          select sync_version, count(*) over earlier as row_count, sum(json_length) over earlier as json_length from (
            ${versionQueries.join(' union all ')} union all
            (select sync_version, 0 from tombstones where household_id = $1 and sync_version > $3
             order by sync_version limit ${PAGE_ROW_COUNT})
          ) versions
          where change_logs.version - $2 > ${UNMEASURED_ROW_COUNT}
          window earlier as (order by sync_version rows unbounded preceding)
        ) totals
        where row_count >= ${PAGE_ROW_COUNT} or json_length >= ${PAGE_JSON_LENGTH}
        order by sync_version limit 1
      ), version) as version
      from change_logs
      where household_id = $1 and epoch = $9 and pruned_version <= $3
        and exists (select from members where id = $7 and role = $8)
    )
    select
      page.version::float8 as version,
      page.version < head_version as "hasMore",
      (select coalesce(json_object_agg(table_name, found_rows), '{}')::text
       from (${rowQueries.join(' union all ')}) changed) as "rowsJson",
      (select coalesce(json_object_agg(table_name, ids), '{}')::text from (
         select table_name, json_agg(id) as ids from (
           select table_name, id from (
             ${removalQueries.join(' union all ')} union all
             select table_name, id, false from tombstones where ${IS_IN_PAGE} and sync_version > $3
           ) candidates
           group by table_name, id having not bool_or(is_visible)
         ) removals
         group by table_name
       ) removed) as "removedJson",
      (select coalesce(json_agg(id), '[]')::text from (
         select id from op_ledger
         where household_id = $1 and member_id = $7 and sync_version > $4 and status = 200 and page.version = head_version
         order by sync_version desc limit ${MAX_APPLIED_COUNT}
       ) applied) as "appliedJson"
    from page`);
}

let statement: PreparedStatement | undefined;

/** Reads the changes after `position`. Returns undefined if `membership` is out of date. */
export async function readPage(
  { pool, tableColumns, getNow }: ServerContext,
  { householdId, member, head }: Membership,
  { rowVersion, removalVersion, opVersion }: SyncPosition,
): Promise<SyncPage | undefined> {
  statement ??= buildStatement(tableColumns);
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
  const { rows } = await pool.query<SyncPage>({ ...statement, values });
  return rows[0];
}
