import { expect, test } from 'vitest';
import { photos } from '../../src/database/schema/photos.js';
import {
  purgeUnsentChatPhotosJob,
  UNSENT_PHOTO_RETENTION_MS,
} from '../../src/modules/photos/photos.jobs.js';
import { createPhoto, listMediaFiles, updatePhoto } from '../support/photos.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

async function createMemberPhoto(purpose: 'profile' | 'chat' | 'evidence') {
  return createPhoto(server.context, (await server.createMember()).id, { purpose });
}

async function purgeAfter(durationMs: number) {
  server.clock.advance(durationMs);
  await purgeUnsentChatPhotosJob.run(server.context);
  return {
    rowCount: await server.context.database.$count(photos),
    fileCount: (await listMediaFiles(server.context)).length,
  };
}

test('a chat photo that is unsent after a day is removed', async () => {
  await createMemberPhoto('chat');
  expect(await purgeAfter(UNSENT_PHOTO_RETENTION_MS)).toEqual({ rowCount: 0, fileCount: 0 });
});

test('a more recent unsent chat photo is kept', async () => {
  await createMemberPhoto('chat');
  expect(await purgeAfter(UNSENT_PHOTO_RETENTION_MS - 1)).toEqual({ rowCount: 1, fileCount: 2 });
});

test('a sent chat photo is kept', async () => {
  const { id } = await createMemberPhoto('chat');
  const recipientId = (await server.createMember()).id;
  await updatePhoto(server.context, id, { recipientId });
  expect(await purgeAfter(UNSENT_PHOTO_RETENTION_MS)).toEqual({ rowCount: 1, fileCount: 2 });
});

test.each(['profile', 'evidence'] as const)('a photo with purpose %s is kept', async (purpose) => {
  await createMemberPhoto(purpose);
  expect(await purgeAfter(UNSENT_PHOTO_RETENTION_MS)).toEqual({ rowCount: 1, fileCount: 2 });
});
