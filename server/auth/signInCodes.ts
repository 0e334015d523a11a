import { randomInt } from 'node:crypto';

import { millisecondsInMinute, secondsInDay, secondsInHour } from 'date-fns/constants';
import type { Request } from 'express';

import { SIGN_IN_CODE_LENGTH, type SignInAddress } from '../../domain/accounts/schemas';
import { DomainError } from '../../domain/errors';
import { addMs } from '../../domain/time/timestamps';
import type { ServerContext } from '../context';
import { getClientKey } from '../http/clientKey';
import { createSharedRateLimiter, enforceRateLimit, limitFailedAttempts } from '../http/rateLimit';
import { getRequestLanguage } from '../i18n';
import { hashWithSecret } from './hashWithSecret';
import { sendToAddress } from './signInAddress';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

// Client limits are far looser, because a school or a mobile carrier puts many people behind one IP address.
const LIMITS = {
  codesPerAddress: { name: 'code_address', requestCount: 10, windowSeconds: secondsInHour },
  mailsPerClient: { name: 'mail_client', requestCount: 1000, windowSeconds: secondsInHour },
  smsPerClient: { name: 'sms_client', requestCount: 50, windowSeconds: secondsInHour },
  guessesPerAddress: { name: 'guess_address', requestCount: 50, windowSeconds: secondsInDay },
  // Keeps one client from spending an address's whole allowance, which would lock its owner out.
  guessesPerAddressAndClient: { name: 'guess_address_client', requestCount: 15, windowSeconds: secondsInDay },
  guessesPerClient: { name: 'guess_client', requestCount: 500, windowSeconds: secondsInHour },
};

function createLimiter({ pool }: ServerContext, limitName: keyof typeof LIMITS) {
  return createSharedRateLimiter(pool, LIMITS[limitName]);
}

export function hashAddress(context: ServerContext, { email, phone }: SignInAddress): string {
  return hashWithSecret(context, `address:${email ?? phone}`);
}

function hashCode(context: ServerContext, addressHash: string, code: string): string {
  return hashWithSecret(context, `${addressHash}:${code}`);
}

async function deliverCode(context: ServerContext, request: Request, address: SignInAddress, code: string) {
  try {
    await sendToAddress(context, { ...address, language: getRequestLanguage(request) }, (t) => ({
      subject: t('onboarding.codeMessage.subject'),
      text: t('onboarding.codeMessage.mail', { code, count: CODE_LIFETIME_MINUTES }),
      smsText: t('onboarding.codeMessage.sms', { code }),
    }));
  } catch (error) {
    const channel = address.email ? 'mail' : 'sms';
    context.logger.error({ err: error, channel }, 'A sign-in code could not be sent');
    throw new DomainError(503, `${channel}_unavailable`, `The ${channel} service did not accept the code; retry later`);
  }
}

/** Sends a new code, which becomes the only valid one for `address`. */
export async function sendSignInCode(context: ServerContext, request: Request, address: SignInAddress): Promise<void> {
  if (address.phone && !context.smsSender) {
    throw new DomainError(422, 'phone_sign_in_disabled', 'This server sends no SMS; sign in with email');
  }
  const addressHash = hashAddress(context, address);
  const addressLimiter = createLimiter(context, 'codesPerAddress');
  const clientLimiter = createLimiter(context, address.phone ? 'smsPerClient' : 'mailsPerClient');
  await enforceRateLimit(clientLimiter, getClientKey(context, request));
  await enforceRateLimit(addressLimiter, addressHash);

  // Sent before it is stored, so that an outage costs neither the previous code nor the allowance.
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await deliverCode(context, request, address, code);
  } catch (error) {
    await addressLimiter.reward(addressHash);
    throw error;
  }
  await context.pool.query(
    `insert into sign_in_codes (address_hash, code_hash, expires_at) values ($1, $2, $3)
     on conflict (address_hash) do update set code_hash = $2, expires_at = $3, attempt_count = 0`,
    [
      addressHash,
      hashCode(context, addressHash, code),
      addMs(context.getNow(), CODE_LIFETIME_MINUTES * millisecondsInMinute),
    ],
  );
}

/** The attempt is counted first, so parallel guesses cannot exceed MAX_ATTEMPT_COUNT. */
async function deleteMatchingCode(context: ServerContext, addressHash: string, code: string): Promise<void> {
  const attempt = await context.pool.query(
    `update sign_in_codes set attempt_count = attempt_count + 1
     where address_hash = $1 and expires_at > $2 and attempt_count < $3`,
    [addressHash, context.getNow(), MAX_ATTEMPT_COUNT],
  );
  if (attempt.rowCount === 0) {
    throw new DomainError(
      400,
      'code_expired',
      'The code has expired, was used or had too many tries; request a new one',
    );
  }
  const match = await context.pool.query('delete from sign_in_codes where address_hash = $1 and code_hash = $2', [
    addressHash,
    hashCode(context, addressHash, code),
  ]);
  if (match.rowCount === 0) throw new DomainError(400, 'code_incorrect', 'The code is incorrect');
}

/** Spends `code`, or throws. */
export function consumeSignInCode(
  context: ServerContext,
  request: Request,
  address: SignInAddress,
  code: string,
): Promise<void> {
  const addressHash = hashAddress(context, address);
  const clientKey = getClientKey(context, request);
  const counters = [
    { limiter: createLimiter(context, 'guessesPerAddressAndClient'), key: `${addressHash}:${clientKey}` },
    { limiter: createLimiter(context, 'guessesPerAddress'), key: addressHash },
    { limiter: createLimiter(context, 'guessesPerClient'), key: clientKey },
  ];
  return limitFailedAttempts(counters, 'code_incorrect', () => deleteMatchingCode(context, addressHash, code));
}
