import type { QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { PhotoFiles } from '@/adapters/photo-files';
import type { Tokens } from '@/services/generated/api';
import type { QueryPersistence } from '@/services/query-client';
import type { SessionRevoker } from '@/services/session-revoker';
import type { TokenStore } from '@/services/token-store';
import type { Outbox } from './outbox/outbox';
import { accountCleared, sessionExpired, signedIn } from './session.slice';
import type { AppStore } from './store';

interface SessionServices {
  store: AppStore;
  tokenStore: TokenStore;
  sessionRevoker: SessionRevoker;
  photoFiles: PhotoFiles;
  queryClient: QueryClient;
  queryPersistence: QueryPersistence;
  outbox: Outbox;
}

export type SessionManager = ReturnType<typeof createSessionManager>;

export function createSessionManager({
  store,
  tokenStore,
  sessionRevoker,
  photoFiles,
  queryClient,
  queryPersistence,
  outbox,
}: SessionServices) {
  async function clearTokensAndCaches(): Promise<void> {
    queryClient.clear();
    await Promise.all([
      tokenStore.clear(),
      queryPersistence.persister.removeClient(),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]);
  }

  function clearAccountState(): void {
    outbox.discardAll();
    photoFiles.removeAll();
    store.dispatch(accountCleared());
  }

  /** Keeps the outbox, which is sent if the same account signs in again. */
  async function expire(): Promise<void> {
    store.dispatch(sessionExpired());
    await clearTokensAndCaches();
  }

  return {
    expire,

    /** Runs once at start-up, after the store is rehydrated. */
    async restore(): Promise<void> {
      // The iOS keychain survives a reinstall and the store does not, so the store decides.
      if (!store.getState().session.isSignedIn) await tokenStore.clear();
      else if (!(await tokenStore.load())) await expire();
    },

    async signIn(tokens: Tokens): Promise<void> {
      if (store.getState().session.memberId !== tokens.memberId) clearAccountState();
      queryClient.clear();
      await tokenStore.save(tokens);
      store.dispatch(signedIn(tokens.memberId));
    },

    /** Works offline too: the server is told when it can be reached. */
    async signOut(): Promise<void> {
      const refreshToken = tokenStore.get()?.refreshToken;
      clearAccountState();
      await Promise.all([clearTokensAndCaches(), refreshToken && sessionRevoker.add(refreshToken)]);
      void sessionRevoker.revokeAll();
    },
  };
}
