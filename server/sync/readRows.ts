import { groupBy, sortBy, uniqBy } from 'es-toolkit';

import type { Member } from '../../domain/households/types';
import type { OpResult } from '../../domain/sync/protocol';
import type { RowQuery } from '../../domain/sync/rowStore';
import type { TableName, Tables } from '../../domain/sync/tables';
import { getOnlyRow } from '../database/getOnlyRow';
import type { Database } from '../database/pool';
import { createStatementCache } from '../database/preparedStatement';
import { getQueryKey, type HouseholdSnapshot } from './householdSnapshot';
import type { TableColumns } from './tableColumns';

export interface ReadRequest {
  queries: RowQuery[];
  /** Sessions to authenticate against the household, and ops to look up in the ledger. */
  opRequests?: { tokenHashes: string[]; opIds: string[]; now: string };
}

export interface ReadResult {
  /** The household's version, or null if it does not exist. */
  version: number | null;
  membersByTokenHash: Partial<Record<string, Member>>;
  ledger: OpResult[];
}

/** Queries on the same table and fields, which one subquery serves. */
interface QueryGroup {
  key: string;
  table: TableName;
  fields: string[];
  valueLists: unknown[][];
}

const FIXED_PARAMETER_COUNT = 4;
const getStatement = createStatementCache();

function groupQueries(queries: RowQuery[]): QueryGroup[] {
  const queriesByKey = groupBy(uniqBy(queries, getQueryKey), ({ table, criteria }) =>
    [table, ...Object.keys(criteria)].join(),
  );
  const groups = Object.entries(queriesByKey).map(([key, groupedQueries]) => {
    const [table, ...fields] = key.split(',') as [TableName, ...string[]];
    const criteriaList: Record<string, unknown>[] = groupedQueries.map((query) => query.criteria);
    return { key, table, fields, valueLists: fields.map((field) => criteriaList.map((criteria) => criteria[field])) };
  });
  return sortBy(groups, ['key']);
}

/** `parameters` are arrays, one for each field, that together list the criteria. */
function buildGroupSql(columns: TableColumns, { table, fields }: QueryGroup, parameters: string[]): string {
  const { selectList, typesByName } = columns[table];
  const conditions = fields.map((field) => `${table}."${field}" = criteria."${field}"`);
  // Ids are looked up across households, so that another household's id is refused rather than reused.
  if (!fields.includes('id')) conditions.push('household_id = $1');
  const lookup = `select ${selectList} from ${table} where ${conditions.join(' and ')}`;
  if (fields.length === 0) return lookup;

  // `offset 0` keeps this one index lookup for each criterion. As a join, or with `= any`, the planner
  // may read all of the household's rows instead.
  const arrays = fields.map((field, index) => `${parameters[index]}::${typesByName[field]}[]`);
  return `select matched.* from unnest(${arrays.join(', ')}) criteria("${fields.join('", "')}"), lateral (${lookup} offset 0) matched`;
}

function buildSql(columns: TableColumns, groups: QueryGroup[]): string {
  let parameterCount = FIXED_PARAMETER_COUNT;
  const subqueries = groups.map((group) => {
    const parameters = group.fields.map(() => `$${++parameterCount}`);
    return `(select coalesce(json_agg(found), '[]') from (${buildGroupSql(columns, group, parameters)}) found)`;
  });
  return `
    select
      (select version::float8 from change_logs where household_id = $1) as version,
      (select coalesce(json_object_agg(token_hash, member), '{}')
       from sessions, lateral (
         select ${columns.members.selectList} from members
         where members.user_id = sessions.user_id and household_id = $1 limit 1
       ) member
       where token_hash = any($2) and expires_at > $3) as "membersByTokenHash",
      (select coalesce(json_strip_nulls(json_agg(result)), '[]')
       from unnest($4::uuid[]) as op_id, lateral (
         select id, status, error from op_ledger where id = op_id and household_id = $1 limit 1
       ) result) as ledger,
      json_build_array(${subqueries.join(', ')}) as "rowLists"`;
}

/** Loads the queried rows into `snapshot`, in one statement and so from one point in time. */
export async function readRows(
  database: Database,
  columns: TableColumns,
  snapshot: HouseholdSnapshot,
  { queries, opRequests }: ReadRequest,
): Promise<ReadResult> {
  const groups = groupQueries(queries);
  const statement = getStatement(
    groups.map((group) => group.key),
    () => buildSql(columns, groups),
  );

  const values = [
    snapshot.householdId,
    opRequests?.tokenHashes,
    opRequests?.now,
    opRequests?.opIds,
    ...groups.flatMap((group) => group.valueLists),
  ];
  const { rowLists, ...result } = getOnlyRow(
    await database.query<ReadResult & { rowLists: Tables[TableName][][] }>({ ...statement, values }),
  );
  groups.forEach((group, index) => snapshot.addRows(group.table, rowLists[index] ?? []));
  snapshot.addRows('members', Object.values(result.membersByTokenHash) as Member[]);
  snapshot.markLoaded(queries);
  return result;
}
