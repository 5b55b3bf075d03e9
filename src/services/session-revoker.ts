import type { SecureStorage } from '@/adapters/secure-storage';
import type { ApiClient } from './api-client';
import { revokeSession } from './auth.service';

const STORAGE_KEY = 'lapel.unrevokedTokens';

export type SessionRevoker = ReturnType<typeof createSessionRevoker>;

/** Ends sessions on the server, and with them their push tokens, also after an offline sign-out. */
export function createSessionRevoker(secureStorage: SecureStorage, apiClient: ApiClient) {
  async function readTokens(): Promise<string[]> {
    return JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? '[]') as string[];
  }

  function writeTokens(refreshTokens: string[]): Promise<void> {
    return secureStorage.setItem(STORAGE_KEY, JSON.stringify(refreshTokens));
  }

  return {
    async add(refreshToken: string): Promise<void> {
      await writeTokens([...(await readTokens()), refreshToken]);
    },

    /** A token whose request fails stays stored for the next call. */
    async revokeAll(): Promise<void> {
      for (const refreshToken of await readTokens()) {
        try {
          await revokeSession(apiClient, refreshToken);
        } catch {
          return;
        }
        await writeTokens((await readTokens()).filter((token) => token !== refreshToken));
      }
    },
  };
}
