import type { Redis } from 'ioredis';
import type { Logger } from 'pino';
import type { Clock } from './adapters/clock.js';
import type { EventBus } from './adapters/event-bus.js';
import type { Mailer } from './adapters/mailer.js';
import type { MediaStore } from './adapters/media-store.js';
import type { PushSender } from './adapters/push-sender.js';
import type { RateLimiter } from './adapters/rate-limiter.js';
import type { ReceiptVerifier } from './adapters/receipt-verifier.js';
import type { Database } from './database/connection.js';
import type { TaskQueue } from './jobs/task-queue.js';
import type { Keys } from './keys.js';
import type { Settings } from './settings.js';

/** Everything that a service needs from outside. Each entry point and each test builds one. */
export interface Context {
  settings: Settings;
  keys: Keys;
  logger: Logger;
  clock: Clock;
  database: Database;
  /** The connection behind `eventBus` and `rateLimiter`. Null without REDIS_URL. */
  redis: Redis | null;
  mailer: Mailer;
  mediaStore: MediaStore;
  eventBus: EventBus;
  rateLimiter: RateLimiter;
  pushSender: PushSender;
  receiptVerifier: ReceiptVerifier;
  taskQueue: TaskQueue;
}
