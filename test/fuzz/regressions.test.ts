import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { inviteCodeSchema } from '../../domain/households/schemas';
import { normalizeLine } from '../../domain/input/text';
import { planReminders } from '../../domain/reminders/planReminders';
import { MAX_SEPARATE_ADD_COUNT } from '../../domain/shopping/itemLog';
import { applyOp } from '../../domain/sync/applyOp';
import { extractRecipe } from '../../server/recipes/extraction/extractRecipe';
import { createMemoryHousehold } from '../support/memoryHousehold';
import { buildCompletion, buildTask } from '../support/ops';
import { buildItem, buildItemDelete, createMemoryList } from '../support/shopping';
import { TIME_ZONE } from '../support/time';

const NOW = '2027-03-01T00:00:00.000Z';

describe('a task that repeats every 999 years', () => {
  const fields = {
    due_at: '2027-12-01T12:00:00.000Z',
    recurrence_rule: 'FREQ=YEARLY;INTERVAL=999',
    remind_offset_min: 0,
  };

  test('has no reminders after the year 2999', () => {
    const { owner } = createMemoryHousehold();
    const { row: task } = owner.apply(buildTask(owner, fields));

    expect(planReminders([task], owner.memberId, TIME_ZONE, NOW)).toMatchObject({
      past: [],
      upcoming: [{ remindAt: fields.due_at }],
    });
  });

  test('is done after its last occurrence', () => {
    const { store, owner } = createMemoryHousehold();
    const { row: task } = owner.apply(buildTask(owner, fields));
    owner.apply(buildCompletion(task));

    expect(store.get('tasks', task.id)).toMatchObject({ status: 'done', due_at: fields.due_at });
  });
});

test("deleting an add that shares its op's id and folded the log takes back its own amount only", () => {
  const list = createMemoryList();
  const adds = range(MAX_SEPARATE_ADD_COUNT + 2).map(() => buildItem('rice', '1'));
  for (const add of adds) {
    applyOp(list.store, { ...add, id: add.payload.id, created_at: NOW }, { memberId: list.owner.memberId, now: NOW });
  }
  list.owner.apply(buildItemDelete(adds.at(-1)), NOW);

  expect(list.describe()).toEqual([`rice ${adds.length - 1}`]);
});

test('an invite link that a line break split gives its code', () => {
  expect(inviteCodeSchema.parse('https://mudroom.example/join/ABCD\n2345/')).toBe('ABCD2345');
});

test('a page in an unsupported encoding is refused', () => {
  const page = { body: Buffer.from('<p>'), contentType: 'text/html; charset=iso-2022-kr', url: 'https://a.example/' };

  expect(() => extractRecipe(page)).toThrow(expect.objectContaining({ status: 422, code: 'no_recipe' }));
});

test('a long run of combining marks is split, and keeps every mark', () => {
  const marks = '\u0316'.repeat(30);

  expect(normalizeLine(normalizeLine(`x${marks}\u0316`))).toBe(`x${marks}\u034f\u0316`);
});
