import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { routes } from '../../src/routes.js';
import { createStatus } from '../feed/support.js';
import {
  createReportMembers,
  decideReport,
  listQueue,
  reportMember,
  sendReport,
} from '../reports/support.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

const moderatorRoutes = routes.filter(({ path }) => path.startsWith('/moderation'));

test.each(moderatorRoutes)('a member gets 403 on $method $path', async ({ method, path }) => {
  const member = await server.createMember({ isPremium: true });
  const response = await member.api[method](path.replace(/\{\w+\}/, randomUUID()));
  expect([response.status, response.body.code]).toEqual([403, 'forbidden']);
});

test('the queue has underage reports first, then the oldest, across pages', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  const reportIds = [];
  for (const reason of [...Array(22).fill('spam'), 'underage']) {
    reportIds.push(await reportMember(reporter, target, { reason }));
    server.clock.advance(1);
  }
  const { body: firstPage } = await moderator.api.get('/moderation/reports');
  const { body: secondPage } = await moderator.api
    .get('/moderation/reports')
    .query({ cursor: firstPage.nextCursor });

  const queuedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect(queuedIds).toEqual([reportIds.at(-1), ...reportIds.slice(0, -1)]);
});

test("the queue reveals neither the reporter nor the target's private details", async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  await reportMember(reporter, target);
  const queueText = JSON.stringify(await listQueue(moderator));
  for (const value of [reporter.id, 'Rafael', target.email, '1995-01-01', 'Lisbon']) {
    expect(queueText).not.toContain(value);
  }
});

test('a moderator cannot see a report about himself', async () => {
  const { reporter, moderator } = await createReportMembers(server);
  await reportMember(reporter, moderator);
  expect(await listQueue(moderator)).toEqual([]);
});

test('a moderator cannot decide a report about himself', async () => {
  const { reporter, moderator } = await createReportMembers(server);
  const reportId = await reportMember(reporter, moderator);
  await decideReport(moderator, reportId, { kind: 'dismiss' }).expect(404);
});

test("a report shows the member's history", async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  await decideReport(moderator, await reportMember(reporter, target), {
    kind: 'warn',
    reason: 'spam',
  });
  await reportMember(reporter, target);
  expect(await listQueue(moderator)).toMatchObject([
    { member: { displayName: 'Emil', warningCount: 1, suspensionCount: 0, reportCount: 2 } },
  ]);
});

test('two moderators who act on one report apply one action', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  const otherModerator = await server.createMember({ role: 'moderator' });
  const reportId = await reportMember(reporter, target);

  const responses = await Promise.all([
    decideReport(moderator, reportId, { kind: 'warn', reason: 'spam' }),
    decideReport(otherModerator, reportId, { kind: 'suspend', reason: 'spam' }),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  expect((await moderator.api.get('/moderation/actions')).body.items).toHaveLength(1);
});

test('an action is logged with its moderator', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  await decideReport(moderator, await reportMember(reporter, target), { kind: 'dismiss' });
  await decideReport(moderator, await reportMember(target, reporter), { kind: 'dismiss' });

  const response = await moderator.api.get('/moderation/actions').query({ memberId: target.id });
  expect(response.body.items).toMatchObject([
    { kind: 'dismiss', memberName: 'Emil', moderatorId: moderator.id, moderatorName: 'Alex' },
  ]);
});

test.each([
  [{ kind: 'warn', reason: 'spam' }, 0],
  [{ kind: 'dismiss' }, 1],
])('the decision %o leaves %i reported posts in the feed', async (decision, postCount) => {
  const { reporter, target, moderator } = await createReportMembers(server);
  const postId = await createStatus(target, 'Buy my course');
  const id = randomUUID();
  await sendReport(reporter, { kind: 'post', memberId: target.id, postId }, { id });
  await decideReport(moderator, id, decision).expect(204);
  expect((await reporter.api.get('/feed')).body.posts).toHaveLength(postCount);
});
