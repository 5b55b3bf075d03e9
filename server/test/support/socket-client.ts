import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';

export const UNAUTHORIZED_CLOSE_CODE = 4401;
export const SERVICE_UNAVAILABLE_CLOSE_CODE = 4503;

/** Opens `/ws` without authenticating. The server closes it when the test ends. */
export async function openSocket(server: { url: string }, options?: WebSocket.ClientOptions) {
  const socket = new WebSocket(`${server.url.replace(/^http/, 'ws')}/ws`, options);
  const events = [];
  const listeners = new Set<() => void>();
  let closeCode: number | undefined;

  socket.on('message', (data) => {
    events.push(JSON.parse(String(data)));
    for (const listener of listeners) listener();
  });
  const closed = new Promise<number>((resolve) => {
    socket.on('close', (code) => {
      closeCode = code;
      for (const listener of listeners) listener();
      resolve(code);
    });
  });
  // A connection error is followed by `close`, which reports it as code 1006.
  socket.on('error', () => {});
  await once(socket, 'open');

  /** Resolves with the first matching event from `startIndex` on, received before or after the call. */
  function waitUntil(isMatch: (event) => boolean, startIndex = 0) {
    return new Promise<(typeof events)[number]>((resolve, reject) => {
      const check = () => {
        const event = events.slice(startIndex).find(isMatch);
        if (!event && closeCode === undefined) return;
        listeners.delete(check);
        if (event) resolve(event);
        else reject(new Error(`the socket closed with code ${closeCode}`));
      };
      listeners.add(check);
      check();
    });
  }

  const send = (event: object) => socket.send(JSON.stringify(event));

  /** Resolves with the answer: a `message.state` event whose state is `sent` or `failed`. */
  function sendMessage(fields: object) {
    const event = { type: 'message.send', clientId: randomUUID(), kind: 'text', ...fields };
    send(event);
    return waitUntil(
      ({ type, clientId, message }) =>
        type === 'message.state' && (clientId ?? message?.clientId) === event.clientId,
      events.length,
    );
  }

  return {
    socket,
    events,
    /** Resolves with the close code. */
    closed,
    send,
    sendMessage,
    sendText: (recipientId: string, body = 'Hello') => sendMessage({ recipientId, body }),
    waitUntil,
    waitForEvent: (type: string) => waitUntil((event) => event.type === type),
    listEvents: (type: string) => events.filter((event) => event.type === type),
    /** Resolves when the server has handled every earlier frame and its events have arrived. */
    async flush() {
      send({ type: 'ping' });
      await waitUntil((event) => event.type === 'pong', events.length);
    },
  };
}

export type SocketClient = Awaited<ReturnType<typeof openSocket>>;

/** Opens `/ws` and authenticates as `member`. */
export async function connectSocket(
  server: { url: string },
  member: { accessToken: string },
  options?: WebSocket.ClientOptions,
): Promise<SocketClient> {
  const client = await openSocket(server, options);
  client.send({ type: 'auth', accessToken: member.accessToken });
  await client.waitForEvent('ready');
  // After `ready` the server marks pending messages as delivered, which would race with the test.
  await client.flush();
  return client;
}
