import { listAudiences } from '../../domain/households/roles';
import { TABLE_NAMES } from '../../domain/sync/tables';
import { readAccount } from '../auth/accounts';
import type { MemberCaller } from '../auth/authenticate';
import type { ServerContext } from '../context';
import type { Database } from '../database/pool';

const ROW_BATCH_SIZE = 1000;
const RECIPE_BATCH_SIZE = 50;
const IMAGE_BATCH_SIZE = 10;

interface ExportedTable {
  name: string;
  /** Selects the table's rows, each with its `id`. It ends in a WHERE clause. */
  query: string;
  values: unknown[];
  batchSize: number;
}

/** The audience rule is that of `GET /sync`. Expiry is ignored, so old history and deleted rows are included. */
function listExportedTables({ tableColumns }: ServerContext, { householdId, member }: MemberCaller): ExportedTable[] {
  const syncedTables = TABLE_NAMES.map((name) => ({
    name,
    query: `select ${tableColumns[name].selectList} from ${name} where household_id = $1 and sync_audience = any($2)`,
    values: [householdId, listAudiences(member)],
    batchSize: name === 'recipes' ? RECIPE_BATCH_SIZE : ROW_BATCH_SIZE,
  }));
  const media = {
    name: 'media',
    query: `select id, uploaded_at, 'data:image/jpeg;base64,' || translate(encode(content, 'base64'), chr(10), '') as data_url
            from media where household_id = $1`,
    values: [householdId],
    batchSize: IMAGE_BATCH_SIZE,
  };
  return [...syncedTables, media];
}

/** Each batch is a query of its own, so a slow download holds no database connection. */
async function* generateRows(database: Database, { name, query, values, batchSize }: ExportedTable) {
  // A pending invite's code would admit anyone who is sent the file.
  const omittedFields = name === 'invites' ? '{field_stamps,code}' : '{field_stamps}';
  const lastIdParameter = `$${values.length + 1}::uuid`;
  let lastId: string | null = null;
  for (;;) {
    const { rows }: { rows: { id: string; json: string }[] } = await database.query(
      `select id, (to_jsonb(exported) - '${omittedFields}'::text[])::text as json from (
         ${query} and (${lastIdParameter} is null or id > ${lastIdParameter}) order by id limit ${batchSize}
       ) exported order by id`,
      [...values, lastId],
    );
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    yield (lastId === null ? '\n' : ',\n') + rows.map((row) => row.json).join(',\n');
    lastId = lastRow.id;
  }
}

/** Yields one JSON document in parts, with one row on each line. */
export async function* generateHouseholdExport(context: ServerContext, caller: MemberCaller): AsyncGenerator<string> {
  const account = await readAccount(context.pool, caller.userId);
  yield `{"format":1,"exported_at":"${context.getNow()}","account":${JSON.stringify(account)},"tables":{`;
  for (const [index, table] of listExportedTables(context, caller).entries()) {
    yield `${index === 0 ? '' : ','}\n"${table.name}":[`;
    yield* generateRows(context.pool, table);
    yield ']';
  }
  yield '}}\n';
}
