import { range } from 'es-toolkit';
import { beforeEach, expect } from 'vitest';

import {
  buildImportedEvent,
  buildSource,
  buildSourceUpdate,
  listStoredTitles,
  listSyncedTitles,
  NOW,
  shareEvents,
  uploadEvents,
} from '../../test/support/calendars';
import { test } from '../../test/support/serverFixture';

beforeEach(({ server }) => server.clock.set(NOW));

test('a shared calendar reaches a child, with its member as the events’ person', async ({
  family: { adult, child },
}) => {
  const event = buildImportedEvent();
  const sourceId = await shareEvents(adult, [event]);
  const rows = await child.readRows();

  expect(rows.find('events', {})).toMatchObject([
    { ...event, source_id: sourceId, color: null, member_ids: [adult.memberId] },
  ]);
  expect(rows.get('calendar_sources', sourceId)).toMatchObject({ name: 'Work', last_synced_at: NOW });
});

test('the name of a private calendar reaches its member alone', async ({ family: { owner, adult } }) => {
  await adult.applyOps([buildSource({ name: 'Therapy' })]);

  expect(JSON.stringify(await adult.pull())).toContain('Therapy');
  expect(JSON.stringify(await owner.pull())).not.toContain('Therapy');
});

test('unsharing removes the calendar from other phones and its events from the database', async ({
  server,
  family: { owner, adult },
}) => {
  const sourceId = await shareEvents(adult, [buildImportedEvent()]);
  const { cursor, rows } = await owner.pull();
  await adult.applyOps([buildSourceUpdate(sourceId, { shared: false })]);

  expect((await owner.pull({ since: cursor })).removed).toEqual({
    calendar_sources: [sourceId],
    events: [rows.events[0].id],
  });
  expect(await listStoredTitles(server, owner)).toEqual([]);
});

test('an upload to a calendar that is not shared is refused', async ({ server, family: { adult } }) => {
  await expect(shareEvents(adult, [buildImportedEvent()], { shared: false })).rejects.toMatchObject({
    code: 'calendar_not_shared',
  });
  expect(await listStoredTitles(server, adult)).toEqual([]);
});

test('uploads that race an unsharing leave no event', async ({ server, family: { adult } }) => {
  const sourceId = await shareEvents(adult, []);
  const startUploads = () => range(3).map(() => uploadEvents(adult, sourceId, [buildImportedEvent()]));
  await Promise.allSettled([
    ...startUploads(),
    adult.applyOps([buildSourceUpdate(sourceId, { shared: false })]),
    ...startUploads(),
  ]);

  expect(await listStoredTitles(server, adult)).toEqual([]);
});

test('titles sent for a busy-only calendar are not stored', async ({ server, family: { adult } }) => {
  await shareEvents(adult, [buildImportedEvent()], { busy_only: true });
  expect(await listStoredTitles(server, adult)).toEqual(['']);
});

test('an unchanged upload changes no row', async ({ family: { adult } }) => {
  const events = [buildImportedEvent()];
  const sourceId = await shareEvents(adult, events);
  const { cursor } = await adult.pull();
  await uploadEvents(adult, sourceId, events);

  expect((await adult.pull({ since: cursor })).cursor).toBe(cursor);
});

test('another member and another household cannot upload to a calendar', async ({
  server,
  family: { owner, adult },
}) => {
  const sourceId = await shareEvents(adult, [buildImportedEvent()]);
  for (const user of [owner, (await server.createFamily()).owner]) {
    await expect(uploadEvents(user, sourceId, [])).rejects.toMatchObject({ status: 403 });
  }
});

test('another session cannot upload to a calendar that names no installation', async ({
  server,
  family: { adult },
}) => {
  const sourceId = await shareEvents(adult, []);
  await expect(uploadEvents(await server.signIn(adult.email), sourceId, [])).rejects.toMatchObject({
    code: 'other_installation',
  });
});

test('a calendar that names its installation takes uploads from that installation alone', async ({
  family: { adult },
}) => {
  const source = buildSource({ shared: true, installation_id: 'phone' });
  await adult.applyOps([source]);
  const uploadFrom = (installationId) =>
    uploadEvents(adult, source.payload.id, [], { installation_id: installationId });

  await expect(uploadFrom('tablet')).rejects.toMatchObject({ code: 'other_installation' });
  await expect(uploadFrom('phone')).resolves.toMatchObject({ event_count: 0 });
});

test('a calendar takes 10,000 events in one upload', async ({ family: { adult } }) => {
  const events = range(10_000).map(() => buildImportedEvent());
  expect(await uploadEvents(adult, await shareEvents(adult, []), events)).toMatchObject({ event_count: 10_000 });
});

test.for([
  ['over 10,000 events', () => range(10_001).map(() => buildImportedEvent())],
  ['a malformed time', () => [buildImportedEvent({ start_at: 'soon' })]],
])('an upload with %s is refused and keeps the stored events', async ([, buildEvents], { family: { adult } }) => {
  const sourceId = await shareEvents(adult, [buildImportedEvent({ title: 'Kept' })]);

  await expect(uploadEvents(adult, sourceId, buildEvents())).rejects.toMatchObject({ status: 422 });
  expect(await listSyncedTitles(adult)).toEqual(['Kept']);
});

test('the title of an event that an upload marks private is not stored', async ({ family: { owner, adult } }) => {
  await shareEvents(adult, [buildImportedEvent({ title: 'Therapy', is_private: true })]);

  expect((await owner.pull()).rows.events).toMatchObject([{ title: '' }]);
});
