import { TABLE_NAMES, type TableName } from '../../domain/sync/tables';
import type { Database } from '../database/pool';

interface ColumnLists {
  /** Every column, quoted. */
  names: string[];
  /** A select list that yields the row as the domain types describe it. */
  selectList: string;
  typesByName: Record<string, string>;
}

export type TableColumns = Record<TableName, ColumnLists>;

interface Column {
  table: string;
  name: string;
  type: string;
}

/** These steer `GET /sync`, and are never sent to phones. */
const SERVER_COLUMN_NAMES = ['sync_version', 'sync_audience', 'sync_expires_at', 'sync_json_length'];

function buildSelectExpression({ name, type }: Column): string {
  if (type !== 'timestamp with time zone') return `"${name}"`;
  return `to_char("${name}" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${name}"`;
}

/** Reads the synced tables' columns from the catalog, so that a migration is their only declaration. */
export async function loadTableColumns(database: Database): Promise<TableColumns> {
  const { rows } = await database.query<Column>(
    `select table_name as table, attname as name, atttypid::regtype::text as type
     from unnest($1::text[]) as table_name
     join pg_attribute on attrelid = table_name::regclass and attnum > 0 and not attisdropped
     order by attnum`,
    [TABLE_NAMES],
  );
  const entries = TABLE_NAMES.map((table): [TableName, ColumnLists] => {
    const columns = rows.filter((column) => column.table === table);
    const syncedColumns = columns.filter(({ name }) => !SERVER_COLUMN_NAMES.includes(name));
    return [
      table,
      {
        names: columns.map(({ name }) => `"${name}"`),
        typesByName: Object.fromEntries(columns.map(({ name, type }) => [name, type])),
        selectList: syncedColumns.map(buildSelectExpression).join(', '),
      },
    ];
  });
  return Object.fromEntries(entries) as TableColumns;
}
