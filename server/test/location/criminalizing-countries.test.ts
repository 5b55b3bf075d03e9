import { expect, test } from 'vitest';
import { dumpDatabase } from '../support/database-dump.js';
import { setUpTestServer } from '../support/test-server.js';
import {
  cityIds,
  isListed,
  positions,
  searchNearby,
  sendLocation,
  sendPosition,
} from './support.js';

const server = setUpTestServer();

/** In Russia. Its assigned city is Narva, in Estonia. */
const ivangorod = { latitude: 59.37, longitude: 28.22 };

async function createMemberInDubai() {
  const member = await server.createMember();
  await sendPosition(member, positions.dubai).expect(200);
  return member;
}

async function createListedMemberInDubai() {
  const member = await createMemberInDubai();
  const update = { mode: 'approximate', position: positions.dubai, acknowledgedCountryCode: 'AE' };
  await sendLocation(member, update).expect(200);
  return member;
}

test('arriving sets the mode to Off and names the country', async () => {
  const response = await sendPosition(await server.createMember(), positions.dubai);
  expect(response.body.location).toMatchObject({
    mode: 'off',
    cityName: 'Dubai',
    protectedCountryCode: 'AE',
    protectedCountryName: 'United Arab Emirates',
  });
});

test('arriving never lists him, even to searches that run at the same time', async () => {
  const member = await server.createMember();
  const nearbyMember = await server.createMember(positions.dubai);
  const searches = Array.from({ length: 10 }, () => searchNearby(nearbyMember));
  const [, ...grids] = await Promise.all([sendPosition(member, positions.dubai), ...searches]);
  expect([...grids, await searchNearby(nearbyMember)].flat()).toEqual([]);
});

test('arriving does not store his cell', async () => {
  await createMemberInDubai();
  expect(await dumpDatabase(server.context.database)).not.toMatch(/:(2511|5521),/);
});

test('choosing a city there sets the mode to Off', async () => {
  const member = await server.createMember({ mode: 'city' });
  const response = await sendLocation(member, { mode: 'city', cityId: cityIds.dubai });
  expect(response.body.location).toMatchObject({ mode: 'off', protectedCountryCode: 'AE' });
});

test('the nearest place decides when the assigned city is across the border', async () => {
  const response = await sendPosition(await server.createMember(), ivangorod);
  expect(response.body.location).toMatchObject({
    mode: 'off',
    cityName: 'Narva',
    protectedCountryCode: 'RU',
  });
});

test('choosing City only for a city across the border still needs the warning', async () => {
  const member = await server.createMember();
  await sendPosition(member, ivangorod).expect(200);
  const response = await sendLocation(member, { mode: 'city' });
  expect(response.body.location).toMatchObject({ mode: 'off', protectedCountryCode: 'RU' });
});

test('the assigned city decides when the nearest place is across the border', async () => {
  const maeSai = { latitude: 20.43, longitude: 99.88 };
  const response = await sendPosition(await server.createMember(), maeSai);
  expect(response.body.location).toMatchObject({ mode: 'off', protectedCountryCode: 'MM' });
});

test('he can still browse', async () => {
  const nearbyMember = await server.createMember(positions.dubai);
  expect(await searchNearby(await createMemberInDubai())).toMatchObject([{ id: nearbyMember.id }]);
});

test.each([
  { mode: 'approximate', position: positions.dubai },
  { mode: 'city', cityId: cityIds.dubai },
])('a retried request for $mode does not count as his choice', async (update) => {
  const member = await server.createMember();
  await sendLocation(member, update).expect(200);
  await sendLocation(member, update).expect(200);
  expect(await isListed(server, member)).toBe(false);
});

test('a mode that he chooses after the warning stands as he moves in that country', async () => {
  const response = await sendPosition(await createListedMemberInDubai(), positions.abuDhabi);
  expect(response.body.location).toMatchObject({ mode: 'approximate', cityName: 'Abu Dhabi' });
});

test('after the warning he can switch to City only without another one', async () => {
  const response = await sendLocation(await createListedMemberInDubai(), { mode: 'city' });
  expect(response.body.location.mode).toBe('city');
});

test('his choice does not carry over to another listed country', async () => {
  const response = await sendPosition(await createListedMemberInDubai(), positions.riyadh);
  expect(response.body.location).toMatchObject({ mode: 'off', protectedCountryCode: 'SA' });
});

test('an acknowledgement of another country does not list him', async () => {
  const member = await createMemberInDubai();
  await sendLocation(member, {
    mode: 'city',
    cityId: cityIds.riyadh,
    acknowledgedCountryCode: 'AE',
  });
  expect(await isListed(server, member)).toBe(false);
});

test('leaving the country does not turn his location back on', async () => {
  const response = await sendPosition(await createMemberInDubai(), positions.lisbon);
  expect(response.body.location.mode).toBe('off');
});

test('the country is forgotten once he has left it', async () => {
  const response = await sendPosition(await createListedMemberInDubai(), positions.lisbon);
  expect(response.body.location).toMatchObject({ mode: 'approximate', protectedCountryCode: null });
});

test('a member who was there before the country was listed is hidden at his next position', async () => {
  const member = await server.createMember(positions.dubai);
  await sendPosition(member, positions.dubai);
  expect(await isListed(server, member)).toBe(false);
});
