import { memoize, sumBy } from 'es-toolkit';

import { isPendingOp, type BatchEntry } from '../../domain/sync/opBatch';
import { MAX_OPS_PER_REQUEST, type OpResult } from '../../domain/sync/protocol';
import type { TableName } from '../../domain/sync/tables';
import type { ServerContext } from '../context';
import { isDatabaseUnavailable } from '../database/errors';
import { commitOps, type OpsSubmission, type SubmissionOutcome } from './commitOps';
import { createBatchedStatements, createDirectStatements, type CommitStatements } from './commitStatements';

interface QueuedSubmission extends OpsSubmission {
  resolve(outcome: SubmissionOutcome): void;
  reject(error: unknown): void;
}

/** A commit holds all the rows of its ops in memory, and an op on one of these can involve a great deal of text. */
const COSTLY_TABLES: TableName[] = ['recipes', 'calendar_sources'];
const COSTLY_OP_WEIGHT = 20;
const MAX_COMMIT_WEIGHT = MAX_OPS_PER_REQUEST;

function getEntryWeight(entry: BatchEntry): number {
  return isPendingOp(entry) && COSTLY_TABLES.includes(entry.table) ? COSTLY_OP_WEIGHT : 1;
}

/** Takes items from the front of `queue` until they fill one commit. */
function takeGroup<Item>(queue: Item[], getWeight: (item: Item) => number): Item[] {
  let groupWeight = 0;
  let groupSize = 0;
  for (const item of queue) {
    if (groupWeight >= MAX_COMMIT_WEIGHT) break;
    groupWeight += getWeight(item);
    groupSize += 1;
  }
  return queue.splice(0, groupSize);
}

/** Group commit: requests that arrive while their household's commit is in flight share the next one. */
export class CommitQueue {
  private readonly queuesByHousehold = new Map<string, QueuedSubmission[]>();
  private readonly getBatchedStatements = memoize((_opKind: string) =>
    createBatchedStatements(this.context.pool, this.context.tableColumns),
  );

  constructor(private readonly context: ServerContext) {}

  /** Commits a heavy submission in parts. The ledger makes a retry safe if only the first parts were committed. */
  async submit(householdId: string, { tokenHash, entries }: OpsSubmission): Promise<SubmissionOutcome> {
    const remainingEntries = [...entries];
    const results: OpResult[] = [];
    do {
      const outcome = await this.enqueue(householdId, {
        tokenHash,
        entries: takeGroup(remainingEntries, getEntryWeight),
      });
      if (!outcome) return null;
      results.push(...outcome);
    } while (remainingEntries.length > 0);
    return results;
  }

  private enqueue(householdId: string, submission: OpsSubmission): Promise<SubmissionOutcome> {
    return new Promise((resolve, reject) => {
      const queued = { ...submission, resolve, reject };
      const queue = this.queuesByHousehold.get(householdId);
      if (queue) queue.push(queued);
      else void this.drainQueue(householdId, [queued]);
    });
  }

  private async drainQueue(householdId: string, queue: QueuedSubmission[]): Promise<void> {
    this.queuesByHousehold.set(householdId, queue);
    while (queue.length > 0) {
      const group = takeGroup(queue, ({ entries }) => sumBy(entries, getEntryWeight));
      await this.commitGroup(householdId, group);
    }
    this.queuesByHousehold.delete(householdId);
  }

  /** Single ops of one kind need the same SQL, so those of different households can share it. */
  private chooseStatements(group: QueuedSubmission[]): CommitStatements {
    const [entry, ...otherEntries] = group.flatMap(({ entries }) => entries);
    const isSingleOp = entry && isPendingOp(entry) && otherEntries.length === 0;
    if (isSingleOp && this.queuesByHousehold.size > 1 && !COSTLY_TABLES.includes(entry.table)) {
      return this.getBatchedStatements(`${entry.op} ${entry.table}`);
    }
    return createDirectStatements(this.context.pool, this.context.tableColumns);
  }

  private async commitGroup(householdId: string, group: QueuedSubmission[]): Promise<void> {
    try {
      const outcomes = await commitOps(this.context, this.chooseStatements(group), householdId, group);
      group.forEach((submission, index) => submission.resolve(outcomes[index] ?? null));
    } catch (error) {
      if (group.length === 1 || isDatabaseUnavailable(error)) {
        for (const submission of group) submission.reject(error);
      } else {
        // One request's failure must not fail the requests that shared its commit.
        for (const submission of group) await this.commitGroup(householdId, [submission]);
      }
    }
  }
}
