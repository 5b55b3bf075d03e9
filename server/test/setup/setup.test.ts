import { expect, test } from 'vitest';
import { feedPosts } from '../../src/database/schema/feed.js';
import { runTransaction } from '../../src/database/transaction.js';
import { createAccount } from '../../src/modules/auth/auth.service.js';
import { cityIds, isListed, positions, searchNearby, sendLocation } from '../location/support.js';
import { getPoints } from '../support/members.js';
import { createPhoto } from '../support/photos.js';
import { setUpTestServer, type TestMember } from '../support/test-server.js';

const server = setUpTestServer();

async function createPendingMember({ hasName = true, hasPhoto = true } = {}) {
  const account = { email: 'rui@lapel.example', birthDate: '1995-01-01' };
  const id = await runTransaction(server.context.database, (transaction) =>
    createAccount(server.context, transaction, account),
  );
  const pendingMember = await server.signIn({ id, email: account.email });
  if (hasName)
    await pendingMember.api.patch('/me/profile').send({ displayName: 'Rui' }).expect(200);
  if (hasPhoto) await createPhoto(server.context, id, { state: 'pending' });
  return pendingMember;
}

function completeSetup(pendingMember: TestMember, choices = {}) {
  return pendingMember.api.post('/me/setup').send({
    location: { mode: 'approximate', position: positions.lisbon },
    showInExplore: true,
    showInViewers: true,
    announceJoin: false,
    ...choices,
  });
}

const countPosts = () => server.context.database.$count(feedPosts);

async function createInviter() {
  const inviter = await server.createMember();
  return { id: inviter.id, code: (await inviter.api.get('/invites')).body.code };
}

test('he is listed nowhere before he finishes', async () => {
  const pendingMember = await createPendingMember();
  await sendLocation(pendingMember, { mode: 'approximate', position: positions.lisbon }).expect(
    200,
  );
  expect(await searchNearby(await server.createMember())).toEqual([]);
});

test('finishing lists him nearby', async () => {
  await completeSetup(await createPendingMember()).expect(200);
  expect(await searchNearby(await server.createMember())).toMatchObject([{ displayName: 'Rui' }]);
});

test('a new session resumes with everything that he entered', async () => {
  const pendingMember = await createPendingMember();
  await sendLocation(pendingMember, { mode: 'city', cityId: cityIds.porto });
  const response = await (await server.signIn(pendingMember)).api.get('/me');
  expect(response.body).toMatchObject({
    isSetupComplete: false,
    profile: { displayName: 'Rui' },
    photos: [{ state: 'pending' }],
    location: { mode: 'city', cityName: 'Porto' },
  });
});

test('his "Who sees you" choices are saved', async () => {
  const response = await completeSetup(await createPendingMember(), {
    location: { mode: 'off', cityId: cityIds.lisbon },
    showInExplore: false,
    showInViewers: false,
  });
  expect(response.body).toMatchObject({
    isSetupComplete: true,
    location: { mode: 'off' },
    privacy: { showInExplore: false, showInViewers: false, messageFrom: 'everyone' },
  });
});

test.each([
  ['displayName', { hasName: false }],
  ['photos', { hasPhoto: false }],
])('finishing without %s is refused by name', async (parameter, options) => {
  const response = await completeSetup(await createPendingMember(options));
  expect(response.body).toMatchObject({ code: 'setup_incomplete', details: { parameter } });
});

test('finishing without a city or a position is refused by name', async () => {
  const response = await completeSetup(await createPendingMember(), { location: { mode: 'off' } });
  expect([response.status, response.body.details.parameter]).toEqual([400, 'cityId']);
});

test('signing up in a criminalizing country neither lists nor announces him', async () => {
  const pendingMember = await createPendingMember();
  const location = { mode: 'approximate', position: positions.dubai };
  await sendLocation(pendingMember, location);
  await completeSetup(pendingMember, { location, announceJoin: true }).expect(200);
  expect([await isListed(server, pendingMember), await countPosts()]).toEqual([false, 0]);
});

test.each([
  [true, 1],
  [false, 0],
])('announceJoin %s makes %i joined posts', async (announceJoin, expectedCount) => {
  await completeSetup(await createPendingMember(), { announceJoin }).expect(200);
  expect(await countPosts()).toBe(expectedCount);
});

test('parallel repeats make one post and reward the inviter once', async () => {
  const [inviter, pendingMember] = [await createInviter(), await createPendingMember()];
  const choices = { announceJoin: true, inviteCode: ` ${inviter.code.toLowerCase()} ` };
  await Promise.all([1, 2, 3].map(() => completeSetup(pendingMember, choices).expect(200)));
  const balance = await getPoints(server, inviter);
  expect([await countPosts(), balance]).toEqual([1, 100]);
});

test('a late repeat does not undo a later privacy change', async () => {
  const pendingMember = await createPendingMember();
  await completeSetup(pendingMember);
  await sendLocation(pendingMember, { mode: 'off' });
  expect((await completeSetup(pendingMember)).body.location.mode).toBe('off');
});

test('a wrong invite code is refused and leaves setup unfinished', async () => {
  const pendingMember = await createPendingMember();
  const response = await completeSetup(pendingMember, { inviteCode: 'WRONG', announceJoin: true });
  expect(response.body.code).toBe('invite_invalid');
  expect((await pendingMember.api.get('/me')).body.isSetupComplete).toBe(false);
});

test('a blank invite code is no code', async () => {
  const response = await completeSetup(await createPendingMember(), { inviteCode: '  ' });
  expect(response.body.isSetupComplete).toBe(true);
});
