import type { AddJobFunction } from 'graphile-worker';
import { z } from 'zod';

import { hasReachedAssignee, isFallbackEnabled } from '../../domain/reminders/delivery';
import { findAdjacentReminders, type Reminder } from '../../domain/reminders/planReminders';
import type { RowQuery, RowReader } from '../../domain/sync/rowStore';
import { pickLater } from '../../domain/time/timestamps';
import { sendToSignInAddress } from '../auth/signInAddress';
import type { ServerContext } from '../context';
import type { Database } from '../database/pool';
import { HouseholdSnapshot } from '../sync/householdSnapshot';
import { readRows } from '../sync/readRows';
import { createFallbackComposer } from './fallbackMessage';
import { buildFallbackJob } from './planFallbackJobs';
import { consumeSmsQuota } from './smsQuota';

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

/** Runs `handle` unless another job, on any server, has claimed `reminder`. A failure releases the claim for the retry. */
async function handleOnce(
  database: Database,
  { task, remindAt }: Reminder,
  handle: () => Promise<void>,
): Promise<void> {
  const key = [task.id, task.assignee_id, remindAt];
  const claim = await database.query(
    'insert into handled_reminders (task_id, member_id, remind_at) values ($1, $2, $3) on conflict do nothing',
    key,
  );
  if (claim.rowCount === 0) return;
  try {
    await handle();
  } catch (error) {
    await database.query('delete from handled_reminders where task_id = $1 and member_id = $2 and remind_at = $3', key);
    throw error;
  }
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

  // A reminder that rang on a phone is claimed too, so that a later edit of its task cannot send it again.
  await handleOnce(context.pool, latest, async () => {
    // Signing out cancels a phone's reminders.
    if (hasReachedAssignee(rows, task) && (await hasSession(context.pool, assignee.user_id, context.getNow()))) return;
    if (!(await consumeSmsQuota(context.pool, assignee.user_id))) return;
    await sendToSignInAddress(context, assignee.user_id, createFallbackComposer(latest, household));
  });
}
