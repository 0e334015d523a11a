import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildAllDayTimes, buildEvent, buildImportedEvent, buildTimes, NOW } from '../../test/support/calendars';
import { createMemoryCalendar } from '../../test/support/memoryCalendar';
import { addMs } from '../time/timestamps';
import { addDaysToDate } from './dates';
import { EVENT_DEFAULTS } from './eventOps';
import { findFreeSlots, listConflictingEvents } from './freeSlots';

const addMinutes = (timestamp, minutes) => addMs(timestamp, minutes * 60_000);

function searchTuesday({ getRows }, actors) {
  const search = {
    memberIds: actors.map(({ memberId }) => memberId),
    durationMin: 60,
    firstDate: '2027-03-02',
    lastDate: '2027-03-02',
  };
  return findFreeSlots(search, { ...getRows(), now: NOW });
}

test('all-day and marked-free events do not block', () => {
  const calendar = createMemoryCalendar();
  calendar.shareEvents(calendar.adult, [
    buildImportedEvent(buildAllDayTimes('03-02', '03-03')),
    buildImportedEvent({ ...buildTimes('03-02 07:00', '21:00'), is_busy: false }),
  ]);
  expect(searchTuesday(calendar, [calendar.adult]).slots[0]).toEqual(buildTimes('03-02 07:00', '08:00'));
});

test('an occurrence of a repeating household event blocks', () => {
  const calendar = createMemoryCalendar();
  calendar.owner.apply(buildEvent({ ...buildTimes('02-02 07:00', '08:05'), recurrence_rule: 'FREQ=WEEKLY' }));
  expect(searchTuesday(calendar, [calendar.adult]).slots[0]).toEqual(buildTimes('03-02 08:15', '09:15'));
});

test('members whom no shared calendar is about are reported as ignored', () => {
  const calendar = createMemoryCalendar();
  const { owner, adult, child } = calendar;
  calendar.shareEvents(owner, [], { member_ids: [child.memberId] });
  expect(searchTuesday(calendar, [owner, adult, child]).ignoredMemberIds).toEqual([owner.memberId, adult.memberId]);
});

test('a household event for an ignored member alone does not block', () => {
  const calendar = createMemoryCalendar();
  calendar.owner.apply(buildEvent({ ...buildTimes('03-02 07:00', '08:00'), member_ids: [calendar.child.memberId] }));
  expect(searchTuesday(calendar, [calendar.owner, calendar.child]).slots[0]).toEqual(
    buildTimes('03-02 07:00', '08:00'),
  );
});

test("an ignored member's event is listed as a slot's conflict", () => {
  const { owner, child, getRows } = createMemoryCalendar();
  owner.apply(buildEvent({ ...buildTimes('03-02 07:30', '08:00'), title: 'Swim', member_ids: [child.memberId] }));
  owner.apply(buildEvent({ ...buildTimes('03-02 08:00', '09:00'), title: 'Later', member_ids: [child.memberId] }));
  expect(listConflictingEvents(buildTimes('03-02 07:00', '08:00'), [child.memberId], getRows())).toMatchObject([
    { title: 'Swim' },
  ]);
});

test('a booked slot is not offered again, even to ignored members', () => {
  const calendar = createMemoryCalendar();
  const { owner, child } = calendar;
  owner.apply(buildEvent({ ...buildTimes('03-02 07:00', '08:00'), member_ids: [owner.memberId, child.memberId] }));
  expect(searchTuesday(calendar, [owner, child]).slots[0]).toEqual(buildTimes('03-02 08:00', '09:00'));
});

test('no slot is offered past the sync window', () => {
  const search = { memberIds: [], durationMin: 60, firstDate: '2029-01-01', lastDate: '2999-01-01' };
  expect(findFreeSlots(search, { ...createMemoryCalendar().getRows(), now: NOW }).slots).toEqual([]);
});

/** Tries every quarter hour, and reads the clock through Intl rather than through the code under test. */
function searchByBruteForce({ memberIds, durationMin, firstDate, lastDate }, { events, sources, timeZone, now }) {
  const clock = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const checkedIds = memberIds.filter((id) =>
    sources.some((source) => source.shared && source.member_ids.includes(id)),
  );
  const blockers = events.filter(
    (event) =>
      event.is_busy &&
      !event.all_day &&
      (event.member_ids.length === 0 ||
        memberIds.every((id) => event.member_ids.includes(id)) ||
        event.member_ids.some((id) => checkedIds.includes(id))),
  );
  const slots = [];
  for (let minute = -24 * 60; minute < 6 * 24 * 60 && slots.length < 5; minute += 15) {
    const slot = {
      start_at: addMinutes(firstDate, minute),
      end_at: addMinutes(firstDate, minute + durationMin),
      all_day: false,
    };
    const [start, end] = [slot.start_at, slot.end_at].map((timestamp) => clock.format(new Date(timestamp)));
    const date = start.slice(0, 10);
    const isInHours = date >= firstDate && date <= lastDate && start >= `${date} 07:00` && end <= `${date} 21:00`;
    const isTaken = [...blockers, ...slots].some(
      (other) => other.start_at < slot.end_at && other.end_at > slot.start_at,
    );
    if (isInHours && slot.start_at >= now && !isTaken) slots.push(slot);
  }
  return slots;
}

test('the search agrees with brute force, across clock changes', () => {
  const memberIds = fc.subarray(['a', 'b', 'c']);
  const scenarios = fc.record({
    // Each date but Kathmandu's is the day before a clock change.
    zoneAndDate: fc.constantFrom(
      ['America/New_York', '2027-03-13'],
      ['America/New_York', '2027-11-06'],
      ['Europe/London', '2027-10-30'],
      ['Australia/Lord_Howe', '2027-10-02'],
      ['America/Santiago', '2027-09-04'],
      ['Asia/Kathmandu', '2027-06-01'],
    ),
    memberIds,
    extraDayCount: fc.nat(3),
    durationMin: fc.constantFrom(15, 20, 60, 150, 480, 840, 841),
    nowMinute: fc.integer({ min: -1440, max: 2880 }),
    sources: fc.array(fc.record({ shared: fc.boolean(), member_ids: memberIds }), { maxLength: 4 }),
    events: fc.array(
      fc.record({
        startMinute: fc.integer({ min: -1440, max: 5760 }),
        lengthMin: fc.integer({ min: 1, max: 900 }),
        is_busy: fc.constantFrom(true, true, false),
        all_day: fc.constantFrom(false, false, true),
        member_ids: memberIds,
      }),
      { maxLength: 30, size: 'max' },
    ),
  });

  fc.assert(
    fc.property(
      scenarios,
      ({ zoneAndDate: [timeZone, firstDate], extraDayCount, nowMinute, sources, events, ...search }) => {
        const fullSearch = { ...search, firstDate, lastDate: addDaysToDate(firstDate, extraDayCount) };
        const rows = events.map(({ startMinute, lengthMin, ...event }) => ({
          ...EVENT_DEFAULTS,
          ...event,
          start_at: addMinutes(firstDate, startMinute),
          end_at: addMinutes(firstDate, startMinute + lengthMin),
        }));
        const environment = { events: rows, sources, timeZone, now: addMinutes(firstDate, nowMinute) };
        expect(findFreeSlots(fullSearch, environment).slots).toEqual(searchByBruteForce(fullSearch, environment));
      },
    ),
    { numRuns: 400 },
  );
});
