import { expect, test } from 'vitest';
import { createReportMembers, decideReport, reportMember } from '../reports/support.js';
import { connectSocket } from '../support/socket-client.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

async function warnTarget({ reporter, target, moderator }) {
  const reportId = await reportMember(reporter, target, { text: 'He wrote to me on Monday' });
  await decideReport(moderator, reportId, { kind: 'warn', reason: 'abuse' });
  return (await target.api.get('/notices')).body;
}

test("a warning holds the moderator's reason and nothing of the report", async () => {
  expect(await warnTarget(await createReportMembers(server))).toEqual([
    { id: expect.any(Number), kind: 'warn', reason: 'abuse', photo: null },
  ]);
});

test("a warning reaches the member's open socket", async () => {
  const parties = await createReportMembers(server);
  const client = await connectSocket(server, parties.target);
  await warnTarget(parties);
  expect(await client.waitForEvent('account.changed')).toEqual({ type: 'account.changed' });
});

test('a dismissed report gives the member no notice and no event', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  await decideReport(moderator, await reportMember(reporter, target), { kind: 'dismiss' });
  expect((await target.api.get('/notices')).body).toEqual([]);
  expect(server.busMessages).toEqual([]);
});

test('an acknowledged notice is no longer listed', async () => {
  const parties = await createReportMembers(server);
  const [notice] = await warnTarget(parties);
  await parties.target.api.post(`/notices/${notice.id}/acknowledgement`).expect(204);
  expect((await parties.target.api.get('/notices')).body).toEqual([]);
});

test("a member cannot acknowledge another member's notice", async () => {
  const parties = await createReportMembers(server);
  const [notice] = await warnTarget(parties);
  await parties.reporter.api.post(`/notices/${notice.id}/acknowledgement`);
  expect((await parties.target.api.get('/notices')).body).toEqual([notice]);
});
