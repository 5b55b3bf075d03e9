import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { HEARTBEAT_INTERVAL_MS } from '../../src/realtime/socket-server.js';
import { MINUTE_MS } from '../../src/utils/time.js';
import { connectMember, sendText } from '../chat/support.js';
import { updateUser } from '../support/members.js';
import {
  connectSocket,
  openSocket,
  SERVICE_UNAVAILABLE_CLOSE_CODE,
  UNAUTHORIZED_CLOSE_CODE,
} from '../support/socket-client.js';
import { setUpTestServer } from '../support/test-server.js';

beforeEach(() => void vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }));
afterEach(() => void vi.useRealTimers());
const server = setUpTestServer();

function runHeartbeat() {
  server.clock.advance(HEARTBEAT_INTERVAL_MS);
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
}

describe('authentication', () => {
  test.each([
    ['an invalid token', { type: 'auth', accessToken: 'invalid' }],
    ['another event', { type: 'ping' }],
  ])('a first frame with %s closes the socket', async (_name, event) => {
    const client = await openSocket(server);
    client.send(event);
    expect(await client.closed).toBe(UNAUTHORIZED_CLOSE_CODE);
  });

  test('a socket that sends no token is closed', async () => {
    const client = await openSocket(server);
    runHeartbeat();
    expect(await client.closed).toBe(UNAUTHORIZED_CLOSE_CODE);
  });

  test('an expired token cannot send', async () => {
    const { client } = await connectMember(server);
    server.clock.advance(15 * MINUTE_MS);
    await expect(client.sendText((await server.createMember()).id)).rejects.toThrow(
      String(UNAUTHORIZED_CLOSE_CODE),
    );
  });

  test('an expired token receives nothing', async () => {
    const member = await connectMember(server);
    server.clock.advance(15 * MINUTE_MS);
    await sendText(server, await server.createMember(), member);
    expect(await member.client.closed).toBe(UNAUTHORIZED_CLOSE_CODE);
    expect(member.client.listEvents('message.new')).toEqual([]);
  });

  test("sign-out closes that session's socket only", async () => {
    const member = await connectMember(server);
    const otherDevice = await connectSocket(server, await server.signIn(member));
    await server.api.post('/auth/sign-out').send({ refreshToken: member.refreshToken });
    expect(await member.client.closed).toBe(UNAUTHORIZED_CLOSE_CODE);
    await expect(otherDevice.flush()).resolves.toBeUndefined();
  });

  test('the session is checked on every frame', async () => {
    const member = await connectMember(server);
    await updateUser(server, member, { status: 'suspended' });
    await expect(member.client.flush()).rejects.toThrow(String(UNAUTHORIZED_CLOSE_CODE));
  });
});

describe('the event bus', () => {
  test("disconnect closes all of a member's sockets", async () => {
    const member = await connectMember(server);
    const otherDevice = await connectSocket(server, await server.signIn(member));
    server.context.eventBus.publish({ type: 'disconnect', memberId: member.id });
    expect([await member.client.closed, await otherDevice.closed]).toEqual([
      UNAUTHORIZED_CLOSE_CODE,
      UNAUTHORIZED_CLOSE_CODE,
    ]);
  });

  test('disconnectAll closes sockets as an outage, not as a sign-out', async () => {
    const { client } = await connectMember(server);
    server.context.eventBus.publish({ type: 'disconnectAll' });
    expect(await client.closed).toBe(SERVICE_UNAVAILABLE_CLOSE_CODE);
  });

  test('an undeclared field of an event never leaves', async () => {
    const { id, client } = await connectMember(server);
    const event = { type: 'viewer.new', viewerId: randomUUID() } as const;
    server.context.eventBus.publish({ type: 'deliver', memberIds: [id], event });
    expect(await client.waitForEvent('viewer.new')).toEqual({ type: 'viewer.new' });
  });
});

describe('limits', () => {
  test.each([
    ['text that is not JSON', 'hello', 4400],
    ['JSON null', 'null', 4400],
    ['binary data', Buffer.from([0xff, 0x00]), 4400],
    ['an unknown type', '{"type":"message.edit"}', 4400],
    ['a send without clientId', '{"type":"message.send","kind":"text","body":"Hi"}', 4400],
    ['more than 64 kB', 'a'.repeat(64 * 1024 + 1), 1009],
  ])('a frame with %s closes only its socket', async (_name, frame, expectedCode) => {
    const member = await connectMember(server);
    const otherDevice = await connectSocket(server, member);
    member.client.socket.send(frame);
    expect(await member.client.closed).toBe(expectedCode);
    await expect(otherDevice.flush()).resolves.toBeUndefined();
  });

  test('the 301st send of a minute fails with the time to wait', async () => {
    const { client } = await connectMember(server);
    await Promise.all(Array.from({ length: 300 }, () => client.sendMessage({ body: '' })));
    expect((await client.sendText(randomUUID())).error).toMatchObject({
      code: 'rate_limited',
      details: { limit: 300, retryAfterSeconds: expect.any(Number) },
    });
  });

  test('more than 1,200 frames in a minute close the socket', async () => {
    const { client } = await connectMember(server);
    for (let frameCount = 0; frameCount < 1200; frameCount += 1) client.send({ type: 'ping' });
    expect(await client.closed).toBe(4429);
  });

  test("an eleventh socket closes the member's oldest", async () => {
    const member = await connectMember(server);
    await Promise.all(Array.from({ length: 10 }, () => connectSocket(server, member)));
    expect(await member.client.closed).toBe(4429);
  });

  test('a socket that stops reading is dropped before its send buffer grows large', async () => {
    const { id, client } = await connectMember(server);
    const message = await sendText(server, await server.createMember(), { id }, '😀'.repeat(2000));
    const event = { type: 'message.new', message, recipientId: id } as const;
    client.socket.pause();

    // 40 MB, which is more than the operating system's socket buffers hold.
    const eventCount = 5000;
    for (let index = 0; index < eventCount; index += 1) {
      server.context.eventBus.publish({ type: 'deliver', memberIds: [id], event });
    }

    client.socket.resume();
    expect(await client.closed).toBe(1006);
    expect(client.events.length).toBeLessThan(eventCount / 2);
  });
});

describe('heartbeats', () => {
  test('a socket that answers pings stays open', async () => {
    const { client } = await connectMember(server);
    runHeartbeat();
    // The client answers the ping during the first flush, and the server reads that during the second.
    await client.flush();
    await client.flush();
    runHeartbeat();
    await expect(client.flush()).resolves.toBeUndefined();
  });

  test('a socket that misses a ping is dropped', async () => {
    const client = await connectSocket(server, await server.createMember(), { autoPong: false });
    runHeartbeat();
    runHeartbeat();
    expect(await client.closed).toBe(1006);
  });
});
