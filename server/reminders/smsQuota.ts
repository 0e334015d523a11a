import { secondsInDay } from 'date-fns/constants';
import type { Pool } from 'pg';

import { createSharedRateLimiter } from '../http/rateLimit';

// The operator pays for each SMS, and a member can set themselves any number of reminders.
const SMS_LIMIT = { name: 'fallback_sms', requestCount: 20, windowSeconds: secondsInDay };

/** Counts one reminder for a user who is reached by SMS. Resolves false when that is over the day's limit. */
export async function consumeSmsQuota(pool: Pool, userId: string): Promise<boolean> {
  const { rowCount } = await pool.query('select from users where id = $1 and email is null', [userId]);
  if (rowCount === 0) return true;
  const { consumedPoints } = await createSharedRateLimiter(pool, SMS_LIMIT).penalty(userId);
  return consumedPoints <= SMS_LIMIT.requestCount;
}
