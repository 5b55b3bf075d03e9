import type { Redis } from 'ioredis';
import type { Logger } from 'pino';
import type { ServerEvent } from '../realtime/events.schemas.js';

const REDIS_CHANNEL = 'lapel:events';

export type BusMessage =
  /** Sends `event` to every open socket of the members. */
  | { type: 'deliver'; memberIds: string[]; event: ServerEvent }
  /** Closes the member's sockets: those of `sessionId`, or all of them without it. */
  | { type: 'disconnect'; memberId: string; sessionId?: string }
  /** Messages may have been lost. Closes every socket, so that each client reconnects and refetches. */
  | { type: 'disconnectAll' };

/** Carries messages to the process that holds a member's sockets. Publish only after commit. */
export interface EventBus {
  publish(message: BusMessage): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (message: BusMessage) => void): () => void;
}

export function createInProcessEventBus(): EventBus {
  const listeners = new Set<(message: BusMessage) => void>();
  return {
    publish(message) {
      for (const listener of listeners) listener(message);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Every process receives every message, its own included, as JSON: a `Date` arrives as a string. */
export function createRedisEventBus(redis: Redis, logger: Logger): EventBus {
  const localBus = createInProcessEventBus();
  const logError = (error: unknown) => logger.error({ error }, 'event bus command failed');
  let hasConnectionGap = false;

  async function subscribeToChannel(): Promise<void> {
    await redis.subscribe(REDIS_CHANNEL);
    if (!hasConnectionGap) return;
    await redis.publish(
      REDIS_CHANNEL,
      JSON.stringify({ type: 'disconnectAll' } satisfies BusMessage),
    );
    hasConnectionGap = false;
  }

  redis.on('ready', () => void subscribeToChannel().catch(logError));
  redis.on('close', () => (hasConnectionGap = true));
  redis.on('message', (_channel, json) => localBus.publish(JSON.parse(json) as BusMessage));
  return {
    publish: (message) =>
      void redis.publish(REDIS_CHANNEL, JSON.stringify(message)).catch(logError),
    subscribe: localBus.subscribe,
  };
}
