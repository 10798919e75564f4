import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { translateDatabaseError } from '../database/databaseErrors';
import { ApiError } from '../errors';
import { hashToken } from './tokens';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one use by `key`, and throws `rate_limited` when that exceeds the limit. */
  consumeQuota: (limit: RateLimit, key: string) => Promise<void>;
  /** Reverses one `consumeQuota`. */
  refundQuota: (limit: RateLimit, key: string) => Promise<void>;
}

/** Counters are stored in PostgreSQL, so a limit holds across servers and restarts. */
export function createRateLimiter(pool: pg.Pool): RateLimiter {
  const limitersByName = new Map<string, RateLimiterPostgres>();

  function getLimiter(limit: RateLimit): RateLimiterPostgres {
    const limiter =
      limitersByName.get(limit.name) ??
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: limit.name,
        points: limit.maxCount,
        duration: limit.windowSeconds,
      });
    limitersByName.set(limit.name, limiter);
    return limiter;
  }

  async function consumeQuota(limit: RateLimit, key: string): Promise<void> {
    try {
      await getLimiter(limit).consume(hashToken(key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw translateDatabaseError(rejection);
      throw new ApiError(
        'rate_limited',
        `Limit ${limit.name} is ${limit.maxCount} per ${limit.windowSeconds} s`,
        {
          retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
        },
      );
    }
  }

  async function refundQuota(limit: RateLimit, key: string): Promise<void> {
    await getLimiter(limit).reward(hashToken(key));
  }

  return { consumeQuota, refundQuota };
}
