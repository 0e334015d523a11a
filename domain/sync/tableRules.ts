import type { Household, Member } from '../households/types';
import type { OpDraft, OpPayload } from './protocol';
import type { RowQuery, RowReader, RowStore } from './rowStore';

export interface OpContext {
  store: RowStore;
  household: Household;
  /** The member who made the op. */
  actor: Member;
  /** Identical on phone and server, so it can serve as the id of a row that the op derives. */
  opId: string;
  /** When the change was made: the op's `created_at`, capped at `now`. */
  stamp: string;
  now: string;
}

/** Validates `payload`, checks the actor's role and writes to `context.store`, or throws a DomainError. */
type OpHandler = (payload: OpPayload, context: OpContext) => void;

/** What one synced table permits. An op type without a handler is refused with 403. */
export interface TableRules<Row> {
  insert?: OpHandler;
  update?: OpHandler;
  delete?: OpHandler;
  /**
   * Rows that the handler will read besides the op's own, so that the server loads them in one
   * round trip. A read that is not listed still works and costs another. `payload` is unvalidated.
   */
  listPrefetchQueries?(op: OpDraft): RowQuery[];
  /** Who receives the row: 'everyone' (default), 'adults', 'nobody', or one member's id. */
  getAudience?(row: Row): string;
  /** When phones stop keeping the row; null (default) is never. The server keeps it regardless. */
  getExpiry?(row: Row): string | null;
  /** The row as the server stores it, given the household version of this write. */
  assignVersion?(row: Row, version: number): Row;
  /** Replaces the default undo payload of an `update`: the earlier values of the fields it named. */
  buildUndoPayload?(payload: OpPayload, before: Row, after: Row): OpPayload;
  /** Replaces the whole undo op of any op type, for a table whose ops reach rows other than their own. */
  buildUndoOp?(draft: OpDraft, before: RowReader, after: RowReader): OpDraft;
}

export type RulesByTable<Rows> = { [Table in keyof Rows]: TableRules<Rows[Table]> };
