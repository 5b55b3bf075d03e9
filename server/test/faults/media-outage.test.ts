import { rm, writeFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { photos } from '../../src/database/schema/photos.js';
import { createDeployment } from '../support/deployment.js';
import { uploadPhoto } from '../support/photos.js';

async function startServerWithoutMediaDirectory() {
  const deployment = await createDeployment();
  const { database, settings } = deployment.context;
  const server = await deployment.startServer();
  const member = { api: server.createClient(await deployment.createMember()) };
  // A file in place of the directory fails every write, also for root.
  await rm(settings.MEDIA_DIRECTORY, { recursive: true });
  await writeFile(settings.MEDIA_DIRECTORY, '');
  return { database, member, restoreDirectory: () => rm(settings.MEDIA_DIRECTORY) };
}

test('a failed media write gets a 503 and leaves no photo row', async () => {
  const { database, member } = await startServerWithoutMediaDirectory();
  expect([(await uploadPhoto(member)).status, await database.$count(photos)]).toEqual([503, 0]);
});

test('when the directory is back, an upload succeeds', async () => {
  const { database, member, restoreDirectory } = await startServerWithoutMediaDirectory();
  expect((await uploadPhoto(member)).status).toBe(503);
  await restoreDirectory();
  expect([(await uploadPhoto(member)).status, await database.$count(photos)]).toEqual([200, 1]);
});
