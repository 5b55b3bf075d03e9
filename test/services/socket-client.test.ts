import { createSocketClient } from '@/services/socket-client';
import { buildMessage, installFakeSockets } from '../support/chat';
import { testTokens } from '../support/factories';

const sendEvent = { type: 'message.send', clientId: 'client-1', kind: 'text', body: 'Hello' };

function connectClient() {
  const sockets = installFakeSockets();
  let tokens = testTokens;
  const client = createSocketClient({
    apiUrl: 'https://api.lapel.example',
    tokenStore: { get: () => tokens },
    apiClient: {
      refreshAccessToken: async () => void (tokens = { ...tokens, accessToken: 'access-2' }),
    },
  });
  client.connect();
  return { client, sockets };
}

function connectReadyClient() {
  const { client, sockets } = connectClient();
  sockets[0].accept();
  return { client, sockets };
}

/** Closes the latest socket, and returns the time until the next attempt. */
function measureReconnectionMs(sockets) {
  const startTime = Date.now();
  sockets.at(-1).emitClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

test('the token goes in the first frame, not in the URL', () => {
  const { sockets } = connectReadyClient();
  expect(sockets[0].url).toBe('wss://api.lapel.example/ws');
  expect(sockets[0].sentEvents).toEqual([{ type: 'auth', accessToken: 'access-1' }]);
});

test('reconnection backs off from 1 s to 30 s', () => {
  const { sockets } = connectClient();
  const delaysMs = Array.from({ length: 7 }, () => measureReconnectionMs(sockets));
  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a successful connection resets the backoff', () => {
  const { sockets } = connectClient();
  measureReconnectionMs(sockets);
  measureReconnectionMs(sockets);
  sockets.at(-1).accept();
  expect(measureReconnectionMs(sockets)).toBe(1000);
});

test('connect does not wait for the backoff', () => {
  const { client, sockets } = connectClient();
  sockets[0].emitClose();
  client.connect();
  expect(sockets).toHaveLength(2);
});

test('disconnect stops the attempts', () => {
  const { client, sockets } = connectClient();
  sockets[0].emitClose();
  client.disconnect();
  jest.advanceTimersByTime(60_000);
  expect(sockets).toHaveLength(1);
});

test('an expired token is refreshed for the next connection', () => {
  const { sockets } = connectReadyClient();
  sockets[0].emitClose(4401);
  jest.advanceTimersToNextTimer();
  sockets[1].accept();
  expect(sockets[1].sentEvents[0].accessToken).toBe('access-2');
});

test('an unanswered ping replaces the socket', () => {
  const { sockets } = connectReadyClient();
  jest.advanceTimersByTime(25_000 + 15_000 + 1000);
  expect(sockets).toHaveLength(2);
});

test('an answered ping keeps the socket', () => {
  const { sockets } = connectReadyClient();
  jest.advanceTimersByTime(25_000);
  sockets[0].emitEvent({ type: 'pong' });
  jest.advanceTimersByTime(20_000);
  expect(sockets).toHaveLength(1);
});

test('events of a replaced socket are ignored', () => {
  const { client, sockets } = connectReadyClient();
  const listener = jest.fn();
  client.subscribe(listener);
  client.disconnect();
  sockets[0].emitEvent({ type: 'viewer.new' });
  expect(listener).not.toHaveBeenCalled();
});

test('a send resolves with the stored message', async () => {
  const { client, sockets } = connectReadyClient();
  const message = buildMessage(1, { clientId: 'client-1' });
  const result = client.sendMessage(sendEvent);
  sockets[0].emitEvent({ type: 'message.state', state: 'sent', message });
  await expect(result).resolves.toEqual(message);
});

test("a refused send rejects with the server's code", async () => {
  const { client, sockets } = connectReadyClient();
  const result = client.sendMessage(sendEvent);
  const error = { code: 'messages_restricted', message: '' };
  sockets[0].emitEvent({ type: 'message.state', state: 'failed', clientId: 'client-1', error });
  await expect(result).rejects.toMatchObject({ code: 'messages_restricted' });
});

test('a send without an acknowledgement rejects as retryable, even while other events arrive', async () => {
  const { client, sockets } = connectReadyClient();
  const result = client.sendMessage(sendEvent);
  sockets[0].emitEvent({ type: 'pong' });
  jest.advanceTimersByTime(15_000);
  await expect(result).rejects.toMatchObject({ code: 'network_error' });
});
