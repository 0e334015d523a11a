import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { ApiClient } from '../../lib/api/apiClient';
import { startHeldPull } from '../../test/support/heldPull';
import { test as serverTest } from '../../test/support/serverFixture';
import { getTimeFromNow } from '../../test/support/time';
import { sendToSignInAddress } from './signInAddress';

const MINUTES_PER_DAY = 24 * 60;

const test = serverTest.extend({
  auth: async ({ server }, provide) => {
    const api = new ApiClient({ baseUrl: server.url, fetch });
    const email = `${randomUUID()}@example.com`;
    await provide({
      api,
      email,
      requestCode: (address = email) => api.request('POST', '/auth/code', { body: { email: address } }),
      verifyCode: (code, address = email) => api.request('POST', '/auth/verify', { body: { email: address, code } }),
      getCode: () => server.mailbox.getSignInCode(email),
      getWrongCode: () => (server.mailbox.getSignInCode(email) === '000000' ? '000001' : '000000'),
    });
  },
});

test('an address and a code may be typed in any case and with spaces', async ({ auth }) => {
  await auth.requestCode(` ${auth.email.toUpperCase()} `);
  const spacedCode = auth.getCode().replace(/\d{3}/, '$& ');

  expect(await auth.verifyCode(spacedCode)).toMatchObject({
    token: expect.any(String),
    account: { email: auth.email },
  });
});

test('known and unknown addresses get the same reply', async ({ auth, family }) => {
  expect(await auth.requestCode(family.owner.email)).toEqual(await auth.requestCode());
});

test.for(['nobody', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'refuses the address %j',
  async (address, { auth }) => {
    await expect(auth.requestCode(address)).rejects.toThrow('email: must be an email address');
  },
);

test('a wrong code is refused, and the right one still works', async ({ auth }) => {
  await auth.requestCode();

  await expect(auth.verifyCode(auth.getWrongCode())).rejects.toMatchObject({ code: 'code_incorrect' });
  expect(await auth.verifyCode(auth.getCode())).toHaveProperty('token');
});

test('five wrong tries void the code, even when they are concurrent', async ({ auth }) => {
  await auth.requestCode();
  const guesses = await Promise.allSettled(range(12).map(() => auth.verifyCode(auth.getWrongCode())));

  expect(guesses.filter((guess) => guess.reason.code === 'code_incorrect')).toHaveLength(5);
  await expect(auth.verifyCode(auth.getCode())).rejects.toMatchObject({ code: 'code_expired' });
});

test('a code works once', async ({ auth }) => {
  await auth.requestCode();
  await auth.verifyCode(auth.getCode());

  await expect(auth.verifyCode(auth.getCode())).rejects.toMatchObject({ code: 'code_expired' });
});

test('a code expires after 10 minutes', async ({ auth, server }) => {
  await auth.requestCode();
  server.clock.set(getTimeFromNow(10));

  await expect(auth.verifyCode(auth.getCode())).rejects.toMatchObject({ code: 'code_expired' });
});

test('one address gets at most 10 codes an hour', async ({ auth }) => {
  await Promise.all(range(10).map(() => auth.requestCode()));

  await expect(auth.requestCode()).rejects.toMatchObject({ status: 429 });
});

test('tokens and codes are stored hashed', async ({ auth, server }) => {
  const { token } = await server.signIn();
  await auth.requestCode();
  const { rows } = await server.context.pool.query(
    'select token_hash as hash from sessions union all select code_hash from sign_in_codes',
  );

  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${token}|${auth.getCode()}`));
});

test('a session lasts 90 days from its last use', async ({ server }) => {
  const user = await server.signIn();
  for (const dayCount of [80, 160]) {
    server.clock.set(getTimeFromNow(dayCount * MINUTES_PER_DAY));
    expect(await user.readAccount()).toMatchObject({ email: user.email });
  }
  server.clock.set(getTimeFromNow(251 * MINUTES_PER_DAY));

  await expect(user.readAccount()).rejects.toMatchObject({ status: 401 });
});

test('signing out revokes the session for ops too', async ({ family: { owner } }) => {
  await owner.sendOps([]);
  await owner.api.request('POST', '/auth/sign-out');

  await expect(owner.sendOps([])).rejects.toMatchObject({ status: 401 });
});

test('signing out ends a held sync request at once', async ({ server, family: { owner } }) => {
  const { outcome } = await startHeldPull(server, owner);
  await owner.api.request('POST', '/auth/sign-out');

  expect(await outcome).toMatchObject({ status: 401 });
});

async function signInByPhone({ api }, server, typedNumber, e164Number) {
  await api.request('POST', '/auth/code', { body: { phone: typedNumber } });
  const body = { phone: e164Number, code: server.mailbox.getSignInCode(e164Number) };
  return (await api.request('POST', '/auth/verify', { body })).account;
}

test('a phone number reaches one account however it is written', async ({ auth, server }) => {
  const account = await signInByPhone(auth, server, '+1 (201) 555-0123', '+12015550123');

  expect(account).toMatchObject({ email: null, phone: '+12015550123' });
  expect(await signInByPhone(auth, server, '001.201.555.0123', '+12015550123')).toEqual(account);
});

test.for([
  [{ phone: '201 555 0123' }, 'phone: must start with a country code'],
  [{ phone: '+12015550123', email: 'nia@example.com' }, 'exactly one of email and phone'],
  [{}, 'exactly one of email and phone'],
])('the request %j is refused with its cause', async ([body, expectedMessage], { auth }) => {
  await expect(auth.api.request('POST', '/auth/code', { body })).rejects.toThrow(expectedMessage);
});

test('a message to a user who signs in by phone goes by SMS', async ({ auth, server }) => {
  const { user_id, phone } = await signInByPhone(auth, server, '+12015550124', '+12015550124');
  await sendToSignInAddress(server.context, user_id, () => ({ subject: 'Bins', text: 'Long', smsText: 'Short' }));

  expect(server.mailbox.listMessages(phone).at(-1).text).toBe('Short');
});

test("a user's language follows the phone that changed it last", async ({ server }) => {
  const englishPhone = await server.signIn();
  const { token, email } = await server.signIn(englishPhone.email);
  await new ApiClient({ baseUrl: server.url, fetch, token, getLanguage: () => 'fr' }).request('GET', '/me');
  await englishPhone.readAccount();
  const { rows } = await server.context.pool.query('select language from users where email = $1', [email]);

  expect(rows).toEqual([{ language: 'fr' }]);
});

test('an unreachable mail server is reported, and the earlier code still works', async ({ auth, server }) => {
  await auth.requestCode();
  const earlierCode = auth.getCode();
  await server.mailbox.close();

  await expect(auth.requestCode()).rejects.toMatchObject({ status: 503, code: 'mail_unavailable' });
  await server.restart();
  expect(await auth.verifyCode(earlierCode)).toHaveProperty('token');
});
