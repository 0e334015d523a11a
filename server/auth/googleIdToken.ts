import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import { emailSchema } from '../../domain/accounts/schemas';
import { DomainError } from '../../domain/errors';
import type { Settings } from '../settings';

const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const GOOGLE_ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];
const CLOCK_TOLERANCE_SECONDS = 60;

export interface GoogleIdentity {
  /** Google's stable id for the account. Its email address can change. */
  subject: string;
  email: string;
  /** True only when Google hosts the mailbox. Any other address may have changed hands since it was verified. */
  isEmailAuthoritative: boolean;
}

export type GoogleIdTokenVerifier = (idToken: string, now: string) => Promise<GoogleIdentity>;

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: emailSchema,
  email_verified: z.boolean().default(false),
  hd: z.string().optional(),
});

function toRefusal(error: unknown): DomainError {
  if (error instanceof DomainError) return error;
  if (error instanceof errors.JWTExpired) {
    return new DomainError(401, 'google_token_expired', 'id_token has expired; sign in with Google again');
  }
  if (error instanceof errors.JWTClaimValidationFailed && error.claim === 'aud') {
    return new DomainError(401, 'google_token_audience', 'id_token was issued for a client id of another app');
  }
  return new DomainError(401, 'google_token_invalid', 'id_token is not an ID token signed by Google');
}

/** Returns undefined when no client id is configured. */
export function createGoogleIdTokenVerifier(
  { GOOGLE_SIGN_IN_CLIENT_IDS: clientIds }: Pick<Settings, 'GOOGLE_SIGN_IN_CLIENT_IDS'>,
  keysUrl = GOOGLE_KEYS_URL,
): GoogleIdTokenVerifier | undefined {
  if (clientIds.length === 0) return undefined;
  const keySet = createRemoteJWKSet(new URL(keysUrl));

  const getKey: JWTVerifyGetKey = (header, token) =>
    keySet(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      throw new DomainError(503, 'google_keys_unavailable', "Google's signing keys could not be fetched; retry later");
    });

  return async (idToken, now) => {
    try {
      const { payload } = await jwtVerify(idToken, getKey, {
        algorithms: ['RS256'],
        issuer: GOOGLE_ISSUERS,
        audience: clientIds,
        requiredClaims: ['exp'],
        currentDate: new Date(now),
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      const { sub, email, email_verified, hd } = claimsSchema.parse(payload);
      const isHostedByGoogle = email.endsWith('@gmail.com') || Boolean(hd);
      return { subject: sub, email, isEmailAuthoritative: email_verified && isHostedByGoogle };
    } catch (error) {
      throw toRefusal(error);
    }
  };
}
