import { hash, randomBytes } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import type { Language } from '../../domain/languages';
import { addMs } from '../../domain/time/timestamps';
import type { Database } from '../database/pool';

const SESSION_LIFETIME_MS = 90 * millisecondsInDay;

export function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  database: Database,
  userId: string,
  language: Language,
  now: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database.query(
    `with updated_user as (update users set language = $3 where id = $2)
     insert into sessions (token_hash, user_id, language, expires_at) values ($1, $2, $3, $4)`,
    [hashToken(token), userId, language, addMs(now, SESSION_LIFETIME_MS)],
  );
  return token;
}

/** The user follows the session whose language changed last, so two phones that differ cause no repeated writes. */
export async function setSessionLanguage(database: Database, sessionId: string, language: Language): Promise<void> {
  await database.query(
    `with updated_session as (update sessions set language = $2 where id = $1 returning user_id)
     update users set language = $2 from updated_session where users.id = user_id`,
    [sessionId, language],
  );
}

/** Slides the expiry forward, at most once a day so that most requests write nothing. */
export async function extendSession(
  database: Database,
  sessionId: string,
  expiresAt: Date,
  now: string,
): Promise<void> {
  const newExpiryMs = Date.parse(now) + SESSION_LIFETIME_MS;
  if (newExpiryMs - expiresAt.getTime() < millisecondsInDay) return;
  await database.query('update sessions set expires_at = $2 where id = $1', [sessionId, new Date(newExpiryMs)]);
}

export async function revokeSession(database: Database, sessionId: string): Promise<void> {
  await database.query('delete from sessions where id = $1', [sessionId]);
}
