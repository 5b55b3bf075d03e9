import { createNavigationContainerRef } from '@react-navigation/native';
import { persistStore } from 'redux-persist';
import type { Adapters } from '@/adapters/adapters';
import { createI18n } from '@/locales/i18n';
import { createApiClient } from '@/services/api-client';
import { createQueryClient, createQueryPersistence } from '@/services/query-client';
import { createSessionRevoker } from '@/services/session-revoker';
import { createSocketClient } from '@/services/socket-client';
import { trackSystemPrompts } from '@/services/system-prompts';
import { createTokenStore } from '@/services/token-store';
import { createOutbox, type Outbox } from '@/store/outbox/outbox';
import { createSessionManager, type SessionManager } from '@/store/session-manager';
import { createAppStore } from '@/store/store';

export type Dependencies = ReturnType<typeof createDependencies>;

/** Builds the app's long-lived objects. Each entry point and each test calls it once. */
export function createDependencies(adapters: Adapters) {
  const { apiUrl, photoFiles } = adapters;
  const store = createAppStore();
  const tokenStore = createTokenStore(adapters.secureStorage);
  const apiClient = createApiClient(apiUrl, tokenStore, () => void sessionManager.expire());
  const socketClient = createSocketClient({ apiUrl, apiClient, tokenStore });
  const queryClient = createQueryClient(() => outbox.flushUrgentEntries());
  const queryPersistence = createQueryPersistence();
  const outbox: Outbox = createOutbox(store, { apiClient, socketClient, queryClient, photoFiles });
  const sessionRevoker = createSessionRevoker(adapters.secureStorage, apiClient);
  const sessionManager: SessionManager = createSessionManager({
    store,
    tokenStore,
    sessionRevoker,
    photoFiles,
    queryClient,
    queryPersistence,
    outbox,
  });
  const rehydration = new Promise<void>((resolve) => persistStore(store, null, resolve));

  return {
    ...adapters,
    ...trackSystemPrompts(adapters),
    store,
    tokenStore,
    apiClient,
    socketClient,
    queryClient,
    queryPersistence,
    outbox,
    sessionManager,
    sessionRevoker,
    i18n: createI18n(),
    navigationRef: createNavigationContainerRef(),
    /** Resolves when the stored state and tokens are loaded. */
    restoration: rehydration.then(sessionManager.restore),
  };
}
