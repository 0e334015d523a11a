import { addDaysToDate } from '../../domain/calendars/dates';
import type { DeviceCalendars } from '../../lib/calendars/deviceCalendars';
import { createAllDayTimes, createHourTimes, getLocalDate } from '../../lib/calendars/localDates';
import { listLocalDeviceCalendars, type StoredCalendar } from '../localDeviceCalendars';
import { createBrowserPermission } from './permission';
import { createStoredState } from './storedState';

/** Without `hour`, the event lasts all day. */
function buildSampleEvent(title: string, dayOffset: number, hour?: number) {
  const date = addDaysToDate(getLocalDate(new Date()), dayOffset);
  const times =
    hour === undefined ? createAllDayTimes({ firstDate: date, lastDate: date }) : createHourTimes(date, hour);
  return { external_id: title, title, ...times };
}

const calendars = createStoredState<StoredCalendar[]>('deviceCalendars', [
  {
    id: '1',
    name: 'Personal',
    accountName: 'iCloud',
    isWritable: true,
    events: [buildSampleEvent('Yoga', 1, 7), buildSampleEvent('Lunch with Jo', 3, 12)],
  },
  {
    id: '2',
    name: 'Birthdays',
    accountName: 'Other',
    isWritable: false,
    events: [buildSampleEvent("Jo's birthday", 9)],
  },
]);

export const browserCalendars: DeviceCalendars = {
  ...createBrowserPermission('calendar'),
  listCalendars: async () => listLocalDeviceCalendars(calendars),
};
