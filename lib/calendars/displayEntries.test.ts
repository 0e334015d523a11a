import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { buildAllDayTimes, buildEvent, buildImportedEvent, buildTimes, NOW } from '../../test/support/calendars';
import { createMemoryCalendar } from '../../test/support/memoryCalendar';
import { buildUpdate } from '../../test/support/ops';
import { TIME_ZONE } from '../../test/support/time';
import { listDisplayEntries, listUpcomingEntries } from './displayEntries';
import { listDates } from './localDates';
import { getBlockFrame, placeBars, placeBlocks, placeTargets } from './timelineLayout';

const MARCH = { firstDate: '2027-03-01', lastDate: '2027-03-31' };

function buildRows(...events) {
  const { owner, getRows } = createMemoryCalendar();
  for (const fields of events) owner.apply(buildEvent(fields));
  return getRows();
}

const listMarchEntries = (...events) => listDisplayEntries(buildRows(...events), MARCH);

beforeEach(() => void vi.stubEnv('TZ', TIME_ZONE));
afterEach(() => void vi.unstubAllEnvs());

test.each(['America/New_York', 'Europe/London', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'an all-day event on 19 March is on that day only in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(listMarchEntries(buildAllDayTimes('03-19', '03-20'))).toMatchObject([
      { firstDate: '2027-03-19', lastDate: '2027-03-19' },
    ]);
  },
);

test('an event that ends at midnight is not on the next day', () => {
  expect(listMarchEntries(buildTimes('03-02 22:00', '03-03 00:00'))).toMatchObject([{ lastDate: '2027-03-02' }]);
});

test('an entry takes its own color, else its calendar’s, else its person’s', () => {
  const { adult, store, shareEvents, getRows } = createMemoryCalendar();
  const source = shareEvents(adult, [buildImportedEvent()]);
  const getEntry = () => listDisplayEntries(getRows(), MARCH)[0];
  expect(getEntry().color).toBe(store.get('members', adult.memberId).color);

  adult.apply(buildUpdate('calendar_sources', source.id, { color: '#111111' }));
  expect(getEntry().color).toBe('#111111');

  adult.apply(buildUpdate('events', getEntry().key, { color: '#222222' }));
  expect(getEntry().color).toBe('#222222');
});

test('the next events leave out finished ones and reach months ahead', () => {
  const rows = buildRows(
    { title: 'Over', ...buildTimes('03-01 06:00', '07:00') },
    { title: 'Running', ...buildTimes('03-01 07:30', '08:30') },
    ...['04', '09', '10'].map((month) => ({ title: month, ...buildAllDayTimes(`${month}-01`, `${month}-02`) })),
  );
  expect(listUpcomingEntries(rows, NOW, 3).map((entry) => entry.event.title)).toEqual(['Running', '04', '09']);
});

test('overlapping blocks share lanes, and a later block has the full width', () => {
  const hours = [
    ['09:00', '12:00'],
    ['09:30', '10:00'],
    ['10:00', '11:00'],
    ['12:00', '13:00'],
  ];
  const entries = listMarchEntries(...hours.map(([start, end]) => buildTimes(`03-02 ${start}`, end)));
  const lanes = placeBlocks(entries, '2027-03-02').map(({ laneIndex, laneCount }) => `${laneIndex}/${laneCount}`);
  expect(lanes).toEqual(['0/2', '1/2', '1/2', '0/1']);
});

test.each([
  ['09:00', [0.5, 0.5]],
  ['10:00', [1, 0.875]],
])('in a narrow column, a block from 09:00 and one from %s have widths %j', (start, expected) => {
  const blocks = placeBlocks(
    listMarchEntries(buildTimes('03-02 09:00', '12:00'), buildTimes(`03-02 ${start}`, '11:00')),
    '2027-03-02',
  );
  expect(blocks.map((block) => getBlockFrame(block, blocks, true).width)).toEqual(expected);
});

test.each([
  ['a short block gets a taller target', [['09:00', '09:30']], 0.9, ['540-600 x1']],
  ['a short block before midnight gets a target that starts earlier', [['23:30', '23:45']], 0.9, ['1380-1440 x1']],
  [
    'consecutive short blocks share a target',
    [
      ['09:00', '09:30'],
      ['09:30', '10:00'],
    ],
    0.9,
    ['540-600 x2'],
  ],
  [
    'narrow blocks share a target',
    [
      ['09:00', '11:00'],
      ['09:00', '10:00'],
    ],
    0.9,
    ['540-660 x2'],
  ],
  [
    'wide blocks keep their own targets',
    [
      ['09:00', '11:00'],
      ['09:00', '10:00'],
    ],
    0.5,
    ['540-660 x1', '540-600 x1'],
  ],
])('%s', (_name, hours, minWidth, expected) => {
  const entries = listMarchEntries(...hours.map(([start, end]) => buildTimes(`03-02 ${start}`, end)));
  const targets = placeTargets(placeBlocks(entries, '2027-03-02'), true, { minutes: 60, width: minWidth });
  expect(targets.map((target) => `${target.start}-${target.end} x${target.entries.length}`)).toEqual(expected);
});

test('an overnight block is cut at midnight and follows the clock change', () => {
  const entries = listMarchEntries(buildTimes('03-13 22:00', '03-14 06:00'));
  expect(placeBlocks(entries, '2027-03-13')).toMatchObject([{ start: 22 * 60, end: 24 * 60 }]);
  expect(placeBlocks(entries, '2027-03-14')).toMatchObject([{ start: 0, end: 6 * 60 }]);
});

test('a multi-day bar is clipped to the week', () => {
  const week = listDates({ firstDate: '2027-03-08', lastDate: '2027-03-14' });
  expect(placeBars(listMarchEntries(buildAllDayTimes('03-05', '03-10')), week)).toMatchObject([{ start: 0, end: 2 }]);
});
