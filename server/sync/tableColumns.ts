import { TABLE_NAMES, type TableName } from '../../domain/sync/tables';
import type { Database } from '../database/pool';

/** The SQL type of each field of each synced table. Columns named sync_* are not fields. */
export type TableColumns = Record<TableName, Record<string, string>>;

/** Reads the columns from the catalog, so that a migration is their only declaration. */
export async function loadTableColumns(database: Database): Promise<TableColumns> {
  const { rows } = await database.query<{ table: TableName; types: Record<string, string> }>(
    `select table_name as table, json_object_agg(attname, atttypid::regtype) as types
     from unnest($1::text[]) as table_name
     join pg_attribute on attrelid = table_name::regclass and attnum > 0 and not attisdropped
     where not starts_with(attname, 'sync_')
     group by table_name`,
    [TABLE_NAMES],
  );
  return Object.fromEntries(rows.map(({ table, types }) => [table, types])) as TableColumns;
}
