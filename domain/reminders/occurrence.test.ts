import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { createMemoryHousehold } from '../../test/support/memoryHousehold';
import { buildCompletion, buildTask } from '../../test/support/ops';
import { parseNewYorkTime } from '../../test/support/time';
import { buildOccurrenceCompletionDraft, isOccurrenceOpen } from './occurrence';

let store, owner, child, task;

beforeEach(() => {
  ({ store, owner, child } = createMemoryHousehold());
  task = owner.apply(
    buildTask(child, { due_at: parseNewYorkTime('03-01 18:00'), recurrence_rule: 'FREQ=DAILY', remind_offset_min: 5 }),
  ).row;
});

test('a completed occurrence is no longer open', () => {
  owner.apply(buildCompletion(task));

  expect(isOccurrenceOpen(store.get('tasks', task.id), task.due_at, child.memberId)).toBe(false);
});

test.each([
  ['the current occurrence', '03-01 18:00', '03-01 17:55', '03-02 18:00'],
  ['a later occurrence, after its due time', '03-04 18:00', '03-04 18:05', '03-05 18:00'],
  ['a later occurrence, before its due time', '03-04 18:00', '03-04 17:55', '03-05 18:00'],
])('Done on %s moves the task past it, with one completion', (_name, dueTime, tapTime, expectedDueTime) => {
  const now = parseNewYorkTime(tapTime);
  child.apply(buildOccurrenceCompletionDraft(randomUUID(), task, parseNewYorkTime(dueTime)), now);

  expect(store.get('tasks', task.id).due_at).toBe(parseNewYorkTime(expectedDueTime));
  expect(store.find('task_completions', {})).toHaveLength(1);
});

test('a completion cannot cover an occurrence whose reminder is still to come', () => {
  child.apply(
    buildOccurrenceCompletionDraft(randomUUID(), task, parseNewYorkTime('12-01 18:00')),
    parseNewYorkTime('03-01 17:55'),
  );

  expect(store.get('tasks', task.id).due_at).toBe(parseNewYorkTime('03-02 18:00'));
});
