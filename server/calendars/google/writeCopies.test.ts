import { beforeEach, expect } from 'vitest';

import { waitForCalendarJobs } from '../../../test/support/calendarJobs';
import {
  buildAllDayTimes,
  buildEvent,
  buildImportedEvent,
  listSyncedTitles,
  NOW,
  shareEvents,
} from '../../../test/support/calendars';
import { buildGoogleEvent, test } from '../../../test/support/googleCalendar';
import { buildDelete, buildUpdate } from '../../../test/support/ops';
import { grantPremium } from '../../../test/support/recipes';
import { SCOPES } from './config';
import { syncGoogleAccount } from './syncAccount';

const listLiveEvents = (google) => google.events.filter((event) => event.status !== 'cancelled');
const listSummaries = (google) => listLiveEvents(google).map((event) => event.summary);
const syncAccount = async (server, google) =>
  syncGoogleAccount(server.context, (await google.readAccount()).id, 'full');

/** Returns the event's id. */
async function addEvent(google, fields = {}) {
  const insert = buildEvent(fields);
  await google.applyOps(insert);
  return insert.payload.id;
}

beforeEach(async ({ server, google, family: { owner } }) => {
  await grantPremium(server, owner);
  await google.connect({ canWrite: true });
  await google.setToggles({ shared: true, write_target: true });
});

test('a change, even to all-day, updates the copy in place', async ({ google }) => {
  const id = await addEvent(google);
  await google.applyOps(buildUpdate('events', id, { title: 'Gala', ...buildAllDayTimes('03-19', '03-20') }));
  expect(google.events).toMatchObject([{ summary: 'Gala', start: { date: '2027-03-19', dateTime: null } }]);
});

test('deleting an event deletes its copy and nothing else', async ({ google }) => {
  google.events.push(buildGoogleEvent());
  await google.applyOps(buildDelete('events', await addEvent(google)));
  expect(listSummaries(google)).toEqual(['Stand-up']);
});

test('a copy is not imported back', async ({ server, google, family: { owner } }) => {
  await addEvent(google);
  await syncAccount(server, google);

  expect(listSummaries(google)).toEqual(['Swim lesson']);
  expect(await listSyncedTitles(owner)).toEqual(['Swim lesson']);
});

test('events from other members’ calendars are not written', async ({ server, google, family: { adult } }) => {
  await shareEvents(adult, [buildImportedEvent()]);
  await syncAccount(server, google);
  expect(google.events).toEqual([]);
});

test('a run with nothing new writes nothing', async ({ server, google }) => {
  await addEvent(google);
  const methods = new Set();
  google.account.onRequest = (method) => void methods.add(method);
  await syncAccount(server, google);

  expect([...methods]).toEqual(['GET']);
});

test('repeating an insert whose copy is not yet listed makes no duplicate', async ({ server, google }) => {
  await addEvent(google);
  delete google.events[0].extendedProperties;
  await syncAccount(server, google);

  expect(listSummaries(google)).toEqual(['Swim lesson']);
});

test('undoing a deletion revives the copy, whose id is still taken', async ({ google }) => {
  const id = await addEvent(google);
  await google.applyOps(buildDelete('events', id));
  await google.applyOps(buildUpdate('events', id, { deleted_at: null }));

  expect(google.events).toMatchObject([{ status: 'confirmed' }]);
});

test('a copy that Google refuses to revive gets a new id', async ({ server, google }) => {
  await addEvent(google);
  google.events[0].status = 'cancelled';
  google.account.onRequest = (method) => (method === 'PATCH' ? { status: 403, reason: 'forbidden' } : undefined);
  await syncAccount(server, google);

  expect(listSummaries(google)).toEqual(['Swim lesson']);
});

test('a series longer than one job’s share is written in full', async ({ google }) => {
  await addEvent(google, { recurrence_rule: 'FREQ=DAILY', repeat_until: '2027-04-30' });
  expect(listLiveEvents(google)).toHaveLength(60);
});

test('a lapse stops writes and keeps the copies, and a renewal catches up', async ({
  server,
  google,
  family: { owner },
}) => {
  const id = await addEvent(google);
  await grantPremium(server, owner, NOW);
  await google.applyOps(buildDelete('events', id), buildEvent({ title: 'Gala' }));
  expect(listSummaries(google)).toEqual(['Swim lesson']);

  await grantPremium(server, owner);
  await waitForCalendarJobs(server);
  expect(listSummaries(google)).toEqual(['Gala']);
});

test('losing the write scope is recorded, and reading goes on', async ({ google }) => {
  google.account.grantedScopes = new Set([SCOPES.listCalendars, SCOPES.readEvents]);
  await addEvent(google);
  expect(await google.readAccount()).toMatchObject({ can_write: false, needs_reconnect: false });
});
