import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { TABLE_NAMES } from '../../domain/sync/tables';
import { startHeldPull } from '../../test/support/heldPull';
import { buildCompletion, buildTask, buildUpdate } from '../../test/support/ops';
import { createPopulatedFamily, FEED_URL, startServerWithFeed } from '../../test/support/populatedHousehold';
import { createServerTest } from '../../test/support/serverFixture';
import { getTimeFromNow } from '../../test/support/time';

const test = createServerTest(startServerWithFeed);

const readExport = ({ api, householdId }) => api.request('GET', `/households/${householdId}/export`);
const deleteHousehold = ({ api, householdId }, name) =>
  api.request('DELETE', `/households/${householdId}`, { body: { name } });
const countGoogleTokens = (server, user) => server.devServer.google.getAccount(user.email).tokens.size;

describe('the export', () => {
  test('holds rows of every table that the caller may see', async ({ server }) => {
    const { tables } = await readExport((await createPopulatedFamily(server)).adult);

    expect(TABLE_NAMES.filter((table) => tables[table].length === 0)).toEqual(['inbox_notices']);
  });

  test('holds each image byte for byte', async ({ server }) => {
    const { owner } = await createPopulatedFamily(server);
    const [image] = (await readExport(owner)).tables.media;
    const stored = await fetch(owner.api.buildUrl(`/media/${image.id}`), { headers: owner.api.buildHeaders() });

    expect(image.data_url).toBe(`data:image/jpeg;base64,${Buffer.from(await stored.arrayBuffer()).toString('base64')}`);
  });

  test("holds no other member's private calendar or address", async ({ server }) => {
    const { owner, adult } = await createPopulatedFamily(server);
    const exportText = JSON.stringify(await readExport(owner));

    expect(exportText).toContain('Adam shared calendar');
    expect(exportText).not.toMatch(new RegExp(`Adam private calendar|${adult.email}`));
  });

  test('holds no invite code, feed link or token', async ({ server }) => {
    const { adult, pendingInvite } = await createPopulatedFamily(server);
    const secrets = [pendingInvite.code, FEED_URL, adult.token, 'encrypted_', 'refresh-'];

    expect(JSON.stringify(await readExport(adult))).not.toMatch(new RegExp(secrets.join('|')));
  });

  test('holds history that phones no longer keep', async ({ server, family: { owner } }) => {
    const task = buildTask(owner, { due_at: getTimeFromNow(60), recurrence_rule: 'FREQ=DAILY' });
    const completions = range(3).map((index) => buildCompletion({ ...task.payload, due_at: getTimeFromNow(-index) }));
    await owner.applyOps([task, ...completions]);
    server.clock.set(getTimeFromNow(60 * 24 * 60));

    expect((await owner.pull()).rows.task_completions).toHaveLength(1);
    expect((await readExport(owner)).tables.task_completions).toHaveLength(3);
  });

  test('holds each row once when a table spans several batches', async ({ family: { owner } }) => {
    const tasks = range(2001).map(() => buildTask(owner));
    await owner.applyOps(tasks);

    expect((await readExport(owner)).tables.tasks.map(({ id }) => id)).toEqual(
      tasks.map(({ payload }) => payload.id).sort(),
    );
  });
});

describe('deleting a household', () => {
  test('with the wrong name deletes and disconnects nothing', async ({ server }) => {
    const { owner, adult } = await createPopulatedFamily(server);

    await expect(deleteHousehold(owner, 'Oak House')).rejects.toThrow("name: must be the household's name");
    expect((await adult.pull()).rows.google_accounts).toHaveLength(1);
  });

  test('takes the name in any case, without its accents and emoji', async ({ family: { owner } }) => {
    await owner.applyOps([buildUpdate('households', owner.householdId, { name: 'Zoë’s House 🏡' })]);
    await deleteHousehold(owner, " zoe's house ");

    expect(await owner.readAccount()).toMatchObject({ membership: null });
  });

  test('ends a held sync request at once', async ({ server, family: { owner, child } }) => {
    const { outcome } = await startHeldPull(server, child);
    await deleteHousehold(owner, 'Maple House');

    expect(await outcome).toMatchObject({ status: 403, code: 'no_household' });
  });

  test("revokes the members' Google grants", async ({ server }) => {
    const { owner, adult } = await createPopulatedFamily(server);
    await deleteHousehold(owner, 'Maple House');

    expect(countGoogleTokens(server, adult)).toBe(0);
  });

  test('leaves another household of the same name as it was', async ({ server, family: { owner } }) => {
    const { owner: neighbor } = await server.createFamily();
    const { rows } = await neighbor.pull();
    await deleteHousehold(owner, 'Maple House');

    expect((await neighbor.pull()).rows).toEqual(rows);
  });
});

describe('deleting an account', () => {
  test('is refused for an owner until ownership is transferred', async ({ family: { owner, adult } }) => {
    await expect(owner.api.request('DELETE', '/me')).rejects.toMatchObject({ code: 'owner_must_transfer' });
    await owner.api.request('PUT', `/households/${owner.householdId}/owner`, { body: { member_id: adult.memberId } });
    await owner.api.request('DELETE', '/me');

    expect((await adult.pull()).rows.members).toHaveLength(2);
  });

  test("ends a held sync request of the user's other phone", async ({ server, family: { adult } }) => {
    const { outcome } = await startHeldPull(server, await server.signIn(adult.email));
    await adult.api.request('DELETE', '/me');

    expect(await outcome).toMatchObject({ status: 401 });
  });

  test('revokes their Google grant', async ({ server }) => {
    const { adult } = await createPopulatedFamily(server);
    expect(countGoogleTokens(server, adult)).toBeGreaterThan(0);
    await adult.api.request('DELETE', '/me');

    expect(countGoogleTokens(server, adult)).toBe(0);
  });

  test('frees the address for a new account', async ({ server, family: { adult } }) => {
    await adult.api.request('DELETE', '/me');

    expect(await (await server.signIn(adult.email)).readAccount()).toMatchObject({ membership: null });
  });

  test('on the web page needs the emailed code', async ({ server, family: { adult } }) => {
    const body = new URLSearchParams({ address: adult.email, code: '123456' });
    const response = await fetch(`${server.url}/delete-account`, { method: 'POST', body });

    expect(await response.text()).toContain('That code no longer works');
    expect(await adult.readAccount()).toMatchObject({ email: adult.email });
  });

  test('on the web page shows typed markup as text', async ({ server }) => {
    const body = new URLSearchParams({ address: '"><b>bold' });
    const response = await fetch(`${server.url}/delete-account`, { method: 'POST', body });

    expect(await response.text()).toContain('value="&quot;&gt;&lt;b&gt;bold"');
  });
});
