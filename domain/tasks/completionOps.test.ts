import { beforeEach, describe, expect, test } from 'vitest';

import { createMemoryHousehold } from '../../test/support/memoryHousehold';
import { buildCompletion, buildDelete, buildTask, buildUpdate } from '../../test/support/ops';
import { parseNewYorkTime } from '../../test/support/time';
import { isRowExpired } from '../sync/tables';

const DUE_AT = parseNewYorkTime('03-01 18:00');
const EARLIER = parseNewYorkTime('01-10 09:00');

let store, owner, adult, child, task;

beforeEach(() => {
  ({ store, owner, adult, child } = createMemoryHousehold());
  task = owner.apply(buildTask(child, { due_at: DUE_AT })).row;
});

describe('credit', () => {
  test('goes to the child whom an adult names', () => {
    expect(owner.apply(buildCompletion(task, { completed_by: child.memberId })).row.completed_by).toBe(child.memberId);
  });

  test('cannot go to another adult who is not the assignee', () => {
    expect(owner.apply(buildCompletion(task, { completed_by: adult.memberId })).row.completed_by).toBe(owner.memberId);
  });

  test('cannot be changed by a child', () => {
    const { row } = child.apply(buildCompletion(task, { completed_by: owner.memberId, completed_at: EARLIER }), DUE_AT);

    expect(row).toMatchObject({ completed_by: child.memberId, completed_at: DUE_AT });
  });

  test.each([
    [EARLIER, EARLIER],
    [parseNewYorkTime('12-01 09:00'), DUE_AT],
  ])('at %s is stored at %s', (claimed, expected) => {
    expect(owner.apply(buildCompletion(task, { completed_at: claimed }), DUE_AT).row.completed_at).toBe(expected);
  });
});

describe('a note', () => {
  const listNotes = () => store.find('task_completions', {}).map(({ note }) => note);

  test('on a duplicate completion goes to the first', () => {
    child.apply(buildCompletion(task));
    owner.apply(buildCompletion(task, { note: '16x25x1' }));

    expect(listNotes()).toEqual(['16x25x1']);
  });

  test('that was added offline to a duplicate completion goes to the first', () => {
    child.apply(buildCompletion(task), DUE_AT);
    const duplicate = buildCompletion(task);
    owner.apply(duplicate, EARLIER);
    owner.apply({ ...duplicate, op: 'update', payload: { ...duplicate.payload, note: '16x25x1' } }, EARLIER);

    expect(listNotes()).toEqual(['16x25x1']);
  });

  test('over the limit is refused', () => {
    expect(() => owner.apply(buildCompletion(task, { note: 'x'.repeat(501) }))).toThrow(/note: .*500/);
  });

  test("on another member's completion is refused for a child", () => {
    const edit = buildUpdate('task_completions', owner.apply(buildCompletion(task)).row.id, { note: 'Me' });

    expect(() => child.apply(edit)).toThrow(expect.objectContaining({ status: 403 }));
  });
});

describe('phones keep', () => {
  function countKeptRows(time) {
    const isKept = (table) => (row) => !isRowExpired(table, row, parseNewYorkTime(time));
    return ['tasks', 'task_completions'].map((table) => store.find(table, {}).filter(isKept(table)).length);
  }

  beforeEach(() => void child.apply(buildCompletion(task), DUE_AT));

  test('a done one-off and its completion for four weeks', () => {
    expect(countKeptRows('03-28 18:00')).toEqual([1, 1]);
    expect(countKeptRows('03-30 18:00')).toEqual([0, 0]);
  });

  test('a done maintenance job and its completion for good', () => {
    owner.apply(buildUpdate('tasks', task.id, { is_maintenance: true }));

    expect(countKeptRows('12-31 18:00')).toEqual([1, 1]);
  });

  test('only the latest completion of a repeat', () => {
    const changes = { due_at: parseNewYorkTime('03-02 18:00'), recurrence_rule: 'FREQ=DAILY' };
    child.apply(buildCompletion(owner.apply(buildUpdate('tasks', task.id, changes)).row));

    expect(countKeptRows('12-31 18:00')).toEqual([1, 1]);
  });

  test('nothing of a deleted maintenance job', () => {
    owner.apply(buildUpdate('tasks', task.id, { is_maintenance: true }));
    owner.apply(buildDelete('tasks', task.id));

    expect(countKeptRows('12-31 18:00')).toEqual([0, 0]);
  });
});
