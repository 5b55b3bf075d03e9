import { createCipheriv } from 'node:crypto';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { expect, test } from 'vitest';
import { processPhoto, TILE_MAX_BYTES } from '../../src/modules/photos/photo-processing.js';
import { createImage } from '../support/photos.js';

/** Repeatable noise, whose grains grow with `scale`. Fine grains are the hardest to compress. */
function createNoiseImage(scale: number) {
  const width = 1280 / scale;
  const height = 1600 / scale;
  const keystream = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16));
  const pixels = keystream.update(Buffer.alloc(width * height * 3));
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .threshold(128, { greyscale: false })
    .resize(1280, 1600, { kernel: 'nearest' })
    .png({ compressionLevel: 0 })
    .toBuffer();
}

test.each([1, 4, 8, 16])('the tile of %i px noise is under 30 kB', async (scale) => {
  const { tile } = await processPhoto(await createNoiseImage(scale));
  expect(tile.length).toBeLessThan(TILE_MAX_BYTES);
});

test('a tile is a 4:5 WebP', async () => {
  const { tile } = await processPhoto(await createImage(900, 300).jpeg().toBuffer());
  expect(await sharp(tile).metadata()).toMatchObject({ format: 'webp', width: 400, height: 500 });
});

test('the long side is reduced to 1,600 px', async () => {
  const { full } = await processPhoto(await createImage(4000, 3000).jpeg().toBuffer());
  expect(await sharp(full).metadata()).toMatchObject({ format: 'webp', width: 1600, height: 1200 });
});

test('a small photo is not enlarged', async () => {
  const processed = await processPhoto(await createImage(80, 100).jpeg().toBuffer());
  expect(processed).toMatchObject({ width: 80, height: 100 });
});

test.each([
  ['PNG', createImage().png()],
  ['WebP', createImage().webp()],
  ['16-bit PNG', createImage().toColorspace('rgb16').png()],
  ['CMYK JPEG', createImage().toColorspace('cmyk').jpeg()],
  ['one-pixel JPEG', createImage(1, 1).jpeg()],
  ['one-row PNG', createImage(5000, 1).png()],
])('the ThumbHash of a %s has its color', async (_description, image) => {
  const { thumbhash } = await processPhoto(await image.toBuffer());
  const { r, g, b } = thumbHashToAverageRGBA(Buffer.from(thumbhash, 'base64'));
  expect([r, g, b]).toEqual([0, 0.5, 0.5].map((value) => expect.closeTo(value, 0.5)));
});

test('a grayscale JPEG keeps its brightness', async () => {
  const file = await createImage().toColorspace('b-w').jpeg().toBuffer();
  const [expected] = await sharp(file).raw().toBuffer();
  const [actual] = await sharp((await processPhoto(file)).full)
    .raw()
    .toBuffer();
  expect(Math.abs(actual - expected)).toBeLessThan(4);
});

test('transparent pixels become white', async () => {
  const { full } = await processPhoto(await createImage().ensureAlpha(0).png().toBuffer());
  const pixels = await sharp(full).raw().toBuffer();
  expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
});
