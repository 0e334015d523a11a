import type { Pool } from 'pg';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';

import { DomainError, hasErrorCode } from '../../domain/errors';

export class RateLimitError extends DomainError {
  constructor(readonly retryAfterSeconds: number) {
    super(429, 'rate_limited', `Too many requests; retry in ${retryAfterSeconds} s`);
  }
}

interface RateLimit {
  name: string;
  requestCount: number;
  windowSeconds: number;
}

/** A limit that all servers on one database share. */
export function createSharedRateLimiter(
  pool: Pool,
  { name, requestCount, windowSeconds }: RateLimit,
): RateLimiterAbstract {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: requestCount,
    duration: windowSeconds,
  });
}

export async function enforceRateLimit(
  limiter: RateLimiterAbstract,
  key: string,
  requestCount = 1,
): Promise<RateLimiterRes> {
  try {
    return await limiter.consume(key, requestCount);
  } catch (rejection) {
    throw rejection instanceof RateLimiterRes
      ? new RateLimitError(Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)))
      : rejection;
  }
}

interface RateLimitCounter {
  limiter: RateLimiterAbstract;
  key: string;
}

/**
 * Runs `attempt`, which counts against `counters` only if it fails with `failureCode`. It is charged
 * first and refunded afterwards, so that parallel attempts cannot exceed a limit.
 */
export async function limitFailedAttempts<Result>(
  counters: RateLimitCounter[],
  failureCode: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  let countersToRefund: RateLimitCounter[] = [];
  try {
    for (const counter of counters) {
      countersToRefund.push(counter);
      await enforceRateLimit(counter.limiter, counter.key);
    }
    return await attempt();
  } catch (error) {
    if (hasErrorCode(error, failureCode)) countersToRefund = [];
    throw error;
  } finally {
    await Promise.allSettled(countersToRefund.map(({ limiter, key }) => limiter.reward(key)));
  }
}

const BLOCKS_PER_WINDOW = 20;

/**
 * A shared limit for hot routes. Each server counts in memory and reports to the database once per
 * block of requests, so a phone in normal use never costs a round trip. The limit is exact on one
 * server, and with several it can be exceeded by up to two blocks on each.
 */
export function createBurstLimiter(pool: Pool, limit: RateLimit): (key: string) => Promise<void> {
  const localLimiter = new RateLimiterMemory({ points: limit.requestCount, duration: limit.windowSeconds });
  const sharedLimiter = createSharedRateLimiter(pool, limit);
  const blockSize = Math.ceil(limit.requestCount / BLOCKS_PER_WINDOW);

  return async (key) => {
    const { consumedPoints } = await enforceRateLimit(localLimiter, key);
    if (consumedPoints % blockSize !== 0) return;
    try {
      await enforceRateLimit(sharedLimiter, key, blockSize);
    } catch (error) {
      if (error instanceof RateLimitError) await localLimiter.block(key, error.retryAfterSeconds);
      throw error;
    }
  };
}
