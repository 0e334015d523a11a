import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { startHeldPull } from '../../test/support/heldPull';
import { buildInsert, buildTask, buildUpdate } from '../../test/support/ops';
import { createPopulatedFamily, startServerWithFeed } from '../../test/support/populatedHousehold';
import { createServerTest } from '../../test/support/serverFixture';

const test = createServerTest(startServerWithFeed);

const removeMember = (caller, { memberId }) => caller.api.request('DELETE', `/members/${memberId}`);
const setRole = (caller, { memberId }, role) => caller.api.request('PATCH', `/members/${memberId}`, { body: { role } });
const transferOwnership = (caller, { memberId }) =>
  caller.api.request('PUT', `/households/${caller.householdId}/owner`, { body: { member_id: memberId } });
const inviteChild = (caller, { memberId }, role = 'child') =>
  caller.api.request('POST', '/invites', { body: { role, member_id: memberId } });

async function acceptAsNewUser(server, { code }) {
  const user = await server.signIn();
  await user.api.request('POST', '/invites/accept', { body: { code, display_name: 'Finn' } });
  return user;
}

async function addChildWithoutAccount(caller) {
  const draft = buildInsert('members', { display_name: 'Finn' });
  await caller.applyOps([draft]);
  return { memberId: draft.payload.id };
}

describe('removing a member', () => {
  test('ends their held sync request at once', async ({ server, family: { owner, adult } }) => {
    const { outcome } = await startHeldPull(server, adult);
    await removeMember(owner, adult);

    expect(await outcome).toMatchObject({ status: 403, code: 'no_household' });
  });

  test('gives their tasks to the owner and tells the owner', async ({ family: { owner, adult } }) => {
    await owner.applyOps([buildTask(adult)]);
    await removeMember(owner, adult);

    expect((await owner.pull()).rows).toMatchObject({
      tasks: [{ assignee_id: owner.memberId }],
      inbox_notices: [{ kind: 'tasks_reassigned', task_count: 1 }],
    });
  });

  test("erases their calendars and events from the others' phones", async ({ server }) => {
    const { owner, adult } = await createPopulatedFamily(server);
    const { cursor, rows } = await owner.pull();
    await removeMember(owner, adult);

    expect((await owner.pull({ since: cursor })).removed).toMatchObject({
      members: [adult.memberId],
      calendar_sources: expect.arrayContaining(rows.calendar_sources.map(({ id }) => id)),
      events: rows.events.filter((event) => event.source_id).map(({ id }) => id),
    });
  });

  test('keeps their completions under a former member id', async ({ server }) => {
    const { owner, adult } = await createPopulatedFamily(server);
    await removeMember(owner, adult);

    expect((await owner.pull()).rows).toMatchObject({
      task_completions: [{ completed_by: adult.memberId }],
      households: [{ former_member_ids: expect.arrayContaining([adult.memberId]) }],
    });
  });

  test('revokes the invites whose codes they have seen', async ({ server, family: { owner, adult } }) => {
    const invite = await owner.createInvite('adult');
    await removeMember(owner, adult);

    await expect(acceptAsNewUser(server, invite)).rejects.toMatchObject({ code: 'invite_revoked' });
  });

  test('can be repeated after a lost reply', async ({ family: { owner, adult } }) => {
    await removeMember(owner, adult);
    const { cursor } = await owner.pull();
    await removeMember(owner, adult);

    expect((await owner.pull({ since: cursor })).cursor).toBe(cursor);
  });
});

test('a member who leaves can rejoin, as a new member', async ({ family: { owner, adult } }) => {
  const formerMemberId = adult.memberId;
  await removeMember(adult, adult);
  await adult.joinHousehold(owner, 'adult', 'Adam');

  expect((await adult.pull()).member_id).not.toBe(formerMemberId);
});

