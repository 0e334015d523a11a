import { randomUUID } from 'node:crypto';

import { buildCompletionDraft } from '../../domain/tasks/drafts';
import { findNextDueAt, startSchedule } from '../../domain/tasks/schedule';
import type { TaskFields } from '../../domain/tasks/schemas';
import type { OpInput } from '../server/apiUser';
import { getDemoTime, type DemoFamily } from './family';

type Person = 'owner' | 'adult' | 'child' | 'youngChild';

interface DemoTask extends Partial<TaskFields> {
  /** Several people take turns. */
  people: Person[];
  /** Days from today, and the hour. */
  firstDue?: [number, number];
  completionNote?: string;
  isDoneToday?: boolean;
}

const DAILY = 'FREQ=DAILY';
const WEEKLY = 'FREQ=WEEKLY';

const CHORES: DemoTask[] = [
  { title: 'Take the bins out', people: ['adult'], firstDue: [-28, 20], recurrence_rule: 'FREQ=WEEKLY;BYDAY=MO,TH' },
  { title: 'Wash the dishes', people: ['adult', 'child', 'owner'], firstDue: [-27, 19], recurrence_rule: DAILY },
  { title: 'Feed Biscuit', people: ['child'], firstDue: [-20, 17], recurrence_rule: DAILY },
  { title: 'Tidy your room', people: ['child'], firstDue: [-26, 10], recurrence_rule: WEEKLY },
  { title: 'Get dressed', people: ['youngChild'], firstDue: [-9, 8], recurrence_rule: DAILY, isDoneToday: true },
  { title: 'Set the table', people: ['youngChild'], firstDue: [-4, 17], recurrence_rule: DAILY },
  { title: 'Put your toys away', people: ['youngChild'], firstDue: [-16, 18], recurrence_rule: DAILY },
  { title: 'Brush your teeth', people: ['youngChild'], firstDue: [-2, 19], recurrence_rule: DAILY },
  { title: 'Pack the lunches', people: ['owner'], firstDue: [-12, 21], recurrence_rule: DAILY },
  { title: 'Water the plants', people: ['owner'], firstDue: [-25, 9], recurrence_rule: WEEKLY },
  { title: 'Sign the school trip form', people: ['owner'], firstDue: [-2, 8], notes: 'It is in the blue folder.' },
  { title: 'Book the dentist', people: ['adult'], firstDue: [2, 12] },
  { title: 'Return the library books', people: ['adult'], isDoneToday: true },
  { title: 'Renew the passports', people: ['owner'], firstDue: [24, 9] },
  { title: 'Sort the winter clothes', people: ['owner'] },
];

const MAINTENANCE_JOBS: DemoTask[] = [
  {
    title: 'Change the furnace filter',
    people: ['adult'],
    firstDue: [-270, 10],
    recurrence_rule: 'FREQ=MONTHLY;INTERVAL=3',
    category: 'heating',
    completionNote: 'Size 16 × 25 × 1',
  },
  {
    title: 'Test the smoke alarms',
    people: ['owner'],
    firstDue: [-140, 10],
    recurrence_rule: 'FREQ=MONTHLY',
    category: 'safety',
  },
  {
    title: 'Clear the gutters',
    people: ['adult'],
    firstDue: [-430, 11],
    recurrence_rule: 'FREQ=YEARLY',
    category: 'outdoors',
  },
];

/** Creates the task. If it repeats, every occurrence before today is completed by whoever's turn it was. */
async function seedTask(family: DemoFamily, youngChildId: string, demoTask: DemoTask): Promise<void> {
  const { people, firstDue, completionNote: note, isDoneToday, ...fields } = demoTask;
  const id = randomUUID();
  const memberIds = people.map((person) => (person === 'youngChild' ? youngChildId : family[person].memberId));
  const schedule = startSchedule(
    firstDue ? getDemoTime(family, ...firstDue) : null,
    fields.recurrence_rule ?? null,
    family.timeZone,
  );
  const payload = {
    ...fields,
    id,
    assignee_id: memberIds[0],
    rotation_member_ids: memberIds,
    due_at: schedule.due_at,
    remind_offset_min: firstDue ? 0 : null,
  };
  const createdAt = getDemoTime(family, schedule.recurrence_rule ? -450 : -3, 12);

  const completions: OpInput[] = [];
  let dueAt = schedule.due_at;
  const buildCompletion = () =>
    buildCompletionDraft(
      randomUUID(),
      { id, due_at: dueAt },
      { note, completed_by: memberIds[completions.length % memberIds.length] },
    );
  while (schedule.recurrence_rule && dueAt && dueAt < getDemoTime(family, 0, 0)) {
    completions.push({ ...buildCompletion(), created_at: dueAt });
    dueAt = findNextDueAt(schedule, dueAt, family.timeZone);
  }
  if (isDoneToday) completions.push(buildCompletion());

  const assigner = people[0] === 'owner' ? family.adult : family.owner;
  await assigner.applyOps([{ table: 'tasks', op: 'insert', payload, created_at: createdAt }, ...completions]);
}

/** Also adds Mia, who is too young for a phone. */
export async function seedDemoTasks(family: DemoFamily): Promise<void> {
  const youngChildId = randomUUID();
  await family.owner.applyOps([{ table: 'members', op: 'insert', payload: { id: youngChildId, display_name: 'Mia' } }]);
  for (const chore of CHORES) await seedTask(family, youngChildId, chore);
  for (const job of MAINTENANCE_JOBS) await seedTask(family, youngChildId, { ...job, is_maintenance: true });
  await family.adult.confirmSync();
}
