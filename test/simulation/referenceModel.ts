import { DomainError } from '../../domain/errors';
import { applyOp } from '../../domain/sync/applyOp';
import { MemoryStore } from '../../domain/sync/memoryStore';
import { TABLE_NAMES } from '../../domain/sync/tables';

/** What the household must hold if each op takes effect exactly once, when it first reaches the server. */
export class ReferenceModel {
  readonly store = new MemoryStore();
  readonly statusesByOpId = new Map();

  constructor(initialRows) {
    for (const table of TABLE_NAMES) {
      for (const row of initialRows.find(table, {})) this.store.put(table, row);
    }
  }

  /** Returns the status that the server must give `op`. */
  receiveOp(op, memberId, now) {
    if (!this.statusesByOpId.has(op.id)) {
      try {
        applyOp(this.store, op, { memberId, now });
        this.statusesByOpId.set(op.id, 200);
      } catch (error) {
        if (!(error instanceof DomainError)) throw error;
        this.statusesByOpId.set(op.id, error.status);
      }
    }
    return this.statusesByOpId.get(op.id);
  }
}
