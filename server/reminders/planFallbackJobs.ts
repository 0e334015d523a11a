import { millisecondsInDay } from 'date-fns/constants';

import type { Member } from '../../domain/households/types';
import { isFallbackEnabled } from '../../domain/reminders/delivery';
import { findAdjacentReminders, type Reminder } from '../../domain/reminders/planReminders';
import { requireRow } from '../../domain/sync/rowStore';
import type { Task } from '../../domain/tasks/types';
import { addMs } from '../../domain/time/timestamps';
import type { JobPlanner, JobPlanningContext, JobRequest } from '../jobs/jobRequest';

export const FALLBACK_JOB = 'send_fallback_reminder';

/** How long an open app gets to confirm a task whose reminder time had passed before it was saved. */
const CONFIRMATION_GRACE_MS = 5000;

/** The key includes the time, so a job never replaces one for another reminder. A stale job sends nothing. */
export function buildFallbackJob({ task, remindAt }: Reminder, runAt = remindAt): Required<JobRequest> {
  return {
    identifier: FALLBACK_JOB,
    payload: { household_id: task.household_id, task_id: task.id, remind_at: remindAt },
    key: `${FALLBACK_JOB}/${task.id}/${remindAt}`,
    runAt,
  };
}

function planTaskJobs(task: Task, { after, now }: JobPlanningContext): JobRequest[] {
  const hasReminderChanged = task.delivery_version === null;
  const assignee = hasReminderChanged ? after.get('members', task.assignee_id) : undefined;
  if (!assignee || !isFallbackEnabled(assignee)) return [];

  const { latest, next } = findAdjacentReminders(
    task,
    requireRow(after, 'households', task.household_id).time_zone,
    now,
  );
  const jobs = next ? [buildFallbackJob(next)] : [];
  if (latest && latest.remindAt > addMs(now, -millisecondsInDay))
    jobs.push(buildFallbackJob(latest, addMs(now, CONFIRMATION_GRACE_MS)));
  return jobs;
}

/** A member who turns the fallback on gets it for the coming reminders of the tasks that they already have. */
function planMemberJobs(member: Member, { before, after, now }: JobPlanningContext): JobRequest[] {
  if (!isFallbackEnabled(member)) return [];
  const previous = before.get('members', member.id);
  if (previous && isFallbackEnabled(previous)) return [];

  const { time_zone: timeZone } = requireRow(after, 'households', member.household_id);
  return after
    .find('tasks', { assignee_id: member.id })
    .flatMap((task) => findAdjacentReminders(task, timeZone, now).next ?? [])
    .map((reminder) => buildFallbackJob(reminder));
}

export const planFallbackJobs: JobPlanner = (write, context) => {
  if (write.table === 'tasks' && write.row) return planTaskJobs(write.row, context);
  if (write.table === 'members' && write.row) return planMemberJobs(write.row, context);
  return [];
};
