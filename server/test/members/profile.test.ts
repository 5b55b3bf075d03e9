import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { MemberOptions } from '../../dev/create-member.js';
import { profileViews } from '../../src/database/schema/views.js';
import { updateUser } from '../support/members.js';
import { createPhoto } from '../support/photos.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

async function getProfile(options: MemberOptions = {}, requesterOptions: MemberOptions = {}) {
  const member = await server.createMember(options);
  const requester = await server.createMember(requesterOptions);
  return (await requester.api.get(`/members/${member.id}`)).body;
}

test('a profile holds its public fields and no coordinates, birth date or email', async () => {
  const fields: MemberOptions = {
    displayName: 'Rui 😀',
    bio: 'Olá 😀',
    tags: ['coffee', 'hiking'],
    lookingFor: ['dates'],
    heightCm: 181,
    bodyType: 'athletic',
    position: 'side',
    relationship: 'single',
    languages: ['pt', 'en'],
  };
  expect(await getProfile({ ...fields, birthDate: '1999-02-03', inactiveMinutes: 150 })).toEqual({
    ...fields,
    id: expect.any(String),
    age: 31,
    photo: null,
    photos: [],
    isOnline: false,
    inactiveMinutes: 120,
    distanceKm: 1,
    cityName: null,
    isFavorite: false,
  });
});

test('the distance across the antimeridian is 3 km', async () => {
  const profile = await getProfile(
    { latitude: 0, longitude: 179.99 },
    { latitude: 0, longitude: -179.99 },
  );
  expect(profile.distanceKm).toBe(3);
});

test('a distant member shows his city beside the distance', async () => {
  const profile = await getProfile({ latitude: 19.43, longitude: -99.13, cityName: 'Mexico City' });
  expect(profile).toMatchObject({ distanceKm: expect.closeTo(8670, -2), cityName: 'Mexico City' });
});

test('mode city shows the city and no distance', async () => {
  expect(await getProfile({ mode: 'city' })).toMatchObject({
    distanceKm: null,
    cityName: 'Lisbon',
  });
});

test('mode off shows no city and no distance', async () => {
  expect(await getProfile({ mode: 'off' })).toMatchObject({ distanceKm: null, cityName: null });
});

test('only approved profile photos are listed', async () => {
  const member = await server.createMember();
  await createPhoto(server.context, member.id, { state: 'pending' });
  await createPhoto(server.context, member.id, { state: 'hidden' });
  await createPhoto(server.context, member.id, { purpose: 'chat' });
  const { id, thumbhash } = await createPhoto(server.context, member.id);
  const requester = await server.createMember();
  expect((await requester.api.get(`/members/${member.id}`)).body.photos).toEqual([
    { id, thumbhash },
  ]);
});

test('reading a profile records no view', async () => {
  await getProfile();
  expect(await server.context.database.$count(profileViews)).toBe(0);
});

test.each([
  ['suspended', { status: 'suspended' }],
  ['deleted', { status: 'deleted' }],
  ['still in setup', { setupCompletedAt: null }],
] as const)('a member who is %s answers as an unknown id does', async (_description, changes) => {
  const member = await server.createMember();
  await updateUser(server, member, changes);
  const { api } = await server.createMember();
  const expected = await api.get(`/members/${randomUUID()}`).expect(404);
  expect((await api.get(`/members/${member.id}`).expect(404)).body).toEqual(expected.body);
});

test('a malformed id names the parameter', async () => {
  const response = await (await server.createMember()).api.get('/members/bruno');
  expect([response.status, response.body.details.parameter]).toEqual([400, 'memberId']);
});
