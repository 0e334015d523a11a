import { TABLE_NAMES } from '../../domain/sync/tables';

/** The synced rows whose stored JSON differs from their columns, by a value or by a missing or extra field. */
export async function listRowsWithWrongJson(pool) {
  const queries = TABLE_NAMES.map(
    (table) => `select sync_json, build_sync_json(${table}) from ${table}
                where sync_json::jsonb <> build_sync_json(${table})::jsonb`,
  );
  return (await pool.query(queries.join(' union all '))).rows;
}
