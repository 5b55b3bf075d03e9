import { systemClock } from './adapters/clock.js';
import { createInProcessEventBus } from './adapters/event-bus.js';
import { createSmtpMailer } from './adapters/mailer.js';
import { createFileMediaStore } from './adapters/media-store.js';
import { unavailablePushSender } from './adapters/push-sender.js';
import { createMemoryRateLimiter } from './adapters/rate-limiter.js';
import { unavailableReceiptVerifier } from './adapters/receipt-verifier.js';
import type { Context } from './context.js';
import { closeDatabase, connectDatabase } from './database/connection.js';
import { deriveKeys } from './keys.js';
import { createLogger } from './logger.js';
import type { Settings } from './settings.js';

/** Builds the production context. The dev entry and the tests replace adapters with `overrides`. */
export function createContext(settings: Settings, overrides: Partial<Context> = {}): Context {
  return {
    settings,
    keys: deriveKeys(settings.TOKEN_SECRET),
    logger: createLogger(),
    clock: systemClock,
    database: connectDatabase(settings.DATABASE_URL),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    mediaStore: createFileMediaStore(settings.MEDIA_DIRECTORY),
    eventBus: createInProcessEventBus(),
    rateLimiter: createMemoryRateLimiter(),
    pushSender: unavailablePushSender,
    receiptVerifier: unavailableReceiptVerifier,
    ...overrides,
  };
}

export async function closeContext(context: Context): Promise<void> {
  await closeDatabase(context.database);
}
