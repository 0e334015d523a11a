import { randomUUID } from 'node:crypto';

import { countBy, range } from 'es-toolkit';
import { expect } from 'vitest';

import { createServerTest } from '../../test/support/serverFixture';
import { startTestServer } from '../../test/support/testServer';

const USER_IP = '198.51.100.1';

const test = createServerTest(() => startTestServer({ environment: { TRUST_PROXY: '1' } })).extend({
  account: async ({ server }, provide) => {
    const email = `${randomUUID()}@example.com`;

    async function postForStatus(path, clientIp, code) {
      const headers = { 'Content-Type': 'application/json', 'X-Forwarded-For': clientIp };
      return (await fetch(server.url + path, { method: 'POST', headers, body: JSON.stringify({ email, code }) }))
        .status;
    }

    /** As if each request came an hour after the last. */
    async function requestCode(clientIp) {
      await server.context.pool.query("update rate_limits set expire = 0 where key like 'code_address:%'");
      await postForStatus('/auth/code', clientIp);
      return server.mailbox.getSignInCode(email);
    }

    await provide({
      signIn: async (clientIp) => postForStatus('/auth/verify', clientIp, await requestCode(clientIp)),

      /** Each entry of `clientIps` requests a code and guesses wrongly five times. Returns the count of each status. */
      async sendWrongGuesses(clientIps) {
        const statuses = [];
        for (const clientIp of clientIps) {
          const wrongCode = (await requestCode(clientIp)) === '000000' ? '000001' : '000000';
          statuses.push(...(await Promise.all(range(5).map(() => postForStatus('/auth/verify', clientIp, wrongCode)))));
        }
        return countBy(statuses, String);
      },
    });
  },
});

test('one client gets 15 wrong guesses a day at an address', async ({ account }) => {
  expect(await account.sendWrongGuesses(Array(10).fill('203.0.113.1'))).toEqual({ 400: 15, 429: 35 });
});

test("one client's wrong guesses do not lock out another client", async ({ account }) => {
  await account.sendWrongGuesses(Array(10).fill('203.0.113.1'));

  expect(await account.signIn(USER_IP)).toBe(200);
});

test('50 wrong guesses from many clients lock an address for the day', async ({ account }) => {
  await account.sendWrongGuesses(range(10).map((index) => `203.0.113.${index}`));

  expect(await account.signIn(USER_IP)).toBe(429);
});
