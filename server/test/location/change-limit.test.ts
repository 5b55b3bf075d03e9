import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/utils/time.js';
import { setUpTestServer } from '../support/test-server.js';
import { cityIds, isListed, positions, sendLocation, sendPosition } from './support.js';

const server = setUpTestServer();

function createPositions(positionCount: number) {
  return Array.from({ length: positionCount }, (_, index) => ({
    latitude: 39 + index / 100,
    longitude: -9,
  }));
}

async function createMemberAtLimit() {
  const member = await server.createMember();
  for (const position of createPositions(30)) await sendPosition(member, position).expect(200);
  return member;
}

test('the 31st change in an hour is refused with the limit and the time to retry', async () => {
  const member = await createMemberAtLimit();
  server.clock.advance(10 * MINUTE_MS);
  const response = await sendPosition(member, positions.porto);
  expect(response.body).toMatchObject({
    code: 'rate_limited',
    details: { limit: 30, retryAfterSeconds: 3000 },
  });
});

test('a change of city counts toward the same limit', async () => {
  const member = await createMemberAtLimit();
  const response = await sendLocation(member, { mode: 'city', cityId: cityIds.porto });
  expect(response.status).toBe(429);
});

test('parallel changes cannot exceed the limit', async () => {
  const member = await server.createMember();
  const responses = await Promise.all(
    createPositions(40).map((position) => sendPosition(member, position)),
  );
  expect(responses.filter((response) => response.ok)).toHaveLength(30);
});

test('changes are accepted again after an hour', async () => {
  const member = await createMemberAtLimit();
  server.clock.advance(HOUR_MS);
  const response = await sendPosition(await server.signIn(member), positions.porto);
  expect(response.status).toBe(200);
});

test('a position in the same cell is not a change', async () => {
  const member = await createMemberAtLimit();
  const response = await sendPosition(member, { latitude: 39.292, longitude: -9.001 });
  expect(response.status).toBe(200);
});

test.each(['city', 'off'])('the limit never stops a switch to mode %s', async (mode) => {
  const response = await sendLocation(await createMemberAtLimit(), { mode });
  expect(response.body.location.mode).toBe(mode);
});

test('the limit never keeps him listed after he arrives in a criminalizing country', async () => {
  const member = await createMemberAtLimit();
  await sendPosition(member, positions.dubai).expect(200);
  expect(await isListed(server, member)).toBe(false);
});
