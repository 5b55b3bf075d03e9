import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { SECOND_MS } from '@/constants/durations';
import { hasErrorCode, isRetryable, RequestError } from '@/services/request-error';
import { getBackoffMs } from '@/utils/backoff';
import type { AppStore } from '../store';
import { getOutboxHandler, type OutboxKind, type OutboxPayload } from './handlers';
import type { OutboxServices } from './outbox-handler';
import {
  entryQueued,
  entryRefusalSet,
  entryRemoved,
  type OutboxEntry,
  type Refusal,
} from './outbox.slice';

export type Outbox = ReturnType<typeof createOutbox>;

const isUrgent = (entry: OutboxEntry) => getOutboxHandler(entry.kind).isUrgent === true;

function isPending({ kind, refusal }: OutboxEntry): boolean {
  if (!refusal) return true;
  const hasLimitEnded = refusal.retryAtMs !== undefined && refusal.retryAtMs <= Date.now();
  return hasLimitEnded && getOutboxHandler(kind).isRetriedAfterLimit === true;
}

/** The one queue of writes that survive going offline and restarting. It sends one at a time. */
export function createOutbox(store: AppStore, services: OutboxServices) {
  const refusalListeners = new Set<(refusal: Refusal) => void>();
  let activeDrain: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let activeSend: { entry: OutboxEntry; controller: AbortController } | null = null;

  const getEntries = () => store.getState().outbox.entries;
  const getPendingEntries = () => getEntries().filter(isPending);
  const hasUrgentEntry = () =>
    store.getState().session.isSignedIn && getPendingEntries().some(isUrgent);

  function getNextEntry(): OutboxEntry | undefined {
    if (!store.getState().session.isSignedIn || !onlineManager.isOnline()) return undefined;
    const sendableEntries = getPendingEntries().filter(
      ({ kind }) => getOutboxHandler(kind).canSend?.(services) ?? true,
    );
    return sendableEntries.find(isUrgent) ?? sendableEntries[0];
  }

  function discard(clientId: string): void {
    const entry = getEntries().find((candidate) => candidate.clientId === clientId);
    if (!entry) return;
    if (activeSend?.entry.clientId === clientId) activeSend.controller.abort();
    store.dispatch(entryRemoved(clientId));
    getOutboxHandler(entry.kind).dispose?.(services, entry.payload);
  }

  function refuseEntry({ clientId, kind, payload }: OutboxEntry, error: unknown): void {
    const { code, details } =
      error instanceof RequestError ? error : new RequestError('internal_error', String(error));
    const handler = getOutboxHandler(kind);
    handler.revertCache?.(services, payload);
    if (handler.isKeptWhenRefused || (handler.isRetriedAfterLimit && details.retryAfterSeconds)) {
      const retryAtMs =
        details.retryAfterSeconds && Date.now() + details.retryAfterSeconds * SECOND_MS;
      store.dispatch(entryRefusalSet({ clientId, refusal: { code, details, retryAtMs } }));
      return;
    }
    discard(clientId);
    for (const listener of refusalListeners) listener({ code, details });
  }

  async function sendEntries(): Promise<void> {
    for (let entry = getNextEntry(); entry; entry = getNextEntry()) {
      const controller = new AbortController();
      activeSend = { entry, controller };
      try {
        await getOutboxHandler(entry.kind).send(
          services,
          entry.payload,
          entry.clientId,
          controller.signal,
        );
        discard(entry.clientId);
        failureCount = 0;
      } catch (error) {
        if (controller.signal.aborted) continue;
        if (isRetryable(error) || hasErrorCode(error, 'unauthorized')) {
          retryTimer = setTimeout(drain, getBackoffMs(failureCount++));
          return;
        }
        refuseEntry(entry, error);
      } finally {
        activeSend = null;
      }
    }
  }

  /** Sends what is pending now, without waiting for the backoff. Never rejects. */
  function drain(): Promise<void> {
    if (activeDrain) return activeDrain;
    clearTimeout(retryTimer);
    if (!getNextEntry()) return Promise.resolve();
    activeDrain = sendEntries().finally(() => (activeDrain = null));
    return activeDrain;
  }

  return {
    drain,
    discard,

    /** Shows the write at once and queues it. Returns its `clientId`. */
    enqueue<Kind extends OutboxKind>(kind: Kind, payload: OutboxPayload<Kind>): string {
      const clientId = randomUUID();
      store.dispatch(
        entryQueued({
          clientId,
          kind,
          payload,
          createdAt: new Date().toISOString(),
        } as OutboxEntry),
      );
      const handler = getOutboxHandler(kind);
      handler.applyToCache?.(services, payload);
      if (handler.isUrgent && activeSend && !isUrgent(activeSend.entry))
        activeSend.controller.abort();
      void drain();
      return clientId;
    },

    retry(clientId: string): void {
      store.dispatch(entryRefusalSet({ clientId, refusal: undefined }));
      void drain();
    },

    discardAll(): void {
      clearTimeout(retryTimer);
      for (const { clientId } of getEntries()) discard(clientId);
    },

    /** Shows the pending writes in a query cache that was restored from storage. */
    applyPendingEntries(): void {
      for (const { kind, payload } of getPendingEntries()) {
        getOutboxHandler(kind).applyToCache?.(services, payload);
      }
    },

    /** Rejects while a privacy change or block is unsent, so that no other write overtakes it. */
    async flushUrgentEntries(): Promise<void> {
      if (!hasUrgentEntry()) return;
      await new Promise<void>((resolve) => {
        const stopWaiting = () => {
          unsubscribe();
          resolve();
        };
        const unsubscribe = store.subscribe(() => hasUrgentEntry() || stopWaiting());
        void drain().then(stopWaiting);
      });
      if (hasUrgentEntry())
        throw new RequestError('network_error', 'an urgent outbox entry is unsent');
    },

    subscribeToRefusals(listener: (refusal: Refusal) => void): () => void {
      refusalListeners.add(listener);
      return () => refusalListeners.delete(listener);
    },
  };
}
