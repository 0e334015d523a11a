import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, expect } from 'vitest';

import { feedFieldsSchema } from '../../../domain/calendars/feedLink';
import { runScheduledSync, waitForCalendarJobs } from '../../../test/support/calendarJobs';
import { buildIcs, buildSourceUpdate, listStoredTitles, listSyncedTitles, NOW } from '../../../test/support/calendars';
import { startLoopbackSite } from '../../../test/support/loopbackSite';
import { buildDelete } from '../../../test/support/ops';
import { createServerTest } from '../../../test/support/serverFixture';
import { startTestServer } from '../../../test/support/testServer';
import { syncFeed } from './syncFeed';

const FEED_PATH = '/secret-token.ics';

const site = await startLoopbackSite();
const test = createServerTest(() => startTestServer({ dependencies: { fetchPublicResource: site.fetchResource } }));

const buildFeed = (title) =>
  buildIcs([['UID:1', `SUMMARY:${title}`, 'DTSTART:20270302T140000Z']], ['X-WR-CALNAME:Alder School']);
const serveFeed = (text) => site.addFile(FEED_PATH, 'text/calendar', text);
const setShared = (user, id, isShared) => user.applyOps([buildSourceUpdate(id, { shared: isShared })]);

function addFeed(user, fields = {}) {
  const body = { url: site.url + FEED_PATH, shared: true, ...fields };
  return user.api.request('POST', '/calendar-feeds', { body, timeoutMs: 35_000 });
}

beforeEach(({ server }) => {
  server.clock.set(NOW);
  serveFeed(buildFeed('Concert'));
});
afterAll(() => site.stop());

test.each([' WEBCAL://school.example/a.ics\n', 'school.example/a.ics', 'Subscribe: <webcals://school.example/a.ics>.'])(
  'the link %j is read as https',
  (url) => {
    expect(feedFieldsSchema.parse({ url }).url).toBe('https://school.example/a.ics');
  },
);

test('a link is added under the feed’s name, about the chosen people', async ({ family: { owner, child } }) => {
  expect(await addFeed(owner, { member_ids: [child.memberId] })).toMatchObject({
    name: 'Alder School',
    skipped_count: 0,
  });
  expect((await child.readRows()).find('events', {})).toMatchObject([
    { title: 'Concert', member_ids: [child.memberId] },
  ]);
});

test('the link is neither synced nor stored in the clear', async ({ server, family: { owner } }) => {
  const { id } = await addFeed(owner);
  const { rows } = await server.context.pool.query('select * from calendar_feeds where source_id = $1', [id]);

  expect(rows).toHaveLength(1);
  expect(JSON.stringify([rows, await owner.pull()])).not.toContain('secret-token');
});

test('deleting the source erases its link', async ({ server, family: { owner } }) => {
  const { id } = await addFeed(owner);
  await owner.applyOps([buildDelete('calendar_sources', id)]);
  expect((await server.context.pool.query('select from calendar_feeds where source_id = $1', [id])).rowCount).toBe(0);
});

test('a child cannot add a link', async ({ family: { child } }) => {
  await expect(addFeed(child)).rejects.toMatchObject({ status: 403 });
});

test('a retry with the same id adds nothing', async ({ family: { owner } }) => {
  const id = randomUUID();
  await Promise.all([addFeed(owner, { id }), addFeed(owner, { id })]);
  expect(await listSyncedTitles(owner)).toEqual(['Concert']);
});

test('a link that was already added is refused', async ({ family: { owner } }) => {
  await addFeed(owner);
  await expect(addFeed(owner)).rejects.toMatchObject({ code: 'feed_exists' });
});

test('a web page is refused', async ({ family: { owner } }) => {
  serveFeed('<html>Sign in to see the calendar</html>');
  await expect(addFeed(owner)).rejects.toMatchObject({ status: 422, code: 'feed_unreadable' });
});

test('a private feed stores nothing until it is shared', async ({ server, family: { owner } }) => {
  const { id } = await addFeed(owner, { shared: undefined });
  expect(await listStoredTitles(server, owner)).toEqual([]);

  await setShared(owner, id, true);
  await waitForCalendarJobs(server);
  expect(await listStoredTitles(server, owner)).toEqual(['Concert']);
});

test('sharing turned off and on in one batch brings the events back', async ({ server, family: { owner } }) => {
  const { id } = await addFeed(owner);
  await owner.applyOps([false, true].map((shared) => buildSourceUpdate(id, { shared })));
  await waitForCalendarJobs(server);

  expect(await listSyncedTitles(owner)).toEqual(['Concert']);
});

test('the scheduled refresh picks up a change', async ({ server, family: { owner } }) => {
  const { id } = await addFeed(owner);
  serveFeed(buildFeed('Concert, postponed'));
  await runScheduledSync(server, id);

  expect(await listSyncedTitles(owner)).toEqual(['Concert, postponed']);
});

test.for([
  ['unreachable', (response) => response.writeHead(503).end()],
  ['unreadable', (response) => response.end('BEGIN:VCALENDAR\r\nVERSION:2.0\r\n')],
])('a feed that is %s keeps its events', async ([code, respond], { server, family: { owner } }) => {
  const { id } = await addFeed(owner);
  site.addRoute(FEED_PATH, (_request, response) => respond(response));
  await syncFeed(server.context, id);

  expect((await owner.readRows()).get('calendar_sources', id).last_error).toBe(code);
  expect(await listSyncedTitles(owner)).toEqual(['Concert']);
});

test('a fetch that was in flight when sharing stopped stores nothing', async ({ server, family: { owner } }) => {
  const { id } = await addFeed(owner);
  site.addRoute(FEED_PATH, (_request, response) =>
    setShared(owner, id, false).then(() => response.end(buildFeed('Late'))),
  );
  await syncFeed(server.context, id);

  expect(await listStoredTitles(server, owner)).toEqual([]);
});
