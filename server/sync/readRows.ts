import { sortBy } from 'es-toolkit';

import type { Member } from '../../domain/households/types';
import type { OpResult } from '../../domain/sync/protocol';
import type { RowQuery } from '../../domain/sync/rowStore';
import type { TableName, Tables } from '../../domain/sync/tables';
import { getOnlyRow } from '../database/getOnlyRow';
import type { Database } from '../database/pool';
import { createStatementCache } from '../database/preparedStatement';
import type { HouseholdSnapshot } from './householdSnapshot';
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
  membersByTokenHash: Map<string, Member>;
  ledger: OpResult[];
}

/** Queries on the same table and fields, which one subquery serves. */
interface QueryGroup {
  key: string;
  table: TableName;
  fields: string[];
  criteriaList: Record<string, unknown>[];
}

interface StatementRow {
  source: 'change_logs' | 'sessions' | 'op_ledger' | TableName;
  household_id: string;
  /** A session's token hash, or a synced row's id. */
  key: string;
  json: string;
}

const FIXED_PARAMETER_COUNT = 4;
const getStatement = createStatementCache();

function groupQueries(requests: readonly ReadRequest[]): QueryGroup[] {
  const groupsByKey = new Map<string, QueryGroup>();
  for (const { snapshot, queries } of requests) {
    for (const query of queries) {
      // Ids are looked up across households, so that another household's id is refused rather than reused.
      const criteria = query.criteria.id ? query.criteria : { household_id: snapshot.householdId, ...query.criteria };
      const fields = Object.keys(criteria);
      const key = `${query.table} ${fields.join()}`;
      const group = groupsByKey.get(key) ?? { key, table: query.table, fields, criteriaList: [] };
      group.criteriaList.push(criteria);
      groupsByKey.set(key, group);
    }
  }
  return sortBy([...groupsByKey.values()], ['key']);
}

/** `parameters` are arrays, one for each field, that together list the criteria. */
function buildGroupSql(columns: TableColumns, { table, fields }: QueryGroup, parameters: string[]): string {
  const arrays = fields.map((field, index) => `${parameters[index]}::${columns[table][field]}[]`);
  const conditions = fields.map((field) => `${table}."${field}" = criteria."${field}"`);
  // `offset 0` keeps this one index lookup for each criterion. As a join, or with `= any`, the planner
  // may read all of the household's rows instead.
  return `
    select '${table}', matched.*
    from unnest(${arrays.join(', ')}) criteria("${fields.join('", "')}"),
      lateral (select household_id, id::text, sync_json from ${table} where ${conditions.join(' and ')} offset 0) matched`;
}

function buildSql(columns: TableColumns, groups: QueryGroup[]): string {
  let parameterCount = FIXED_PARAMETER_COUNT;
  const rowQueries = groups.map((group) => {
    const parameters = group.fields.map(() => `$${++parameterCount}`);
    return buildGroupSql(columns, group, parameters);
  });
  return [
    `select 'change_logs' as source, household_id, null as key, version::text as json
     from change_logs where household_id = any($1)`,
    `select 'sessions', household_id, token_hash, sync_json
     from sessions, lateral (select household_id, sync_json from members where user_id = sessions.user_id offset 0) member
     where token_hash = any($2) and expires_at > $3`,
    `select 'op_ledger', household_id, null,
       json_strip_nulls(json_build_object('id', id, 'status', status, 'error', error))::text
     from op_ledger where id = any($4)`,
    ...rowQueries,
  ].join(' union all ');
}

/** Gives one request its own household's part of the statement's result. */
function distributeRows({ snapshot, queries }: ReadRequest, rows: StatementRow[]): ReadResult {
  const result: ReadResult = { version: null, membersByTokenHash: new Map(), ledger: [] };
  for (const { source, household_id: householdId, key, json } of rows) {
    if (householdId !== snapshot.householdId && !queries.some(({ criteria }) => criteria.id === key)) continue;
    const value: unknown = JSON.parse(json);
    if (source === 'change_logs') result.version = value as number;
    else if (source === 'op_ledger') result.ledger.push(value as OpResult);
    else if (source === 'sessions') result.membersByTokenHash.set(key, value as Member);
    else snapshot.addRow(source, value as Tables[TableName]);
  }
  for (const member of result.membersByTokenHash.values()) snapshot.addRow('members', member);
  snapshot.markLoaded(queries);
  return result;
}

/** Serves the requests of any number of households in one statement, and so from one point in time. */
export async function readRowsInBatch(
  database: Database,
  columns: TableColumns,
  requests: readonly ReadRequest[],
): Promise<ReadResult[]> {
  const groups = groupQueries(requests);
  const statement = getStatement(
    groups.map((group) => group.key),
    () => buildSql(columns, groups),
  );
  const opRequests = requests.flatMap((request) => request.opRequests ?? []);
  const { rows } = await database.query<StatementRow>(statement, [
    requests.map(({ snapshot }) => snapshot.householdId),
    opRequests.flatMap(({ tokenHashes }) => tokenHashes),
    opRequests.at(-1)?.now,
    opRequests.flatMap(({ opIds }) => opIds),
    ...groups.flatMap(({ fields, criteriaList }) =>
      fields.map((field) => criteriaList.map((criteria) => criteria[field])),
    ),
  ]);
  return requests.map((request) => distributeRows(request, rows));
}

export async function readRows(database: Database, columns: TableColumns, request: ReadRequest): Promise<ReadResult> {
  return getOnlyRow({ rows: await readRowsInBatch(database, columns, [request]) });
}
