import { expect } from 'vitest';

import { test } from '../../test/support/serverFixture';
import { getTimeFromNow } from '../../test/support/time';
import { cleanUpCredentials } from './cleanUp';

test.for([
  [5, ['sign_in_codes', 'sessions', 'rate_limits']],
  [11, ['sessions', 'rate_limits']],
  [91 * 24 * 60, []],
])('after %i minutes, clean-up keeps rows in %j', async ([minutes, expectedTables], { server }) => {
  const { api, email } = await server.signIn();
  await api.request('POST', '/auth/code', { body: { email } });
  server.clock.set(getTimeFromNow(minutes));
  await cleanUpCredentials(server.context);

  const tablesWithRows = [];
  for (const table of ['sign_in_codes', 'sessions', 'rate_limits']) {
    if ((await server.context.pool.query(`select from ${table}`)).rowCount > 0) tablesWithRows.push(table);
  }
  expect(tablesWithRows).toEqual(expectedTables);
});
