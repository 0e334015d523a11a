import { Mutex } from 'async-mutex';

import { DomainError } from '../../domain/errors';
import { applyOp } from '../../domain/sync/applyOp';
import { applyWrites, OverlayStore, type RowWrite } from '../../domain/sync/overlayStore';
import type { OpDraft, OpResult, PendingOp } from '../../domain/sync/protocol';
import { isRowExpired, TABLE_NAMES, type TableName, type Tables } from '../../domain/sync/tables';
import { buildUndoOp } from '../../domain/sync/undo';
import { Observable } from '../observable';
import type { KeyValueStorage } from '../storage';
import { OpQueue } from './opQueue';
import { RowCache } from './rowCache';
import { ServerClock } from './serverClock';
import { TableSnapshot } from './tableSnapshot';
import { MAX_BATCH_BYTES, measureOpBytes, type PulledChanges } from './transport';

export interface ReplicaOptions {
  storage: KeyValueStorage;
  keyPrefix: string;
  memberId: string;
  createId(): string;
  getDeviceTimeMs(): number;
}

export interface CommittedAction {
  ops: PendingOp[];
  /** Committing these reverts the whole action. */
  undoDrafts: OpDraft[];
}

function listRemovals(
  snapshot: TableSnapshot,
  shouldRemove: (table: TableName, row: Tables[TableName]) => boolean,
): RowWrite[] {
  return TABLE_NAMES.flatMap((table) =>
    snapshot.find(table, {}).flatMap((row) => (shouldRemove(table, row) ? [{ table, id: row.id, row: null }] : [])),
  );
}

/** The phone's copy of a household: the rows that the server confirmed, with the queued ops laid over them. */
export class Replica {
  /** What screens show. */
  readonly rows = new Observable(new TableSnapshot());
  /** The number of ops that the server has not answered yet. */
  readonly pendingCount = new Observable(0);
  cursor: string | null = null;

  private readonly mutex = new Mutex();
  private readonly queue: OpQueue;
  private readonly cache: RowCache;
  private readonly clock: ServerClock;
  private confirmedRows = new TableSnapshot();
  /** Oldest first. An accepted op stays here until a pull brings its effect. */
  private ops: PendingOp[] = [];
  private readonly acceptedOpIds = new Set<string>();
  /** Ops that have left `ops` and may still be in the stored queue. */
  private readonly settledOpIds = new Set<string>();
  private hasUnsavedChanges = false;
  private isClosed = false;

  constructor(private readonly options: ReplicaOptions) {
    this.queue = new OpQueue(options.storage, options.keyPrefix);
    this.cache = new RowCache(options.storage, options.keyPrefix);
    this.clock = new ServerClock(options.getDeviceTimeMs);
  }

  async load(): Promise<void> {
    const [storedOps, cached] = await Promise.all([this.queue.load(), this.cache.load()]);
    this.ops = storedOps;
    if (cached) {
      const { cursor, serverTime, clockOffsetMs, settledOpIds } = cached.checkpoint;
      this.confirmedRows = cached.snapshot;
      this.cursor = cursor;
      this.clock.lastServerTime = serverTime;
      this.clock.offsetMs = clockOffsetMs;
      this.settleOps(settledOpIds);
      // A queued Undo may still need an expired row.
      if (this.ops.length === 0) {
        this.writeConfirmedRows(listRemovals(cached.snapshot, (table, row) => isRowExpired(table, row, serverTime)));
      }
    }
    this.replayOps();
  }

