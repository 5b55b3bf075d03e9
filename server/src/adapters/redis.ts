import { Redis } from 'ioredis';
import type { Logger } from 'pino';

const REDIS_TIMEOUT_MS = 5000;
const RECONNECT_DELAY_MS = 500;

/**
 * One RESP3 connection carries both commands and the subscription. While it is down, commands fail
 * at once instead of queueing, and it reconnects until `disconnect` is called.
 */
export function connectRedis(redisUrl: string, logger: Logger): Redis {
  const redis = new Redis(redisUrl, {
    connectTimeout: REDIS_TIMEOUT_MS,
    socketTimeout: REDIS_TIMEOUT_MS,
    retryStrategy: () => RECONNECT_DELAY_MS,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    autoResubscribe: false,
  });
  return redis.on('error', (error) => logger.error({ error }, 'Redis connection failed'));
}
