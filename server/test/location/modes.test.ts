import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/test-server.js';
import {
  cityIds,
  getStoredLocation,
  positions,
  searchNearby,
  sendLocation,
  sendPosition,
} from './support.js';

const server = setUpTestServer();

const LISBON_CENTER = { latitudeE2: 3872, longitudeE2: -913 };

test('a position is rounded again on the server', async () => {
  const member = await server.createMember();
  await sendPosition(member, { latitude: 41.174912, longitude: -8.625318 }).expect(200);
  expect(await getStoredLocation(server, member)).toMatchObject({
    latitudeE2: 4117,
    longitudeE2: -863,
  });
});

test('in Approximate, his city follows his position', async () => {
  const member = await server.createMember();
  const response = await sendPosition(member, positions.porto);
  expect(response.body.location).toMatchObject({ mode: 'approximate', cityName: 'Porto' });
});

test('Approximate shows others a distance and no city', async () => {
  const [member, viewer] = [await server.createMember(), await server.createMember()];
  await sendPosition(member, { latitude: 38.75, longitude: -9.15 });
  expect(await searchNearby(viewer)).toMatchObject([{ distanceKm: 3, cityName: null }]);
});

test('City only shows others the city and no distance', async () => {
  const [member, viewer] = [await server.createMember(), await server.createMember()];
  await sendLocation(member, { mode: 'city' }).expect(200);
  expect(await searchNearby(viewer)).toMatchObject([{ distanceKm: null, cityName: 'Lisbon' }]);
});

test('Off removes him from the Nearby grid of others', async () => {
  const [member, viewer] = [await server.createMember(), await server.createMember()];
  await sendLocation(member, { mode: 'off' }).expect(200);
  expect(await searchNearby(viewer)).toEqual([]);
});

test('Off shows neither distance nor city on his profile', async () => {
  const [member, viewer] = [await server.createMember(), await server.createMember()];
  await sendLocation(member, { mode: 'off' });
  const response = await viewer.api.get(`/members/${member.id}`);
  expect(response.body).toMatchObject({ distanceKm: null, cityName: null });
});

test('in Off, he still browses from the center of his city', async () => {
  const [member, nearbyMember] = [await server.createMember(), await server.createMember()];
  await sendLocation(member, { mode: 'off' });
  expect(await searchNearby(member)).toMatchObject([{ id: nearbyMember.id, distanceKm: 3 }]);
});

test.each(['city', 'off'])(
  'mode %s replaces his cell with the center of his city',
  async (mode) => {
    const member = await server.createMember();
    await sendLocation(member, { mode });
    expect(await getStoredLocation(server, member)).toMatchObject({ mode, ...LISBON_CENTER });
  },
);

test.each(['city', 'off'])('he can change his city in mode %s', async (mode) => {
  const member = await server.createMember({ mode });
  const response = await sendLocation(member, { mode, cityId: cityIds.porto });
  expect(response.body.location).toMatchObject({ mode, cityName: 'Porto' });
});

test('he can hide although the city list no longer has his city', async () => {
  const member = await server.createMember({ cityId: 1 });
  const response = await sendLocation(member, { mode: 'off' });
  expect(response.body.location).toMatchObject({ mode: 'off', cityName: 'Lisbon' });
});

test('switching to Approximate requires a position', async () => {
  const member = await server.createMember({ mode: 'city' });
  const response = await sendLocation(member, { mode: 'approximate' });
  expect([response.status, response.body.code]).toEqual([409, 'position_required']);
});

test('confirming Approximate without a position keeps his cell', async () => {
  const member = await server.createMember(positions.porto);
  await sendLocation(member, { mode: 'approximate' }).expect(200);
  expect(await getStoredLocation(server, member)).toMatchObject({ latitudeE2: 4117 });
});

test('a position that races Off never lists him again', async () => {
  const [member, viewer] = [await server.createMember(), await server.createMember()];
  const sendPositions = () => [1, 2, 3].map(() => sendPosition(member, positions.lisbon));
  await Promise.all([
    ...sendPositions(),
    sendLocation(member, { mode: 'off' }),
    ...sendPositions(),
  ]);
  expect(await searchNearby(viewer)).toEqual([]);
});

test.each([
  ['mode', { mode: 'exact' }],
  ['cityId', { mode: 'city', cityId: 1 }],
  ['position.latitude', { mode: 'approximate', position: { latitude: 91, longitude: 0 } }],
  ['position.longitude', { mode: 'approximate', position: { latitude: 0, longitude: '9' } }],
])('an invalid %s is refused by name', async (parameter, update) => {
  const response = await sendLocation(await server.createMember(), update);
  expect([response.status, response.body.details.parameter]).toEqual([400, parameter]);
});
