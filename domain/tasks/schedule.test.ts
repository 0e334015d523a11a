import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createMemoryHousehold } from '../../test/support/memoryHousehold';
import { buildCompletion, buildTask, buildUpdate } from '../../test/support/ops';
import { parseNewYorkTime, TIME_ZONE } from '../../test/support/time';
import { findNextOccurrence, iterateOccurrences } from './recurrence';
import { formatRecurrenceRule, FREQUENCIES, parseRecurrenceRule, WEEKDAYS } from './recurrenceRule';

/** Creates a repeat and completes it `count` times, each on its due date. Returns the due dates that follow. */
function listDueDates(rule, firstDue, count) {
  const { store, owner } = createMemoryHousehold();
  const { id } = owner.apply(buildTask(owner, { due_at: parseNewYorkTime(firstDue), recurrence_rule: rule })).row;
  return Array.from({ length: count }, () => {
    const task = store.get('tasks', id);
    owner.apply(buildCompletion(task), task.due_at);
    return store.get('tasks', id).due_at;
  });
}

describe('the next due date', () => {
  test.each([
    ['completed early', '03-01 20:00', '03-08 20:30'],
    ['completed two days late', '03-03 12:00', '03-08 20:30'],
    ['completed after missed occurrences', '03-17 12:00', '03-22 20:30'],
  ])('of a weekly task %s', (_name, completedAt, expectedDue) => {
    const { store, owner } = createMemoryHousehold();
    const { row: task } = owner.apply(
      buildTask(owner, { due_at: parseNewYorkTime('03-01 20:30'), recurrence_rule: 'FREQ=WEEKLY' }),
    );
    owner.apply(buildCompletion(task), parseNewYorkTime(completedAt));

    expect(store.get('tasks', task.id).due_at).toBe(parseNewYorkTime(expectedDue));
    expect(store.find('task_completions', {})).toHaveLength(1);
  });

  test('keeps the wall-clock time over a DST change', () => {
    const [nextDue] = listDueDates('FREQ=WEEKLY', '03-11 07:00', 1);

    expect((Date.parse(nextDue) - Date.parse(parseNewYorkTime('03-11 07:00'))) / 3_600_000).toBe(167);
  });

  test('returns to the anchor day after a short month', () => {
    expect(listDueDates('FREQ=MONTHLY', '01-30 09:00', 3)).toEqual(
      ['02-28 09:00', '03-30 09:00', '04-30 09:00'].map(parseNewYorkTime),
    );
  });

  test('moves a time that DST skips on that day only', () => {
    expect(listDueDates('FREQ=DAILY', '03-13 02:30', 2)).toEqual(['03-14 03:30', '03-15 02:30'].map(parseNewYorkTime));
  });

  test('occurs once on the day that DST repeats its time', () => {
    expect(listDueDates('FREQ=DAILY', '11-06 01:30', 2)).toEqual([
      '2027-11-07T05:30:00.000Z',
      '2027-11-08T06:30:00.000Z',
    ]);
  });

  test('is the same whether the search skips ahead or steps through every occurrence', () => {
    const ruleArbitrary = fc
      .record({
        frequency: fc.constantFrom(...FREQUENCIES),
        interval: fc.integer({ min: 1, max: 5 }),
        weekdays: fc.subarray([...WEEKDAYS]),
      })
      .map((rule) => parseRecurrenceRule(formatRecurrenceRule(rule)));
    const timeArbitrary = fc
      .date({ min: new Date('2026-01-01'), max: new Date('2028-06-01'), noInvalidDate: true })
      .map((date) => date.toISOString());

    fc.assert(
      fc.property(ruleArbitrary, timeArbitrary, timeArbitrary, (rule, anchorAt, after) => {
        const recurrence = { rule, anchorAt, timeZone: TIME_ZONE };
        const occurrences = iterateOccurrences(recurrence, '2000-01-01T00:00:00.000Z');
        let expected = occurrences.next().value;
        while (expected <= after) expected = occurrences.next().value;

        expect(findNextOccurrence(recurrence, after)).toBe(expected);
      }),
    );
  });
});

describe('scheduling', () => {
  test('a repeat on chosen weekdays starts on the first of them', () => {
    const { owner } = createMemoryHousehold();
    const { row } = owner.apply(
      buildTask(owner, { due_at: parseNewYorkTime('03-02 08:00'), recurrence_rule: 'FREQ=WEEKLY;BYDAY=MO,TH' }),
    );

    expect(row.due_at).toBe(parseNewYorkTime('03-04 08:00'));
  });

  test('editing the date resets the anchor, and Undo restores it', () => {
    const { owner } = createMemoryHousehold();
    const { row: task } = owner.apply(
      buildTask(owner, { due_at: parseNewYorkTime('01-31 09:00'), recurrence_rule: 'FREQ=MONTHLY' }),
    );
    owner.apply(buildCompletion(task));
    const edit = owner.apply(buildUpdate('tasks', task.id, { due_at: parseNewYorkTime('02-15 09:00') }));

    expect(edit.row.recurrence_anchor_at).toBe(parseNewYorkTime('02-15 09:00'));
    expect(owner.apply(edit.undoOp).row).toMatchObject({
      due_at: parseNewYorkTime('02-28 09:00'),
      recurrence_anchor_at: task.due_at,
    });
  });

  test("a repeat keeps its wall-clock time when the household's zone changes", () => {
    const { store, owner, householdId } = createMemoryHousehold();
    const { row: task } = owner.apply(
      buildTask(owner, { due_at: parseNewYorkTime('01-11 20:00'), recurrence_rule: 'FREQ=DAILY' }),
    );
    owner.apply(buildUpdate('households', householdId, { time_zone: 'Europe/London' }));

    expect(store.get('tasks', task.id).due_at).toBe('2027-01-11T20:00:00.000Z');
  });
});

describe('parseRecurrenceRule', () => {
  test('ignores case, spaces, a prefix and the order of weekdays', () => {
    expect(parseRecurrenceRule(' rrule:freq=weekly; byday=th, mo; interval=2; ')).toEqual({
      frequency: 'WEEKLY',
      interval: 2,
      weekdays: ['MO', 'TH'],
    });
  });

  test.each([
    '',
    'FREQ=HOURLY',
    'FREQ=DAILY;INTERVAL=0',
    'FREQ=DAILY;COUNT=3',
    'FREQ=MONTHLY;BYDAY=MO',
    'FREQ=DAILY;FREQ=WEEKLY',
  ])('refuses "%s"', (text) => {
    expect(parseRecurrenceRule(text)).toBeNull();
  });
});
