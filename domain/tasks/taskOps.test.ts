import { beforeEach, describe, expect, test } from 'vitest';

import { createMemoryHousehold } from '../../test/support/memoryHousehold';
import { buildCompletion, buildDelete, buildSnooze, buildTask, buildUpdate } from '../../test/support/ops';
import { parseNewYorkTime, TIME_ZONE } from '../../test/support/time';
import { listSnoozeOptions, wakeSnoozedTasks } from './snooze';

const DUE_AT = parseNewYorkTime('03-01 18:00');
const SNOOZE_END = parseNewYorkTime('03-01 19:00');

let store, householdId, owner, adult, child, task;

beforeEach(() => {
  ({ store, householdId, owner, adult, child } = createMemoryHousehold());
  task = owner.apply(buildTask(child, { due_at: DUE_AT, recurrence_rule: 'FREQ=WEEKLY' })).row;
});

const readTask = () => store.get('tasks', task.id);

describe('completing', () => {
  test('marks a one-off task done', () => {
    const { row: oneOff } = owner.apply(buildTask(owner));
    owner.apply(buildCompletion(oneOff));

    expect(store.get('tasks', oneOff.id).status).toBe('done');
  });

  test('records who did it and when', () => {
    expect(adult.apply(buildCompletion(task), SNOOZE_END).row).toMatchObject({
      completed_by: adult.memberId,
      completed_at: SNOOZE_END,
    });
  });

  test('an occurrence that is not the current one adds history only', () => {
    owner.apply(buildCompletion({ id: task.id, due_at: parseNewYorkTime('02-22 18:00') }));

    expect(readTask().due_at).toBe(DUE_AT);
    expect(store.find('task_completions', {})).toHaveLength(1);
  });
});

describe('undoing', () => {
  test('a completion restores the due date and the snooze', () => {
    child.apply(buildSnooze(task, SNOOZE_END));
    child.apply(child.apply(buildCompletion(task)).undoOp);

    expect(readTask()).toMatchObject({ due_at: DUE_AT, status: 'snoozed', snoozed_until: SNOOZE_END });
    expect(store.find('task_completions', {})).toEqual([]);
  });

  test('a completion keeps a due date that was edited since', () => {
    const { undoOp } = child.apply(buildCompletion(task));
    owner.apply(buildUpdate('tasks', task.id, { due_at: parseNewYorkTime('04-01 18:00') }));
    child.apply(undoOp);

    expect(readTask().due_at).toBe(parseNewYorkTime('04-01 18:00'));
  });

  test('a duplicate completion leaves the first', () => {
    const { row: first } = child.apply(buildCompletion(task));
    adult.apply(adult.apply(buildCompletion(task)).undoOp);

    expect(store.find('task_completions', {})).toEqual([first]);
    expect(readTask().due_at).toBe(parseNewYorkTime('03-08 18:00'));
  });

  test('the latest completion makes the one before it the latest', () => {
    const { row: first } = child.apply(buildCompletion(task));
    child.apply(child.apply(buildCompletion(readTask())).undoOp);

    expect(store.find('task_completions', { is_latest: true })).toMatchObject([{ id: first.id }]);
  });

  test('a delete restores the task', () => {
    const { row: deleted, undoOp } = owner.apply(buildDelete('tasks', task.id));

    expect(deleted.deleted_at).not.toBeNull();
    expect(owner.apply(undoOp).row.deleted_at).toBeNull();
  });

  test('a reassignment restores the snooze that it cleared', () => {
    child.apply(buildSnooze(task, SNOOZE_END));
    owner.apply(owner.apply(buildUpdate('tasks', task.id, { assignee_id: adult.memberId })).undoOp);

    expect(readTask()).toMatchObject({ assignee_id: child.memberId, snoozed_until: SNOOZE_END });
  });

  test("a child's snooze reopens the task", () => {
    child.apply(child.apply(buildSnooze(task, SNOOZE_END)).undoOp);

    expect(readTask()).toMatchObject({ status: 'open', snoozed_until: null });
  });
});

describe('snoozing', () => {
  test('never moves the due date', () => {
    expect(child.apply(buildSnooze(task, SNOOZE_END)).row).toMatchObject({ status: 'snoozed', due_at: DUE_AT });
  });

  test.each([
    ['completing', () => buildCompletion(task)],
    ['reassigning', () => buildUpdate('tasks', task.id, { assignee_id: adult.memberId })],
    ['re-dating', () => buildUpdate('tasks', task.id, { due_at: parseNewYorkTime('03-05 18:00') })],
  ])('is cleared by %s', (_name, buildOp) => {
    child.apply(buildSnooze(task, SNOOZE_END));
    owner.apply(buildOp());

    expect(readTask()).toMatchObject({ status: 'open', snoozed_until: null });
  });

  test('a completed occurrence does nothing', () => {
    owner.apply(buildCompletion(task));

    expect(child.apply(buildSnooze(task, SNOOZE_END)).row.status).toBe('open');
  });

  test('waking does not outrank a longer snooze that was made before it and arrives after', () => {
    child.apply(buildSnooze(task, SNOOZE_END), DUE_AT);
    wakeSnoozedTasks(store, SNOOZE_END);
    const { row } = child.apply(buildSnooze(task, parseNewYorkTime('03-02 09:00')), parseNewYorkTime('03-01 18:30'));

    expect(row.snoozed_until).toBe(parseNewYorkTime('03-02 09:00'));
  });

  test('offers an hour, 19:00 and 09:00 the next day', () => {
    const times = listSnoozeOptions(parseNewYorkTime('03-13 18:30'), TIME_ZONE).map((option) => option.until);

    expect(times).toEqual(['03-13 19:30', '03-13 19:00', '03-14 09:00'].map(parseNewYorkTime));
  });

  test('does not offer tonight after 18:30', () => {
    expect(listSnoozeOptions(parseNewYorkTime('03-13 18:31'), TIME_ZONE).map((option) => option.kind)).toEqual([
      'hour',
      'tomorrow',
    ]);
  });
});

describe('a child', () => {
  const insertAdultTask = () => owner.apply(buildTask(adult)).row;

  test.each([
    ['create a task', () => buildTask(child)],
    ['rename their task', () => buildUpdate('tasks', task.id, { title: 'Play' })],
    ['re-date their task', () => buildUpdate('tasks', task.id, { due_at: SNOOZE_END })],
    ['reassign their task', () => buildUpdate('tasks', task.id, { assignee_id: adult.memberId })],
    ['delete their task', () => buildDelete('tasks', task.id)],
    ["complete another's task", () => buildCompletion(insertAdultTask())],
    ["snooze another's task", () => buildSnooze(insertAdultTask(), SNOOZE_END)],
    ["undo another's completion", () => adult.apply(buildCompletion(insertAdultTask())).undoOp],
  ])('may not %s', (_name, buildOp) => {
    const op = buildOp();

    expect(() => child.apply(op)).toThrow(expect.objectContaining({ status: 403 }));
  });
});

test('a task assigned to a former member goes to the owner', () => {
  store.remove('members', adult.memberId);
  store.put('households', { ...store.get('households', householdId), former_member_ids: [adult.memberId] });

  expect(owner.apply(buildTask(adult)).row.assignee_id).toBe(owner.memberId);
});
