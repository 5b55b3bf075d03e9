import type { SecureStorage } from '@/adapters/secure-storage';
import type { Tokens } from './generated/api';

const STORAGE_KEY = 'lapel.tokens';

export interface TokenStore {
  get(): Tokens | null;
  load(): Promise<Tokens | null>;
  save(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

/** Holds the tokens in memory and in the keychain. They never enter redux. */
export function createTokenStore(secureStorage: SecureStorage): TokenStore {
  let currentTokens: Tokens | null = null;
  return {
    get: () => currentTokens,
    async load() {
      const json = await secureStorage.getItem(STORAGE_KEY);
      currentTokens = json === null ? null : (JSON.parse(json) as Tokens);
      return currentTokens;
    },
    async save(tokens) {
      currentTokens = tokens;
      await secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
    },
    async clear() {
      currentTokens = null;
      await secureStorage.removeItem(STORAGE_KEY);
    },
  };
}
