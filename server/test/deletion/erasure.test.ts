import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { feedPosts } from '../../src/database/schema/feed.js';
import { pendingErasures } from '../../src/database/schema/moderation.js';
import { eraseDeletedAccountsJob } from '../../src/modules/deletion/deletion.jobs.js';
import { sendText } from '../chat/support.js';
import { createReportMembers, listQueue, reportMember, suspendMember } from '../reports/support.js';
import { dumpDatabase } from '../support/database-dump.js';
import { blockMember } from '../support/members.js';
import { createPhoto, listMediaFiles } from '../support/photos.js';
import { requestCode } from '../support/sign-in.js';
import { setUpTestServer } from '../support/test-server.js';
import { createMemberWithData, personalValues, runFinalErasure } from './support.js';

const server = setUpTestServer();

async function deleteAndErase(member) {
  await member.api.delete('/me').expect(204);
  await runFinalErasure(server);
}

test('deletion hides the member before the job runs', async () => {
  const { member, partner } = await createMemberWithData(server);
  await member.api.delete('/me').expect(204);
  await partner.api.get(`/members/${member.id}`).expect(404);
});

test('deletion ends the session before the job runs', async () => {
  const { member } = await createMemberWithData(server);
  await member.api.delete('/me').expect(204);
  await member.api.get('/me').expect(401);
});

test('no table holds his email, name, photos, location or posts', async () => {
  const { member, photoIds } = await createMemberWithData(server);
  const values = [
    ...Object.values(personalValues),
    ...photoIds,
    '"latitude_e_2":5986',
    'push-token',
  ];
  const listStoredValues = async () => {
    const dump = await dumpDatabase(server.context.database);
    return values.filter((value) => dump.includes(value));
  };
  expect(await listStoredValues()).toEqual(values);
  await deleteAndErase(member);
  expect(await listStoredValues()).toEqual([]);
});

test('his id remains only in the tables that outlive him', async () => {
  const { member } = await createMemberWithData(server);
  await deleteAndErase(member);
  const tables = Object.entries(JSON.parse(await dumpDatabase(server.context.database)));
  const tableNames = tables
    .filter(([, rows]) => JSON.stringify(rows).includes(member.id))
    .map(([tableName]) => tableName);
  expect(tableNames).toEqual([
    'conversations',
    'gift_sends',
    'messages',
    'participants',
    'point_entries',
    'users',
  ]);
});

test('no file of his remains', async () => {
  const { member } = await createMemberWithData(server);
  await deleteAndErase(member);
  expect(await listMediaFiles(server.context)).toEqual([]);
});

test("the other member's chat keeps the text, from a deleted member", async () => {
  const { member, partner, conversationId } = await createMemberWithData(server);
  await deleteAndErase(member);

  expect((await partner.api.get('/conversations')).body.items).toMatchObject([{ member: null }]);
  const { body } = await partner.api.get(`/conversations/${conversationId}/messages`);
  expect(body.items.slice(0, 2)).toMatchObject([
    { body: 'See you on Friday' },
    { kind: 'photo', photo: null },
  ]);
});

test('his gift note leaves the chat before the job runs', async () => {
  const { member, partner, conversationId } = await createMemberWithData(server);
  await member.api.delete('/me').expect(204);
  const response = await partner.api.get(`/conversations/${conversationId}/messages`).expect(200);
  expect(response.body.items.at(-1).gift).toMatchObject({ note: null });
});

test('an erasure that fails is finished by the next run', async () => {
  const { member } = await createMemberWithData(server);
  vi.spyOn(server.context.mediaStore, 'remove').mockRejectedValueOnce(new Error('disk failure'));
  await deleteAndErase(member);
  expect(await listMediaFiles(server.context)).not.toEqual([]);

  await eraseDeletedAccountsJob.run(server.context);
  expect(await listMediaFiles(server.context)).toEqual([]);
  expect(await server.context.database.$count(pendingErasures)).toBe(0);
});

test('a write that was in progress during the first run is erased by the final one', async () => {
  const member = await server.createMember();
  await member.api.delete('/me');
  await eraseDeletedAccountsJob.run(server.context);
  await server.context.database.insert(feedPosts).values({
    id: randomUUID(),
    userId: member.id,
    kind: 'status',
    text: 'Late post',
    createdAt: server.clock.now(),
  });
  await runFinalErasure(server);
  expect(await dumpDatabase(server.context.database)).not.toContain('Late post');
});

test('report evidence outlives him', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  await createPhoto(server.context, target.id);
  await reportMember(reporter, target);
  await deleteAndErase(target);

  const [report] = await listQueue(moderator);
  expect(report).toMatchObject({
    member: { status: 'deleted', displayName: null },
    evidence: { profile: { displayName: 'Emil' } },
  });
  await moderator.api.get(`/photos/${report.photos[0].id}?size=full`).expect(200);
});

test.each(['blocker', 'blocked'])(
  'a blocked chat stays hidden when the %s deletes',
  async (role) => {
    const { reporter, target } = await createReportMembers(server);
    await sendText(server, target, reporter);
    await blockMember(target, reporter);
    const [deleted, remaining] = role === 'blocker' ? [target, reporter] : [reporter, target];
    await deleteAndErase(deleted);
    expect((await remaining.api.get('/conversations')).body.items).toEqual([]);
  },
);

test("a suspended member's chat stays hidden when he deletes", async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  await sendText(server, target, reporter);
  await suspendMember(moderator, target);
  await server.api
    .post('/auth/delete-account')
    .send(await requestCode(server, target.email))
    .expect(204);
  expect((await reporter.api.get('/conversations')).body.items).toEqual([]);
});

test('the erasure leaves a new account with the same address alone', async () => {
  const member = await server.createMember();
  await member.api.delete('/me');
  const newAccount = await server.createMember({ email: member.email });
  await runFinalErasure(server);
  await newAccount.api.get('/me').expect(200);
});
