import { randomUUID } from 'node:crypto';

import { SCHOOL_FEED_URL } from '../../dev/demo/schoolFeed';
import { buildDeviceCalendar, buildEvent, buildImportedEvent, listStoredTitles, NOW } from '../support/calendars';
import { grantPremium } from '../support/recipes';
import { connectDeviceCalendars, getEvents, getSourceCard, getToggle, shareCalendar } from './support/calendarFlows';
import { expect, test } from './support/fixtures';

const DEVICE_CALENDARS = [
  buildDeviceCalendar([buildImportedEvent()]),
  buildDeviceCalendar([buildImportedEvent({ title: 'Counselling' })], { id: '2', name: 'Therapy' }),
];

test.beforeEach(({ server }) => server.clock.set(NOW));

function buildPhoneOptions(user, deviceState = {}) {
  return { user, time: NOW, deviceState: { deviceCalendars: DEVICE_CALENDARS, ...deviceState } };
}

async function connectGoogle(server, openPhone, user) {
  const email = `${randomUUID()}@example.com`;
  const phone = await openPhone(buildPhoneOptions(user, { googleConsentAnswer: { email } }));
  await phone.openMoreItem('Calendar sources');
  await phone.getButton(/^Connect a Google account/).click();
  await expect(getSourceCard(phone, email)).toContainText('Private');
  return { phone, account: server.devServer.google.getAccount(email) };
}

test('acceptance 9: nothing of a connected calendar with sharing off reaches other members', async ({
  server,
  family,
  openPhone,
}) => {
  const phone = await openPhone(buildPhoneOptions(family.adult));
  const requestBodies = [];
  phone.page.on('request', (request) => requestBodies.push(request.postData()));
  await connectDeviceCalendars(phone);
  await shareCalendar(phone, 'Work');
  await expect(getToggle(phone, 'Therapy', 'Share with household')).not.toBeChecked();

  const otherPhone = await openPhone({ user: family.owner, time: NOW });
  await otherPhone.openTab('Calendar');
  await otherPhone.openTab('Week');
  await expect(getEvents(otherPhone, 'Stand-up')).toBeVisible();
  await expect(getEvents(otherPhone, 'Counselling')).toHaveCount(0);

  const { rows: sources } = await server.context.pool.query('select name from calendar_sources where member_id = $1', [
    family.adult.memberId,
  ]);
  expect(sources).toEqual([{ name: 'Work' }]);
  expect(await listStoredTitles(server, family.owner)).toEqual(['Stand-up']);
  expect(JSON.stringify([requestBodies, await family.owner.pull()])).not.toMatch(/Therapy|Counselling/);
});

test('acceptance 9: turning sharing off erases the calendar from the server and from other phones', async ({
  server,
  family,
  openPhone,
}) => {
  const otherPhone = await openPhone({ user: family.owner, time: NOW });
  const phone = await openPhone(buildPhoneOptions(family.adult));
  await connectDeviceCalendars(phone);
  await shareCalendar(phone, 'Therapy');
  await expect(getEvents(otherPhone, 'Counselling')).toBeVisible();

  await getToggle(phone, 'Therapy', 'Share with household').click();
  await expect(otherPhone.getText('No events coming up')).toBeVisible();
  await expect
    .poll(() => otherPhone.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Therapy|Counselling/);
  expect(await listStoredTitles(server, family.owner)).toEqual([]);
});

test('a calendar shared as busy times only shows as Busy', async ({ family, openPhone }) => {
  const phone = await openPhone(buildPhoneOptions(family.adult));
  await connectDeviceCalendars(phone);
  await shareCalendar(phone, 'Therapy', 'Busy times only');

  await expect(getEvents(await openPhone({ user: family.child, time: NOW }), 'Busy')).toBeVisible();
});

