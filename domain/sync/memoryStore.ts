import { matchesCriteria, type Criteria, type RowStore } from './rowStore';
import type { TableName, Tables } from './tables';

export class MemoryStore implements RowStore {
  private readonly tables = new Map<TableName, Map<string, unknown>>();

  get<Table extends TableName>(table: Table, id: string): Tables[Table] | undefined {
    return this.getTable(table).get(id);
  }

  find<Table extends TableName>(table: Table, criteria: Criteria<Tables[Table]>): Tables[Table][] {
    return [...this.getTable(table).values()].filter((row) => matchesCriteria(row, criteria));
  }

  put<Table extends TableName>(table: Table, row: Tables[Table]): void {
    this.getTable(table).set(row.id, row);
  }

  remove(table: TableName, id: string): void {
    this.getTable(table).delete(id);
  }

  private getTable<Table extends TableName>(table: Table): Map<string, Tables[Table]> {
    if (!this.tables.has(table)) this.tables.set(table, new Map());
    return this.tables.get(table) as Map<string, Tables[Table]>;
  }
}
