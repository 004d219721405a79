import {hash} from 'node:crypto';
import {memoize} from 'es-toolkit';
import type {Pool} from 'pg';
import {RateLimiterPostgres} from 'rate-limiter-flexible';
import {ApiError} from './errors';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Counters shared by all server processes. Each call takes its own connection, so call it outside transactions. */
export interface RateLimiter {
  /** Adds `count`, by default 1, for `key`, and throws a 429 error past the limit. */
  consume(limit: RateLimit, key: string, count?: number): Promise<void>;
  /** Takes back one counted attempt. */
  refund(limit: RateLimit, key: string): Promise<void>;
}

export function createRateLimiter(pool: Pool): RateLimiter {
  const getCounter = memoize(
    (limit: RateLimit) =>
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: limit.name,
        points: limit.maxCount,
        duration: limit.windowSeconds,
      }),
  );

  return {
    async consume(limit, key, count = 1) {
      const {consumedPoints, msBeforeNext} = await getCounter(limit).penalty(
        hash('sha256', key),
        count,
      );
      if (consumedPoints > limit.maxCount) {
        throw new ApiError('rate_limited', {minutes: Math.ceil(msBeforeNext / 60_000)});
      }
    },
    async refund(limit, key) {
      await getCounter(limit).reward(hash('sha256', key));
    },
  };
}
