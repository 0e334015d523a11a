import { randomUUID } from 'node:crypto';

import { getSyncWindow } from '../../domain/calendars/timeWindow';
import { buildInsert, buildUpdate } from './ops';
import { parseNewYorkTime } from './time';

/** A Monday. Clocks in New York go forward on the 14th. */
export const NOW = parseNewYorkTime('03-01 08:00');
export const WINDOW = getSyncWindow(NOW);

/** New York times in 2027, as in `buildTimes('03-02 09:00', '10:00')`. The end may name its own day. */
export function buildTimes(start, end) {
  const endText = end.includes('-') ? end : `${start.slice(0, 5)} ${end}`;
  return { start_at: parseNewYorkTime(start), end_at: parseNewYorkTime(endText), all_day: false };
}

export function buildAllDayTimes(startDay, exclusiveEndDay) {
  return { start_at: `2027-${startDay}T00:00:00.000Z`, end_at: `2027-${exclusiveEndDay}T00:00:00.000Z`, all_day: true };
}

export function buildEvent(fields = {}) {
  return buildInsert('events', { title: 'Swim lesson', ...buildTimes('03-02 16:00', '17:00'), ...fields });
}

export function buildSource(fields = {}) {
  return buildInsert('calendar_sources', { provider: 'device', external_id: '1', name: 'Work', ...fields });
}

/** Stamped with NOW, so that it outranks a source that the server made at that time. */
export function buildSourceUpdate(id, changes) {
  return { ...buildUpdate('calendar_sources', id, changes), created_at: NOW };
}

export function buildImportedEvent(fields = {}) {
  return {
    external_id: randomUUID(),
    title: 'Stand-up',
    ...buildTimes('03-02 09:00', '10:00'),
    is_busy: true,
    ...fields,
  };
}

export function buildDeviceCalendar(events, fields = {}) {
  return { id: '1', name: 'Work', accountName: 'iCloud', isWritable: true, events, ...fields };
}

/** Each event is a list of content lines. `header` lines go before them. */
export function buildIcs(events, header = []) {
  const eventLines = events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...header, ...eventLines, 'END:VCALENDAR', ''].join('\r\n');
}

export function uploadEvents(user, sourceId, events, fields = {}) {
  const body = { ...WINDOW, events, ...fields };
  return user.api.request('PUT', `/calendar-sources/${sourceId}/events`, { body, timeoutMs: 50_000 });
}

/** Returns the source's id. */
export async function shareEvents(user, events, sourceFields = {}) {
  const source = buildSource({ shared: true, ...sourceFields });
  await user.applyOps([source]);
  await uploadEvents(user, source.payload.id, events);
  return source.payload.id;
}

export async function listSyncedTitles(user) {
  return (await user.readRows())
    .find('events', {})
    .map((event) => event.title)
    .sort();
}

export async function listStoredTitles(server, { householdId }) {
  const { rows } = await server.context.pool.query('select title from events where household_id = $1 order by title', [
    householdId,
  ]);
  return rows.map((row) => row.title);
}
