import { test as baseTest, expect } from '@playwright/test';

import { startTestServer, type TestServer } from '../../support/testServer';
import { Phone, type PhoneOptions } from './phone';

interface TestFixtures {
  server: TestServer;
  family: Awaited<ReturnType<TestServer['createFamily']>>;
  openPhone(options?: PhoneOptions): Promise<Phone>;
}

export const test = baseTest.extend<TestFixtures, { sharedServer: TestServer }>({
  sharedServer: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  server: async ({ sharedServer }, provide) => {
    sharedServer.clock.reset();
    await provide(sharedServer);
  },

  family: async ({ server }, provide) => provide(await server.createFamily()),

  openPhone: async ({ browser, server }, provide) => {
    const phones: Phone[] = [];
    await provide(async (options) => {
      const phone = await Phone.open(browser, server.url, options);
      phones.push(phone);
      return phone;
    });
    for (const phone of phones) await phone.close();
    expect(phones.flatMap((phone) => phone.errors)).toEqual([]);
  },
});

export { expect };