test('a shared calendar syncs again after 15 minutes, and when the app opens', async ({
  server,
  family,
  openPhone,
}) => {
  const phone = await openPhone(buildPhoneOptions(family.adult));
  const expectTitles = (titles) => expect.poll(() => listStoredTitles(server, family.adult)).toEqual(titles);
  const setOnlyEvent = (title) =>
    phone.page.evaluate(
      (json) => localStorage.setItem('dev/deviceCalendars', json),
      JSON.stringify([buildDeviceCalendar([buildImportedEvent({ title })])]),
    );
  await connectDeviceCalendars(phone);
  await shareCalendar(phone, 'Work');
  await expectTitles(['Stand-up']);

  await setOnlyEvent('Retro');
  await phone.page.clock.fastForward('15:00');
  await expectTitles(['Retro']);

  await setOnlyEvent('Planning');
  await phone.restartApp();
  await expectTitles(['Planning']);
});

test('a denied permission offers the system’s settings', async ({ family, openPhone }) => {
  const phone = await openPhone(buildPhoneOptions(family.adult, { calendarPromptAnswer: 'denied' }));
  await connectDeviceCalendars(phone);
  await phone.getButton('Open Settings').click();

  await expect(phone.page.getByLabel('System settings')).toBeVisible();
});

test('the write toggle opens the premium prompt on the free plan', async ({ family, openPhone }) => {
  const phone = await openPhone(buildPhoneOptions(family.owner));
  await connectDeviceCalendars(phone);
  await getToggle(phone, 'Work', 'Write household events here').click();

  await expect(phone.page.getByRole('dialog')).toContainText('Premium');
});

test('with premium, household events are written to a device calendar', async ({ server, family, openPhone }) => {
  await grantPremium(server, family.owner);
  const phone = await openPhone(buildPhoneOptions(family.owner));
  await connectDeviceCalendars(phone);
  await getToggle(phone, 'Work', 'Write household events here').click();
  await family.adult.applyOps([buildEvent()]);

  await expect
    .poll(async () => (await phone.readDeviceState('deviceCalendars'))[0].events)
    .toMatchObject([{ title: 'Stand-up' }, { title: 'Swim lesson' }]);
});

test('the write toggle asks Google for write access, then writes', async ({ server, family, openPhone }) => {
  await grantPremium(server, family.owner);
  await family.owner.applyOps([buildEvent()]);
  const { phone, account } = await connectGoogle(server, openPhone, family.owner);
  await getToggle(phone, account.email, 'Write household events here').click();

  await expect.poll(() => account.calendars[0].events.map((event) => event.summary)).toContain('Swim lesson');
});

test('a revoked Google grant shows Reconnect, which resumes syncing', async ({ server, family, openPhone }) => {
  const { phone, account } = await connectGoogle(server, openPhone, family.owner);
  account.tokens.clear();
  await shareCalendar(phone, 'Town choir');
  await phone.getButton('Reconnect').click();

  await expect(getSourceCard(phone, 'Town choir')).toContainText('Synced: today');
  await expect(phone.getButton('Reconnect')).toHaveCount(0);
});

test('disconnecting a Google account removes its calendars', async ({ server, family, openPhone }) => {
  const { phone, account } = await connectGoogle(server, openPhone, family.owner);
  await phone.getButton(`Disconnect ${account.email}`).click();
  await phone.getButton('Disconnect').click();

  await expect.poll(() => account.tokens.size).toBe(0);
  await expect(getSourceCard(phone, 'Town choir')).toHaveCount(0);
});

test('a link that fails offline stays in the form, and is added on the next try', async ({ family, openPhone }) => {
  const phone = await openPhone(buildPhoneOptions(family.owner));
  await phone.openMoreItem('Calendar sources');
  await phone.getButton(/^Add a calendar link/).click();
  await phone.getField('Link').fill(` ${SCHOOL_FEED_URL.replace('https', 'webcal')} `);
  await phone.page.getByRole('checkbox', { name: 'Cleo' }).click();
  phone.network.setMode('offline');
  await phone.getButton('Add and share').click();
  await expect(phone.getText(/^Can't reach the server/)).toBeVisible();

  phone.network.setMode('online');
  await phone.getButton('Add and share').click();
  await expect(getSourceCard(phone, 'Alder School')).toContainText('Cleo', { timeout: 35_000 });
});
