import { secondsInDay } from 'date-fns/constants';
import type { Pool } from 'pg';

import { createSharedRateLimiter } from '../http/rateLimit';

// The operator pays for each SMS, and a member can set themselves any number of reminders.
const SMS_LIMIT = { name: 'fallback_sms', requestCount: 20, windowSeconds: secondsInDay };

/** Calls `send` unless the user is reached by SMS and has had the day's limit. A failed send does not count. */
export async function sendWithinSmsQuota(pool: Pool, userId: string, send: () => Promise<unknown>): Promise<void> {
  const { rowCount } = await pool.query('select from users where id = $1 and email is null', [userId]);
  const limiter = rowCount === 0 ? undefined : createSharedRateLimiter(pool, SMS_LIMIT);
  if (limiter && (await limiter.penalty(userId)).consumedPoints > SMS_LIMIT.requestCount) return;
  try {
    await send();
  } catch (error) {
    await limiter?.reward(userId);
    throw error;
  }
}