  /** Applies and stores one user action, all of it or none. Rejects if a rule refuses it or storage fails. */
  commit(drafts: OpDraft[]): Promise<CommittedAction> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) throw new Error('Cannot commit to a closed replica');
      const actionStore = new OverlayStore(this.rows.getValue());
      const action: CommittedAction = { ops: [], undoDrafts: [] };
      for (const draft of drafts) {
        const op = this.createOp(draft, action.ops.at(-1) ?? this.ops.at(-1));
        const opStore = new OverlayStore(actionStore);
        const writes = applyOp(opStore, op, { memberId: this.options.memberId, now: op.created_at });
        action.ops.push(op);
        action.undoDrafts.unshift(buildUndoOp(op, actionStore, opStore));
        applyWrites(actionStore, writes);
      }
      if (action.ops.length > 0) await this.queue.append(action.ops);
      this.ops = [...this.ops, ...action.ops];
      this.publish(this.rows.getValue().withWrites(actionStore.listWrites()));
      return action;
    });
  }

  listPendingOps(): PendingOp[] {
    return this.ops.filter((op) => !this.acceptedOpIds.has(op.id));
  }

  listAcceptedOpIds(): string[] {
    return [...this.acceptedOpIds];
  }

  /** Records the reply to `POST /ops`. A refused op is dropped and its effect rolled back. */
  applyResults(results: OpResult[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const statusesById = new Map(results.map((result) => [result.id, result.status]));
      const refusedOpIds: string[] = [];
      for (const { id } of this.ops) {
        if (statusesById.get(id) === 200) this.acceptedOpIds.add(id);
        else if (statusesById.has(id)) refusedOpIds.push(id);
      }
      if (refusedOpIds.length === 0) return this.publish(this.rows.getValue());
      this.settleOps(refusedOpIds);
      this.replayOps();
      await this.saveChanges();
    });
  }

  /** `earlierAcceptedOpIds` were accepted before the pull was sent, so it covers them even if it does not name them. */
  applyPull(changes: PulledChanges, earlierAcceptedOpIds: string[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const previousOffsetMs = this.clock.offsetMs;
      this.clock.addSample(changes.clockSample);
      this.hasUnsavedChanges ||= changes.cursor !== this.cursor || this.clock.offsetMs !== previousOffsetMs;
      this.cursor = changes.cursor;
      if (changes.isReload) {
        this.writeConfirmedRows(listRemovals(this.confirmedRows, () => true));
        // A restored database may have lost accepted ops. Sending them again is harmless.
        this.acceptedOpIds.clear();
      } else {
        this.settleOps(earlierAcceptedOpIds);
      }
      this.settleOps(changes.appliedOpIds);
      this.writeConfirmedRows(changes.writes);
      if (!this.hasUnsavedChanges) return;
      this.replayOps();
      await this.saveChanges();
    });
  }

  /** Waits for storage writes in progress, and prevents later ones. */
  close(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.isClosed = true;
    });
  }

  private createOp(draft: OpDraft, previousOp: PendingOp | undefined): PendingOp {
    const op = { ...draft, id: this.options.createId(), created_at: this.clock.createStamp(previousOp?.created_at) };
    if (measureOpBytes(op) > MAX_BATCH_BYTES) {
      throw new DomainError(413, 'request_too_large', `An op must be at most ${MAX_BATCH_BYTES} bytes`);
    }
    // The round trip drops undefined values, so the phone applies exactly what the server will.
    return JSON.parse(JSON.stringify(op)) as PendingOp;
  }

  private writeConfirmedRows(writes: RowWrite[]): void {
    this.confirmedRows = this.confirmedRows.withWrites(writes);
    this.cache.markDirty(writes);
    this.hasUnsavedChanges ||= writes.length > 0;
  }

  private settleOps(opIds: string[]): void {
    const idSet = new Set(opIds);
    for (const { id } of this.ops.filter((op) => idSet.has(op.id))) {
      this.acceptedOpIds.delete(id);
      this.settledOpIds.add(id);
      this.hasUnsavedChanges = true;
    }
    this.ops = this.ops.filter((op) => !idSet.has(op.id));
  }

  private replayOps(): void {
    const store = new OverlayStore(this.confirmedRows);
    for (const op of this.ops) {
      try {
        applyOp(store, op, { memberId: this.options.memberId, now: op.created_at });
      } catch (error) {
        // The op no longer applies to these rows. It stays queued, because the server decides.
        if (!(error instanceof DomainError)) throw error;
      }
    }
    this.publish(this.confirmedRows.withWrites(store.listWrites()));
  }

  private publish(rows: TableSnapshot): void {
    this.rows.setValue(rows);
    this.pendingCount.setValue(this.ops.length - this.acceptedOpIds.size);
  }

  /** Stores the rows before it dequeues the ops that they cover, so a kill in between loses no effect. */
  private async saveChanges(): Promise<void> {
    if (this.isClosed) return;
    const checkpoint = {
      cursor: this.cursor,
      serverTime: this.clock.lastServerTime,
      clockOffsetMs: this.clock.offsetMs,
      settledOpIds: [...this.settledOpIds],
    };
    try {
      await this.cache.save({ snapshot: this.confirmedRows, checkpoint });
      await this.queue.remove(this.settledOpIds);
    } catch {
      // Storage still holds an older, consistent state. The next pull tries again.
      return;
    }
    this.settledOpIds.clear();
    this.hasUnsavedChanges = false;
  }
}
