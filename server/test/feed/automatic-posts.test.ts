import { expect, test } from 'vitest';
import { runTransaction } from '../../src/database/transaction.js';
import { createJoinedPost } from '../../src/modules/feed/automatic-posts.js';
import { approvePhoto } from '../../src/modules/photos/photo-review.js';
import { HOUR_MS } from '../../src/utils/time.js';
import { createPhoto, updatePhoto } from '../support/photos.js';
import { setUpTestServer } from '../support/test-server.js';
import { getPosts } from './support.js';

const server = setUpTestServer();

async function createPendingPhotos(owner: { id: string }, photoCount: number) {
  const pendingPhotos = [];
  while (pendingPhotos.length < photoCount) {
    pendingPhotos.push(await createPhoto(server.context, owner.id, { state: 'pending' }));
  }
  return pendingPhotos;
}

async function addApprovedPhoto(owner: { id: string }) {
  const [photo] = await createPendingPhotos(owner, 1);
  await approvePhoto(server.context, photo.id);
  return photo;
}

async function createMemberWithJoinedPost() {
  const member = await server.createMember({ joinedDaysAgo: 0 });
  await runTransaction(server.context.database, (transaction) =>
    createJoinedPost(transaction, member.id, server.clock.now()),
  );
  return member;
}

async function listPostKinds() {
  return (await getPosts(await server.createMember())).map(({ kind }) => kind);
}

test('a pending photo is not posted', async () => {
  await createPendingPhotos(await server.createMember(), 1);
  expect(await listPostKinds()).toEqual([]);
});

test('an approved photo is posted with its ThumbHash', async () => {
  const { id, thumbhash } = await addApprovedPhoto(await server.createMember());
  expect(await getPosts(await server.createMember())).toMatchObject([
    { kind: 'photo', photo: { id, thumbhash } },
  ]);
});

test("setup's six photos give one post, even when approved hours apart", async () => {
  const owner = await createMemberWithJoinedPost();
  for (const photo of await createPendingPhotos(owner, 6)) {
    server.clock.advance(2 * HOUR_MS);
    await approvePhoto(server.context, photo.id);
  }
  expect(await listPostKinds()).toEqual(['photo', 'joined']);
});

test("setup's photos do not reveal a member who joined unannounced", async () => {
  await addApprovedPhoto(await server.createMember({ joinedDaysAgo: 0 }));
  expect(await listPostKinds()).toEqual([]);
});

test("setup's photos do not reveal a member who deleted his joined post", async () => {
  const owner = await createMemberWithJoinedPost();
  const [joinedPost] = await getPosts(owner);
  await owner.api.delete(`/feed/posts/${joinedPost.id}`).expect(204);

  await addApprovedPhoto(owner);

  expect(await listPostKinds()).toEqual([]);
});

test('a photo uploaded hours after the last gets its own post', async () => {
  const owner = await server.createMember();
  await addApprovedPhoto(owner);
  server.clock.advance(2 * HOUR_MS);
  await addApprovedPhoto(owner);
  expect(await listPostKinds()).toEqual(['photo', 'photo']);
});

test('hiding a photo removes its post', async () => {
  const photo = await addApprovedPhoto(await server.createMember());
  await updatePhoto(server.context, photo.id, { state: 'hidden' });
  expect(await listPostKinds()).toEqual([]);
});

test('removing a photo removes its post', async () => {
  const owner = await server.createMember();
  await createPhoto(server.context, owner.id);
  const photo = await addApprovedPhoto(owner);
  await owner.api.delete(`/photos/${photo.id}`);
  expect(await listPostKinds()).toEqual([]);
});
