import type { ApiClient } from './api-client';
import type { ServerEvent } from './generated/api';
import type { TokenStore } from './token-store';

export interface SocketClient {
  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: ServerEvent) => void): () => void;
}

export function createSocketClient(_options: {
  apiUrl: string;
  apiClient: ApiClient;
  tokenStore: TokenStore;
}): SocketClient {
  return { subscribe: () => () => undefined };
}
