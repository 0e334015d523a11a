import type { RowWrite } from '../../domain/sync/overlayStore';
import { matchesCriteria, type Criteria, type RowReader } from '../../domain/sync/rowStore';
import type { TableName, Tables } from '../../domain/sync/tables';

const EMPTY_TABLE: ReadonlyMap<string, unknown> = new Map();

/** An immutable set of rows. A table keeps its identity until one of its rows changes. */
export class TableSnapshot implements RowReader {
  constructor(private readonly tables: ReadonlyMap<TableName, ReadonlyMap<string, unknown>> = new Map()) {}

  getTable<Table extends TableName>(table: Table): ReadonlyMap<string, Tables[Table]> {
    return (this.tables.get(table) ?? EMPTY_TABLE) as ReadonlyMap<string, Tables[Table]>;
  }

  get<Table extends TableName>(table: Table, id: string): Tables[Table] | undefined {
    return this.getTable(table).get(id);
  }

  find<Table extends TableName>(table: Table, criteria: Criteria<Tables[Table]>): Tables[Table][] {
    return [...this.getTable(table).values()].filter((row) => matchesCriteria(row, criteria));
  }

  withWrites(writes: RowWrite[]): TableSnapshot {
    if (writes.length === 0) return this;
    const changedTables = new Map<TableName, Map<string, unknown>>();
    for (const { table, id, row } of writes) {
      const rows = changedTables.get(table) ?? new Map<string, unknown>(this.getTable(table));
      changedTables.set(table, rows);
      if (row) rows.set(id, row);
      else rows.delete(id);
    }
    return new TableSnapshot(new Map([...this.tables, ...changedTables]));
  }
}