describe('setting a role', () => {
  test('to adult makes the phone reload, now with invites', async ({ family: { owner, child } }) => {
    const { cursor } = await child.pull();
    await setRole(owner, child, 'adult');

    expect(await child.pull({ since: cursor })).toMatchObject({ reset: true, rows: { invites: expect.any(Array) } });
  });

  test("to child erases the member's calendars", async ({ server }) => {
    const { owner, adult } = await createPopulatedFamily(server);
    await setRole(owner, adult, 'child');
    const { rows } = await adult.pull();

    expect([rows.calendar_sources, rows.google_accounts]).toEqual([undefined, undefined]);
    expect(rows.events).toMatchObject([{ title: 'Family picnic' }]);
  });

  test('to child revokes pending invites', async ({ server, family: { owner, adult } }) => {
    const invite = await adult.createInvite('adult');
    await setRole(owner, adult, 'child');

    await expect(acceptAsNewUser(server, invite)).rejects.toMatchObject({ code: 'invite_revoked' });
  });

  test('to owner is refused', async ({ family: { owner, adult } }) => {
    await expect(setRole(owner, adult, 'owner')).rejects.toMatchObject({ status: 422 });
  });

  test("on the owner's own row is refused", async ({ family: { owner } }) => {
    await expect(setRole(owner, owner, 'adult')).rejects.toMatchObject({ code: 'owner_must_transfer' });
  });
});

describe('transferring ownership', () => {
  test('swaps the two roles', async ({ family: { owner, adult } }) => {
    await transferOwnership(owner, adult);
    const rows = await owner.readRows();

    expect(rows.get('households', owner.householdId).owner_id).toBe(adult.memberId);
    expect([owner, adult].map(({ memberId }) => rows.get('members', memberId).role)).toEqual(['adult', 'owner']);
  });

  test('to a child is refused', async ({ family: { owner, child } }) => {
    await expect(transferOwnership(owner, child)).rejects.toMatchObject({ code: 'owner_must_be_adult' });
  });

  test('to a member who leaves at the same moment keeps one owner', async ({ family: { owner, adult } }) => {
    await Promise.allSettled([transferOwnership(owner, adult), removeMember(adult, adult)]);
    const rows = await owner.readRows();

    expect(rows.find('members', { role: 'owner' })).toMatchObject([
      { id: rows.get('households', owner.householdId).owner_id },
    ]);
  });
});

describe('a child without an account', () => {
  test('keeps their member id when an invite gives them one', async ({ server, family: { adult } }) => {
    const child = await addChildWithoutAccount(adult);
    const user = await acceptAsNewUser(server, await inviteChild(adult, child));

    expect(await user.pull()).toMatchObject({ member_id: child.memberId, rows: { members: { length: 4 } } });
  });

  test('has only their newest invite pending', async ({ server, family: { adult } }) => {
    const child = await addChildWithoutAccount(adult);
    const firstInvite = await inviteChild(adult, child);
    await inviteChild(adult, child);

    await expect(acceptAsNewUser(server, firstInvite)).rejects.toMatchObject({ code: 'invite_revoked' });
  });

  test('cannot be invited as an adult', async ({ family: { adult } }) => {
    const child = await addChildWithoutAccount(adult);

    await expect(inviteChild(adult, child, 'adult')).rejects.toThrow('role: must be child');
  });

  test('cannot be made an adult', async ({ family: { owner } }) => {
    const child = await addChildWithoutAccount(owner);

    await expect(setRole(owner, child, 'adult')).rejects.toMatchObject({ code: 'member_has_no_account' });
  });

  test('has no reminder settings that an adult can change', async ({ family: { owner } }) => {
    const { memberId } = await addChildWithoutAccount(owner);

    expect(await owner.sendOps([buildUpdate('members', memberId, { reminder_fallback: true })])).toMatchObject([
      { status: 403 },
    ]);
  });

  test('takes only their own invite with them when removed', async ({ family: { owner } }) => {
    const child = await addChildWithoutAccount(owner);
    await inviteChild(owner, child);
    const { id } = await owner.createInvite('adult');
    await removeMember(owner, child);

    expect((await owner.readRows()).find('invites', { status: 'pending' })).toMatchObject([{ id }]);
  });

  test("cannot take a former member's id", async ({ family: { owner, adult } }) => {
    await removeMember(owner, adult);

    expect(await owner.sendOps([buildInsert('members', { id: adult.memberId, display_name: 'Finn' })])).toMatchObject([
      { status: 403 },
    ]);
  });

  test('counts toward the limit of 30 members', async ({ family: { owner } }) => {
    const results = await owner.sendOps(range(28).map(() => buildInsert('members', { display_name: 'Finn' })));

    expect(results.slice(-2)).toMatchObject([{ status: 200 }, { status: 409, error: { code: 'household_full' } }]);
  });
});

test('an invite cannot name a member who has an account', async ({ family: { adult, child } }) => {
  await expect(inviteChild(adult, child)).rejects.toMatchObject({ code: 'member_has_account' });
});
