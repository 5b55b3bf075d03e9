import { expect, test } from 'vitest';
import { createMember } from '../../dev/create-member.js';
import { inviteCodes } from '../../src/database/schema/invites.js';
import { runTransaction } from '../../src/database/transaction.js';
import { acceptInvite } from '../../src/modules/invites/invites.service.js';
import { addDuration, DAY_MS } from '../../src/utils/time.js';
import { getPoints, updateUser } from '../support/members.js';
import { setUpTestServer, START_TIME } from '../support/test-server.js';

const server = setUpTestServer();

const CODE = 'AB10CD23';

async function createInviter() {
  const inviter = await server.createMember();
  await server.context.database.insert(inviteCodes).values({ userId: inviter.id, code: CODE });
  return inviter;
}

async function joinWithCode(code = CODE, email?: string) {
  const invitee = await createMember(server.context, { email });
  await runTransaction(server.context.database, (transaction) =>
    acceptInvite(transaction, { inviteeId: invitee.id, code, now: server.clock.now() }),
  );
  return invitee;
}

const joinInParallel = (length: number) =>
  Promise.all(Array.from({ length }, () => joinWithCode()));

test('parallel first requests get the same code', async () => {
  const member = await server.createMember();
  const responses = await Promise.all(Array.from({ length: 5 }, () => member.api.get('/invites')));
  const codes = new Set(responses.map(({ body }) => body.code));
  expect([...codes]).toEqual([expect.stringMatching(/^[0-9A-Z]{8}$/)]);
});

test('an accepted invite gives 100 points to the inviter alone', async () => {
  const inviter = await server.createMember();
  const invitee = await joinWithCode((await inviter.api.get('/invites')).body.code);
  expect([await getPoints(server, inviter), await getPoints(server, invitee)]).toEqual([100, 0]);
});

test.each([' ab10 cd23\n', 'AB10-CD23', 'ABlO–CD23', 'ABIOCD23.', 'ＡＢ１０ＣＤ２３'])(
  'the code is accepted when typed as %j',
  async (typedCode) => {
    const inviter = await createInviter();
    await joinWithCode(typedCode);
    expect(await getPoints(server, inviter)).toBe(100);
  },
);

test.each(['ZZZZZZZZ', 'AB10CD2', 'ÁB10CD23', '🙂'])('the code %j is refused', async (code) => {
  await createInviter();
  await expect(joinWithCode(code)).rejects.toMatchObject({ code: 'invite_invalid' });
});

test("a suspended member's code is refused", async () => {
  await updateUser(server, await createInviter(), { status: 'suspended' });
  await expect(joinWithCode()).rejects.toMatchObject({ code: 'invite_invalid' });
});

test('an email address is rewarded once, even after its account is deleted', async () => {
  const inviter = await createInviter();
  const invitee = await joinWithCode();
  await updateUser(server, invitee, { status: 'deleted', authSubject: null });
  await joinWithCode(CODE, invitee.email);
  expect(await getPoints(server, inviter)).toBe(100);
});

test('12 parallel invitees earn 10 rewards', async () => {
  const inviter = await createInviter();
  await joinInParallel(12);
  expect(await getPoints(server, inviter)).toBe(1000);
});

test('an inviter at his limit is told when rewards resume', async () => {
  const inviter = await createInviter();
  await joinInParallel(11);
  expect((await inviter.api.get('/invites')).body).toEqual({
    code: CODE,
    acceptedCount: 11,
    rewardsResumeAt: addDuration(START_TIME, 30 * DAY_MS).toJSON(),
  });
});

test('rewards resume after 30 days', async () => {
  const inviter = await createInviter();
  await joinInParallel(10);
  server.clock.advance(30 * DAY_MS);
  await joinWithCode();
  expect(await getPoints(server, inviter)).toBe(1100);
});
