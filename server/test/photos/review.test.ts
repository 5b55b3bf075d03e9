import { expect, test } from 'vitest';
import { approvePhoto } from '../../src/modules/photos/photo-review.js';
import { createPhoto } from '../support/photos.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

async function approveNewPhoto() {
  const owner = await server.createMember();
  const photo = await createPhoto(server.context, owner.id, { state: 'pending' });
  await approvePhoto(server.context, photo.id);
  return photo;
}

test('an approved first photo becomes the main photo', async () => {
  const { id, thumbhash, userId } = await approveNewPhoto();
  const other = await server.createMember();
  expect((await other.api.get(`/members/${userId}`)).body.photo).toEqual({ id, thumbhash });
});

test('an approval is published to the owner', async () => {
  const { userId } = await approveNewPhoto();
  expect(server.busMessages).toContainEqual({
    type: 'deliver',
    memberIds: [userId],
    event: { type: 'account.changed' },
  });
});

test('a hidden photo cannot be approved', async () => {
  const owner = await server.createMember();
  const photo = await createPhoto(server.context, owner.id, { state: 'hidden' });
  await expect(approvePhoto(server.context, photo.id)).rejects.toMatchObject({
    code: 'already_resolved',
  });
});
