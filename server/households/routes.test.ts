import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { test } from '../../test/support/serverFixture';

function acceptInvite(user, code) {
  return user.api.request('POST', '/invites/accept', { body: { code, display_name: 'Nia' } });
}

test('concurrent requests create one household for a user', async ({ server }) => {
  const user = await server.signIn();
  const attempts = await Promise.allSettled(range(4).map(() => user.createHousehold('Maple House', 'Olive', 'UTC')));

  expect(attempts.filter((attempt) => attempt.status === 'fulfilled')).toHaveLength(1);
});

test('an unknown time zone is refused', async ({ server }) => {
  const user = await server.signIn();

  await expect(user.createHousehold('Maple House', 'Olive', 'Mars/Olympus')).rejects.toThrow(
    'time_zone: must be an IANA',
  );
});

test.for([
  ['in lower case with spaces', (invite) => ` ${invite.code.toLowerCase().replace(/.{4}/, '$& ')} `],
  ['as its whole link', (invite) => `${invite.url}/`],
])('an invite can be entered %s', async ([, formatCode], { server, family: { adult } }) => {
  const invite = await adult.createInvite('child');

  expect(await acceptInvite(await server.signIn(), formatCode(invite))).toMatchObject({ id: adult.householdId });
});

test('an invite admits one person, even when two accept it at once', async ({ server, family: { owner } }) => {
  const { code } = await owner.createInvite('adult');
  const users = [await server.signIn(), await server.signIn()];
  const attempts = await Promise.allSettled(users.map((user) => acceptInvite(user, code)));

  expect(attempts.filter((attempt) => attempt.status === 'rejected')).toMatchObject([
    { reason: { code: 'invite_used' } },
  ]);
});

test('an invite expires exactly seven days after it was made', async ({ server }) => {
  server.clock.set('2027-03-08T15:00:00Z');
  const { owner } = await server.createFamily();
  const [first, second] = [await owner.createInvite('adult'), await owner.createInvite('adult')];

  server.clock.set('2027-03-15T14:59:59Z');
  expect(await acceptInvite(await server.signIn(), first.code)).toMatchObject({ id: owner.householdId });
  server.clock.set('2027-03-15T15:00:00Z');
  await expect(acceptInvite(await server.signIn(), second.code)).rejects.toThrow('This invite has expired');
});

test('an unknown code has its own error', async ({ server }) => {
  await expect(acceptInvite(await server.signIn(), 'AAAAAAAA')).rejects.toMatchObject({ code: 'invite_unknown' });
});

test('opening the link does not spend the code', async ({ server, family: { owner } }) => {
  const { code, url } = await owner.createInvite('adult');

  expect(await (await fetch(`${url}/`)).text()).toContain(`mudroom://join/${code}`);
  expect(await acceptInvite(await server.signIn(), code)).toMatchObject({ id: owner.householdId });
});

test('a child cannot invite', async ({ family: { child } }) => {
  await expect(child.createInvite('adult')).rejects.toMatchObject({ status: 403 });
});

test('a child never receives an invite code', async ({ family: { owner, child } }) => {
  const { cursor } = await child.pull();
  const { code } = await owner.createInvite('adult');

  expect(JSON.stringify(await owner.pull())).toContain(code);
  expect(JSON.stringify([await child.pull(), await child.pull({ since: cursor })])).not.toContain(code);
});

test('a used invite is refused with its own message', async ({ server, family: { owner } }) => {
  const { code } = await owner.createInvite('adult');
  await acceptInvite(await server.signIn(), code);

  await expect(acceptInvite(await server.signIn(), code)).rejects.toThrow('This invite has already been used');
});

test("an adult can revoke another adult's invite", async ({ server, family: { owner, adult } }) => {
  const { id, code } = await owner.createInvite('adult');
  await adult.api.request('DELETE', `/invites/${id}`);

  await expect(acceptInvite(await server.signIn(), code)).rejects.toThrow('This invite has been revoked');
});

test('revoking an invite that was just used says so', async ({ server, family: { owner } }) => {
  const { id, code } = await owner.createInvite('adult');
  await acceptInvite(await server.signIn(), code);

  await expect(owner.api.request('DELETE', `/invites/${id}`)).rejects.toMatchObject({ code: 'invite_used' });
});

test('after 20 unknown codes a user is limited, even with a valid one', async ({ server, family: { owner } }) => {
  const user = await server.signIn();
  for (const index of range(20)) {
    await expect(acceptInvite(user, `AAAAAA${index}`)).rejects.toMatchObject({ code: 'invite_unknown' });
  }

  await expect(acceptInvite(user, (await owner.createInvite('adult')).code)).rejects.toMatchObject({ status: 429 });
});
