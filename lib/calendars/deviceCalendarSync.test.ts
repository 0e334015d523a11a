import { randomUUID } from 'node:crypto';

import { expect, vi } from 'vitest';

import { listLocalDeviceCalendars } from '../../dev/localDeviceCalendars';
import {
  buildDeviceCalendar,
  buildEvent,
  buildImportedEvent,
  buildSource,
  listSyncedTitles,
  NOW,
} from '../../test/support/calendars';
import { buildDelete, buildUpdate } from '../../test/support/ops';
import { grantPremium } from '../../test/support/recipes';
import { test as serverTest } from '../../test/support/serverFixture';
import { TestPhone } from '../../test/support/testPhone';
import { DeviceCalendarSync } from './deviceCalendarSync';

/** `device` is the owner's phone, on the premium plan, with one calendar that holds one event. */
const test = serverTest.extend({
  device: async ({ server, family: { owner } }, provide) => {
    server.clock.set(NOW);
    vi.setSystemTime(NOW);
    await grantPremium(server, owner);
    const phone = await TestPhone.open(server, owner);
    const state = { read: () => device.calendars, write: (calendars) => void (device.calendars = calendars) };
    const deviceCalendars = {
      getPermission: async () => 'granted',
      listCalendars: async () => listLocalDeviceCalendars(state),
    };
    const services = { deviceCalendars, storage: phone.storage, createId: randomUUID };
    const calendarSync = new DeviceCalendarSync({ ...owner, services, client: phone.client });
    const requestSpy = vi.spyOn(owner.api, 'request');

    const device = {
      phone,
      calendarSync,
      deviceCalendars,
      calendars: [buildDeviceCalendar([buildImportedEvent({ notes: 'Door code 4711' })])],
      listTitles: () => device.calendars[0].events.map((event) => event.title).sort(),
      listUploads: () => requestSpy.mock.calls.filter(([method]) => method === 'PUT'),
      async commitAndSync(...drafts) {
        await phone.commit(...drafts);
        await phone.sync();
        await calendarSync.syncNow();
        return drafts[0]?.payload.id;
      },
      connect: async (toggles) =>
        device.commitAndSync(buildSource({ installation_id: await calendarSync.getInstallationId(), ...toggles })),
    };
    const stop = calendarSync.start();
    await provide(device);
    stop();
    vi.useRealTimers();
  },
});

test('a calendar is uploaded as soon as the server knows that it is shared', async ({ device, family: { child } }) => {
  await device.phone.commit(
    buildSource({ shared: true, installation_id: await device.calendarSync.getInstallationId() }),
  );
  await device.calendarSync.syncNow();
  expect(device.listUploads()).toEqual([]);

  await device.phone.sync();
  await expect.poll(() => listSyncedTitles(child)).toEqual(['Stand-up']);
});

test('a write target that is not shared uploads nothing', async ({ device }) => {
  await device.connect({ write_target: true });
  expect(device.listUploads()).toEqual([]);
});

test('another phone’s source with the same calendar id uploads nothing', async ({ device }) => {
  await device.connect({ shared: true, installation_id: 'tablet' });
  expect(device.listUploads()).toEqual([]);
});

test('neither the titles of a busy-only calendar nor any notes leave the phone', async ({
  device,
  family: { owner },
}) => {
  await device.connect({ shared: true, busy_only: true });

  expect(await listSyncedTitles(owner)).toEqual(['']);
  expect(JSON.stringify(device.listUploads())).not.toMatch(/Stand-up|Door code/);
});

test('a calendar that vanished from the phone keeps its events', async ({ device, family: { owner } }) => {
  await device.connect({ shared: true });
  device.calendars = [];
  await device.calendarSync.syncNow();

  expect(await listSyncedTitles(owner)).toEqual(['Stand-up']);
});

test('a failed read keeps the events and is reported', async ({ device, family: { owner } }) => {
  const sourceId = await device.connect({ shared: true });
  device.deviceCalendars.listCalendars = async () => [
    { id: '1', listEvents: () => Promise.reject(new Error('Locked')) },
  ];
  await device.calendarSync.syncNow();

  expect(device.calendarSync.errors.getValue().shared).toEqual({ [sourceId]: 'unreadable' });
  expect(await listSyncedTitles(owner)).toEqual(['Stand-up']);
});

test('a household event is created, changed and deleted in a write target', async ({ device }) => {
  await device.connect({ write_target: true });
  const id = await device.commitAndSync(buildEvent());
  expect(device.listTitles()).toEqual(['Stand-up', 'Swim lesson']);

  await device.commitAndSync(buildUpdate('events', id, { title: 'Gala' }));
  expect(device.listTitles()).toEqual(['Gala', 'Stand-up']);

  await device.commitAndSync(buildDelete('events', id));
  expect(device.listTitles()).toEqual(['Stand-up']);
});

test('a copy is not uploaded back', async ({ device, family: { owner } }) => {
  await device.connect({ shared: true, write_target: true });
  await device.commitAndSync(buildEvent());
  await device.calendarSync.syncNow();

  expect(await listSyncedTitles(owner)).toEqual(['Stand-up', 'Swim lesson']);
});

test('a second copy, as another phone writing to the same calendar leaves, is removed', async ({ device }) => {
  await device.connect({ write_target: true });
  await device.commitAndSync(buildEvent());
  const { events } = device.calendars[0];
  events.push({ ...events.at(-1), external_id: 'duplicate' });
  await device.calendarSync.syncNow();

  expect(device.listTitles()).toEqual(['Stand-up', 'Swim lesson']);
});

test('a lapse stops writes and keeps the copies', async ({ server, device, family: { owner } }) => {
  await device.connect({ write_target: true });
  const id = await device.commitAndSync(buildEvent());
  await grantPremium(server, owner, NOW);
  await device.phone.sync();
  await device.commitAndSync(buildDelete('events', id), buildEvent({ title: 'Gala' }));

  expect(device.listTitles()).toEqual(['Stand-up', 'Swim lesson']);
});
