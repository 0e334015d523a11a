import { Platform } from 'react-native';

import { deviceCalendars } from '../../lib/device/calendars';
import calendarModule from './support/calendarModuleMock';

jest.mock('../../node_modules/expo-calendar/src/ExpoCalendar', () =>
  jest.requireActual('./support/calendarModuleMock'),
);

const WINDOW = { from: '2027-03-01T00:00:00.000Z', to: '2027-04-01T00:00:00.000Z' };
const OWN_ADDRESS = 'olive@example.com';
const MARCH_19 = { start_at: '2027-03-19T00:00:00.000Z', end_at: '2027-03-20T00:00:00.000Z', all_day: true };
const NATIVE_MARCH_19 = Platform.select({
  android: { allDay: true, startDate: MARCH_19.start_at, endDate: MARCH_19.end_at, timeZone: 'UTC' },
  ios: {
    allDay: true,
    startDate: new Date(2027, 2, 19).toISOString(),
    endDate: new Date(2027, 2, 19, 23, 59, 59).toISOString(),
  },
});

async function openCalendar(...events) {
  const defaults = {
    id: '7',
    calendarId: '1',
    title: 'Stand-up',
    startDate: '2027-03-02T14:00:00.000Z',
    endDate: '2027-03-02T15:00:00.000Z',
  };
  calendarModule.calendars = [{ id: '1', title: 'Work', ownerAccount: OWN_ADDRESS }];
  calendarModule.events = events.map((event) => ({ ...defaults, ...event }));
  return (await deviceCalendars.listCalendars())[0];
}

function buildInvitation(status) {
  return Platform.select({
    ios: { organizer: { name: 'Adam' }, attendees: [{ status: 'declined' }, { isCurrentUser: true, status }] },
    android: {
      organizerEmail: 'adam@example.com',
      attendees: [
        { email: 'cleo@example.com', status: 'declined' },
        { email: OWN_ADDRESS, status },
      ],
    },
  });
}

test.each([
  ['all-day', NATIVE_MARCH_19, [MARCH_19]],
  ['from another calendar', { calendarId: '2' }, []],
  ['cancelled', { status: 'canceled' }, []],
  ['declined', buildInvitation('declined'), []],
  ['declined by someone else', buildInvitation('accepted'), [{ is_busy: true }]],
  ['marked free', { availability: 'free' }, [{ is_busy: false }]],
  ['private', { accessLevel: 'private' }, [{ is_private: true }]],
  ['untitled', { title: null }, [{ title: '' }]],
])('reads an event that is %s', async (_name, fields, expected) => {
  expect(await (await openCalendar(fields)).listEvents(WINDOW)).toMatchObject(expected);
});

test('leaves out a hidden calendar', async () => {
  calendarModule.calendars = [{ id: '1', isVisible: false }, { id: '2' }];
  expect(await deviceCalendars.listCalendars()).toMatchObject([{ id: '2' }]);
});

test('writes an event that became all-day in the platform’s own form', async () => {
  const [event] = await (await openCalendar({})).listEvents(WINDOW);
  await event.update({ title: 'Fair', notes: '', ...MARCH_19 });
  expect(calendarModule.events).toMatchObject([{ title: 'Fair', ...NATIVE_MARCH_19 }]);
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('a denial with canAskAgain %s reads as %s', async (canAskAgain, expected) => {
  calendarModule.permission = { status: 'denied', granted: false, canAskAgain };

  expect(await deviceCalendars.getPermission()).toBe(expected);
});
