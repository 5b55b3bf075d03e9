import { expect, test } from 'vitest';
import { removePhotoFiles } from '../../src/modules/photos/photo-storage.js';
import { createReportMembers, listQueue, reportMember } from '../reports/support.js';
import { createPhoto } from '../support/photos.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

/** What an interrupted removal, or a restored backup, can leave. */
async function createPhotoWithoutFiles(memberId: string) {
  const photo = await createPhoto(server.context, memberId);
  await removePhotoFiles(server.context, photo.id);
  return photo;
}

test('a photo without files is unavailable, not an outage', async () => {
  const member = await server.createMember();
  const photo = await createPhotoWithoutFiles(member.id);
  const response = await member.api.get(`/photos/${photo.id}`);
  expect([response.status, response.body.code]).toEqual([404, 'member_unavailable']);
});

test('a report is stored with the photos that have files', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  await createPhotoWithoutFiles(target.id);
  const intactPhoto = await createPhoto(server.context, target.id);
  await reportMember(reporter, target);
  expect(await listQueue(moderator)).toMatchObject([
    { photos: [{ sourcePhotoId: intactPhoto.id }] },
  ]);
});
