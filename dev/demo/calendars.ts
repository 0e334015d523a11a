import { randomUUID } from 'node:crypto';

import { millisecondsInHour } from 'date-fns/constants';
import { isWeekend } from 'date-fns/isWeekend';
import { range } from 'es-toolkit';

import { getDateInZone, toUtcMidnight } from '../../domain/calendars/dates';
import { getSyncWindow } from '../../domain/calendars/timeWindow';
import { addMs } from '../../domain/time/timestamps';
import { toWallClock } from '../../domain/time/wallClock';
import type { ApiUser, OpInput } from '../server/apiUser';
import { getDemoTime, type DemoFamily } from './family';
import { SCHOOL_FEED_URL } from './schoolFeed';

async function shareDeviceCalendar(user: ApiUser, fields: object, events: object[]): Promise<void> {
  const id = randomUUID();
  const payload = { id, provider: 'device', external_id: id, shared: true, ...fields };
  await user.applyOps([{ table: 'calendar_sources', op: 'insert', payload }]);
  const body = {
    ...getSyncWindow(new Date().toISOString()),
    events: events.map((event, index) => ({ ...event, external_id: String(index) })),
  };
  await user.api.request('PUT', `/calendar-sources/${id}/events`, { body });
}

export async function seedDemoCalendars(family: DemoFamily): Promise<void> {
  const { owner, adult, child, timeZone } = family;

  function buildTimedEvent(title: string, dayOffset: number, startHour: number, hourCount: number) {
    const startAt = getDemoTime(family, dayOffset, Math.floor(startHour), (startHour % 1) * 60);
    return { title, start_at: startAt, end_at: addMs(startAt, hourCount * millisecondsInHour) };
  }

  function buildAllDayEvent(title: string, dayOffset: number, dayCount: number) {
    const getMidnight = (offset: number) => toUtcMidnight(getDateInZone(getDemoTime(family, offset, 12), timeZone));
    return { title, start_at: getMidnight(dayOffset), end_at: getMidnight(dayOffset + dayCount), all_day: true };
  }

  const householdEvents = [
    { ...buildTimedEvent('Swim lesson', -14, 16.5, 1), member_ids: [child.memberId], recurrence_rule: 'FREQ=WEEKLY' },
    { ...buildTimedEvent('Vet for Biscuit', 0, 16, 1), member_ids: [owner.memberId] },
    { ...buildTimedEvent('Pizza and a film', 0, 18.5, 2), color: '#c2410c' },
    { ...buildTimedEvent('Soccer match', 1, 10, 1.5), member_ids: [child.memberId, adult.memberId] },
    { ...buildTimedEvent('Dentist', -3, 11, 1), member_ids: [child.memberId, owner.memberId] },
    { ...buildTimedEvent('Book club', -1, 19, 2), member_ids: [owner.memberId], recurrence_rule: 'FREQ=MONTHLY' },
    { ...buildAllDayEvent('Grandma visits', -1, 3), color: '#0e7490' },
    { ...buildAllDayEvent('Our wedding anniversary', 13, 1), color: '#dc2626', recurrence_rule: 'FREQ=YEARLY' },
  ];
  await owner.applyOps(
    householdEvents.map((event): OpInput => ({
      table: 'events',
      op: 'insert',
      payload: { ...event, id: randomUUID() },
    })),
  );

  const shifts = range(-14, 42, 2)
    .map((dayOffset) => buildTimedEvent('Clinic shift', dayOffset, 9, 5))
    .filter((shift) => !isWeekend(toWallClock(shift.start_at, timeZone)));
  await shareDeviceCalendar(adult, { name: 'Work', busy_only: true, color: '#2563eb' }, shifts);
  await shareDeviceCalendar(adult, { name: 'Running' }, [
    buildTimedEvent('Trail run', -5, 13, 2),
    buildTimedEvent('Park run', 8, 9, 1),
  ]);
}

/** Needs the dev server, which answers the school's link. */
export async function seedDemoSchoolFeed({ owner, child }: DemoFamily): Promise<void> {
  const body = { url: SCHOOL_FEED_URL, shared: true, member_ids: [child.memberId], color: '#a16207' };
  await owner.api.request('POST', '/calendar-feeds', { body, timeoutMs: 35_000 });
}
