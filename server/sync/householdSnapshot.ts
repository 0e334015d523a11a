import { assertAllowed } from '../../domain/errors';
import { MemoryStore } from '../../domain/sync/memoryStore';
import type { Criteria, RowQuery, RowReader } from '../../domain/sync/rowStore';
import type { TableName, Tables } from '../../domain/sync/tables';

/** NUL separates the parts, because no stored text contains it. */
export function getQueryKey({ table, criteria }: RowQuery): string {
  let key: string = table;
  for (const field in criteria) key += `\0${field}\0${criteria[field as keyof typeof criteria]}`;
  return key;
}

/**
 * The part of a household that has been loaded from PostgreSQL. Domain rules read synchronously, so
 * a read of rows that are not loaded is recorded; the caller loads them and runs the rule again.
 */
export class HouseholdSnapshot implements RowReader {
  private readonly rows = new MemoryStore();
  private readonly loadedQueryKeys = new Set<string>();
  private readonly missedQueries = new Map<string, RowQuery>();

  constructor(readonly householdId: string) {}

  get<Table extends TableName>(table: Table, id: string): Tables[Table] | undefined {
    const row = this.rows.get(table, id);
    if (row) assertAllowed(row.household_id === this.householdId, `${table} id ${id} belongs to another household`);
    else this.recordRead({ table, criteria: { id } } as RowQuery);
    return row;
  }

  find<Table extends TableName>(table: Table, criteria: Criteria<Tables[Table]>): Tables[Table][] {
    this.recordRead({ table, criteria } as RowQuery);
    return this.rows.find(table, criteria).filter((row) => row.household_id === this.householdId);
  }

  addRow<Table extends TableName>(table: Table, row: Tables[Table]): void {
    this.rows.put(table, row);
  }

  markLoaded(queries: RowQuery[]): void {
    for (const query of queries) this.loadedQueryKeys.add(getQueryKey(query));
  }

  takeMissedQueries(): RowQuery[] {
    const queries = [...this.missedQueries.values()];
    this.missedQueries.clear();
    return queries;
  }

  private recordRead(query: RowQuery): void {
    const key = getQueryKey(query);
    if (!this.loadedQueryKeys.has(key)) this.missedQueries.set(key, query);
  }
}
