import { getBackoffMs } from '@/utils/backoff';
import type { ApiClient } from './api-client';
import type { ClientEvent, Message, ServerEvent } from './generated/api';
import { RequestError } from './request-error';
import type { TokenStore } from './token-store';

const PING_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 15_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

type SendEvent = Extract<ClientEvent, { type: 'message.send' }>;
type ReceiptEvent = Extract<ClientEvent, { sequence: number }>;

export interface SocketClient {
  /** Connects now and stays connected. On an open socket, it checks that the server still answers. */
  connect(): void;
  disconnect(): void;
  isReady(): boolean;
  /** Resolves with the stored message, or rejects with a `RequestError`. */
  sendMessage(event: SendEvent): Promise<Message>;
  /** Dropped while the socket is not ready. */
  sendReceipt(event: ReceiptEvent): void;
  /** Returns the function that unsubscribes. Each connection starts with a `ready` event. */
  subscribe(listener: (event: ServerEvent) => void): () => void;
}

interface SocketOptions {
  apiUrl: string;
  apiClient: ApiClient;
  tokenStore: TokenStore;
}

interface PendingSend {
  resolve(message: Message): void;
  reject(error: RequestError): void;
}

export function createSocketClient({ apiUrl, apiClient, tokenStore }: SocketOptions): SocketClient {
  const listeners = new Set<(event: ServerEvent) => void>();
  const pendingSends = new Map<string, PendingSend>();
  let socket: WebSocket | null = null;
  let isReady = false;
  let isEnabled = false;
  let failureCount = 0;
  /** The next ping while the socket is ready, or the next attempt while there is none. */
  let scheduleTimer: ReturnType<typeof setTimeout> | undefined;
  let responseTimer: ReturnType<typeof setTimeout> | undefined;

  function schedule(task: () => void, delayMs: number): void {
    clearTimeout(scheduleTimer);
    scheduleTimer = setTimeout(task, delayMs);
  }

  function clearResponseTimer(): void {
    clearTimeout(responseTimer);
    responseTimer = undefined;
  }

  /** A stalled socket reports no error, so a missing answer is what reveals it. */
  function expectResponse(): void {
    responseTimer ??= setTimeout(reconnectLater, RESPONSE_TIMEOUT_MS);
  }

  function sendEvent(event: ClientEvent): void {
    socket?.send(JSON.stringify(event));
  }

  function sendPing(): void {
    sendEvent({ type: 'ping' });
    expectResponse();
    schedule(sendPing, PING_INTERVAL_MS);
  }

  function closeSocket(): void {
    const closingSocket = socket;
    socket = null;
    isReady = false;
    clearTimeout(scheduleTimer);
    clearResponseTimer();
    closingSocket?.close();
    for (const { reject } of pendingSends.values()) {
      reject(new RequestError('network_error', 'the socket closed before the acknowledgement'));
    }
    pendingSends.clear();
  }

  function reconnectLater(): void {
    closeSocket();
    schedule(openSocket, getBackoffMs(failureCount++));
  }

  /** Returns whether `event` answers a request of this client. */
  function settleRequest(event: ServerEvent): boolean {
    if (event.type === 'ready') {
      isReady = true;
      failureCount = 0;
      schedule(sendPing, PING_INTERVAL_MS);
      return true;
    }
    if (event.type !== 'message.state') return event.type === 'pong';
    if (event.state === 'sent') {
      pendingSends.get(event.message.clientId)?.resolve(event.message);
      return pendingSends.delete(event.message.clientId);
    }
    if (event.state === 'failed') {
      const { code, message, details } = event.error;
      pendingSends.get(event.clientId)?.reject(new RequestError(code, message, details));
      return pendingSends.delete(event.clientId);
    }
    return false;
  }

  function receiveEvent(event: ServerEvent): void {
    if (settleRequest(event) && pendingSends.size === 0) clearResponseTimer();
    for (const listener of listeners) listener(event);
  }

  function openSocket(): void {
    const accessToken = tokenStore.get()?.accessToken;
    if (!isEnabled || socket || !accessToken) return;
    const newSocket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`);
    socket = newSocket;
    expectResponse();

    // A socket that has been replaced can still report events.
    newSocket.addEventListener('open', () => {
      if (socket === newSocket) sendEvent({ type: 'auth', accessToken });
    });
    newSocket.addEventListener('message', ({ data }) => {
      if (socket === newSocket) receiveEvent(JSON.parse(data) as ServerEvent);
    });
    newSocket.addEventListener('close', ({ code }) => {
      if (socket !== newSocket) return;
      reconnectLater();
      // The API client ends the session if the refresh is refused; any other failure is retried.
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        apiClient.refreshAccessToken(accessToken).catch(() => undefined);
      }
    });
  }

  return {
    isReady: () => isReady,

    connect() {
      isEnabled = true;
      if (isReady) sendPing();
      else openSocket();
    },

    disconnect() {
      isEnabled = false;
      failureCount = 0;
      closeSocket();
    },

    sendMessage(event) {
      return new Promise((resolve, reject) => {
        if (!isReady) throw new RequestError('network_error', 'the socket is not connected');
        pendingSends.set(event.clientId, { resolve, reject });
        sendEvent(event);
        expectResponse();
      });
    },

    sendReceipt(event) {
      if (isReady) sendEvent(event);
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
