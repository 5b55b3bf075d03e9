import type { QueryClient } from '@tanstack/react-query';
import type { PhotoFiles } from '@/adapters/photo-files';
import type { ApiClient } from '@/services/api-client';
import type { Me } from '@/services/generated/api';
import type { SocketClient } from '@/services/socket-client';

export interface OutboxServices {
  apiClient: ApiClient;
  socketClient: SocketClient;
  queryClient: QueryClient;
  photoFiles: PhotoFiles;
}

/** How one kind of queued write is shown and sent. */
export interface OutboxHandler<Payload> {
  /** Privacy changes and blocks: sent before every other write. */
  isUrgent?: boolean;
  /** A refused entry stays in the outbox, with its `refusal`, until it is retried or discarded. */
  isKeptWhenRefused?: boolean;
  /** An entry refused by a rate limit stays, and the first drain after the limit sends it again. */
  isRetriedAfterLimit?: boolean;
  /** Shows the pending change in `useMe`. It disappears with the entry, so it needs no rollback. */
  applyToMe?(me: Me, payload: Payload): Me;
  /** Shows the change in cached queries. It also runs after a restart, so it must be idempotent. */
  applyToCache?(services: OutboxServices, payload: Payload): void;
  /** Undoes `applyToCache` after a refusal. */
  revertCache?(services: OutboxServices, payload: Payload): void;
  /** While it is false, entries of this kind wait without delaying those of other kinds. */
  canSend?(services: OutboxServices): boolean;
  /**
   * Must be idempotent on the server: a lost response repeats it. A slow send should stop on
   * `signal`, which aborts when the entry is discarded or an urgent one must go first.
   */
  send(
    services: OutboxServices,
    payload: Payload,
    clientId: string,
    signal: AbortSignal,
  ): Promise<unknown>;
  /** Releases what the payload owns, such as a file, when the entry leaves the outbox. */
  dispose?(services: OutboxServices, payload: Payload): void;
}
