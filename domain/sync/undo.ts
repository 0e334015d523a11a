import { pickBy } from 'es-toolkit';

import type { OpDraft } from './protocol';
import type { RowReader } from './rowStore';
import { rulesByTable, type TableName } from './tables';

/** Builds the op that reverts `draft`, given the rows as they were before and after it applied. */
export function buildUndoOp<Table extends TableName>(
  { table, op, payload }: OpDraft & { table: Table },
  before: RowReader,
  after: RowReader,
): OpDraft {
  const customOp = rulesByTable[table].buildUndoOp?.({ table, op, payload }, before, after);
  if (customOp) return customOp;

  const { id } = payload;
  if (op === 'insert') return { table, op: 'delete', payload: { id } };

  const rowBefore = before.get(table, id);
  const rowAfter = after.get(table, id);
  const earlierValues: Record<string, unknown> = { ...rowBefore };
  if (rowBefore && !rowAfter) return { table, op: 'insert', payload: { ...earlierValues, id } };
  if (op === 'delete') return { table, op: 'update', payload: { id, deleted_at: null } };

  const customPayload = rowBefore && rowAfter && rulesByTable[table].buildUndoPayload?.(payload, rowBefore, rowAfter);
  const defaultPayload = { ...pickBy(earlierValues, (_value, field) => field in payload), id };
  return { table, op: 'update', payload: customPayload ?? defaultPayload };
}
