import { range } from 'es-toolkit';
import { expect, vi } from 'vitest';

import { runScheduledSync, waitForCalendarJobs } from '../../../test/support/calendarJobs';
import {
  buildAllDayTimes,
  buildSourceUpdate,
  listStoredTitles,
  listSyncedTitles,
} from '../../../test/support/calendars';
import { buildGoogleEvent, test } from '../../../test/support/googleCalendar';
import { syncGoogleAccount } from './syncAccount';

/** Returns a function that syncs the account again. */
async function shareEvents(server, google, events) {
  google.events.push(...events);
  const { id } = await google.connect();
  await google.setToggles({ shared: true });
  return () => syncGoogleAccount(server.context, id, 'full');
}

test('no event is fetched while sharing is off', async ({ server, google }) => {
  const { id } = await google.connect();
  const paths = new Set();
  google.account.onRequest = (_method, path) => void paths.add(path);
  await syncGoogleAccount(server.context, id, 'full');

  expect([...paths]).toEqual(['/users/me/calendarList']);
});

test('sharing reads every page', async ({ server, google, family: { child } }) => {
  await shareEvents(
    server,
    google,
    range(250).map(() => buildGoogleEvent()),
  );
  expect(await listSyncedTitles(child)).toHaveLength(250);
});

test('a calendar whose id holds # and @ is read', async ({ google, family: { owner } }) => {
  const [, calendar] = google.account.calendars;
  calendar.events.push(buildGoogleEvent());
  await google.connect();
  await google.setToggles({ shared: true }, calendar.id);

  expect(await listSyncedTitles(owner)).toEqual(['Stand-up']);
});

test.for([
  ['declined', { attendees: [{ self: true, responseStatus: 'declined' }] }, []],
  ['declined by someone else', { attendees: [{ responseStatus: 'declined' }] }, [{ is_busy: true }]],
  ['a working location', { eventType: 'workingLocation' }, []],
  ['private', { visibility: 'confidential' }, [{ title: '' }]],
  ['marked free', { transparency: 'transparent' }, [{ is_busy: false }]],
  ['all-day', { start: { date: '2027-03-19' }, end: { date: '2027-03-20' } }, [buildAllDayTimes('03-19', '03-20')]],
])('an event that is %s', async ([, fields, expected], { server, google, family: { owner } }) => {
  await shareEvents(server, google, [buildGoogleEvent(fields)]);
  expect((await owner.readRows()).find('events', {})).toMatchObject(expected);
});

test('the scheduled refresh drops a cancelled event', async ({ server, google, family: { owner } }) => {
  await shareEvents(server, google, [buildGoogleEvent()]);
  google.events[0].status = 'cancelled';
  await runScheduledSync(server, (await google.readAccount()).id);

  expect(await listSyncedTitles(owner)).toEqual([]);
});

test('a calendar that left the account’s list is removed', async ({ server, google }) => {
  const syncAccount = await shareEvents(server, google, []);
  const calendar = google.account.calendars.pop();
  await syncAccount();

  expect(await google.readSource(calendar.id)).toBeUndefined();
});

test.for([
  [403, 'rateLimitExceeded', 0.5],
  [429, 'rateLimitExceeded', 0.5],
  [500, 'backendError', 0.5],
  [401, 'authError', 0.5],
  [403, 'quotaExceeded', 360],
])(
  '%i %s keeps the events and backs off',
  async ([status, reason, maxDelayMin], { server, google, family: { owner } }) => {
    const syncAccount = await shareEvents(server, google, [buildGoogleEvent()]);
    google.account.onRequest = (_method, path) => (path.endsWith('/events') ? { status, reason } : undefined);
    const startedAtMs = Date.now();
    const retryAt = await syncAccount();

    expect(retryAt - startedAtMs).toBeGreaterThan(maxDelayMin * 0.7 * 60_000);
    expect(retryAt - Date.now()).toBeLessThanOrEqual(maxDelayMin * 60_000);
    expect(await listSyncedTitles(owner)).toEqual(['Stand-up']);
  },
);

test('Google is not called during a back-off', async ({ server, google }) => {
  const syncAccount = await shareEvents(server, google, []);
  google.account.onRequest = vi.fn(() => ({ status: 500, reason: 'backendError' }));
  await syncAccount();
  await syncAccount();

  expect(google.account.onRequest).toHaveBeenCalledOnce();
});

test('a job that finds the account being synced makes no call and asks to run again', async ({ server, google }) => {
  const syncAccount = await shareEvents(server, google, []);
  const nestedResults = [];
  google.account.onRequest = async () => void nestedResults.push(await syncAccount());
  await syncAccount();

  expect(nestedResults).toEqual(range(4).map(() => expect.any(Date)));
});

test('a calendar that Google cannot find is marked unreachable', async ({ server, google }) => {
  const syncAccount = await shareEvents(server, google, []);
  google.account.onRequest = (_method, path) =>
    path.endsWith('/events') ? { status: 404, reason: 'notFound' } : undefined;
  await syncAccount();

  expect((await google.readSource()).last_error).toBe('unreachable');
});

test('a dead grant asks for a reconnect and is not retried', async ({ server, google }) => {
  const syncAccount = await shareEvents(server, google, []);
  google.account.tokens.clear();

  expect(await syncAccount()).toBeUndefined();
  expect((await google.readAccount()).needs_reconnect).toBe(true);
});

test('reconnecting keeps the toggles and syncs at once', async ({ server, google, family: { owner } }) => {
  const syncAccount = await shareEvents(server, google, []);
  google.account.tokens.clear();
  await syncAccount();
  google.events.push(buildGoogleEvent());
  await google.connect();
  await waitForCalendarJobs(server);

  expect(await listSyncedTitles(owner)).toEqual(['Stand-up']);
});

test('a read that was in flight when sharing stopped stores nothing', async ({ server, google, family: { owner } }) => {
  const syncAccount = await shareEvents(server, google, [buildGoogleEvent()]);
  const unshare = buildSourceUpdate((await google.readSource()).id, { shared: false });
  google.account.onRequest = (_method, path) => (path.endsWith('/events') ? owner.applyOps([unshare]) : undefined);
  await syncAccount();

  expect(await listStoredTitles(server, owner)).toEqual([]);
});
