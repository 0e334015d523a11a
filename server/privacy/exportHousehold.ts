import { chunk } from 'es-toolkit';

import { listAudiences } from '../../domain/households/roles';
import { TABLE_NAMES, type TableName } from '../../domain/sync/tables';
import { readAccount } from '../auth/accounts';
import type { MemberCaller } from '../auth/authenticate';
import type { ServerContext } from '../context';
import type { Database } from '../database/pool';

const ROW_BATCH_SIZE = 500;
const RECIPE_BATCH_SIZE = 50;
const IMAGE_BATCH_SIZE = 10;

interface ExportedTable {
  name: string;
  /** An SQL expression for a row's JSON. */
  rowSql: string;
  /** An SQL condition on `values`. */
  condition: string;
  values: unknown[];
  omittedFields: string[];
  batchSize: number;
}

/** The audience rule is that of `GET /sync`. Expiry is ignored, so old history and deleted rows are included. */
function describeSyncedTable(name: TableName, { householdId, member }: MemberCaller): ExportedTable {
  return {
    name,
    rowSql: 'sync_json::json',
    condition: 'household_id = $1 and sync_audience = any($2)',
    values: [householdId, listAudiences(member)],
    // A pending invite's code would admit anyone who is sent the file.
    omittedFields: name === 'invites' ? ['field_stamps', 'code'] : ['field_stamps'],
    batchSize: name === 'recipes' ? RECIPE_BATCH_SIZE : ROW_BATCH_SIZE,
  };
}

function describeMediaTable({ householdId }: MemberCaller): ExportedTable {
  const dataUrlSql = `'data:image/jpeg;base64,' || translate(encode(content, 'base64'), chr(10), '')`;
  return {
    name: 'media',
    rowSql: `json_build_object('id', id, 'uploaded_at', uploaded_at, 'data_url', ${dataUrlSql})`,
    condition: 'household_id = $1',
    values: [householdId],
    omittedFields: [],
    batchSize: IMAGE_BATCH_SIZE,
  };
}

function serializeRow(row: Record<string, unknown>, omittedFields: string[]): string {
  for (const field of omittedFields) row[field] = undefined;
  return `\n${JSON.stringify(row)}`;
}

/** Each batch is a query of its own, so a slow download holds no database connection. */
async function* generateRows(database: Database, table: ExportedTable) {
  const { name, rowSql, condition, values, omittedFields, batchSize } = table;
  const { rows: idRows } = await database.query<{ id: string }>(`select id from ${name} where ${condition}`, values);
  const ids = idRows.map(({ id }) => id).sort();
  let separator = '';
  for (const batchIds of chunk(ids, batchSize)) {
    // `offset 0` makes PostgreSQL look up the ids, rather than scan the household for each batch.
    const { rows } = await database.query<{ row: Record<string, unknown> }>(
      `select ${rowSql} as row from (select * from ${name} where id = any($${values.length + 1}) offset 0) batch
       where ${condition} order by id`,
      [...values, batchIds],
    );
    if (rows.length === 0) continue;
    yield separator + rows.map(({ row }) => serializeRow(row, omittedFields)).join();
    separator = ',';
  }
}

/** Yields one JSON document in parts, with one row on each line. */
export async function* generateHouseholdExport(context: ServerContext, caller: MemberCaller): AsyncGenerator<string> {
  const account = await readAccount(context.pool, caller.userId);
  const tables = [...TABLE_NAMES.map((name) => describeSyncedTable(name, caller)), describeMediaTable(caller)];
  yield `{"format":1,"exported_at":"${context.getNow()}","account":${JSON.stringify(account)},"tables":{`;
  for (const [index, table] of tables.entries()) {
    yield `${index === 0 ? '' : ','}\n"${table.name}":[`;
    yield* generateRows(context.pool, table);
    yield ']';
  }
  yield '}}\n';
}
