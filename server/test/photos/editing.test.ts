import { beforeEach, describe, expect, test, vi } from 'vitest';
import { updateUser } from '../support/members.js';
import { createPhoto, listMediaFiles, uploadPhoto } from '../support/photos.js';
import { setUpTestServer, type TestMember } from '../support/test-server.js';

const server = setUpTestServer();
let owner: TestMember;
let firstId: string;
let secondId: string;

beforeEach(async () => {
  owner = await server.createMember();
  firstId = (await createPhoto(server.context, owner.id)).id;
  secondId = (await createPhoto(server.context, owner.id)).id;
});

async function getOwnPhotoIds() {
  return (await owner.api.get('/me')).body.photos.map(({ id }) => id);
}

async function getMainPhotoId() {
  const other = await server.createMember();
  return (await other.api.get(`/members/${owner.id}`)).body.photo.id;
}

describe('reordering', () => {
  const putOrder = (photoIds: string[]) => owner.api.put('/photos/order').send({ photoIds });

  test('stores the order', async () => {
    await putOrder([secondId, firstId]);
    expect(await getOwnPhotoIds()).toEqual([secondId, firstId]);
  });

  test('changes the main photo', async () => {
    await putOrder([secondId, firstId]);
    expect(await getMainPhotoId()).toBe(secondId);
  });

  test('never makes a pending photo the main one', async () => {
    const pendingId = (await uploadPhoto(owner)).body.id;
    await putOrder([pendingId, secondId, firstId]);
    expect(await getMainPhotoId()).toBe(secondId);
  });

  test('refuses a list that repeats a photo', async () => {
    expect((await putOrder([firstId, firstId])).body.details.parameter).toBe('photoIds');
  });

  test("refuses a list with another member's photo", async () => {
    const foreignPhoto = await createPhoto(server.context, (await server.createMember()).id);
    const response = await putOrder([foreignPhoto.id, firstId, secondId]);
    expect(response.body.details.parameter).toBe('photoIds');
  });
});

describe('removal', () => {
  const deletePhoto = (photoId: string) => owner.api.delete(`/photos/${photoId}`);

  test('erases the files', async () => {
    await deletePhoto(firstId);
    expect(await listMediaFiles(server.context)).toEqual([
      expect.stringContaining(secondId),
      expect.stringContaining(secondId),
    ]);
  });

  test('keeps the row when the files cannot be erased', async () => {
    vi.spyOn(server.context.mediaStore, 'remove').mockRejectedValueOnce(new Error('EIO'));
    await deletePhoto(firstId);
    expect(await getOwnPhotoIds()).toEqual([firstId, secondId]);
  });

  test('of the main photo promotes the next', async () => {
    await deletePhoto(firstId);
    expect(await getMainPhotoId()).toBe(secondId);
  });

  test('keeps a later upload at the end', async () => {
    await deletePhoto(firstId);
    const newId = (await uploadPhoto(owner)).body.id;
    expect(await getOwnPhotoIds()).toEqual([secondId, newId]);
  });

  test('of the last photo is refused, also in parallel', async () => {
    const responses = await Promise.all([deletePhoto(firstId), deletePhoto(secondId)]);
    expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(['last_photo']);
    expect(await getOwnPhotoIds()).toHaveLength(1);
  });

  test('of the last photo is allowed during setup', async () => {
    await updateUser(server, owner, { setupCompletedAt: null });
    await deletePhoto(firstId);
    await deletePhoto(secondId);
    expect(await getOwnPhotoIds()).toEqual([]);
  });

  test('by another member is refused', async () => {
    const other = await server.createMember();
    await other.api.delete(`/photos/${firstId}`).expect(404);
    expect(await getOwnPhotoIds()).toEqual([firstId, secondId]);
  });
});
