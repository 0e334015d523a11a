import { DomainError } from '../errors';
import { idSchema } from '../input/schemas';
import type { TableName, Tables } from './tables';

/** Field values that a row must equal. Null cannot be matched; empty criteria match every row. */
export type Criteria<Row> = { [Field in keyof Row]?: Extract<Row[Field], string | number | boolean> };

export type RowQuery = { [Table in TableName]: { table: Table; criteria: Criteria<Tables[Table]> } }[TableName];

/** Synchronous reads of one household's rows, soft-deleted ones included. */
export interface RowReader {
  get<Table extends TableName>(table: Table, id: string): Tables[Table] | undefined;
  /** The order of the result is unspecified, and differs between phone and server. */
  find<Table extends TableName>(table: Table, criteria: Criteria<Tables[Table]>): Tables[Table][];
}

export interface RowStore extends RowReader {
  put<Table extends TableName>(table: Table, row: Tables[Table]): void;
  /** Erases the row for good. `/sync` reports it under `removed`. */
  remove(table: TableName, id: string): void;
}

export function matchesCriteria<Row>(row: Row, criteria: Criteria<Row>): boolean {
  for (const field in criteria) {
    if (row[field] !== criteria[field]) return false;
  }
  return true;
}

export function requireRow<Table extends TableName>(reader: RowReader, table: Table, id: string): Tables[Table] {
  const row = reader.get(table, id);
  if (!row) throw new DomainError(404, 'not_found', `${table} has no row with id ${id}`);
  return row;
}

export function assertIdUnused(reader: RowReader, table: TableName, id: string): void {
  if (reader.get(table, id)) throw new DomainError(409, 'duplicate_id', `${table} already has a row with id ${id}`);
}

/** Prefetch queries for unvalidated payload values. Values that are not ids are skipped. */
export function createIdQueries(table: TableName, values: unknown[]): RowQuery[] {
  return values.flatMap((value) => {
    const id = typeof value === 'string' ? idSchema.safeParse(value).data : undefined;
    return id ? [{ table, criteria: { id } }] : [];
  });
}
