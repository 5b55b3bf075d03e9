import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { limits } from '../../src/limits.js';
import { createImage, createPhoto, listMediaFiles } from '../support/photos.js';
import { setUpTestServer, type TestMember } from '../support/test-server.js';

const server = setUpTestServer();
const clientId = randomUUID();

async function uploadWithClientId(member: TestMember): Promise<string> {
  const file = await createImage().jpeg().toBuffer();
  const request = member.api.post('/photos').field({ clientId }).attach('file', file, 'photo.jpg');
  return (await request.expect(200)).body.id;
}

test('a repeated upload returns the stored photo', async () => {
  const member = await server.createMember();
  const photoId = await uploadWithClientId(member);
  expect(await uploadWithClientId(member)).toBe(photoId);
});

test('a repeated upload of the last photo that fits is not refused', async () => {
  const member = await server.createMember();
  for (let count = 1; count < limits.photoMaxCount; count += 1) {
    await createPhoto(server.context, member.id);
  }
  const photoId = await uploadWithClientId(member);
  expect(await uploadWithClientId(member)).toBe(photoId);
});

test('parallel uploads leave the files of one photo', async () => {
  const member = await server.createMember();
  const photoIds = await Promise.all(Array.from({ length: 5 }, () => uploadWithClientId(member)));
  expect(new Set(photoIds).size).toBe(1);
  expect(await listMediaFiles(server.context)).toEqual([
    expect.stringContaining(photoIds[0]),
    expect.stringContaining(photoIds[0]),
  ]);
});

test("another member's clientId does not return his photo", async () => {
  const photoId = await uploadWithClientId(await server.createMember());
  expect(await uploadWithClientId(await server.createMember())).not.toBe(photoId);
});
