import type { ServerEvent } from '../realtime/events.schemas.js';

export type BusMessage =
  /** Sends `event` to every open socket of the members. */
  | { type: 'deliver'; memberIds: string[]; event: ServerEvent }
  /** Closes the member's sockets: those of `sessionId`, or all of them without it. */
  | { type: 'disconnect'; memberId: string; sessionId?: string };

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
