import { gzipSync } from 'node:zlib';

import { test as baseTest } from 'vitest';

import { startCluster } from './cluster';

export const MEGABYTE = 1024 * 1024;
export const HEAP_LIMIT = { NODE_OPTIONS: '--max-old-space-size=256' };
// Concatenated gzip members decode as one stream: here, 1 GB of spaces.
export const GZIP_BOMB = Buffer.concat(Array(100).fill(gzipSync(Buffer.alloc(10 * MEGABYTE, ' '))));

/** Vitest's `test`, with one release server under HEAP_LIMIT for the file, and a fresh `owner` for each test. */
export const test = baseTest.extend({
  cluster: [
    async ({}, provide) => {
      const cluster = await startCluster(1, { environment: HEAP_LIMIT });
      await provide(cluster);
      await cluster.stop();
    },
    { scope: 'file' },
  ],
  owner: async ({ cluster }, provide) => provide(await cluster.createOwner()),
});

/** Sends `body` as it is, and returns the reply's status and error code. */
export async function sendRawBody(user, method, path, body, headers = {}) {
  const response = await fetch(user.api.buildUrl(path), {
    method,
    headers: { ...user.api.buildHeaders(), 'Content-Type': 'application/json', ...headers },
    body,
  });
  return { status: response.status, code: (await response.json()).error?.code };
}
