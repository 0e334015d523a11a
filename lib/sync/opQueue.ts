import { z } from 'zod';

import { pendingOpSchema, type PendingOp } from '../../domain/sync/protocol';
import { listKeys, parseStoredJson, readValues, removeKeys, type KeyValueStorage } from '../storage';

const SEQUENCE_DIGIT_COUNT = 12;

const storedActionSchema = z.object({ format: z.literal(1), ops: z.array(pendingOpSchema) });

export function getQueueKeyPrefix(householdKeyPrefix: string): string {
  return `${householdKeyPrefix}queue/`;
}

/**
 * The stored queue. Each user action has a key of its own, so storing one is atomic and costs the
 * same however long the queue is. Calls must not overlap.
 */
export class OpQueue {
  private readonly keyPrefix: string;
  private readonly opsByKey = new Map<string, PendingOp[]>();
  private lastSequence = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    householdKeyPrefix: string,
  ) {
    this.keyPrefix = getQueueKeyPrefix(householdKeyPrefix);
  }

  /** Returns the stored ops, oldest first. A value that cannot be read is left in storage. */
  async load(): Promise<PendingOp[]> {
    const keys = await listKeys(this.storage, this.keyPrefix);
    const values = await readValues(this.storage, keys);
    keys.forEach((key, index) => {
      const action = parseStoredJson(storedActionSchema, values[index] ?? null);
      if (action) this.opsByKey.set(key, action.ops as PendingOp[]);
      this.lastSequence = Number(key.slice(this.keyPrefix.length));
    });
    return [...this.opsByKey.values()].flat();
  }

  async append(ops: PendingOp[]): Promise<void> {
    this.lastSequence += 1;
    await this.writeAction(this.keyPrefix + String(this.lastSequence).padStart(SEQUENCE_DIGIT_COUNT, '0'), ops);
  }

  async remove(opIds: ReadonlySet<string>): Promise<void> {
    const emptiedKeys: string[] = [];
    for (const [key, ops] of this.opsByKey) {
      const remainingOps = ops.filter((op) => !opIds.has(op.id));
      if (remainingOps.length === 0) emptiedKeys.push(key);
      else if (remainingOps.length < ops.length) await this.writeAction(key, remainingOps);
    }
    await removeKeys(this.storage, emptiedKeys);
    for (const key of emptiedKeys) this.opsByKey.delete(key);
  }

  private async writeAction(key: string, ops: PendingOp[]): Promise<void> {
    await this.storage.setItem(key, JSON.stringify({ format: 1, ops }));
    this.opsByKey.set(key, ops);
  }
}
