import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sendPhoto, sendText } from '../chat/support.js';
import { createStatus } from '../feed/support.js';
import { createPhoto } from '../support/photos.js';
import { setUpTestServer } from '../support/test-server.js';
import {
  createReportMembers,
  getMessageSubject,
  listQueue,
  reportMember,
  sendReport,
} from './support.js';

const server = setUpTestServer();

test('a report keeps the profile as it was', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  await reportMember(reporter, target);
  await target.api.patch('/me/profile').send({ displayName: 'Luca', bio: '' });

  const [report] = await listQueue(moderator);
  expect(report.evidence.profile).toEqual({
    displayName: 'Emil',
    age: 35,
    bio: 'Ask me about savings',
  });
});

test('concurrent reports with one id are stored once', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  await createPhoto(server.context, target.id);
  const id = randomUUID();
  await Promise.all(Array.from({ length: 5 }, () => reportMember(reporter, target, { id })));
  expect(await listQueue(moderator)).toHaveLength(1);
});

test('a reported photo stays readable to a moderator after its owner removes it', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  await createPhoto(server.context, target.id);
  const photo = await createPhoto(server.context, target.id);
  await sendReport(reporter, { kind: 'photo', memberId: target.id, photoId: photo.id });
  await target.api.delete(`/photos/${photo.id}`).expect(204);

  const [{ evidence, photos }] = await listQueue(moderator);
  expect(evidence.reportedPhotoId).toBe(photo.id);
  expect(photos[0]).toMatchObject({ sourcePhotoId: photo.id, canHide: false });
  await moderator.api.get(`/photos/${photos[0].id}?size=full`).expect(200);
});

test('an evidence photo is refused to the reporter and to its subject', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  await createPhoto(server.context, target.id);
  await reportMember(reporter, target);

  const [{ photos }] = await listQueue(moderator);
  await reporter.api.get(`/photos/${photos[0].id}?size=full`).expect(404);
  await target.api.get(`/photos/${photos[0].id}?size=full`).expect(404);
});

test('a reported message comes with the earlier messages and none of the later ones', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  await sendText(server, reporter, target, 'Hello');
  const message = await sendText(server, target, reporter, 'Send money');
  await sendText(server, reporter, target, 'No');
  await sendReport(reporter, getMessageSubject(message));

  const [{ evidence }] = await listQueue(moderator);
  expect(evidence.messages).toMatchObject([
    { text: 'Hello', isFromTarget: false, isReported: false },
    { text: 'Send money', isFromTarget: true, isReported: true },
  ]);
});

test("a reported conversation copies the target's photos and not the reporter's", async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  await sendPhoto(server, reporter, target);
  const { conversationId, photo } = await sendPhoto(server, target, reporter);
  await sendReport(reporter, { kind: 'conversation', conversationId });

  const [{ photos }] = await listQueue(moderator);
  expect(photos).toMatchObject([{ sourcePhotoId: photo.id }]);
});

test('a reported profile reveals no messages', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  await sendText(server, target, reporter);
  await reportMember(reporter, target);
  expect((await listQueue(moderator))[0].evidence.messages).toEqual([]);
});

test('a reported post is kept after its author deletes it', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  const postId = await createStatus(target, 'Buy my course');
  await sendReport(reporter, { kind: 'post', memberId: target.id, postId });
  await target.api.delete(`/feed/posts/${postId}`).expect(204);
  expect((await listQueue(moderator))[0].evidence.post).toEqual({ text: 'Buy my course' });
});

test('a report stands when its post was deleted before it arrived', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  const postId = await createStatus(target, 'Buy my course');
  await target.api.delete(`/feed/posts/${postId}`);
  await sendReport(reporter, { kind: 'post', memberId: target.id, postId }).expect(204);
  expect(await listQueue(moderator)).toMatchObject([{ evidence: { post: null } }]);
});

test("a member cannot report other members' conversation", async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  const message = await sendText(server, target, reporter);
  await sendReport(moderator, getMessageSubject(message)).expect(404);
});

test('a chat photo that was sent to someone else is not copied', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  const { photo } = await sendPhoto(server, target, reporter);
  await sendReport(moderator, { kind: 'photo', memberId: target.id, photoId: photo.id });
  expect((await listQueue(moderator))[0].photos).toEqual([]);
});

test('a member cannot report himself', async () => {
  const member = await server.createMember();
  const response = await sendReport(member, { kind: 'member', memberId: member.id });
  expect([response.status, response.body.details.parameter]).toEqual([400, 'subject']);
});

test('markup and SQL in a report stay text', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  const text = `<script>alert(1)</script>' OR 1=1 -- 😀`;
  await reportMember(reporter, target, { text });
  expect((await listQueue(moderator))[0].text).toBe(text);
});

test('the 31st report in an hour is refused with the time to retry', async () => {
  const { reporter, target } = await createReportMembers(server);
  for (let index = 0; index < 30; index += 1) await reportMember(reporter, target);
  const response = await sendReport(reporter, { kind: 'member', memberId: target.id });
  expect(response.body).toMatchObject({
    code: 'rate_limited',
    details: { limit: 30, retryAfterSeconds: expect.any(Number) },
  });
});
