import { expect, test } from 'vitest';

import { buildEvent, buildImportedEvent, buildSource, NOW } from '../../test/support/calendars';
import { createMemoryCalendar } from '../../test/support/memoryCalendar';
import { buildDelete, buildUpdate } from '../../test/support/ops';
import { setPlan } from '../households/plan';
import { addMs } from '../time/timestamps';
import { removeMemberCalendars, stopAllCalendarSharing } from './memberRemoval';
import { isSourceStale } from './syncStatus';

const LATER = addMs(NOW, 60_000);

const updateSource = (source, changes) => buildUpdate('calendar_sources', source.id, changes);
const hasStatus = (status) => expect.objectContaining({ status });

test('a new source is private and about its member', () => {
  const { adult } = createMemoryCalendar();
  expect(adult.apply(buildSource()).row).toMatchObject({
    shared: false,
    write_target: false,
    member_ids: [adult.memberId],
  });
});

test('a child cannot connect a calendar', () => {
  expect(() => createMemoryCalendar().child.apply(buildSource())).toThrow(hasStatus(403));
});

test.each([{ shared: true }, { busy_only: false }, { color: '#2563eb' }])(
  'the owner cannot set %o on an adult’s private calendar',
  (changes) => {
    const { owner, adult } = createMemoryCalendar();
    const source = adult.apply(buildSource()).row;
    expect(() => owner.apply(updateSource(source, changes))).toThrow(hasStatus(403));
  },
);

test('write_target is refused with 402 on the free plan', () => {
  const { owner } = createMemoryCalendar();
  const source = owner.apply(buildSource()).row;
  expect(() => owner.apply(buildSource({ write_target: true }))).toThrow(hasStatus(402));
  expect(() => owner.apply(updateSource(source, { write_target: true }))).toThrow(hasStatus(402));
});

test('write_target can be turned off after a lapse', () => {
  const { owner, store, householdId } = createMemoryCalendar();
  setPlan(store, householdId, 'premium', null, NOW);
  const source = owner.apply(buildSource({ write_target: true })).row;
  setPlan(store, householdId, 'free', null, NOW);
  expect(owner.apply(updateSource(source, { write_target: false })).row.write_target).toBe(false);
});

test('deleting a source erases its events', () => {
  const { adult, store, shareEvents } = createMemoryCalendar();
  adult.apply(buildDelete('calendar_sources', shareEvents(adult, [buildImportedEvent()]).id));
  expect(store.find('events', {})).toEqual([]);
});

test('switching to busy times only strips stored titles at once', () => {
  const { adult, store, shareEvents } = createMemoryCalendar();
  adult.apply(updateSource(shareEvents(adult, [buildImportedEvent()]), { busy_only: true }));
  expect(store.find('events', {})).toMatchObject([{ title: '' }]);
});

test('whom a calendar is about carries to its events, except those given their own people', () => {
  const { owner, adult, child, store, shareEvents } = createMemoryCalendar();
  const source = shareEvents(adult, [buildImportedEvent(), buildImportedEvent()]);
  const [edited, untouched] = store.find('events', {});
  owner.apply(buildUpdate('events', edited.id, { member_ids: [owner.memberId] }));
  owner.apply(updateSource(source, { member_ids: [child.memberId] }));

  expect(store.get('events', edited.id).member_ids).toEqual([owner.memberId]);
  expect(store.get('events', untouched.id).member_ids).toEqual([child.memberId]);
});

test('removing a member erases their calendars and drops them from other events', () => {
  const { owner, adult, store, shareEvents } = createMemoryCalendar();
  shareEvents(adult, [buildImportedEvent()]);
  owner.apply(buildEvent({ member_ids: [owner.memberId, adult.memberId] }));
  removeMemberCalendars(store, adult.memberId, NOW);

  expect(store.find('calendar_sources', {})).toEqual([]);
  expect(store.find('events', {})).toMatchObject([{ member_ids: [owner.memberId] }]);
});

test('after a restore, an older op cannot turn sharing back on', () => {
  const { adult, store, shareEvents } = createMemoryCalendar();
  const source = shareEvents(adult, [buildImportedEvent()]);
  stopAllCalendarSharing(store, LATER);

  expect(adult.apply(updateSource(source, { shared: true }), addMs(LATER, -1)).row.shared).toBe(false);
  expect(store.find('events', {})).toEqual([]);
});

test.each([
  ['feed', 1, false],
  ['feed', 2, true],
  ['device', 47, false],
  ['device', 48, true],
])('a %s calendar that last synced %i hours ago is stale: %s', (provider, hourCount, expected) => {
  const source = { provider, shared: true, last_synced_at: NOW };
  expect(isSourceStale(source, addMs(NOW, hourCount * 3_600_000))).toBe(expected);
});
