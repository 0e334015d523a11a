import { range, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';

import { getChunkName, serializeChunk } from '../../lib/sync/cacheChunks';
import { TableSnapshot } from '../../lib/sync/tableSnapshot';
import { buildAllDayTimes, buildImportedEvent, buildTimes } from '../../test/support/calendars';
import { createMemoryCalendar } from '../../test/support/memoryCalendar';
import { buildUpdate } from '../../test/support/ops';
import { parseNewYorkTime } from '../../test/support/time';
import { getSyncWindow } from './timeWindow';

function buildSeries(days) {
  return days.map((day) => buildImportedEvent({ external_id: 'series', ...buildTimes(`${day} 09:00`, '10:00') }));
}

test('an event of no length is stored as one minute, along with the other 19', () => {
  const { adult, shareEvents, listEntries } = createMemoryCalendar();
  const others = range(19).map((index) => buildImportedEvent({ title: `Meeting ${index}` }));
  shareEvents(adult, [...others, buildImportedEvent(buildTimes('03-02 06:30', '06:30'))]);

  expect(listEntries()).toHaveLength(20);
  expect(listEntries()[0]).toMatchObject(buildTimes('03-02 06:30', '06:31'));
});

test('a series under one id shows a moved occurrence on its new day only', () => {
  const { adult, shareEvents, importEvents, listEntries } = createMemoryCalendar();
  importEvents(shareEvents(adult, buildSeries(['03-02', '03-09', '03-16'])), buildSeries(['03-02', '03-10', '03-16']));
  expect(listEntries().map((entry) => entry.start_at.slice(5, 10))).toEqual(['03-02', '03-10', '03-16']);
});

test('color and people survive a re-sync that moves and renames the event', () => {
  const { adult, child, store, shareEvents, importEvents } = createMemoryCalendar();
  const event = buildImportedEvent();
  const source = shareEvents(adult, [event]);
  const changes = { color: '#2563eb', member_ids: [child.memberId] };
  adult.apply(buildUpdate('events', store.find('events', {})[0].id, changes));
  importEvents(source, [{ ...event, title: 'Retro', ...buildTimes('03-05 11:00', '12:00') }]);

  expect(store.find('events', {})).toMatchObject([{ ...changes, title: 'Retro' }]);
});

test('an event that two members share is one entry, and stays when one stops sharing', () => {
  const { owner, adult, shareEvents, listEntries } = createMemoryCalendar();
  const source = shareEvents(owner, [buildImportedEvent({ title: 'School play' })]);
  shareEvents(adult, [buildImportedEvent({ title: 'School Play ' })]);
  expect(listEntries().map((entry) => entry.memberIds.sort())).toEqual([[owner.memberId, adult.memberId].sort()]);

  owner.apply(buildUpdate('calendar_sources', source.id, { shared: false }));
  expect(listEntries()).toMatchObject([{ memberIds: [adult.memberId] }]);
});

test('two members who are busy at the same time have an entry each', () => {
  const { owner, adult, shareEvents, listEntries } = createMemoryCalendar();
  for (const actor of [owner, adult]) shareEvents(actor, [buildImportedEvent()], { busy_only: true });
  expect(listEntries()).toHaveLength(2);
});

test.each([
  ['a private title', { is_private: true }, { title: '' }],
  ['a missing title', { title: null }, { title: '' }],
  ['a title cut inside an emoji', { title: `${'a'.repeat(199)}🎂` }, { title: 'a'.repeat(199) }],
  [
    'all-day times in a local zone',
    { ...buildTimes('03-19 00:00', '23:59'), all_day: true },
    buildAllDayTimes('03-19', '03-20'),
  ],
])('%s is normalized', (_name, fields, expected) => {
  const { adult, store, shareEvents } = createMemoryCalendar();
  shareEvents(adult, [buildImportedEvent(fields)]);
  expect(store.find('events', {})).toMatchObject([expected]);
});

test('a read replaces only its own window', () => {
  const { adult, store, shareEvents, importEvents } = createMemoryCalendar();
  const window = { from: parseNewYorkTime('03-08'), to: parseNewYorkTime('03-12') };
  importEvents(shareEvents(adult, buildSeries(['03-02', '03-09', '03-16'])), [], { window });
  expect(store.find('events', {})).toHaveLength(2);
});

test('events that the window has moved past are erased', () => {
  const { adult, store, shareEvents, importEvents } = createMemoryCalendar();
  const now = parseNewYorkTime('05-01');
  importEvents(shareEvents(adult, [buildImportedEvent()]), [], { now, window: getSyncWindow(now) });
  expect(store.find('events', {})).toEqual([]);
});

test('5,000 events take under 2 MB of a phone’s cache', () => {
  const { adult, store, shareEvents } = createMemoryCalendar();
  shareEvents(
    adult,
    range(5000).map((index) => buildImportedEvent({ title: `Planning meeting ${index}` })),
  );
  const writes = store.find('events', {}).map((row) => ({ table: 'events', id: row.id, row }));
  const snapshot = new TableSnapshot().withWrites(writes);
  const chunks = uniq(writes.map(({ id }) => getChunkName('events', id))).map((name) => serializeChunk(name, snapshot));

  expect(chunks.join('').length).toBeLessThan(2 * 1024 * 1024);
});
