import { matchesCriteria, type Criteria, type RowReader, type RowStore } from './rowStore';
import type { TableName, Tables } from './tables';

/** One written row. `row` is null when it was removed. */
export type RowWrite = { [Table in TableName]: { table: Table; id: string; row: Tables[Table] | null } }[TableName];

/** Buffers writes on top of `base` without changing it, like an uncommitted transaction. */
export class OverlayStore implements RowStore {
  private readonly writesByTable = new Map<TableName, Map<string, unknown>>();

  constructor(private readonly base: RowReader) {}

  get<Table extends TableName>(table: Table, id: string): Tables[Table] | undefined {
    const row = this.getWrites(table).get(id);
    return row === undefined ? this.base.get(table, id) : (row ?? undefined);
  }

  find<Table extends TableName>(table: Table, criteria: Criteria<Tables[Table]>): Tables[Table][] {
    const writes = this.getWrites(table);
    const rows = this.base.find(table, criteria).filter((row) => !writes.has(row.id));
    for (const row of writes.values()) {
      if (row && matchesCriteria<Tables[Table]>(row, criteria)) rows.push(row);
    }
    return rows;
  }

  put<Table extends TableName>(table: Table, row: Tables[Table]): void {
    this.getWrites(table).set(row.id, row);
  }

  remove(table: TableName, id: string): void {
    this.getWrites(table).set(id, null);
  }

  listWrites(): RowWrite[] {
    const writes: RowWrite[] = [];
    this.writesByTable.forEach((rowsById, table) => {
      rowsById.forEach((row, id) => writes.push({ table, id, row } as RowWrite));
    });
    return writes;
  }

  private getWrites<Table extends TableName>(table: Table): Map<string, Tables[Table] | null> {
    if (!this.writesByTable.has(table)) this.writesByTable.set(table, new Map());
    return this.writesByTable.get(table) as Map<string, Tables[Table] | null>;
  }
}

export function applyWrites(store: RowStore, writes: RowWrite[]): void {
  for (const { table, id, row } of writes) {
    if (row) store.put(table, row);
    else store.remove(table, id);
  }
}
