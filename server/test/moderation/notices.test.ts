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
  const members = await createReportMembers(server);
  const client = await connectSocket(server, members.target);
  await warnTarget(members);
  expect(await client.waitForEvent('account.changed')).toEqual({ type: 'account.changed' });
});

test('a dismissed report gives the member no notice and no event', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  await decideReport(moderator, await reportMember(reporter, target), { kind: 'dismiss' });
  expect((await target.api.get('/notices')).body).toEqual([]);
  expect(server.busMessages).toEqual([]);
});

test('an acknowledged notice is no longer listed', async () => {
  const members = await createReportMembers(server);
  const [notice] = await warnTarget(members);
  await members.target.api.post(`/notices/${notice.id}/acknowledgement`).expect(204);
  expect((await members.target.api.get('/notices')).body).toEqual([]);
});

test("a member cannot acknowledge another member's notice", async () => {
  const members = await createReportMembers(server);
  const [notice] = await warnTarget(members);
  await members.reporter.api.post(`/notices/${notice.id}/acknowledgement`);
  expect((await members.target.api.get('/notices')).body).toEqual([notice]);
});
