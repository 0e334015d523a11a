import { assertAllowed } from '../errors';
import { pickEarlier } from '../time/timestamps';
import { applyWrites, OverlayStore, type RowWrite } from './overlayStore';
import type { PendingOp } from './protocol';
import { requireRow, type RowQuery, type RowStore } from './rowStore';
import { rulesByTable } from './tables';

export interface OpEnvironment {
  /** The member who made the op. */
  memberId: string;
  now: string;
}

/**
 * The one write path. The phone runs it to show an edit at once and the server runs it to decide.
 * Returns the rows written. A refusal throws a DomainError and leaves `store` unchanged.
 */
export function applyOp(store: RowStore, op: PendingOp, { memberId, now }: OpEnvironment): RowWrite[] {
  const handler = rulesByTable[op.table][op.op];
  assertAllowed(handler !== undefined, `${op.op} on ${op.table} is not available through /ops`);

  const actor = requireRow(store, 'members', memberId);
  const household = requireRow(store, 'households', actor.household_id);
  const transaction = new OverlayStore(store);
  const stamp = pickEarlier(op.created_at, now);
  handler(op.payload, { store: transaction, household, actor, opId: op.id, stamp, now });

  const writes = transaction.listWrites();
  applyWrites(store, writes);
  return writes;
}

export function listPrefetchQueries(op: PendingOp): RowQuery[] {
  const ownRowQuery = { table: op.table, criteria: { id: op.payload.id } };
  return [ownRowQuery, ...(rulesByTable[op.table].listPrefetchQueries?.(op) ?? [])];
}
