import { beforeEach, expect, test } from 'vitest';

import { createMemoryHousehold } from '../../test/support/memoryHousehold';
import { buildCompletion, buildTask } from '../../test/support/ops';
import { parseNewYorkTime } from '../../test/support/time';
import { listInboxEntries } from './inbox';

const NOW = parseNewYorkTime('03-01 12:00');

let store, owner, adult;

function listKinds({ memberId }) {
  const sources = { tasks: store.find('tasks', {}), completions: store.find('task_completions', {}), notices: [] };
  return listInboxEntries(sources, memberId, NOW).map(({ kind }) => kind);
}

beforeEach(() => {
  ({ store, owner, adult } = createMemoryHousehold());
});

test('a task is news to its assignee alone', () => {
  owner.apply(buildTask(adult), NOW);

  expect([owner, adult].map(listKinds)).toEqual([[], ['assigned']]);
});

test('a task that a member set for themselves is not news', () => {
  adult.apply(buildTask(adult), NOW);

  expect(listKinds(adult)).toEqual([]);
});

test('a due reminder replaces the assignment', () => {
  owner.apply(buildTask(adult, { due_at: NOW, remind_offset_min: 0 }), NOW);

  expect(listKinds(adult)).toEqual(['reminder']);
});

test('a finished one-off is news to its assigner', () => {
  adult.apply(buildCompletion(owner.apply(buildTask(adult)).row), NOW);

  expect([owner, adult].map(listKinds)).toEqual([['completed'], []]);
});

test('a turn is news to the next member', () => {
  const fields = { due_at: NOW, recurrence_rule: 'FREQ=DAILY', rotation_member_ids: [owner.memberId, adult.memberId] };
  owner.apply(buildCompletion(owner.apply(buildTask(owner, fields)).row), NOW);

  expect([owner, adult].map(listKinds)).toEqual([[], ['turn']]);
});
