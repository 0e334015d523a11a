import { test as baseTest } from 'vitest';

import { startTestServer } from './testServer';

/** Vitest's `test`, with one `server` for the file and a fresh `family` for each test. */
export function createServerTest(startServer = startTestServer) {
  return baseTest.extend({
    sharedServer: [
      async ({}, provide) => {
        const server = await startServer();
        await provide(server);
        await server.stop();
      },
      { scope: 'file' },
    ],
    server: async ({ sharedServer }, provide) => {
      sharedServer.clock.reset();
      await provide(sharedServer);
    },
    family: async ({ server }, provide) => provide(await server.createFamily()),
  });
}

export const test = createServerTest();
