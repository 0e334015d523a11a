import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { useHouseholdSession } from '../contexts/HouseholdContext';
import type { TableName, Tables } from '../domain/sync/tables';
import type { TableSnapshot } from '../lib/sync/tableSnapshot';
import { useDeferredObservable } from './useObservable';

/** Renders again only when the selected value changes identity, so `select` must not build a new object. */
export function useRowSelector<Value>(select: (rows: TableSnapshot) => Value): Value {
  const { rows } = useHouseholdSession().client.replica;
  return useSyncExternalStore(rows.subscribe, () => select(rows.getValue()));
}

/** Every row of a table, soft-deleted ones included, in no particular order. */
export function useRows<Table extends TableName>(table: Table): Tables[Table][] {
  const rowsById = useRowSelector((rows) => rows.getTable(table));
  return useMemo(() => [...rowsById.values()], [rowsById]);
}

/** Like `useRows`, for a list or a summary that may follow a changed row by a frame. */
export function useDeferredRows<Table extends TableName>(table: Table): Tables[Table][] {
  const { rows } = useHouseholdSession().client.replica;
  const getValue = useCallback(() => rows.getValue().getTable(table), [rows, table]);
  const rowsById = useDeferredObservable({ subscribe: rows.subscribe, getValue });
  return useMemo(() => [...rowsById.values()], [rowsById]);
}

export function useRow<Table extends TableName>(table: Table, id: string | undefined): Tables[Table] | undefined {
  return useRowSelector((rows) => (id === undefined ? undefined : rows.get(table, id)));
}
