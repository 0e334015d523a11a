import { expect, test } from 'vitest';

import { buildEvent, buildImportedEvent, buildTimes, NOW } from '../../test/support/calendars';
import { createMemoryCalendar } from '../../test/support/memoryCalendar';
import { buildDelete, buildUpdate } from '../../test/support/ops';
import { addMs } from '../time/timestamps';

const LATER = addMs(NOW, 60_000);

const hasStatus = (status) => expect.objectContaining({ status });

test.each([
  ['a blank title', { title: '  ' }],
  ['an end at the start', buildTimes('03-02 09:00', '09:00')],
  ['an end before the start', buildTimes('03-02 09:00', '08:00')],
  ['an all-day range that is not of UTC midnights', { all_day: true }],
  ['an impossible end date', { repeat_until: '2027-02-30' }],
])('an event with %s is refused', (_name, fields) => {
  expect(() => createMemoryCalendar().owner.apply(buildEvent(fields))).toThrow(hasStatus(422));
});

test('a child can neither add, edit nor delete an event', () => {
  const { owner, child } = createMemoryCalendar();
  const { id } = owner.apply(buildEvent({ member_ids: [child.memberId] })).row;
  for (const draft of [buildEvent(), buildUpdate('events', id, { color: null }), buildDelete('events', id)]) {
    expect(() => child.apply(draft)).toThrow(hasStatus(403));
  }
});

test('an imported event cannot be added, renamed or deleted through an op', () => {
  const { adult, store, shareEvents } = createMemoryCalendar();
  const source = shareEvents(adult, [buildImportedEvent()]);
  const [{ id }] = store.find('events', {});
  for (const draft of [
    buildEvent({ source_id: source.id }),
    buildUpdate('events', id, { title: 'Mine' }),
    buildDelete('events', id),
  ]) {
    expect(() => adult.apply(draft)).toThrow(hasStatus(403));
  }
});

test('an older move that arrives late changes neither end of the event', () => {
  const { owner, adult } = createMemoryCalendar();
  const { id } = owner.apply(buildEvent()).row;
  const newerTimes = buildTimes('03-02 16:00', '16:30');
  owner.apply(buildUpdate('events', id, { end_at: newerTimes.end_at }), LATER);

  expect(
    adult.apply(buildUpdate('events', id, buildTimes('03-02 18:00', '19:00')), addMs(LATER, -1)).row,
  ).toMatchObject(newerTimes);
});

test('dates that two phones skip are both kept', () => {
  const { owner, adult } = createMemoryCalendar();
  const { id } = owner.apply(buildEvent({ recurrence_rule: 'FREQ=WEEKLY' })).row;
  owner.apply(buildUpdate('events', id, { skip_date: '2027-03-16' }), LATER);
  const { row } = adult.apply(buildUpdate('events', id, { skip_date: '2027-03-09' }), addMs(LATER, -1));

  expect(row.skipped_dates).toEqual(['2027-03-09', '2027-03-16']);
});

test('a repeating event keeps its time of day when the household changes zone', () => {
  const { owner, store, householdId } = createMemoryCalendar();
  const { id } = owner.apply(buildEvent({ recurrence_rule: 'FREQ=WEEKLY' })).row;
  owner.apply(buildUpdate('households', householdId, { time_zone: 'Europe/London' }));

  expect(store.get('events', id).start_at).toBe('2027-03-02T16:00:00.000Z');
});
