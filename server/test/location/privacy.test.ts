import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sendText } from '../chat/support.js';
import { dumpDatabase } from '../support/database-dump.js';
import { addFavorite } from '../support/members.js';
import { setUpTestServer, type TestMember } from '../support/test-server.js';
import { cityIds, positions, sendLocation, sendPosition } from './support.js';

const server = setUpTestServer();

const CELL = { latitude: 38.77, longitude: -9.19 };
/** `CELL` in degrees or in hundredths, and not as a part of an id or a longer number. */
const CELL_PATTERN = /(?<![\w.-])(38\.?77|-9\.?19)(?![\w-])/;
const BIRTH_DATE = '1988-03-27';

/** Relates the two members in every way that puts `member` in one of the viewer's lists. */
async function createRelatedMembers() {
  const member = await server.createMember({ ...CELL, birthDate: BIRTH_DATE });
  const viewer = await server.createMember({ isPremium: true });
  await addFavorite(viewer, member);
  await member.api.post(`/members/${viewer.id}/views`).expect(204);
  await member.api.post('/feed/posts').send({ id: randomUUID(), text: 'Coffee?' }).expect(204);
  await sendText(server, member, viewer, 'Hello');
  return { member, viewer };
}

/** Every response that tells the viewer about `member`. */
async function readResponses(viewer: TestMember, member: TestMember) {
  const nearby = { mode: 'nearby', radiusKm: 50, filters: {} };
  const explore = { ...nearby, mode: 'explore', cityId: cityIds.lisbon };
  const requests = [
    viewer.api.post('/discover/search').send(nearby),
    viewer.api.post('/discover/search').send(explore),
    viewer.api.post('/discover/count').send({ ...nearby, radiusKm: 5 }),
    viewer.api.get(`/members/${member.id}`),
    viewer.api.get('/favorites'),
    viewer.api.get('/viewers'),
    viewer.api.get('/conversations'),
    viewer.api.get('/feed').query({ radiusKm: 50 }),
  ];
  const responses = await Promise.all(requests.map((request) => request.expect(200)));
  return responses.map((response) => response.body);
}

test('moving within a cell changes nothing in any response to others', async () => {
  const { member, viewer } = await createRelatedMembers();
  await sendPosition(member, { latitude: 38.7651, longitude: -9.1949 }).expect(200);
  const expected = await readResponses(viewer, member);
  await sendPosition(member, { latitude: 38.7749, longitude: -9.1851 }).expect(200);
  expect(await readResponses(viewer, member)).toEqual(expected);
});

test('moving to another cell does change the responses to others', async () => {
  const { member, viewer } = await createRelatedMembers();
  const earlierResponses = await readResponses(viewer, member);
  await sendPosition(member, { latitude: 38.74, longitude: -9.15 }).expect(200);
  expect(await readResponses(viewer, member)).not.toEqual(earlierResponses);
});

test.each(['city', 'off'])('a position in mode %s changes no response to others', async (mode) => {
  const { member, viewer } = await createRelatedMembers();
  await sendLocation(member, { mode }).expect(200);
  const expected = await readResponses(viewer, member);
  await sendPosition(member, positions.porto).expect(200);
  expect(await readResponses(viewer, member)).toEqual(expected);
});

test.each(['city', 'off'])('a position in mode %s is stored nowhere', async (mode) => {
  const member = await server.createMember();
  await sendLocation(member, { mode, position: CELL }).expect(200);
  await sendPosition(member, CELL).expect(200);
  expect(await dumpDatabase(server.context.database)).not.toMatch(CELL_PATTERN);
});

test('CELL_PATTERN matches the current cell in the database dump', async () => {
  await createRelatedMembers();
  expect(await dumpDatabase(server.context.database)).toMatch(CELL_PATTERN);
});

test.each([{ mode: 'approximate', position: positions.porto }, { mode: 'city' }, { mode: 'off' }])(
  'no table holds the previous cell after a change to $mode',
  async (update) => {
    const { member } = await createRelatedMembers();
    await sendLocation(member, update).expect(200);
    expect(await dumpDatabase(server.context.database)).not.toMatch(CELL_PATTERN);
  },
);

test("no response or event holds another member's coordinates, birth date or email", async () => {
  const { member, viewer } = await createRelatedMembers();
  const text = JSON.stringify([await readResponses(viewer, member), server.busMessages]);
  expect(text).toContain(member.id);
  expect(text).not.toMatch(CELL_PATTERN);
  expect(text).not.toMatch(/latitude|longitude/i);
  expect(text).not.toContain(BIRTH_DATE);
  expect(text).not.toContain(member.email);
});

test('a position is not logged', async () => {
  await sendPosition(await server.createMember(), CELL).expect(200);
  expect(server.logLines.join()).not.toMatch(/38\.77|-9\.19/);
});
