import { expect, test } from 'vitest';
import { sendText } from '../chat/support.js';
import { listIds } from '../discover/support.js';
import {
  createReportMembers,
  decideReport,
  reportMember,
  suspendMember,
} from '../reports/support.js';
import { blockMember } from '../support/members.js';
import { requestCode } from '../support/sign-in.js';
import { connectSocket, UNAUTHORIZED_CLOSE_CODE } from '../support/socket-client.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

async function signInByCode(email: string) {
  const credentials = await requestCode(server, email);
  return server.api
    .post('/auth/verify')
    .send({ ...credentials, birthDate: '1995-01-01', termsAccepted: true });
}

test('a suspension closes an open socket', async () => {
  const { target, moderator } = await createReportMembers(server);
  const client = await connectSocket(server, target);
  await suspendMember(moderator, target);
  expect(await client.closed).toBe(UNAUTHORIZED_CLOSE_CODE);
});

test('a suspension ends the session at once', async () => {
  const { target, moderator } = await createReportMembers(server);
  await suspendMember(moderator, target);
  await target.api.get('/me').expect(401);
  await server.api.post('/auth/refresh').send({ refreshToken: target.refreshToken }).expect(401);
});

test('a suspended member leaves the grid', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  await suspendMember(moderator, target);
  expect(await listIds(reporter)).toEqual([moderator.id]);
});

test('only his chat partners are told that he is unavailable', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  await sendText(server, target, reporter);
  await suspendMember(moderator, target);
  expect(server.busMessages.at(-1)).toEqual({
    type: 'deliver',
    memberIds: [reporter.id],
    event: { type: 'member.unavailable', memberId: target.id },
  });
});

test('a chat partner whom he blocked is not told of his suspension', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  await sendText(server, target, reporter);
  await blockMember(target, reporter);
  await suspendMember(moderator, target);
  expect(server.busMessages.at(-1)).toMatchObject({ type: 'deliver', memberIds: [] });
});

test('a suspended member sees the reason after a correct code', async () => {
  const { target, moderator } = await createReportMembers(server);
  await suspendMember(moderator, target);
  expect((await signInByCode(target.email)).body).toMatchObject({
    code: 'account_suspended',
    details: { reason: 'abuse' },
  });
});

test('lifting a suspension restores sign-in', async () => {
  const { target, moderator } = await createReportMembers(server);
  await suspendMember(moderator, target);
  await moderator.api.delete(`/moderation/suspensions/${target.id}`).expect(204);
  expect((await signInByCode(target.email)).body.memberId).toBe(target.id);
});

test('lifting a suspension returns the member to the grid', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  await suspendMember(moderator, target);
  await moderator.api.delete(`/moderation/suspensions/${target.id}`).expect(204);
  expect(await listIds(reporter)).toContain(target.id);
});

test('a suspension can be lifted once', async () => {
  const { target, moderator } = await createReportMembers(server);
  await suspendMember(moderator, target);
  await moderator.api.delete(`/moderation/suspensions/${target.id}`);
  await moderator.api.delete(`/moderation/suspensions/${target.id}`).expect(409);
});

test('the list of suspensions names the member and the reason', async () => {
  const { target, moderator } = await createReportMembers(server);
  await suspendMember(moderator, target);
  expect((await moderator.api.get('/moderation/suspensions')).body.items).toMatchObject([
    { reason: 'abuse', member: { id: target.id, displayName: 'Emil' } },
  ]);
});

test('a suspension outlives the deletion of its account', async () => {
  const { target, moderator } = await createReportMembers(server);
  await suspendMember(moderator, target);
  await server.api
    .post('/auth/delete-account')
    .send(await requestCode(server, target.email))
    .expect(204);
  expect((await signInByCode(target.email)).body.code).toBe('account_suspended');
});

test('a suspension reaches the account that a reported member made after deleting his', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  const reportId = await reportMember(reporter, target);
  await target.api.delete('/me');
  const newAccount = await server.createMember({ email: target.email });
  await decideReport(moderator, reportId, { kind: 'suspend', reason: 'abuse' }).expect(204);
  await newAccount.api.get('/me').expect(401);
});

test('lifting the suspension of a deleted account does not restore that account', async () => {
  const { target, moderator } = await createReportMembers(server);
  await target.api.delete('/me');
  await suspendMember(moderator, target);
  await moderator.api.delete(`/moderation/suspensions/${target.id}`).expect(204);
  await moderator.api.get(`/members/${target.id}`).expect(404);
});
