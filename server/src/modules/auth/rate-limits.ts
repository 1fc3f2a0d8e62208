import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { lt } from 'drizzle-orm';
import { rateLimits } from '../../db/schema/auth.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { PeriodicTask } from '../../jobs/periodic-task.ts';
import { createRateLimitError } from './errors.ts';
import { hashToken } from './tokens.ts';

export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowMinutes: number;
}

function createLimiter(
  { pool }: Pick<Dependencies, 'pool'>,
  limit: RateLimit,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxAttempts,
    duration: limit.windowMinutes * 60,
  });
}

/** Counts one attempt for `key` across all processes, and throws a 429 beyond the limit. */
export async function consumeRateLimit(
  dependencies: Pick<Dependencies, 'pool'>,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    // Keys are email and IP addresses, so they are stored hashed.
    await createLimiter(dependencies, limit).consume(hashToken(key));
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      throw createRateLimitError(Math.ceil(error.msBeforeNext / 60_000));
    }
    throw error;
  }
}

export async function refundRateLimit(
  dependencies: Pick<Dependencies, 'pool'>,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await createLimiter(dependencies, limit).reward(hashToken(key));
}

export const deleteExpiredRateLimitsTask: PeriodicTask = {
  name: 'delete-expired-rate-limits',
  intervalMs: 600_000,
  async run({ database }) {
    await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  },
};
