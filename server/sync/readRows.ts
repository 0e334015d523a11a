import { groupBy, pickBy, sortBy, uniqBy } from 'es-toolkit';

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
  /** Receives the rows. */
  snapshot: HouseholdSnapshot;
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

interface StatementRow {
  versionsByHousehold: Partial<Record<string, number>>;
  membersByTokenHash: Record<string, Member>;
  ledger: (OpResult & { household_id: string })[];
  /** One list for each QueryGroup. */
  rowLists: Tables[TableName][][];
}

const FIXED_PARAMETER_COUNT = 4;
const getStatement = createStatementCache();

/** Ids are looked up across households, so that another household's id is refused rather than reused. */
function listScopedQueries({ snapshot, queries }: ReadRequest): RowQuery[] {
  return queries.map((query) =>
    'id' in query.criteria
      ? query
      : ({ ...query, criteria: { ...query.criteria, household_id: snapshot.householdId } } as RowQuery),
  );
}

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
  const lookup = `select ${selectList} from ${table} where ${conditions.join(' and ')}`;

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
      (select coalesce(json_object_agg(household_id, version), '{}')
       from change_logs where household_id = any($1)) as "versionsByHousehold",
      (select coalesce(json_object_agg(token_hash, member), '{}')
       from sessions, lateral (
         select ${columns.members.selectList} from members where members.user_id = sessions.user_id limit 1
       ) member
       where token_hash = any($2) and expires_at > $3) as "membersByTokenHash",
      (select coalesce(json_strip_nulls(json_agg(entry)), '[]')
       from (select id, household_id, status, error from op_ledger where id = any($4)) entry) as ledger,
      json_build_array(${subqueries.join(', ')}) as "rowLists"`;
}

/** Gives one request its own household's part of the statement's result. */
function distributeResult({ snapshot, queries }: ReadRequest, groups: QueryGroup[], result: StatementRow): ReadResult {
  const isOwnRow = (row: { household_id: string }) => row.household_id === snapshot.householdId;
  const queriedIds = new Set(queries.map((query) => query.criteria.id));
  groups.forEach(({ table }, index) => {
    snapshot.addRows(table, result.rowLists[index]?.filter((row) => isOwnRow(row) || queriedIds.has(row.id)) ?? []);
  });
  snapshot.addRows('members', Object.values(result.membersByTokenHash).filter(isOwnRow));
  snapshot.markLoaded(queries);
  return {
    version: result.versionsByHousehold[snapshot.householdId] ?? null,
    membersByTokenHash: pickBy(result.membersByTokenHash, isOwnRow),
    ledger: result.ledger.filter(isOwnRow).map(({ household_id, ...opResult }) => opResult),
  };
}

/** Serves the requests of any number of households in one statement, and so from one point in time. */
export async function readRowsInBatch(
  database: Database,
  columns: TableColumns,
  requests: readonly ReadRequest[],
): Promise<ReadResult[]> {
  const groups = groupQueries(requests.flatMap(listScopedQueries));
  const statement = getStatement(
    groups.map((group) => group.key),
    () => buildSql(columns, groups),
  );
  const opRequests = requests.flatMap((request) => request.opRequests ?? []);
  const values = [
    requests.map(({ snapshot }) => snapshot.householdId),
    opRequests.flatMap(({ tokenHashes }) => tokenHashes),
    opRequests.at(-1)?.now,
    opRequests.flatMap(({ opIds }) => opIds),
    ...groups.flatMap((group) => group.valueLists),
  ];
  const result = getOnlyRow(await database.query<StatementRow>({ ...statement, values }));
  return requests.map((request) => distributeResult(request, groups, result));
}

export async function readRows(database: Database, columns: TableColumns, request: ReadRequest): Promise<ReadResult> {
  return getOnlyRow({ rows: await readRowsInBatch(database, columns, [request]) });
}
