import { expect } from 'vitest';

import { runAdminQuery } from '../dev/server/database';
import { buildTask } from '../test/support/ops';
import { test } from '../test/support/serverFixture';
import { TestPhone } from '../test/support/testPhone';

test.for([
  ['malformed JSON', '{"ops": [', 400, 'malformed_request'],
  ['a body over 1 MB', JSON.stringify({ ops: ['x'.repeat(1024 * 1024)] }), 413, 'request_too_large'],
  ['a body without ops', '{}', 422, 'invalid_input'],
])('answers %s with a JSON error', async ([, body, status, code], { server, family }) => {
  const headers = { Authorization: `Bearer ${family.owner.token}`, 'Content-Type': 'application/json' };
  const response = await fetch(`${server.url}/ops`, { method: 'POST', headers, body });

  expect(response.status).toBe(status);
  expect(await response.json()).toMatchObject({ error: { code } });
});

test("refuses an insert that reuses another household's row id", async ({ server, family: { owner } }) => {
  const { owner: stranger } = await server.createFamily();
  const task = buildTask(owner);
  await owner.applyOps([task]);

  expect(await stranger.sendOps([buildTask(stranger, { id: task.payload.id })])).toMatchObject([{ status: 403 }]);
});

test('reports an unreachable database, and takes the queued edit once it is back', async ({
  server,
  family: { owner },
}) => {
  const { name } = server.database;
  const phone = await TestPhone.open(server, owner);
  await phone.commit(buildTask(owner));
  await runAdminQuery(`alter database ${name} allow_connections false`);
  await runAdminQuery('select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1', [name]);

  await expect(phone.client.flush()).rejects.toMatchObject({ status: 503, code: 'database_unavailable' });
  expect((await fetch(`${server.url}/health`)).status).toBe(503);

  await runAdminQuery(`alter database ${name} allow_connections true`);
  await phone.client.flush();
  expect((await owner.pull()).rows.tasks).toHaveLength(1);
});
