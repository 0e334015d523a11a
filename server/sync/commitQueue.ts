import { MAX_OPS_PER_REQUEST } from '../../domain/sync/protocol';
import type { ServerContext } from '../context';
import { isDatabaseUnavailable } from '../database/errors';
import { commitOps, type OpsSubmission, type SubmissionOutcome } from './commitOps';

interface QueuedSubmission extends OpsSubmission {
  resolve(outcome: SubmissionOutcome): void;
  reject(error: unknown): void;
}

/** Takes submissions from the front of `queue` until they add up to a full request's worth of ops. */
function takeGroup(queue: QueuedSubmission[]): QueuedSubmission[] {
  let opCount = 0;
  let groupSize = 0;
  for (const submission of queue) {
    if (opCount >= MAX_OPS_PER_REQUEST) break;
    opCount += submission.entries.length;
    groupSize += 1;
  }
  return queue.splice(0, groupSize);
}

/** Group commit: requests that arrive while their household's commit is in flight share the next one. */
export class CommitQueue {
  private readonly queuesByHousehold = new Map<string, QueuedSubmission[]>();

  constructor(private readonly context: ServerContext) {}

  submit(householdId: string, submission: OpsSubmission): Promise<SubmissionOutcome> {
    return new Promise((resolve, reject) => {
      const queued = { ...submission, resolve, reject };
      const queue = this.queuesByHousehold.get(householdId);
      if (queue) queue.push(queued);
      else void this.drainQueue(householdId, [queued]);
    });
  }

  private async drainQueue(householdId: string, queue: QueuedSubmission[]): Promise<void> {
    this.queuesByHousehold.set(householdId, queue);
    while (queue.length > 0) await this.commitGroup(householdId, takeGroup(queue));
    this.queuesByHousehold.delete(householdId);
  }

  private async commitGroup(householdId: string, group: QueuedSubmission[]): Promise<void> {
    try {
      const outcomes = await commitOps(this.context, householdId, group);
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
