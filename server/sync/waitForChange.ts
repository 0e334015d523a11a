import type { Response } from 'express';

import type { Membership } from '../auth/authenticate';
import type { ServerContext } from '../context';
import { prepareStatement } from '../database/preparedStatement';

const SELECT_VERSION = prepareStatement('select version::float8 from change_logs where household_id = $1');

/**
 * Resolves when the household passes `head.version`, the timeout ends or the client disconnects.
 * Holds no database connection meanwhile.
 */
export function waitForChange(
  { notifier, pool }: ServerContext,
  { householdId, head }: Membership,
  timeoutMs: number,
  response: Response,
): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, timeoutMs);
    const unsubscribe = notifier.subscribe(householdId, handleVersion);
    response.once('close', finishWaiting);

    // A commit between reading `head` and subscribing sent its notification to nobody.
    pool
      .query<{ version: number }>(SELECT_VERSION, [householdId])
      .then(({ rows }) => handleVersion(rows[0]?.version ?? Infinity), finishWaiting);

    function handleVersion(version: number): void {
      if (version > head.version) finishWaiting();
    }

    function finishWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      response.off('close', finishWaiting);
      resolve();
    }
  });
}
