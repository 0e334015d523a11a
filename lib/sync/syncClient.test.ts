import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { startMemoryServer } from '../../test/support/memoryServer';
import { buildCompletion, buildDelete, buildTask, buildUpdate } from '../../test/support/ops';
import { createServerTest } from '../../test/support/serverFixture';
import { TestPhone } from '../../test/support/testPhone';

const test = createServerTest(startMemoryServer).extend({
  task: async ({ family: { owner } }, provide) => {
    const op = buildTask(owner);
    await owner.applyOps([op]);
    await provide(op.payload);
  },
  phone: async ({ server, family, task: _task }, provide) => provide(await TestPhone.open(server, family.owner)),
});

function failWrites(phone, keyPart) {
  phone.storage.beforeWrite = (key) => {
    if (key.includes(keyPart)) throw new Error('Disk full');
  };
}

test('shows stored rows and queued edits after a restart, without the network', async ({ phone, task }) => {
  phone.fetch = () => new Promise(() => {});
  await phone.commit(buildCompletion(task));
  await phone.restart();

  expect(phone.rows.get('tasks', task.id).status).toBe('done');
  expect(phone.pendingCount).toBe(1);
});

test('keeps an edit when the reply to an older pull arrives', async ({ phone, task, family }) => {
  await family.adult.applyOps([buildUpdate('tasks', task.id, { notes: 'Blue bin' })]);
  phone.fetch = async (url, init) => {
    const response = await phone.workingFetch(url, init);
    await phone.commit(buildCompletion(task));
    return response;
  };
  await phone.client.pull();

  expect(phone.rows.get('tasks', task.id)).toMatchObject({ status: 'done', notes: 'Blue bin' });
  expect(phone.pendingCount).toBe(1);
});

test('applies ops once when their reply is lost and they are sent again', async ({ phone, family: { owner } }) => {
  await phone.commit(...range(3).map(() => buildTask(owner, { title: 'Retried' })));
  phone.fetch = (url, init) => phone.workingFetch(url, init).then(() => Promise.reject(new Error('Reply lost')));
  await expect(phone.client.flush()).rejects.toThrow('unreachable');
  phone.fetch = phone.workingFetch;
  await phone.sync();

  expect(phone.rows.find('tasks', { title: 'Retried' })).toHaveLength(3);
  expect(phone.client.refusals.getValue()).toEqual([]);
});

test('an edit from a phone whose clock is an hour slow beats the edit that it saw', async ({ phone, task, family }) => {
  phone.clockErrorMs = -3_600_000;
  await family.adult.applyOps([buildUpdate('tasks', task.id, { title: '6 eggs' })]);
  await phone.sync();
  await phone.commit(buildUpdate('tasks', task.id, { title: '12 eggs' }));
  await phone.sync();

  expect((await family.adult.readRows()).get('tasks', task.id).title).toBe('12 eggs');
});

test('an accepted op stops counting as pending, and still shows before the next pull', async ({ phone, task }) => {
  await phone.commit(buildCompletion(task));
  await phone.client.flush();

  expect(phone.pendingCount).toBe(0);
  await phone.restart();
  expect(phone.rows.get('tasks', task.id).status).toBe('done');
});

test('rolls back and names a refused op, and sends the ops after it', async ({ server, family: { owner, child } }) => {
  const [reassigned, kept] = [buildTask(child), buildTask(child)];
  await owner.applyOps([reassigned, kept]);
  const phone = await TestPhone.open(server, child);
  await owner.applyOps([buildUpdate('tasks', reassigned.payload.id, { assignee_id: owner.memberId })]);
  await phone.commit(buildCompletion(reassigned.payload), buildCompletion(kept.payload));
  await phone.client.flush();

  expect(phone.client.refusals.getValue()).toMatchObject([{ status: 403, error: { code: 'not_allowed' } }]);
  expect(phone.rows.find('tasks', { status: 'done' })).toMatchObject([{ id: kept.payload.id }]);
});

test.for([
  ['a Wi-Fi login page', () => new Response('<html>Sign in to Wi-Fi</html>')],
  ["a proxy's 403", () => new Response('Forbidden', { status: 403 })],
  ['JSON that answers no op', () => Response.json({ results: [] })],
  ['a 429', () => Response.json({ error: { code: 'rate_limited', message: '' } }, { status: 429 })],
  ['a 503', () => Response.json({ error: { code: 'database_unavailable', message: '' } }, { status: 503 })],
])('keeps an op queued after %s', async ([, createResponse], { phone, task }) => {
  await phone.commit(buildCompletion(task));
  phone.fetch = async () => createResponse();

  await expect(phone.client.flush()).rejects.toThrow();
  expect(phone.pendingCount).toBe(1);
});

test('does not show an edit that could not be stored', async ({ phone, task }) => {
  failWrites(phone, 'queue/');

  await expect(phone.commit(buildCompletion(task))).rejects.toThrow('Disk full');
  expect(phone.rows.get('tasks', task.id).status).toBe('open');
});

test('keeps a confirmed op in storage until the pull that covers it is stored', async ({ phone, task }) => {
  await phone.commit(buildCompletion(task));
  failWrites(phone, 'cache/manifest');
  await phone.sync();
  await phone.restart();

  expect(phone.rows.get('tasks', task.id).status).toBe('done');
  expect(phone.rows.find('task_completions', {})).toHaveLength(1);
});

test('does not replay an op that the stored rows already cover', async ({ phone, task }) => {
  await phone.commit(buildCompletion(task));
  failWrites(phone, 'queue/');
  await phone.sync();
  await phone.restart();

  expect(phone.pendingCount).toBe(0);
});

test('keeps its queue through a reset', async ({ phone, task }) => {
  await phone.commit(buildCompletion(task));
  phone.client.replica.cursor = 'from-before-a-restore';
  await phone.client.pull();

  expect(phone.pendingCount).toBe(1);
  expect(phone.rows.get('tasks', task.id).status).toBe('done');
});

test('keeps its rows when a reload fails before the last page', async ({ phone, family: { owner } }) => {
  await owner.applyOps(range(1100).map(() => buildTask(owner)));
  phone.client.replica.cursor = 'from-before-a-restore';
  phone.fetch = (url, init) =>
    url.includes('from-before') ? phone.workingFetch(url, init) : Promise.reject(new Error('Offline'));

  await expect(phone.client.pull()).rejects.toThrow('unreachable');
  expect(phone.rows.find('tasks', {})).toHaveLength(1);
});

test('undoes a delete after the server has confirmed it', async ({ phone, task }) => {
  const { undoDrafts } = await phone.commit(buildDelete('tasks', task.id));
  await phone.sync();
  await phone.commit(...undoDrafts);

  expect(phone.rows.get('tasks', task.id).deleted_at).toBeNull();
});

test('splits a long queue into requests within the limits', async ({ phone, family: { owner } }) => {
  const bodies = [];
  phone.fetch = (url, init) => {
    bodies.push(init.body);
    return phone.workingFetch(url, init);
  };
  await phone.commit(...range(700).map((index) => buildTask(owner, { notes: index < 80 ? 'é'.repeat(10_000) : '' })));
  await phone.client.flush();

  expect(phone.pendingCount).toBe(0);
  expect(Math.max(...bodies.map((body) => Buffer.byteLength(body)))).toBeLessThanOrEqual(1024 * 1024);
  expect(Math.max(...bodies.map((body) => JSON.parse(body).ops.length))).toBe(500);
});
