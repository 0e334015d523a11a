import { randomUUID } from 'node:crypto';

import { findNextDueAt, startSchedule } from '../../domain/tasks/schedule';
import type { TaskFields } from '../../domain/tasks/schemas';
import type { OpInput } from '../server/apiUser';
import { getDemoTime, type DemoFamily } from './family';

interface DemoTask extends Partial<TaskFields> {
  assignee: 'owner' | 'adult' | 'child';
  /** Days from today, and the hour. */
  firstDue?: [number, number];
}

const CHORES: DemoTask[] = [
  { title: 'Take the bins out', assignee: 'adult', firstDue: [-28, 20], recurrence_rule: 'FREQ=WEEKLY;BYDAY=MO,TH' },
  { title: 'Feed Biscuit', assignee: 'child', firstDue: [-20, 17], recurrence_rule: 'FREQ=DAILY' },
  { title: 'Tidy your room', assignee: 'child', firstDue: [-26, 10], recurrence_rule: 'FREQ=WEEKLY' },
  { title: 'Pack the lunches', assignee: 'owner', firstDue: [-12, 21], recurrence_rule: 'FREQ=DAILY' },
  { title: 'Water the plants', assignee: 'owner', firstDue: [-25, 9], recurrence_rule: 'FREQ=WEEKLY' },
  { title: 'Sign the school trip form', assignee: 'owner', firstDue: [-1, 8], notes: 'It is in the blue folder.' },
  { title: 'Book the dentist', assignee: 'adult', firstDue: [2, 12] },
  { title: 'Renew the passports', assignee: 'owner', firstDue: [24, 9] },
  { title: 'Sort the winter clothes', assignee: 'owner' },
];

const MAINTENANCE_JOBS: DemoTask[] = [
  {
    title: 'Change the furnace filter',
    assignee: 'adult',
    firstDue: [-265, 10],
    recurrence_rule: 'FREQ=MONTHLY;INTERVAL=3',
    category: 'heating',
  },
  {
    title: 'Test the smoke alarms',
    assignee: 'owner',
    firstDue: [-140, 10],
    recurrence_rule: 'FREQ=MONTHLY',
    category: 'safety',
  },
  {
    title: 'Clear the gutters',
    assignee: 'adult',
    firstDue: [-430, 11],
    recurrence_rule: 'FREQ=YEARLY',
    category: 'outdoors',
  },
];

/** Creates the task. If it repeats, its assignee completes every occurrence before today. */
async function seedTask(family: DemoFamily, { assignee, firstDue, ...fields }: DemoTask): Promise<void> {
  const id = randomUUID();
  const schedule = startSchedule(
    firstDue ? getDemoTime(family, ...firstDue) : null,
    fields.recurrence_rule ?? null,
    family.timeZone,
  );
  const payload = {
    ...fields,
    id,
    assignee_id: family[assignee].memberId,
    due_at: schedule.due_at,
    remind_offset_min: firstDue ? 0 : null,
  };
  await family.owner.applyOps([{ table: 'tasks', op: 'insert', payload, created_at: getDemoTime(family, -450, 12) }]);

  const completions: OpInput[] = [];
  let dueAt = schedule.recurrence_rule && schedule.due_at;
  while (dueAt && dueAt < getDemoTime(family, 0, 0)) {
    completions.push({
      table: 'task_completions',
      op: 'insert',
      payload: { id: randomUUID(), task_id: id, occurrence_due_at: dueAt },
      created_at: dueAt,
    });
    dueAt = findNextDueAt(schedule, dueAt, family.timeZone);
  }
  await family[assignee].applyOps(completions);
}

export async function seedDemoTasks(family: DemoFamily): Promise<void> {
  for (const chore of CHORES) await seedTask(family, chore);
  for (const job of MAINTENANCE_JOBS) await seedTask(family, { ...job, is_maintenance: true });
}
