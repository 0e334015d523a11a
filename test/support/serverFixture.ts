import { expect, test as baseTest } from 'vitest';

import { listRowsWithWrongJson } from './rowJson';
import { startTestServer } from './testServer';

/**
 * Vitest's `test`, with one `server` for the file and a fresh `family` for each test.
 * The file fails if it stored a row whose JSON differs from its columns.
 */
export function createServerTest(startServer = startTestServer) {
  return baseTest.extend({
    sharedServer: [
      async ({}, provide) => {
        const server = await startServer();
        await provide(server);
        // The in-memory server has no context.
        const wrongRows = server.context ? await listRowsWithWrongJson(server.context.pool) : [];
        await server.stop();
        expect(wrongRows).toEqual([]);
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
