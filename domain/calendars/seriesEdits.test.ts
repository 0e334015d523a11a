import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { buildAllDayTimes, buildEvent, buildTimes } from '../../test/support/calendars';
import { createMemoryCalendar } from '../../test/support/memoryCalendar';
import { parseNewYorkTime, TIME_ZONE } from '../../test/support/time';
import { toWallClock } from '../time/wallClock';
import { buildDeleteDrafts, buildEditDrafts, createEventFormSchema, getOccurrenceFields } from './seriesEdits';

const WINDOW = { from: parseNewYorkTime('03-01'), to: parseNewYorkTime('03-21') };
const ORIGINAL_STARTS = ['03-02 16:00', '03-09 16:00', '03-16 16:00'];

/** A weekly event on Tuesdays at 16:00, across the clock change of 14 March. */
function createSeries(fields = {}) {
  const { owner, listEntries, getRows } = createMemoryCalendar();
  owner.apply(buildEvent({ recurrence_rule: 'FREQ=WEEKLY', ...fields }));
  const getEnvironment = () => ({ ...getRows(), createId: randomUUID });
  /** Returns the drafts that undo them. */
  const applyDrafts = (drafts) => drafts.map((draft) => owner.apply(draft).undoOp).reverse();
  const formatStart = (entry) =>
    toWallClock(entry.start_at, entry.all_day ? 'UTC' : TIME_ZONE)
      .toISOString()
      .slice(5, 16)
      .replace('T', ' ');
  return {
    occurrences: listEntries(WINDOW),
    listOccurrences: () => listEntries(WINDOW),
    applyDrafts,
    editOccurrence: (occurrence, changes, scope) =>
      applyDrafts(
        buildEditDrafts(occurrence, { ...getOccurrenceFields(occurrence), ...changes }, scope, getEnvironment()),
      ),
    deleteOccurrence: (occurrence, scope) => applyDrafts(buildDeleteDrafts(occurrence, scope, getEnvironment())),
    listStarts: () => listEntries(WINDOW).map(formatStart),
  };
}

test('a series keeps its wall-clock time across a clock change', () => {
  expect(createSeries().listStarts()).toEqual(ORIGINAL_STARTS);
});

test('an all-day series stays on UTC midnights across a clock change', () => {
  expect(createSeries(buildAllDayTimes('03-09', '03-10')).listStarts()).toEqual(['03-09 00:00', '03-16 00:00']);
});

test('an evening occurrence on the last date is included', () => {
  const series = createSeries({ ...buildTimes('03-02 21:00', '22:00'), repeat_until: '2027-03-09' });
  expect(series.listStarts()).toEqual(['03-02 21:00', '03-09 21:00']);
});

test.each([
  ['one', ['03-02 16:00', '03-10 18:00', '03-16 16:00']],
  ['following', ['03-02 16:00', '03-10 18:00', '03-17 18:00']],
  ['all', ['03-03 18:00', '03-10 18:00', '03-17 18:00']],
])('moving the second occurrence with scope %s', (scope, expected) => {
  const series = createSeries();
  series.editOccurrence(series.occurrences[1], buildTimes('03-10 18:00', '19:00'), scope);
  expect(series.listStarts()).toEqual(expected);
});

test.each([
  ['one', ['03-02 16:00', '03-16 16:00']],
  ['following', ['03-02 16:00']],
  ['all', []],
])('deleting the second occurrence with scope %s', (scope, expected) => {
  const series = createSeries();
  series.deleteOccurrence(series.occurrences[1], scope);
  expect(series.listStarts()).toEqual(expected);
});

test.each(['one', 'following', 'all'])('Undo reverts an edit and a deletion with scope %s', (scope) => {
  const series = createSeries();
  series.applyDrafts(series.editOccurrence(series.occurrences[1], buildTimes('03-10 18:00', '19:00'), scope));
  series.applyDrafts(series.deleteOccurrence(series.occurrences[2], scope));
  expect(series.listStarts()).toEqual(ORIGINAL_STARTS);
});

test('two phones that each move one occurrence leave a single event for it', () => {
  const series = createSeries();
  series.editOccurrence(series.occurrences[1], buildTimes('03-10 18:00', '19:00'), 'one');
  series.editOccurrence(series.occurrences[1], buildTimes('03-11 18:00', '19:00'), 'one');
  expect(series.listStarts()).toEqual(['03-02 16:00', '03-11 18:00', '03-16 16:00']);
});

test('an occurrence that was edited alone is not doubled when the series moves to another day', () => {
  const series = createSeries();
  series.editOccurrence(series.occurrences[1], { title: 'Gala' }, 'one');
  series.editOccurrence(series.listOccurrences()[0], buildTimes('03-03 16:00', '17:00'), 'all');
  expect(series.listStarts()).toEqual(['03-03 16:00', '03-09 16:00', '03-17 16:00']);
});

test('deleting a series deletes the occurrences that were edited alone', () => {
  const series = createSeries();
  series.editOccurrence(series.occurrences[1], { title: 'Gala' }, 'one');
  series.deleteOccurrence(series.occurrences[0], 'all');
  expect(series.listStarts()).toEqual([]);
});

test('a series on chosen weekdays follows an occurrence to its new weekday', () => {
  const series = createSeries({ recurrence_rule: 'FREQ=WEEKLY;BYDAY=TU,FR', repeat_until: '2027-03-12' });
  series.editOccurrence(series.occurrences[2], buildTimes('03-10 16:00', '17:00'), 'all');
  expect(series.listStarts()).toEqual(['03-03 16:00', '03-05 16:00', '03-10 16:00', '03-12 16:00']);
});

test('moving one weekday of a series keeps its first occurrence on another weekday', () => {
  const series = createSeries({ recurrence_rule: 'FREQ=WEEKLY;BYDAY=TU,FR', repeat_until: '2027-03-09' });
  series.editOccurrence(series.occurrences[1], buildTimes('03-06 16:00', '17:00'), 'all');
  expect(series.listStarts()).toEqual(['03-02 16:00', '03-06 16:00', '03-09 16:00']);
});

test('the editor refuses a series that ends before its first occurrence', () => {
  const fields = { ...getOccurrenceFields(createSeries().occurrences[0]), repeat_until: '2027-03-01' };
  expect(createEventFormSchema(TIME_ZONE).safeParse(fields).error.issues).toMatchObject([{ path: ['repeat_until'] }]);
});

test('a monthly series that is moved across a month end takes the new day of the month', () => {
  const series = createSeries({ ...buildTimes('01-02 16:00', '17:00'), recurrence_rule: 'FREQ=MONTHLY' });
  series.editOccurrence(series.occurrences[0], buildTimes('02-15 16:00', '17:00'), 'all');
  expect(series.listStarts()).toEqual(['03-15 16:00']);
});
