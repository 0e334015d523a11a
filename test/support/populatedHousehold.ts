import { randomUUID } from 'node:crypto';

import { createDevProof } from '../../dev/devProof';
import { fetchSample, SAMPLE_SITE_URL } from '../../dev/samples/sampleSite';
import { buildCompletion, buildInsert, buildTask } from './ops';
import { startTestServer } from './testServer';
import { getTimeFromNow } from './time';

export const FEED_URL = 'https://school.example/secret-feed-link.ics';

async function fetchFeed(url) {
  const lines = ['BEGIN:VCALENDAR', 'VERSION:2.0', 'X-WR-CALNAME:Adam school feed', 'END:VCALENDAR'];
  return { url, contentType: 'text/calendar', body: Buffer.from(lines.join('\r\n')) };
}

/** A test server on which every link outside the sample site is an empty calendar feed. */
export function startServerWithFeed(dependencies = {}) {
  return startTestServer({ dependencies: { fetchPublicResource: fetchFeed, ...dependencies } });
}

export function buildEventFields(title) {
  return { title, start_at: getTimeFromNow(60), end_at: getTimeFromNow(120) };
}

export function buildEventUpload(title) {
  const events = [{ external_id: 'event-1', ...buildEventFields(title) }];
  return { from: getTimeFromNow(0), to: getTimeFromNow(600), events };
}

export function buildSourceFields(name, shared) {
  return { provider: 'device', external_id: randomUUID(), name, shared };
}

export function buildPurchase() {
  return { proof: createDevProof({ subscriptionId: randomUUID(), expiresAt: getTimeFromNow(600) }) };
}

export async function loadSampleImage() {
  return new Uint8Array((await fetchSample(`${SAMPLE_SITE_URL}/lentil-soup.jpg`)).body).buffer;
}

/** Returns the body of `POST /google-calendar/accounts`. */
export async function approveGoogleConsent(server, user) {
  const { url } = await user.api.request('POST', '/google-calendar/consents');
  return Object.fromEntries(new URL(await server.devServer.google.approveConsent(url, user.email)).searchParams);
}

async function addCalendars(server, adult) {
  const sharedSource = buildInsert('calendar_sources', buildSourceFields('Adam shared calendar', true));
  await adult.applyOps([
    sharedSource,
    buildInsert('calendar_sources', buildSourceFields('Adam private calendar', false)),
  ]);
  const body = buildEventUpload('Adam at the dentist');
  await adult.api.request('PUT', `/calendar-sources/${sharedSource.payload.id}/events`, { body });
  await adult.api.request('POST', '/calendar-feeds', { body: { url: FEED_URL }, timeoutMs: 60_000 });
  await adult.api.request('POST', '/google-calendar/accounts', { body: await approveGoogleConsent(server, adult) });
}

async function addTasks(server, { owner, adult }) {
  const formerChild = buildInsert('members', { display_name: 'Finn' });
  const task = buildTask(adult, { due_at: getTimeFromNow(600), remind_offset_min: 0, recurrence_rule: 'FREQ=WEEKLY' });
  await owner.applyOps([task, formerChild, buildTask({ memberId: formerChild.payload.id })]);
  await adult.applyOps([buildCompletion(task.payload)]);
  await adult.pull({ since: (await adult.pull()).cursor });
  await owner.api.request('DELETE', `/members/${formerChild.payload.id}`);
  await server.context.pool.query('insert into handled_reminders values ($1, $2, now())', [
    task.payload.id,
    adult.memberId,
  ]);
}

/** A family with at least one row in every table that holds household data. Adam owns the calendars. */
export async function createPopulatedFamily(server) {
  const family = await server.createFamily();
  const { owner, adult } = family;
  await addTasks(server, family);
  await addCalendars(server, adult);
  const image = await owner.api.request('POST', '/media', { body: await loadSampleImage() });
  await owner.applyOps([
    buildInsert('events', buildEventFields('Family picnic')),
    buildInsert('shopping_items', { name: 'Oat milk' }),
    buildInsert('loyalty_cards', { store_name: 'Corner Grocer', number: 'CARD-5521', format: 'CODE128' }),
    buildInsert('recipes', { title: 'Lentil soup', imported: true, source_url: SAMPLE_SITE_URL, image_id: image.id }),
  ]);
  await owner.api.request('POST', '/purchases', { body: buildPurchase() });
  return { ...family, pendingInvite: await owner.createInvite('adult') };
}
