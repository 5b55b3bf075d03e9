import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { photos } from '../../src/database/schema/photos.js';
import { limits } from '../../src/limits.js';
import { updateUser } from '../support/members.js';
import { createImage, createPhoto, listMediaFiles, uploadPhoto } from '../support/photos.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

async function uploadFile(file: Buffer) {
  return uploadPhoto(await server.createMember(), { file });
}

test('a new profile photo is pending', async () => {
  const member = await server.createMember();
  const { id, thumbhash } = (await uploadPhoto(member)).body;
  expect((await member.api.get('/me')).body.photos).toEqual([{ id, thumbhash, state: 'pending' }]);
});

test('a chat photo skips approval', async () => {
  const member = await server.createMember();
  expect((await uploadPhoto(member, { purpose: 'chat' })).body.state).toBe('approved');
});

test('a chat photo stays off the profile', async () => {
  const member = await server.createMember();
  expect((await uploadPhoto(member, { purpose: 'chat' })).status).toBe(200);
  expect((await member.api.get('/me')).body.photos).toEqual([]);
});

describe('a sideways camera JPEG with GPS tags', () => {
  /** Stored 200 × 100 with a red left half, which orientation 6 turns into the top half. */
  async function downloadCameraPhoto(size: string) {
    const file = await createImage(100, 100)
      .extend({ left: 100, background: 'red' })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 43/1 1234/100' } })
      .jpeg()
      .toBuffer();
    expect(await sharp(file).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() });
    const member = await server.createMember();
    const { id } = (await uploadPhoto(member, { file })).body;
    return sharp((await member.api.get(`/photos/${id}`).query({ size })).body);
  }

  test('comes back upright', async () => {
    const image = await downloadCameraPhoto('full');
    const { data, info } = await image
      .extractChannel('red')
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect([info.width, info.height]).toEqual([100, 200]);
    expect(data[info.width - 1]).toBeGreaterThan(200);
    expect(data.at(-info.width)).toBeLessThan(50);
  });

  test.each(['tile', 'full'])('has no metadata at size %s', async (size) => {
    const { exif, xmp, iptc, icc, orientation } = await (
      await downloadCameraPhoto(size)
    ).metadata();
    expect({ exif, xmp, iptc, icc, orientation }).toEqual({});
  });
});

test.each([
  ['a text file named .jpg', async () => Buffer.from('not an image')],
  ['an empty file', async () => Buffer.alloc(0)],
  [
    'an SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['a TIFF', () => createImage().tiff().toBuffer()],
  ['a GIF', () => createImage().gif().toBuffer()],
  ['a JPEG signature without an image', async () => Buffer.from('ffd8ffe000104a464946', 'hex')],
  [
    'a truncated JPEG',
    async () => (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 2000),
  ],
])('%s is refused', async (_description, createFile) => {
  const response = await uploadFile(await createFile());
  expect([response.status, response.body.code]).toEqual([400, 'photo_invalid']);
});

test('a file over 10 MB is refused with the limit', async () => {
  const response = await uploadFile(Buffer.alloc(limits.photoMaxBytes + 1));
  expect(response.status).toBe(413);
  expect(response.body).toMatchObject({ code: 'photo_too_large', details: { limit: 10_485_760 } });
});

test('a file of exactly 10 MB is accepted', async () => {
  const paddedFile = Buffer.concat([await createImage().jpeg().toBuffer()], limits.photoMaxBytes);
  expect((await uploadFile(paddedFile)).status).toBe(200);
});

test('an image over 50 megapixels is refused with the limit', async () => {
  const response = await uploadFile(
    await createImage(10_000, 5001).jpeg({ optimizeCoding: false }).toBuffer(),
  );
  expect(response.body).toMatchObject({
    code: 'photo_too_many_pixels',
    details: { limit: 50_000_000 },
  });
});

test('a request without a file names the parameter', async () => {
  const member = await server.createMember();
  const response = await member.api.post('/photos').field('purpose', 'profile');
  expect([response.status, response.body.details.parameter]).toEqual([400, 'file']);
});

test('a member cannot upload evidence', async () => {
  const response = await uploadPhoto(await server.createMember(), { purpose: 'evidence' });
  expect([response.status, response.body.details.parameter]).toEqual([400, 'purpose']);
});

test('a seventh photo is refused with the limit', async () => {
  const member = await server.createMember();
  for (let index = 0; index < 6; index += 1) await createPhoto(server.context, member.id);
  expect((await uploadPhoto(member)).body).toMatchObject({
    code: 'photo_limit_reached',
    details: { limit: 6 },
  });
});

test('ten parallel uploads store six photos and no other files', async () => {
  const member = await server.createMember();
  await Promise.all(Array.from({ length: 10 }, () => uploadPhoto(member)));
  expect((await member.api.get('/me')).body.photos).toHaveLength(6);
  expect(await listMediaFiles(server.context)).toHaveLength(12);
});

test('a failed media write leaves no photo row and no file', async () => {
  const member = await server.createMember();
  const { mediaStore, database } = server.context;
  const { write } = mediaStore;
  vi.spyOn(mediaStore, 'write')
    .mockImplementationOnce(write)
    .mockRejectedValueOnce(new Error('ENOSPC: no space left on device'));
  expect((await uploadPhoto(member)).ok).toBe(false);
  expect(await database.$count(photos)).toBe(0);
  expect(await listMediaFiles(server.context)).toEqual([]);
});

test('a photo whose commit is not acknowledged keeps its files', async () => {
  const member = await server.createMember();
  const { database } = server.context;
  const runAndCommit = database.transaction.bind(database);
  vi.spyOn(database, 'transaction').mockImplementationOnce(async (...parameters) => {
    await runAndCommit(...parameters);
    throw new Error('PROTOCOL_CONNECTION_LOST');
  });
  await uploadPhoto(member);
  const [photo] = (await member.api.get('/me')).body.photos;
  expect((await member.api.get(`/photos/${photo.id}`)).status).toBe(200);
});

test('an upload that finishes after the deletion of its account stores nothing', async () => {
  const member = await server.createMember();
  await updateUser(server, member, { status: 'deleted' });
  await expect(createPhoto(server.context, member.id)).rejects.toThrow('the account is deleted');
  expect(await listMediaFiles(server.context)).toEqual([]);
});
