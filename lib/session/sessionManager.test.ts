import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { MemoryNotifications } from '../../test/support/memoryNotifications';
import { MemoryStorage } from '../../test/support/memoryStorage';
import { buildTask } from '../../test/support/ops';
import { test as serverTest } from '../../test/support/serverFixture';
import { SessionManager } from './sessionManager';

const test = serverTest.extend({
  /** The adult's phone, with the household cached and one unsent edit. */
  phone: async ({ server, family: { adult } }, provide) => {
    let storedToken = null;
    const storage = new MemoryStorage();
    const services = {
      apiUrl: server.url,
      fetch,
      createId: randomUUID,
      getDeviceTimeMs: Date.now,
      storage,
      notifications: new MemoryNotifications(),
      tokenStore: {
        read: async () => storedToken,
        write: async (token) => (storedToken = token),
        clear: async () => (storedToken = null),
      },
    };
    const manager = new SessionManager(services);
    await manager.signIn({ token: adult.token, account: await adult.readAccount() });
    const { client } = manager.getSignedInState().household;
    await client.pull();
    await client.replica.commit([buildTask(adult, { title: 'Unsent task' })]);
    await provide({ manager, services, readStorage: () => [...storage.values.values()].join() });
  },
});

test('a sign-out that a kill interrupted is finished at the next launch', async ({ phone }) => {
  await phone.services.tokenStore.clear();
  await new SessionManager(phone.services).restore();

  expect(phone.readStorage()).not.toContain('Maple House');
  expect(phone.readStorage()).toContain('Unsent task');
});

test('signing in erases the queue of a household that the user was removed from', async ({ server, family, phone }) => {
  await phone.manager.signOut();
  await family.owner.api.request('DELETE', `/members/${family.adult.memberId}`);
  const user = await server.signIn(family.adult.email);
  await phone.manager.signIn({ token: user.token, account: await user.readAccount() });

  expect(phone.readStorage()).not.toContain('Unsent task');
});

test('deleting the account erases its unsent edits too', async ({ phone }) => {
  await phone.manager.deleteAccount();

  expect(phone.readStorage()).toBe('');
});
