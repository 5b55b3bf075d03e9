import { expect, test } from 'vitest';
import { sendPhoto } from '../chat/support.js';
import {
  createReportMembers,
  decideReport,
  getMessageSubject,
  listQueue,
  reportMember,
  sendReport,
  suspendMember,
} from '../reports/support.js';
import { createPhoto } from '../support/photos.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

function decidePhoto(moderator, photo, decision) {
  return moderator.api.post(`/moderation/photos/${photo.id}/decision`).send(decision);
}

function hideReportedPhoto(moderator, reportId, photo) {
  const decision = { kind: 'hidePhoto', reason: 'nudity', sourcePhotoId: photo.id };
  return decideReport(moderator, reportId, decision);
}

const createPendingPhoto = (member) => createPhoto(server.context, member.id, { state: 'pending' });

test('the queue lists pending photos, oldest first', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  await createPhoto(server.context, target.id);
  const olderPhoto = await createPendingPhoto(target);
  server.clock.advance(1);
  const newerPhoto = await createPendingPhoto(reporter);

  const { body } = await moderator.api.get('/moderation/photos');
  expect(body.items.map(({ id }) => id)).toEqual([olderPhoto.id, newerPhoto.id]);
});

test('the count has pending photos only', async () => {
  const { target, moderator } = await createReportMembers(server);
  await createPhoto(server.context, target.id);
  await createPendingPhoto(target);
  expect((await moderator.api.get('/moderation/counts')).body.photoCount).toBe(1);
});

test("the queue leaves out a suspended member's photos", async () => {
  const { target, moderator } = await createReportMembers(server);
  await createPendingPhoto(target);
  await suspendMember(moderator, target);
  expect((await moderator.api.get('/moderation/photos')).body.items).toEqual([]);
});

test('an approved photo becomes readable to others', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  const photo = await createPendingPhoto(target);
  await decidePhoto(moderator, photo, { kind: 'approvePhoto' }).expect(204);
  await reporter.api.get(`/photos/${photo.id}?size=tile`).expect(200);
});

test('of a concurrent approval and hiding, one applies and is logged', async () => {
  const { target, moderator } = await createReportMembers(server);
  const photo = await createPendingPhoto(target);
  const responses = await Promise.all([
    decidePhoto(moderator, photo, { kind: 'approvePhoto' }),
    decidePhoto(moderator, photo, { kind: 'hidePhoto', reason: 'nudity' }),
  ]);
  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  expect((await moderator.api.get('/moderation/actions')).body.items).toHaveLength(1);
});

test('a hidden photo leaves the profile', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  const photo = await createPendingPhoto(target);
  await decidePhoto(moderator, photo, { kind: 'approvePhoto' });
  await hideReportedPhoto(moderator, await reportMember(reporter, target), photo).expect(204);

  expect((await reporter.api.get(`/members/${target.id}`)).text).not.toContain(photo.id);
});

test('a hidden photo leaves the feed', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  const photo = await createPendingPhoto(target);
  await decidePhoto(moderator, photo, { kind: 'approvePhoto' });
  await hideReportedPhoto(moderator, await reportMember(reporter, target), photo).expect(204);

  expect((await reporter.api.get('/feed')).body.posts).toEqual([]);
});

test('the owner of a hidden photo gets a notice with the photo and the reason', async () => {
  const { target, moderator } = await createReportMembers(server);
  const photo = await createPendingPhoto(target);
  await decidePhoto(moderator, photo, { kind: 'hidePhoto', reason: 'nudity' });
  expect((await target.api.get('/notices')).body).toMatchObject([
    { kind: 'hidePhoto', reason: 'nudity', photo: { id: photo.id } },
  ]);
});

test('the notice of a hidden chat photo does not say which photo it was', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  const message = await sendPhoto(server, target, reporter);
  await sendReport(reporter, getMessageSubject(message));
  const [report] = await listQueue(moderator);
  await hideReportedPhoto(moderator, report.id, message.photo).expect(204);
  expect((await target.api.get('/notices')).body).toMatchObject([{ photo: null }]);
});

test('a photo outside the report cannot be hidden, and the report stays open', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  const photo = await createPhoto(server.context, reporter.id);
  await hideReportedPhoto(moderator, await reportMember(reporter, target), photo).expect(400);
  expect(await listQueue(moderator)).toHaveLength(1);
});
