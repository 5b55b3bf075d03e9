import { systemClock } from './adapters/clock.js';
import { createInProcessEventBus, createRedisEventBus } from './adapters/event-bus.js';
import { createSmtpMailer } from './adapters/mailer.js';
import { createFileMediaStore } from './adapters/media-store.js';
import { unavailablePushSender } from './adapters/push-sender.js';
import { createMemoryRateLimiter, createRedisRateLimiter } from './adapters/rate-limiter.js';
import { unavailableReceiptVerifier } from './adapters/receipt-verifier.js';
import { connectRedis } from './adapters/redis.js';
import type { Context } from './context.js';
import { closeDatabase, connectDatabase } from './database/connection.js';
import { createTaskQueue } from './jobs/task-queue.js';
import { deriveKeys } from './keys.js';
import { createLogger } from './logger.js';
import type { Settings } from './settings.js';

/** Builds the production context. The dev entry and the tests replace adapters with `overrides`. */
export function createContext(settings: Settings, overrides: Partial<Context> = {}): Context {
  const logger = overrides.logger ?? createLogger();
  const redis = settings.REDIS_URL ? connectRedis(settings.REDIS_URL, logger) : null;
  return {
    settings,
    keys: deriveKeys(settings.TOKEN_SECRET),
    logger,
    clock: systemClock,
    database: connectDatabase(settings.DATABASE_URL),
    redis,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    mediaStore: createFileMediaStore(settings.MEDIA_DIRECTORY),
    eventBus: redis ? createRedisEventBus(redis, logger) : createInProcessEventBus(),
    rateLimiter: redis ? createRedisRateLimiter(redis) : createMemoryRateLimiter(),
    pushSender: unavailablePushSender,
    receiptVerifier: unavailableReceiptVerifier,
    taskQueue: createTaskQueue(logger),
    ...overrides,
  };
}

export async function closeContext(context: Context): Promise<void> {
  await context.taskQueue.drain();
  context.redis?.disconnect();
  await closeDatabase(context.database);
}
