import { randomUUID } from 'node:crypto';

import { generateKeyPair, UnsecuredJWT } from 'jose';
import { expect } from 'vitest';

import { createGoogleIdToken, DEV_GOOGLE_SIGN_IN_CLIENT_ID } from '../../dev/server/googleSignIn';
import { ApiClient } from '../../lib/api/apiClient';
import { test } from '../../test/support/serverFixture';
import { createGoogleIdTokenVerifier } from './googleIdToken';

const EMAIL = 'nia@gmail.com';

function postJson(server, path, body) {
  return new ApiClient({ baseUrl: server.url, fetch }).request('POST', path, { body });
}

async function signInWithGoogle(server, claims, code) {
  return (await postJson(server, '/auth/google', { id_token: await createGoogleIdToken(claims), code })).account;
}

async function requestCode(server, email) {
  await postJson(server, '/auth/code', { email });
  return server.mailbox.getSignInCode(email);
}

test.for([
  ['a Gmail address', 'gmail.com', {}],
  ['a Workspace address', 'example.com', { hd: 'example.com', iss: 'accounts.google.com' }],
])('%s signs in to the account that emailed codes reach', async ([, domain, claims], { server }) => {
  const user = await server.signIn(`${randomUUID()}@${domain}`);

  expect(await signInWithGoogle(server, { email: user.email.toUpperCase(), ...claims })).toEqual(
    await user.readAccount(),
  );
});

test('a Google account keeps its user after its address changes', async ({ server }) => {
  const sub = randomUUID();
  const account = await signInWithGoogle(server, { sub, email: `${randomUUID()}@gmail.com` });

  expect(await signInWithGoogle(server, { sub, email: 'renamed@example.com' })).toEqual(account);
});

test.for([
  ['does not host', {}],
  ['has not verified', { email_verified: false, hd: 'example.com' }],
])('an address that Google %s opens no existing account', async ([, claims], { server }) => {
  const { email } = await server.signIn();

  await expect(signInWithGoogle(server, { email, ...claims })).rejects.toMatchObject({ code: 'email_code_required' });
});

test('an attempt before the mailbox owner signs up gains nothing afterwards', async ({ server }) => {
  const email = `${randomUUID()}@example.com`;
  await expect(signInWithGoogle(server, { email })).rejects.toMatchObject({ code: 'email_code_required' });
  await server.signIn(email);

  await expect(signInWithGoogle(server, { email })).rejects.toMatchObject({ code: 'email_code_required' });
});

test('an emailed code links the Google account once and for all', async ({ server }) => {
  const user = await server.signIn();
  await signInWithGoogle(server, { email: user.email }, await requestCode(server, user.email));

  expect(await signInWithGoogle(server, { email: user.email })).toEqual(await user.readAccount());
});

test("another address's code links nothing", async ({ server }) => {
  const { email } = await server.signIn();
  const otherCode = await requestCode(server, 'other@example.com');

  await expect(signInWithGoogle(server, { email }, otherCode)).rejects.toMatchObject({ status: 400 });
});

test.for([
  [
    'forged',
    async () => createGoogleIdToken({ email: EMAIL }, (await generateKeyPair('RS256')).privateKey),
    'not an ID token signed by Google',
  ],
  [
    'unsigned',
    () => new UnsecuredJWT({ email: EMAIL, aud: DEV_GOOGLE_SIGN_IN_CLIENT_ID }).encode(),
    'not an ID token signed by Google',
  ],
  ['malformed', () => 'not.a.token', 'not an ID token signed by Google'],
  [
    'from another issuer',
    () => createGoogleIdToken({ email: EMAIL, iss: 'https://example.com' }),
    'not an ID token signed by Google',
  ],
  ['expired', () => createGoogleIdToken({ email: EMAIL, exp: Math.floor(Date.now() / 1000) - 120 }), 'has expired'],
  ['for another audience', () => createGoogleIdToken({ email: EMAIL, aud: 'other-app' }), 'of another app'],
])('a token that is %s is refused', async ([, createToken, expectedMessage], { server }) => {
  await expect(postJson(server, '/auth/google', { id_token: await createToken() })).rejects.toMatchObject({
    status: 401,
    message: expect.stringContaining(expectedMessage),
  });
});

test('a failed key fetch is an outage, not a bad token', async ({ server }) => {
  const verifyToken = createGoogleIdTokenVerifier(server.context.settings, `${server.url}/missing-keys`);

  await expect(verifyToken(await createGoogleIdToken({ email: EMAIL }), server.clock.getNow())).rejects.toMatchObject({
    status: 503,
    code: 'google_keys_unavailable',
  });
});
