import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { startOfSecond } from 'date-fns/startOfSecond';
import { uniqBy } from 'es-toolkit';
import {
  AttendeeStatus,
  Availability,
  EntityTypes,
  EventAccessLevel,
  EventStatus,
  getCalendarPermissions,
  getCalendars,
  requestCalendarPermissions,
  type ExpoCalendar,
  type ExpoCalendarEvent,
} from 'expo-calendar';
import { Platform } from 'react-native';

import { normalizeTimes } from '../../domain/calendars/importedEvents';
import type { EventTimes, TimeWindow } from '../../domain/calendars/types';
import type { DeviceCalendar, DeviceCalendars, DeviceEvent, DeviceEventDetails } from '../calendars/deviceCalendars';
import { createAllDayTimes, getDateSpan } from '../calendars/localDates';
import { toPermissionStatus } from './permission';

const PRIVATE_ACCESS_LEVELS: unknown[] = [EventAccessLevel.PRIVATE, EventAccessLevel.CONFIDENTIAL];

/** An all-day event runs between UTC midnights on Android, and from local midnight to a local 23:59:59 on iOS. */
function readTimes(event: ExpoCalendarEvent): EventTimes {
  const startAt = new Date(event.startDate).toISOString();
  const times = {
    start_at: startAt,
    end_at: new Date(event.endDate ?? startAt).toISOString(),
    all_day: event.allDay === true,
  };
  return normalizeTimes(times.all_day && Platform.OS === 'ios' ? createAllDayTimes(getDateSpan(times)) : times);
}

function toNativeDetails({ title, notes, ...times }: DeviceEventDetails) {
  const details = {
    title,
    notes,
    allDay: times.all_day,
    startDate: new Date(times.start_at),
    endDate: new Date(times.end_at),
  };
  if (!times.all_day) return details;
  if (Platform.OS === 'android') return { ...details, timeZone: 'UTC' };
  const { firstDate, lastDate } = getDateSpan(times);
  return { ...details, startDate: parseISO(firstDate), endDate: startOfSecond(endOfDay(parseISO(lastDate))) };
}

/** Only an invitation can be declined, so the attendees of other events are never loaded. */
async function checkDeclined(event: ExpoCalendarEvent, { ownerAccount }: ExpoCalendar): Promise<boolean> {
  const isInvitation =
    Platform.OS === 'ios' ? event.organizer : event.organizerEmail && event.organizerEmail !== ownerAccount;
  if (!isInvitation) return false;
  const ownAttendee = (await event.getAttendees()).find((attendee) =>
    Platform.OS === 'ios' ? attendee.isCurrentUser : attendee.email?.toLowerCase() === ownerAccount?.toLowerCase(),
  );
  return ownAttendee?.status === AttendeeStatus.DECLINED;
}

function toDeviceEvent(event: ExpoCalendarEvent, calendar: ExpoCalendar): DeviceEvent {
  const times = readTimes(event);
  return {
    external_id: event.id,
    title: event.title ?? '',
    notes: event.notes ?? '',
    ...times,
    is_busy: event.availability !== Availability.FREE,
    is_private: PRIVATE_ACCESS_LEVELS.includes(event.accessLevel),
    remove: () => event.delete(),
    async update(details) {
      if (details.all_day === times.all_day) return event.update(toNativeDetails(details));
      // Switching kind in place would keep the old kind's time zone, and iOS assigns the dates before the flag.
      await event.delete();
      await calendar.createEvent(toNativeDetails(details));
    },
  };
}

async function listEvents(calendar: ExpoCalendar, { from, to }: TimeWindow): Promise<DeviceEvent[]> {
  // Both systems can answer with every calendar's events when they no longer know the one that was asked for.
  const events = (await calendar.listEvents(new Date(from), new Date(to))).filter(
    (event) => event.calendarId === calendar.id && event.status !== EventStatus.CANCELED && event.id && event.startDate,
  );
  const declinedIds = new Set<string>();
  for (const event of uniqBy(events, ({ id }) => id)) {
    if (await checkDeclined(event, calendar).catch(() => false)) declinedIds.add(event.id);
  }
  return events.filter(({ id }) => !declinedIds.has(id)).map((event) => toDeviceEvent(event, calendar));
}

function toDeviceCalendar(calendar: ExpoCalendar): DeviceCalendar {
  return {
    id: calendar.id,
    name: calendar.title ?? '',
    accountName: calendar.source?.name ?? '',
    isWritable: calendar.allowsModifications,
    listEvents: (window) => listEvents(calendar, window),
    createEvent: async (details) => void (await calendar.createEvent(toNativeDetails(details))),
  };
}

export const deviceCalendars: DeviceCalendars = {
  getPermission: async () => toPermissionStatus(await getCalendarPermissions()),
  requestPermission: async () => (await requestCalendarPermissions()).status,
  async listCalendars() {
    // Without an entity type, iOS also demands access to Reminders.
    const calendars = await getCalendars(EntityTypes.EVENT);
    // On Android a hidden calendar reads as empty, which would erase its shared events.
    return calendars.filter((calendar) => calendar.isVisible !== false).map(toDeviceCalendar);
  },
};
