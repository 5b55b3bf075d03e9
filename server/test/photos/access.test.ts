import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { copyPhotoAsEvidence } from '../../src/modules/photos/photo-storage.js';
import { blockMember, updateUser } from '../support/members.js';
import { createPhoto, updatePhoto } from '../support/photos.js';
import { setUpTestServer, type TestMember } from '../support/test-server.js';

const server = setUpTestServer();
let owner: TestMember;
let other: TestMember;
let moderator: TestMember;

beforeEach(async () => {
  owner = await server.createMember();
  other = await server.createMember();
  moderator = await server.createMember({ role: 'moderator' });
});

/** The statuses that the owner, the other member and the moderator get, in that order. */
function getStatuses(photoId: string) {
  return Promise.all(
    [owner, other, moderator].map(async ({ api }) => (await api.get(`/photos/${photoId}`)).status),
  );
}

test('a photo requires a token', async () => {
  const photo = await createPhoto(server.context, owner.id);
  expect((await server.api.get(`/photos/${photo.id}`)).status).toBe(401);
});

test('a photo is served as WebP that no shared cache stores', async () => {
  const photo = await createPhoto(server.context, owner.id);
  const { headers } = await other.api.get(`/photos/${photo.id}?size=tile`);
  expect(headers).toMatchObject({ 'content-type': 'image/webp', 'cache-control': 'no-store' });
});

test('an unknown size names the parameter', async () => {
  const response = await other.api.get(`/photos/${randomUUID()}?size=original`);
  expect([response.status, response.body.details.parameter]).toEqual([400, 'size']);
});

describe('a profile photo', () => {
  test.each(['pending', 'hidden'] as const)('that is %s is a 404 for others', async (state) => {
    const photo = await createPhoto(server.context, owner.id, { state });
    expect(await getStatuses(photo.id)).toEqual([200, 404, 200]);
  });

  test('that is approved is visible to every member', async () => {
    const photo = await createPhoto(server.context, owner.id);
    expect(await getStatuses(photo.id)).toEqual([200, 200, 200]);
  });

  test('of a suspended member is visible only to moderators', async () => {
    const photo = await createPhoto(server.context, owner.id);
    await updateUser(server, owner, { status: 'suspended' });
    expect(await getStatuses(photo.id)).toEqual([401, 404, 200]);
  });

  test('is hidden from an account that has not finished setup', async () => {
    const photo = await createPhoto(server.context, owner.id);
    await updateUser(server, other, { setupCompletedAt: null });
    expect(await getStatuses(photo.id)).toEqual([200, 404, 200]);
  });

  test('is visible to its owner during setup', async () => {
    const photo = await createPhoto(server.context, owner.id);
    await updateUser(server, owner, { setupCompletedAt: null });
    expect(await getStatuses(photo.id)).toEqual([200, 404, 200]);
  });
});

describe('a chat photo', () => {
  async function createSentPhoto(state: 'approved' | 'hidden' = 'approved') {
    const { id } = await createPhoto(server.context, owner.id, { purpose: 'chat', state });
    await updatePhoto(server.context, id, { recipientId: other.id });
    return id;
  }

  test('is private to its owner until it is sent', async () => {
    const photo = await createPhoto(server.context, owner.id, { purpose: 'chat' });
    expect(await getStatuses(photo.id)).toEqual([200, 404, 404]);
  });

  test('is private to the two members', async () => {
    expect(await getStatuses(await createSentPhoto())).toEqual([200, 200, 404]);
  });

  test('is unavailable to its recipient once it is hidden', async () => {
    expect(await getStatuses(await createSentPhoto('hidden'))).toEqual([200, 404, 404]);
  });

  test('is unavailable to its recipient after a block', async () => {
    const photoId = await createSentPhoto();
    await blockMember(owner, other);
    expect(await getStatuses(photoId)).toEqual([200, 404, 404]);
  });
});

describe('an evidence copy', () => {
  test('is visible only to moderators', async () => {
    const photo = await createPhoto(server.context, owner.id);
    const copyId = await copyPhotoAsEvidence(server.context, photo.id);
    expect(await getStatuses(copyId)).toEqual([404, 404, 200]);
  });

  test('outlives its original', async () => {
    await createPhoto(server.context, owner.id);
    const photo = await createPhoto(server.context, owner.id);
    const original = await owner.api.get(`/photos/${photo.id}`);
    const copyId = await copyPhotoAsEvidence(server.context, photo.id);
    await owner.api.delete(`/photos/${photo.id}`).expect(204);
    expect((await moderator.api.get(`/photos/${copyId}`)).body).toEqual(original.body);
  });

  test('of an unknown photo is null', async () => {
    expect(await copyPhotoAsEvidence(server.context, randomUUID())).toBeNull();
  });
});
