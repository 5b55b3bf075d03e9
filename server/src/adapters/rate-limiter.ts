import type { Redis } from 'ioredis';
import {
  RateLimiterMemory,
  RateLimiterRedis,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { ApiError } from '../http/api-error.js';
import { OutageError } from './outage-error.js';

export interface RateLimit {
  name: string;
  limit: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one use by `key`, and throws `rate_limited` past the limit. */
  consume(rateLimit: RateLimit, key: string): Promise<void>;
}

function createRateLimiter(
  createCounter: (rateLimit: RateLimit) => RateLimiterAbstract,
): RateLimiter {
  const counters = new Map<string, RateLimiterAbstract>();
  return {
    async consume(rateLimit, key) {
      const { name, limit, windowSeconds } = rateLimit;
      const counter = counters.get(name) ?? createCounter(rateLimit);
      counters.set(name, counter);
      try {
        await counter.consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes))
          throw new OutageError('the rate limit store', rejection);
        throw new ApiError(
          'rate_limited',
          `${name} is limited to ${limit} per ${windowSeconds} s`,
          {
            limit,
            retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
          },
        );
      }
    },
  };
}

export function createMemoryRateLimiter(): RateLimiter {
  return createRateLimiter(
    ({ limit, windowSeconds }) => new RateLimiterMemory({ points: limit, duration: windowSeconds }),
  );
}

export function createRedisRateLimiter(redis: Redis): RateLimiter {
  return createRateLimiter(
    ({ name, limit, windowSeconds }) =>
      new RateLimiterRedis({
        storeClient: redis,
        keyPrefix: `lapel:limit:${name}`,
        points: limit,
        duration: windowSeconds,
      }),
  );
}
