import type { RowWrite } from '../../domain/sync/overlayStore';
import type { TableName } from '../../domain/sync/tables';
import type { TableSnapshot } from './tableSnapshot';

/** Field names are stored once for the chunk rather than once for each row. */
interface StoredChunk {
  table: TableName;
  fields: string[];
  rows: unknown[][];
}

/** Splits each table 16 ways, because Android cannot read back an entry over 2 MB. */
export function getChunkName(table: TableName, id: string): string {
  return `${table}/${id[0]}`;
}

/** Returns null for a chunk that holds no rows. */
export function serializeChunk(chunkName: string, snapshot: TableSnapshot): string | null {
  const [table, idPrefix] = chunkName.split('/') as [TableName, string];
  const rows: Record<string, unknown>[] = [];
  for (const [id, row] of snapshot.getTable(table)) {
    if (id.startsWith(idPrefix)) rows.push({ ...row });
  }
  if (rows.length === 0) return null;
  const fields = [...new Set(rows.flatMap(Object.keys))];
  return JSON.stringify({
    table,
    fields,
    rows: rows.map((row) => fields.map((field) => row[field])),
  } satisfies StoredChunk);
}

export function parseChunk(text: string): RowWrite[] {
  const { table, fields, rows } = JSON.parse(text) as StoredChunk;
  return rows.map((values) => {
    const row: Record<string, unknown> = {};
    fields.forEach((field, index) => {
      row[field] = values[index];
    });
    return { table, id: row.id, row } as unknown as RowWrite;
  });
}
