import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';

import { DomainError } from '../../domain/errors';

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

export async function enforceRateLimit(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    throw rejection instanceof RateLimiterRes
      ? new RateLimitError(Math.ceil(rejection.msBeforeNext / 1000))
      : rejection;
  }
}
