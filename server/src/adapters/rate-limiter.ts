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
  /** Takes back one use that `consume` counted. */
  refund(rateLimit: RateLimit, key: string): Promise<void>;
}

function throwOutageError(cause: unknown): never {
  throw new OutageError('the rate limit store', cause);
}

function createRateLimitError({ name, limit, windowSeconds }: RateLimit, retryAfterMs: number) {
  return new ApiError('rate_limited', `${name} is limited to ${limit} per ${windowSeconds} s`, {
    limit,
    retryAfterSeconds: Math.ceil(retryAfterMs / 1000),
  });
}

function createRateLimiter(
  createCounter: (rateLimit: RateLimit) => RateLimiterAbstract,
): RateLimiter {
  const counters = new Map<string, RateLimiterAbstract>();

  function getCounter(rateLimit: RateLimit): RateLimiterAbstract {
    const counter = counters.get(rateLimit.name) ?? createCounter(rateLimit);
    counters.set(rateLimit.name, counter);
    return counter;
  }

  return {
    async consume(rateLimit, key) {
      try {
        await getCounter(rateLimit).consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throwOutageError(rejection);
        throw createRateLimitError(rateLimit, rejection.msBeforeNext);
      }
    },
    async refund(rateLimit, key) {
      await getCounter(rateLimit).reward(key).catch(throwOutageError);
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
