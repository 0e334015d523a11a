import { expect, onTestFinished, test } from 'vitest';

import { startTestServer } from '../../test/support/testServer';

test.each([
  ['unset', '', ['203.0.113.1', '203.0.113.2'], 1],
  ['one hop', '1', ['203.0.113.1', '203.0.113.2', '198.51.100.9, 203.0.113.2', '::ffff:203.0.113.2'], 2],
  ["the proxy's address", 'loopback, 10.0.0.0/8', ['2001:db8:0:1::1', '2001:db8:0:1::2', '2001:db8:0:2::1'], 2],
])(
  'with TRUST_PROXY %s (%j), X-Forwarded-For %j counts as %i clients',
  async (_name, setting, headerValues, expectedCount) => {
    const server = await startTestServer({ environment: { TRUST_PROXY: setting } });
    onTestFinished(() => server.stop());
    for (const headerValue of headerValues) {
      const headers = { 'Content-Type': 'application/json', 'X-Forwarded-For': headerValue };
      await fetch(`${server.url}/auth/code`, { method: 'POST', headers, body: '{"email":"nia@example.com"}' });
    }
    const { rowCount } = await server.context.pool.query("select from rate_limits where key like 'mail_client:%'");

    expect(rowCount).toBe(expectedCount);
  },
);
