import type { ImportedEvent } from '../domain/calendars/importedEvents';
import { overlapsWindow } from '../domain/calendars/timeWindow';
import type { DeviceCalendar } from '../lib/calendars/deviceCalendars';

type StoredEvent = Omit<ImportedEvent, 'is_busy'> & { title: string; notes?: string; is_busy?: boolean };

export interface StoredCalendar extends Pick<DeviceCalendar, 'id' | 'name' | 'accountName' | 'isWritable'> {
  events: StoredEvent[];
}

interface CalendarState {
  read(): StoredCalendar[];
  write(calendars: StoredCalendar[]): void;
}

/** A phone's calendars over plain data, for the browser and for tests. */
export function listLocalDeviceCalendars(state: CalendarState): DeviceCalendar[] {
  return state.read().map(({ events: _events, ...calendar }) => {
    const readEvents = () => state.read().find(({ id }) => id === calendar.id)?.events ?? [];
    async function replaceEvent(eventId: string, replacements: Omit<StoredEvent, 'external_id'>[]) {
      const events = [
        ...readEvents().filter((event) => event.external_id !== eventId),
        ...replacements.map((event) => ({ ...event, external_id: eventId })),
      ];
      state.write(state.read().map((stored) => (stored.id === calendar.id ? { ...stored, events } : stored)));
    }
    return {
      ...calendar,
      createEvent: (details) => replaceEvent(crypto.randomUUID(), [details]),
      listEvents: async (window) =>
        readEvents()
          .filter((event) => overlapsWindow(event, window))
          .map((event) => ({
            notes: '',
            is_busy: true,
            ...event,
            update: (details) => replaceEvent(event.external_id, [details]),
            remove: () => replaceEvent(event.external_id, []),
          })),
    };
  });
}
