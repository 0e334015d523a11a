import { getInstantInZone, getUtcDate } from '../../domain/calendars/dates';
import { overlapsWindow, padWindow } from '../../domain/calendars/timeWindow';
import { parseCalendar } from '../../server/calendars/ics/parseCalendar';
import { installTimeZoneRules } from '../../server/timeZoneRules';

interface IcsInput {
  text: string;
  from: string;
  to: string;
  /** The viewer's zone, for floating times and for the edges of all-day events. */
  zone: string;
}

installTimeZoneRules();

/** Gives titles as they are parsed. Storing a calendar also shortens them and withholds those of private events. */
export function predictAnswer({ text, from, to, zone }: IcsInput) {
  const window = { from: new Date(from).toISOString(), to: new Date(to).toISOString() };
  const { events } = parseCalendar({
    bytes: Buffer.from(text),
    window: padWindow(window),
    timeZone: zone,
    householdId: '',
  });

  const occurrences = events.flatMap(({ title, start_at: startAt, end_at: endAt, all_day: allDay }) => {
    const [start, end] = allDay ? [getUtcDate(startAt), getUtcDate(endAt)] : [startAt, endAt];
    const toInstant = (edge: string) => (allDay ? getInstantInZone(edge, '00:00', zone) : edge);
    const times = { start_at: toInstant(start), end_at: toInstant(end), all_day: allDay };
    return overlapsWindow(times, window) ? { title, start, end, allDay } : [];
  });
  return { occurrences };
}
