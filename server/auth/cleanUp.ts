import type { ServerContext } from '../context';

export async function cleanUpCredentials({ pool, getNow }: ServerContext): Promise<void> {
  const now = getNow();
  await pool.query('delete from sign_in_codes where expires_at <= $1', [now]);
  await pool.query('delete from sessions where expires_at <= $1', [now]);
  await pool.query('delete from rate_limits where expire <= $1', [Date.parse(now)]);
}
