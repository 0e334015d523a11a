import type { AddJobFunction } from 'graphile-worker';
import type { Pool } from 'pg';
import { z } from 'zod';

import { hasReachedAssignee, isFallbackEnabled } from '../../domain/reminders/delivery';
import { findAdjacentReminders, type Reminder } from '../../domain/reminders/planReminders';
import type { RowQuery, RowReader } from '../../domain/sync/rowStore';
import { pickLater } from '../../domain/time/timestamps';
import { sendToSignInAddress } from '../auth/signInAddress';
import type { ServerContext } from '../context';
import { runInTransaction, type Database } from '../database/pool';
import { HouseholdSnapshot } from '../sync/householdSnapshot';
import { readRows } from '../sync/readRows';
import { createFallbackComposer } from './fallbackMessage';
import { buildFallbackJob } from './planFallbackJobs';
import { sendWithinSmsQuota } from './smsQuota';

/** Longer than a send can take, which the pool's own timeout for an idle transaction is not. */
const SEND_LOCK_TIMEOUT_MS = 120_000;

const payloadSchema = z.object({ household_id: z.string(), task_id: z.string(), remind_at: z.string() });

async function loadRows(
  { pool, tableColumns }: ServerContext,
  householdId: string,
  taskId: string,
): Promise<RowReader> {
  const snapshot = new HouseholdSnapshot(householdId);
  const queries: RowQuery[] = [
    { table: 'households', criteria: { id: householdId } },
    { table: 'tasks', criteria: { id: taskId } },
    { table: 'members', criteria: {} },
    { table: 'delivery_receipts', criteria: {} },
  ];
  await readRows(pool, tableColumns, { snapshot, queries });
  return snapshot;
}

async function hasSession(database: Database, userId: string, now: string): Promise<boolean> {
  const { rowCount } = await database.query('select from sessions where user_id = $1 and expires_at > $2', [
    userId,
    now,
  ]);
  return rowCount !== 0;
}

/**
 * Runs `handle` unless a job, on any server, has already done so for `reminder`. It is recorded afterwards, so a
 * failure or a killed server leaves it to the retry. The lock is advisory, because a row lock would delay edits.
 */
function handleOnce(pool: Pool, { task, remindAt }: Reminder, handle: () => Promise<void>): Promise<void> {
  const key = [task.id, task.assignee_id, remindAt];
  return runInTransaction(pool, async (lockHolder) => {
    await lockHolder.query(`set local idle_in_transaction_session_timeout = ${SEND_LOCK_TIMEOUT_MS}`);
    await lockHolder.query('select pg_advisory_xact_lock(hashtextextended($1, 0))', [task.id]);
    const { rowCount } = await lockHolder.query(
      'select from handled_reminders where task_id = $1 and member_id = $2 and remind_at = $3',
      key,
    );
    if (rowCount !== 0) return;
    await handle();
    // Through the pool, so that it is recorded even if `lockHolder` lost its connection during the send.
    await pool.query(
      'insert into handled_reminders (task_id, member_id, remind_at) values ($1, $2, $3) on conflict do nothing',
      key,
    );
  });
}

/** Sends a reminder that has reached none of the assignee's phones. It trusts only the rows as they are now. */
export async function runFallbackJob(context: ServerContext, payload: unknown, addJob: AddJobFunction): Promise<void> {
  const { household_id: householdId, task_id: taskId, remind_at: plannedAt } = payloadSchema.parse(payload);
  const rows = await loadRows(context, householdId, taskId);
  const household = rows.get('households', householdId);
  const task = rows.get('tasks', taskId);
  const assignee = task && rows.get('members', task.assignee_id);
  if (!household || !task || !assignee || !isFallbackEnabled(assignee)) return;

  // The queue runs on the database's clock, which may be ahead of this server's.
  const { latest, next } = findAdjacentReminders(task, household.time_zone, pickLater(context.getNow(), plannedAt));
  if (next) {
    const job = buildFallbackJob(next);
    await addJob(job.identifier, job.payload, { jobKey: job.key, runAt: new Date(job.runAt) });
  }
  if (!latest || latest.remindAt < plannedAt) return;

  // A reminder that rang on a phone is recorded too, so that a later edit of its task cannot send it again.
  await handleOnce(context.pool, latest, async () => {
    // Signing out cancels a phone's reminders.
    if (hasReachedAssignee(rows, task) && (await hasSession(context.pool, assignee.user_id, context.getNow()))) return;
    await sendWithinSmsQuota(context.pool, assignee.user_id, () =>
      sendToSignInAddress(context, assignee.user_id, createFallbackComposer(latest, household)),
    );
  });
}
