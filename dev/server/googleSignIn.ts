import { hash } from 'node:crypto';

import { once } from 'es-toolkit';
import { Router } from 'express';
import { exportJWK, generateKeyPair, SignJWT, type CryptoKey, type JWTPayload } from 'jose';

export const DEV_GOOGLE_SIGN_IN_CLIENT_ID = 'mudroom-dev.apps.googleusercontent.com';
export const DEV_GOOGLE_KEYS_PATH = '/dev/google-sign-in/keys';

const KEY_HEADER = { alg: 'RS256', kid: 'dev-key' };
const TOKEN_LIFETIME_SECONDS = 3600;

const getKeyPair = once(() => generateKeyPair(KEY_HEADER.alg));

/** An ID token shaped like Google's. `claims` overrides any default, and `signingKey` the published key. */
export async function createGoogleIdToken(
  claims: JWTPayload & { email: string },
  signingKey?: CryptoKey,
): Promise<string> {
  const payload = {
    iss: 'https://accounts.google.com',
    aud: DEV_GOOGLE_SIGN_IN_CLIENT_ID,
    sub: hash('sha1', claims.email),
    email_verified: true,
    exp: Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS,
    ...claims,
  };
  return new SignJWT(payload).setProtectedHeader(KEY_HEADER).sign(signingKey ?? (await getKeyPair()).privateKey);
}

/** Stands in for Google's key server, and for the account chooser that gives a phone its ID token. */
export function createGoogleSignInRouter(): Router {
  return Router()
    .get(DEV_GOOGLE_KEYS_PATH, async (_request, response) => {
      response.json({ keys: [{ ...(await exportJWK((await getKeyPair()).publicKey)), ...KEY_HEADER }] });
    })
    .get('/dev/google-sign-in/token', async (request, response) => {
      response.type('text').send(await createGoogleIdToken({ email: String(request.query.email) }));
    });
}
